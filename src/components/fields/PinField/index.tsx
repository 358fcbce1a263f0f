import type { Geo } from '@cordon/contract/geo';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../FieldProps';

import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Button } from '@/components/atoms';
import { Field, SitePin } from '@/components/molecules';
import { flashProblem } from '@/hooks/flash';
import { useDevice } from '@/hooks/useRuntime';

const CONTINENT = { center: { lat: 39, lng: -98 }, spanKm: 3200 };
const CITY_SPAN_KM = 30;

interface Props<Typed extends FieldValues, Parsed> extends FieldProps<Typed, Parsed> {
  /** Where the map starts while there is no pin. */
  near?: Geo;
}

export function PinField<Typed extends FieldValues, Parsed>({
  control,
  hint,
  label,
  name,
  near,
}: Props<Typed, Parsed>): ReactElement {
  const { location, maps, permissions } = useDevice();
  const { colors, dark } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const pin: Geo | null | undefined = field.value;
  const center = pin ?? near;
  const following = center ? { center, spanKm: CITY_SPAN_KM } : CONTINENT;
  // Once the user taps, the map stays where they put it.
  const [held, setHeld] = useState<typeof following>();

  const locate = useMutation({
    async mutationFn() {
      await permissions.request('location');
      return location.read();
    },
    onError: () => flashProblem('Your location is not available. Tap the map instead.'),
    onSuccess({ lat, lng }) {
      setHeld(undefined);
      field.onChange({ lat, lng });
    },
  });

  return (
    <Field error={fieldState.error && 'Tap the map to drop the pin.'} hint={hint} label={label}>
      <View style={[styles.frame, { borderColor: fieldState.error ? colors.bad : colors.line }]}>
        <View style={styles.map}>
          <maps.MapView
            {...(held ?? following)}
            dark={dark}
            label={`${label} map`}
            onPress={(point) => {
              setHeld(held ?? following);
              field.onChange(point);
            }}
          >
            {pin && (
              <maps.Marker geo={pin} label="Pin">
                <SitePin />
              </maps.Marker>
            )}
          </maps.MapView>
        </View>
        <Button
          busy={locate.isPending}
          icon={LocateFixed}
          label="Use my location"
          onPress={locate.mutate}
          variant="link"
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.field, borderWidth: 1, overflow: 'hidden' },
  map: { height: 220 },
});
