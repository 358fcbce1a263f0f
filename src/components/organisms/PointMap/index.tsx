import type { Geo } from '@cordon/contract/geo';
import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { radius } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { SitePin } from '@/components/molecules';
import { useDevice } from '@/hooks/useRuntime';

const SPAN_KM = 1;

interface Props {
  geo: Geo;
  label: string;
}

/** One place, to look at. Touches pass to the page, so that it still scrolls. */
export function PointMap({ geo, label }: Props): ReactElement {
  const { MapView, Marker } = useDevice().maps;
  const { colors, dark } = useTheme();
  return (
    <View style={[styles.frame, { borderColor: colors.line }]}>
      <MapView center={geo} dark={dark} label={`${label} map`} spanKm={SPAN_KM}>
        <Marker geo={geo} label={label}>
          <SitePin />
        </Marker>
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radius.field,
    borderWidth: 1,
    height: 150,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
