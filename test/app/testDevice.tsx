import { View } from 'react-native';

import { pushOnDemand } from './pushOnDemand';

const standingFix = () => ({ accuracyM: 8, lat: 34.0505, lng: -118.2599, takenAt: Date.now() });

/** A phone whose holder stands still: it reports one fix unasked, and others only when read. */
export function testDevice(serverUrl) {
  const disk = new Map();
  const followers = new Set();
  const networkListeners = new Set();
  const joining = (set) => (listener) => {
    set.add(listener);
    return () => set.delete(listener);
  };
  let token = null;

  return {
    appVersion: '1.0.0',
    background: {
      keepRunning: jest.fn(async () => undefined),
      stop: jest.fn(async () => undefined),
    },
    crashes: { report: jest.fn() },
    disk,
    followers,
    keychain: {
      clear: async () => void (token = null),
      read: jest.fn(async () => token),
      write: async (given) => void (token = given),
    },
    locale: { country: () => 'US', timeZone: () => 'America/Los_Angeles' },
    location: {
      follow: jest.fn((listener) => {
        listener(standingFix());
        return joining(followers)(listener);
      }),
      read: jest.fn(async () => standingFix()),
    },
    maps: {
      Circle: () => null,
      MapView: jest.fn(({ children }) => <View>{children}</View>),
      Marker: jest.fn(({ label }) => <View aria-label={label} />),
    },
    network: { onChange: joining(networkListeners) },
    permissions: { check: async () => 'granted' },
    push: pushOnDemand(),
    reportNetwork: (online) => networkListeners.forEach((listener) => listener(online)),
    serverUrl,
    storage: {
      getItem: async (key) => disk.get(key) ?? null,
      removeItem: async (key) => void disk.delete(key),
      setItem: async (key, value) => void disk.set(key, value),
    },
  };
}
