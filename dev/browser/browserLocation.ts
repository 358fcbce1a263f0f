import type { Geo } from '@cordon/contract/geo';
import type { Fix, Location } from '@/device/location';

const PIN_ACCURACY_M = 8;

/** The browser's own location, until the phone is placed by `lat,lng` or its marker is dragged. */
export function browserLocation(placedAt: null | string): { moveTo(point: Geo): void } & Location {
  const [lat, lng] = placedAt?.split(',').map(Number) ?? [];
  let pin = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const listeners = new Set<(fix: Fix) => void>();

  return {
    follow(listener) {
      listeners.add(listener);
      if (pin) {
        listener(fixAt(pin));
        return () => listeners.delete(listener);
      }
      const watch = navigator.geolocation.watchPosition((position) =>
        listener(pin ? fixAt(pin) : fixOf(position)),
      );
      return () => {
        listeners.delete(listener);
        navigator.geolocation.clearWatch(watch);
      };
    },
    moveTo(point) {
      pin = point;
      listeners.forEach((listener) => listener(fixAt(point)));
    },
    read: async () => (pin ? fixAt(pin) : fixOf(await currentPosition())),
  };
}

export function currentPosition(): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, { timeout: 15_000 }),
  );
}

function fixAt(point: Geo): Fix {
  return { ...point, accuracyM: PIN_ACCURACY_M, takenAt: Date.now() };
}

function fixOf({ coords, timestamp }: GeolocationPosition): Fix {
  return {
    accuracyM: coords.accuracy,
    lat: coords.latitude,
    lng: coords.longitude,
    takenAt: timestamp,
  };
}
