import type { LicenseWarning } from '@cordon/contract/field/calls';
import type { Position } from '@cordon/contract/field/position';
import type { Job } from '@cordon/contract/jobs/job';
import type { TapKind } from '@/data/field/queueTap';
import type { Write, WriteOf } from '../useWrite';

import { CHECK_IN_OPENS } from '@cordon/contract/field/limits';
import { holdsSeat } from '@cordon/contract/staffing/assignment';
import { elapsed } from '@cordon/contract/time';
import { useQuery } from '@tanstack/react-query';

import { queueTap } from '@/data/field/queueTap';
import { keys } from '@/data/keys';
import * as service from '@/data/services/field';

import { useQueued } from '../useQueued';
import { useRead } from '../useRead';
import { useRuntime } from '../useRuntime';
import { useJobWrite, useWrite } from '../useWrite';

/** Only this member's own ping renders the caller again. */
export function usePosition(jobId: string, memberId: string): Position | undefined {
  const { http } = useRuntime();
  return useQuery({
    queryFn: () => service.fetchLive(http, jobId),
    queryKey: keys.job(jobId, 'live'),
    select: ({ positions }) => positions.find((position) => position.memberId === memberId),
  }).data;
}

export function useLicenseWarnings(jobId: string): LicenseWarning[] {
  return (
    useRead(keys.job(jobId, 'licenses'), (http) => service.fetchLicenseWarnings(http, jobId)).data
      ?.warnings ?? []
  );
}

export function useMarkPresent(jobId: string): WriteOf<typeof service.markPresent> {
  return useJobWrite(jobId, service.markPresent);
}

export function useQueueTap(jobId: string): Write<void, TapKind> {
  const runtime = useRuntime();
  return useWrite((_http, kind) => queueTap(runtime, jobId, kind));
}

/** From when check-in opens until check-out, even one that the server has yet to hear of. */
export function useFieldModeOpen({ confirmedAt, id, ownAssignment, startAt }: Job): boolean {
  const { clock } = useRuntime();
  return (
    useQueued(['check_out'], id).every(({ refusal }) => refusal) &&
    confirmedAt !== null &&
    ownAssignment !== undefined &&
    holdsSeat(ownAssignment) &&
    elapsed(clock.now(), startAt) <= CHECK_IN_OPENS
  );
}
