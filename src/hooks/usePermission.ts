import type { PermissionKind, PermissionState } from '@/device/permissions';

import { keys } from '@/data/keys';

import { useRead } from './useRead';
import { useRuntime } from './useRuntime';

export interface Permission {
  /** Shows the system's question, or its settings once that can no longer be asked. */
  ask(): Promise<void>;
  /** Undefined until first read. It is read again on each return from the settings. */
  state: PermissionState | undefined;
}

export function usePermission(kind: PermissionKind): Permission {
  const { device, queries } = useRuntime();
  const key = keys.lookup('permission', kind);
  const { data: state } = useRead(key, () => device.permissions.check(kind));
  return {
    async ask() {
      if (state === 'blocked') {
        await device.permissions.openSettings();
      } else {
        queries.setQueryData(key, await device.permissions.request(kind));
      }
    },
    state,
  };
}
