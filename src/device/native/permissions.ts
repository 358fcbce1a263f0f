import type { Permission, PermissionStatus } from 'react-native-permissions';
import type { PermissionKind, Permissions, PermissionState } from '../permissions';

import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

const NEEDED: Record<'camera' | 'location', Permission[]> =
  Platform.OS === 'ios'
    ? { camera: [PERMISSIONS.IOS.CAMERA], location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE] }
    : {
        camera: [PERMISSIONS.ANDROID.CAMERA],
        // Android wants both asked at once, and lets the user grant only the approximate one.
        location: [
          PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
          PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
        ],
      };

// Android says "blocked" only in answer to a request, and a later check reads as never asked.
const blockedOnAndroid = new Set<PermissionKind>();

export const permissions: Permissions = {
  async check(kind) {
    const state = stateOf(
      kind === 'notifications'
        ? [(await checkNotifications()).status]
        : Object.values(await checkMultiple(NEEDED[kind])),
    );
    return state === 'askable' && blockedOnAndroid.has(kind) ? 'blocked' : state;
  },
  openSettings: () => openSettings('application'),
  async request(kind) {
    const state = stateOf(
      kind === 'notifications'
        ? [(await requestNotifications(['alert', 'sound'])).status]
        : Object.values(await requestMultiple(NEEDED[kind])),
    );
    if (state === 'blocked' && Platform.OS === 'android') {
      blockedOnAndroid.add(kind);
    }
    return state;
  },
};

function stateOf(statuses: PermissionStatus[]): PermissionState {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'askable' : 'blocked';
}
