import type { Job } from '@cordon/contract/jobs/job';
import type { QueryObserverOptions } from '@tanstack/react-query';
import type { PermissionKind, Permissions, PermissionState } from '@/device/permissions';
import type { Http } from './http';

import { DAY } from '@cordon/contract/time';

import { keys } from './keys';
import { fetchJob } from './services/jobs';

/** Saves a query's answer on the phone. A timer cannot wait much longer than this `gcTime`. */
export const KEPT_OFFLINE = { gcTime: 24 * DAY, meta: { offline: true } };

// Field mode watches these two even when no screen does.

export function jobQuery(http: Http, id: string): QueryObserverOptions<Job> {
  return { ...KEPT_OFFLINE, queryFn: () => fetchJob(http, id), queryKey: keys.job(id) };
}

export function permissionQuery(
  permissions: Permissions,
  kind: PermissionKind,
): QueryObserverOptions<PermissionState> {
  return { queryFn: () => permissions.check(kind), queryKey: keys.lookup('permission', kind) };
}
