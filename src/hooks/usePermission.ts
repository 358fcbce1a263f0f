import type { PermissionKind, PermissionState } from '@/device/permissions';

import { useQuery } from '@tanstack/react-query';

import { permissionQuery } from '@/data/queries';

import { useRuntime } from './useRuntime';

export interface Permission {
  /** Shows the system's question, or its settings once that can no longer be asked. */
  ask(): Promise<void>;
  /** Undefined until first read. It is read again on each return from the settings. */
  state: PermissionState | undefined;
}

export function usePermission(kind: PermissionKind): Permission {
  const { device, queries } = useRuntime();
  const query = permissionQuery(device.permissions, kind);
  const { data: state } = useQuery(query);
  return {
    async ask() {
      if (state === 'blocked') {
        await device.permissions.openSettings();
      } else {
        queries.setQueryData(query.queryKey, await device.permissions.request(kind));
      }
    },
    state,
  };
}
