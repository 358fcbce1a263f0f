import { z } from 'zod';

import { stamp } from '../fields';

export const MAX_BACKUPS = 3;

export const assignmentKind = z.enum(['primary', 'backup']);

const assignmentStatus = z.enum([
  'offered',
  'accepted',
  'declined',
  'expired',
  'on_duty',
  'released',
  'activated_backup',
  'unavailable',
]);
export type AssignmentStatus = z.output<typeof assignmentStatus>;

/** Why an offer closed unanswered, or a place ended. */
const endReason = z.enum([
  'checked_out',
  'ineligible',
  'job_cancelled',
  'job_completed',
  'left_early',
  'no_show',
  'released',
  'replaced',
  'shift_ended',
  'suspended',
  'terms_changed',
  'timed_out',
  'withdrew',
]);
export type EndReason = z.output<typeof endReason>;

export const assignmentSchema = z.object({
  id: z.string(),
  jobId: z.string(),
  roleId: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  kind: assignmentKind,
  rank: z.number(),
  status: assignmentStatus,
  source: z.enum(['matched', 'picked']),
  offerExpiresAt: stamp,
  createdAt: stamp,
  acceptedAt: stamp.nullable(),
  seat: z.number().nullable().describe('Which of the role’s seats is or was held, from 1'),
  seatGainedAt: stamp.nullable(),
  endAt: stamp.describe('The end that this person agreed to. An extended job may run later'),
  extension: z.enum(['asked', 'agreed', 'declined', 'unable']).nullable(),
  readyAskedAt: stamp.nullable(),
  readyAt: stamp.nullable(),
  checkInDueAt: stamp.nullable(),
  checkedInAt: stamp.nullable(),
  checkInMethod: z.enum(['located', 'no_location', 'marked_present']).nullable(),
  checkInDistanceM: z.number().nullable(),
  welfareDueAt: stamp.nullable(),
  welfare: z.enum(['waiting', 'asked', 'missed']).nullable(),
  leftPostAt: stamp.nullable(),
  checkedOutAt: stamp.nullable(),
  endedAt: stamp.nullable(),
  endReason: endReason.nullable(),
});
export type Assignment = z.output<typeof assignmentSchema>;

type Standing = Pick<Assignment, 'kind' | 'status'>;

/** The statuses that hold a seat or a backup position, and so block the member's calendar. */
export const PLACE_STATUSES: readonly AssignmentStatus[] = [
  'accepted',
  'activated_backup',
  'on_duty',
];

export function holdsPlace({ status }: Standing): boolean {
  return PLACE_STATUSES.includes(status);
}

export function standsBy({ kind, status }: Standing): boolean {
  return kind === 'backup' && status === 'accepted';
}

export function holdsSeat(assignment: Standing): boolean {
  return holdsPlace(assignment) && !standsBy(assignment);
}

/** "Primary", or "Backup 2" */
export function positionName({ kind, rank }: Pick<Assignment, 'kind' | 'rank'>): string {
  return kind === 'primary' ? 'Primary' : `Backup ${rank}`;
}

/** Accepting a matched offer alone must not reveal a protected site, or who guards it. */
export function isOnTeam(
  assignment: Pick<Assignment, 'source'> & Standing,
  job: { confirmedAt: null | string },
): boolean {
  return holdsPlace(assignment) && (assignment.source === 'picked' || job.confirmedAt !== null);
}
