import type { Assignment } from './assignment';

import { counted } from '../wording';
import { holdsSeat, standsBy } from './assignment';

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
