import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/fields/FieldProps';
import type { Photo } from '@/device/photos';

import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { radius } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Button } from '@/components/atoms';
import { Field } from '@/components/molecules';
import { PhotoSheet } from '@/components/organisms';

export function DocumentField<Typed extends FieldValues, Parsed>({
  control,
  hint,
  label,
  name,
}: FieldProps<Typed, Parsed>): ReactElement {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [choosing, setChoosing] = useState(false);
  const photo: Photo | undefined = field.value;
  return (
    <Field error={fieldState.error?.message} hint={hint} label={label}>
      {photo && (
        <Image
          accessibilityLabel="The chosen photo"
          cachePolicy="none"
          contentFit="contain"
          source={{ uri: photo.uri }}
          style={[styles.preview, { backgroundColor: colors.card }]}
        />
      )}
      <Button
        icon={Camera}
        label={photo ? 'Change the photo' : 'Add a photo'}
        onPress={() => setChoosing(true)}
        variant="dashed"
      />
      {choosing && (
        <PhotoSheet onClose={() => setChoosing(false)} onPick={field.onChange} title={label} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ preview: { borderRadius: radius.field, height: 220 } });
