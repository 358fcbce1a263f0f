import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/fields/FieldProps';
import type { Photo } from '@/device/photos';

import { MAX_INCIDENT_PHOTOS } from '@cordon/contract/incidents/calls';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { radius } from '@/assets/theme';
import { Button, IconButton, Row } from '@/components/atoms';
import { Field } from '@/components/molecules';
import { PhotoSheet } from '@/components/organisms';

export function PhotosField<Typed extends FieldValues, Parsed>({
  control,
  label,
  name,
}: FieldProps<Typed, Parsed>): ReactElement {
  const { field } = useController({ control, name });
  const [choosing, setChoosing] = useState(false);
  const photos: Photo[] = field.value;
  return (
    <Field label={label}>
      <Row wrap>
        {photos.map((photo, index) => (
          <Row gap="none" key={index}>
            <Image
              accessibilityLabel={`Photo ${index + 1}`}
              cachePolicy="none"
              source={{ uri: photo.uri }}
              style={styles.thumbnail}
            />
            <IconButton
              icon={X}
              label={`Remove photo ${index + 1}`}
              onPress={() => field.onChange(photos.filter((other) => other !== photo))}
              tone="quiet"
            />
          </Row>
        ))}
      </Row>
      {photos.length < MAX_INCIDENT_PHOTOS && (
        <Button
          icon={Camera}
          label="Add a photo"
          onPress={() => setChoosing(true)}
          variant="dashed"
        />
      )}
      {choosing && (
        <PhotoSheet
          onClose={() => setChoosing(false)}
          onPick={(photo) => field.onChange([...photos, photo])}
          title="Add a photo"
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radius.field, height: 64, width: 64 },
});
