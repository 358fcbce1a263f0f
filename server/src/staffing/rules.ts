import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Instant } from '@cordon/contract/time';
import type { JobRow, RoleRow } from '../jobs/tables';

import { LIVE_STATUSES } from '@cordon/contract/jobs/job';
import { holdsSeat, MAX_BACKUPS } from '@cordon/contract/staffing/assignment';
import { backupsInOrder } from '@cordon/contract/staffing/coverage';
import { earliest, HOUR, latest, MINUTE, plus } from '@cordon/contract/time';

import { Refusal } from '../Refusal';

/** Places whose holder has not checked in. */
export const AWAITED_STATUSES: Assignment['status'][] = ['accepted', 'activated_backup'];

export const URGENT_OFFER_WINDOW = 2 * HOUR;
const OFFER_WINDOW = 24 * HOUR;
const CHECK_IN_GRACE = 15 * MINUTE;
const TRAVEL_TIME = 60 * MINUTE;

/** After the job's end nobody gains a place, loses one or is activated. */
export function isStaffable(job: Pick<JobRow, 'endAt' | 'status'>, now: Instant): boolean {
  return LIVE_STATUSES.includes(job.status) && now < job.endAt;
}

export function requireStaffable(job: JobRow, now: Instant): void {
  if (!isStaffable(job, now)) {
    throw new Refusal(
      'wrong_job_state',
      job.status === 'draft' ? 'Publish the job first.' : 'This job is over.',
    );
  }
}

export function requireBackupRoom({ backupLimit }: RoleRow, assignments: Assignment[]): void {
  if (backupsInOrder(assignments).length >= backupLimit) {
    throw new Refusal(
      'backups_full',
      backupLimit < MAX_BACKUPS
        ? 'This role has as many backups as its standby pay was funded for.'
        : undefined,
    );
  }
}

export function offerExpiry(
  job: Pick<JobRow, 'endAt' | 'type'>,
  now: Instant,
  window = job.type === 'hot' ? URGENT_OFFER_WINDOW : OFFER_WINDOW,
): Instant {
  return earliest(plus(now, window), job.endAt);
}

/** Null until the job is confirmed, since only then is anyone told to travel. */
export function checkInDeadline(
  { confirmedAt, startAt }: Pick<JobRow, 'confirmedAt' | 'startAt'>,
  kind: Assignment['kind'],
  seatGainedAt: Instant,
): Instant | null {
  if (confirmedAt === null) {
    return null;
  }
  const toldAt = latest(seatGainedAt, confirmedAt);
  return latest(
    plus(startAt, CHECK_IN_GRACE),
    kind === 'backup' ? plus(seatGainedAt, TRAVEL_TIME) : null,
    toldAt > startAt ? plus(toldAt, TRAVEL_TIME) : null,
  );
}

/** Lost seats come first. One whose holder worked to the end is not open again. */
export function openSeats(
  role: Pick<RoleRow, 'count' | 'lostSeats'>,
  assignments: Assignment[],
): number[] {
  const taken = assignments
    .filter((assignment) => holdsSeat(assignment) || assignment.endReason === 'checked_out')
    .map(({ seat }) => seat);
  const seats = Array.from({ length: role.count }, (_, index) => index + 1);
  return [...new Set([...role.lostSeats, ...seats])].filter((seat) => !taken.includes(seat));
}
