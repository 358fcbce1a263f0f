import type { Geo } from '@cordon/contract/geo';
import type { ReactElement } from 'react';

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Button } from '@/components/atoms';
import { SitePin } from '@/components/molecules';
import { useLocate } from '@/hooks/useLocate';
import { useDevice } from '@/hooks/useRuntime';

const CONTINENT = { center: { lat: 39, lng: -98 }, spanKm: 3200 };
const CITY_SPAN_KM = 30;

interface Props {
  invalid?: boolean;
  label: string;
  /** Where the map starts while there is no pin. */
  near?: Geo;
  onChange(pin: Geo): void;
  pin: Geo | null | undefined;
}

export function PinMap({ invalid, label, near, onChange, pin }: Props): ReactElement {
  const { MapView, Marker } = useDevice().maps;
  const { colors, dark } = useTheme();
  const locate = useLocate();
  const center = pin ?? near;
  const following = center ? { center, spanKm: CITY_SPAN_KM } : CONTINENT;
  // Once the user taps, the map stays where they put it.
  const [held, setHeld] = useState<typeof following>();

  function drop(point: Geo, view?: typeof following): void {
    setHeld(view);
    onChange(point);
  }

  return (
    <View style={[styles.frame, { borderColor: invalid ? colors.bad : colors.line }]}>
      <View style={styles.map}>
        <MapView
          {...(held ?? following)}
          dark={dark}
          label={`${label} map`}
          onPress={(point) => drop(point, held ?? following)}
        >
          {pin && (
            <Marker geo={pin} label="Pin">
              <SitePin />
            </Marker>
          )}
        </MapView>
      </View>
      <Button
        busy={locate.isPending}
        icon={LocateFixed}
        label="Use my location"
        onPress={() => locate.mutate(undefined, { onSuccess: (point) => drop(point) })}
        variant="link"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.field, borderWidth: 1, overflow: 'hidden' },
  map: { height: 220 },
});
