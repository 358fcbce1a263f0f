import type { GeolocationOptions, GeolocationResponse } from '@react-native-community/geolocation';
import type { Fix, Location } from '../location';

import { SECOND } from '@cordon/contract/time';
import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

const options: GeolocationOptions = {
  // The default of 100 m silences a guard who stands still.
  distanceFilter: 0,
  enableHighAccuracy: true,
  // Android only: iOS reports as often as it has a fix.
  interval: 10 * SECOND,
  maximumAge: 0,
  timeout: 15 * SECOND,
};

export function createLocation(): Location {
  configure('whenInUse');

  return {
    follow(listener) {
      // Only here, so that dropping a pin does not raise iOS's question about "always".
      configure('always');
      const watch = Geolocation.watchPosition(
        (position) => listener(fixOf(position)),
        // Losing the signal is ordinary, and the watch goes on when it returns.
        () => undefined,
        options,
      );
      return () => Geolocation.clearWatch(watch);
    },
    read: () =>
      new Promise((resolve, reject) =>
        Geolocation.getCurrentPosition(
          (position) => resolve(fixOf(position)),
          ({ message }) => reject(new Error(message)),
          options,
        ),
      ),
  };
}

function configure(authorizationLevel: 'always' | 'whenInUse'): void {
  Geolocation.setRNConfiguration({
    authorizationLevel,
    // The plain provider is GPS alone, which is silent indoors.
    locationProvider: 'playServices',
    // On iOS the library turns on background updates only as part of its own request for "always".
    skipPermissionRequests: Platform.OS !== 'ios',
  });
}

function fixOf({ coords, timestamp }: GeolocationResponse): Fix {
  return {
    accuracyM: coords.accuracy,
    lat: coords.latitude,
    lng: coords.longitude,
    takenAt: Math.round(timestamp),
  };
}
