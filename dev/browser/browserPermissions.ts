import type { PermissionKind, Permissions, PermissionState } from '@/device/permissions';

import { currentPosition } from './browserLocation';

const STATES = { denied: 'blocked', granted: 'granted', prompt: 'askable' } as const;

/** A phone that was placed by hand needs no leave to read the browser's location. */
export function browserPermissions(placed: boolean): Permissions {
  async function check(kind: PermissionKind): Promise<PermissionState> {
    if (kind === 'notifications' || (kind === 'location' && placed)) {
      return 'granted';
    }
    const { state } = await navigator.permissions.query({
      name: kind === 'location' ? 'geolocation' : kind,
    });
    return STATES[state];
  }

  return {
    check,
    openSettings: async () => alert('Allow it in this browser’s settings for the site.'),
    async request(kind) {
      // A browser asks at the first use, and its answer is read back from `check`.
      if ((await check(kind)) === 'askable') {
        await Promise.allSettled([kind === 'location' ? currentPosition() : touchCamera()]);
      }
      return (await check(kind)) === 'granted' ? 'granted' : 'blocked';
    },
  };
}

async function touchCamera(): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: true });
  stream.getTracks().forEach((track) => track.stop());
}
