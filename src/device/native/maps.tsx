import type { Geo } from '@cordon/contract/geo';
import type { ReactElement } from 'react';
import type { LatLng, Region } from 'react-native-maps';
import type { CircleProps, MapProps, Maps, MarkerProps } from '../maps';

import { KM_PER_DEGREE, toRadians } from '@cordon/contract/geo';
import { StyleSheet } from 'react-native';
import NativeMap, { Circle as NativeCircle, Marker as NativeMarker } from 'react-native-maps';

const MIDDLE = { x: 0.5, y: 0.5 };
const WASH_ALPHA = '14';

export const maps: Maps = { Circle, MapView, Marker };

function MapView({ center, children, dark, label, onPress, spanKm }: MapProps): ReactElement {
  const scheme = dark ? 'dark' : 'light';
  const press = ({ latitude, longitude }: LatLng): void =>
    onPress?.({ lat: latitude, lng: longitude });
  return (
    <NativeMap
      accessibilityLabel={label}
      // Android reads the scheme only when it makes the map.
      key={scheme}
      moveOnMarkerPress={false}
      // A tap on a named place comes here instead, and a site is often one.
      onPoiClick={({ nativeEvent }) => press(nativeEvent.coordinate)}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && press(nativeEvent.coordinate)
      }
      pitchEnabled={false}
      region={regionAround(center, spanKm)}
      rotateEnabled={false}
      style={StyleSheet.absoluteFill}
      toolbarEnabled={false}
      userInterfaceStyle={scheme}
    >
      {children}
    </NativeMap>
  );
}

function Marker({ children, geo, label, raised }: MarkerProps): ReactElement {
  return (
    <NativeMarker anchor={MIDDLE} coordinate={latLngOf(geo)} title={label} zIndex={raised ? 1 : 0}>
      {children}
    </NativeMarker>
  );
}

function Circle({ center, color, radiusM }: CircleProps): ReactElement {
  return (
    <NativeCircle
      center={latLngOf(center)}
      fillColor={color + WASH_ALPHA}
      radius={radiusM}
      strokeColor={color}
    />
  );
}

function regionAround(center: Geo, spanKm: number): Region {
  const degrees = spanKm / KM_PER_DEGREE;
  // Apple's map throws on a span larger than the globe.
  return {
    ...latLngOf(center),
    latitudeDelta: Math.min(degrees, 2 * (90 - Math.abs(center.lat))),
    longitudeDelta: Math.min(degrees / Math.cos(toRadians(center.lat)), 180),
  };
}

function latLngOf({ lat, lng }: Geo): LatLng {
  return { latitude: lat, longitude: lng };
}
