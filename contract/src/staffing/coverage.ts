import type { Assignment } from './assignment';

import { counted } from '../wording';
import { holdsSeat, MAX_BACKUPS, standsBy } from './assignment';

/** What a role lacks before its job can be confirmed, as a sentence. Null when it is covered. */
export function coverageGap(
  role: { count: number; name: string },
  assignments: Pick<Assignment, 'kind' | 'status'>[],
): null | string {
  const emptySeats = role.count - assignments.filter(holdsSeat).length;
  const needs = [
    emptySeats > 0 && counted(emptySeats, 'accepted primary', 'accepted primaries'),
    !assignments.some(standsBy) && 'an accepted backup',
  ].filter(Boolean);
  return needs.length > 0 ? `${role.name} needs ${needs.join(' and ')}` : null;
}

/** The rank after every backup who has accepted or been asked, or the last one if none is left. */
export function nextBackupRank(
  assignments: Pick<Assignment, 'kind' | 'rank' | 'status'>[],
): number {
  const spokenFor = assignments.filter((other) => standsBy(other) || other.status === 'offered');
  return Math.min(MAX_BACKUPS, Math.max(0, ...spokenFor.map(({ rank }) => rank)) + 1);
}

export function backupsInOrder(assignments: Assignment[]): Assignment[] {
  return assignments.filter(standsBy).sort((a, b) => a.rank - b.rank);
}
