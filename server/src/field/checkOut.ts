import type { Tap } from '@cordon/contract/field/calls';
import type { Assignment, EndReason } from '@cordon/contract/staffing/assignment';
import type { Instant } from '@cordon/contract/time';
import type { Change } from '../database/change';
import type { HeldPlace } from '../staffing/recheckPlaces';

import { EARLY_CHECK_OUT } from '@cordon/contract/field/limits';
import { earliest, elapsed } from '@cordon/contract/time';

import { Refusal } from '../Refusal';
import { coverFor } from '../staffing/losePlace';
import { moveAssignment } from '../staffing/moveAssignment';
import { readTap } from './taps';

export async function checkOut(change: Change, held: HeldPlace, tap: Tap): Promise<Assignment> {
  const { place, team } = held;
  if (place.checkedInAt === null) {
    throw new Refusal('not_checked_in');
  }
  if (place.checkedOutAt !== null || team.job.finishedAt !== null) {
    return place;
  }
  const { countsAt, detail, payload } = readTap(tap, team.job, place.checkedInAt, change.now);
  // The place ended another way while the tap waited on the phone. The tap still bounds the pay.
  if (place.status !== 'on_duty') {
    const summary = `${place.memberName} checked out`;
    const account = { detail, payload, summary, type: 'assignment.late_check_out' } as const;
    const checkedOutAt = earliest(countsAt, place.endedAt);
    return moveAssignment(change, team, place, { checkedOutAt }, account);
  }
  const endReason = reasonFor(held, countsAt);
  const summary = `${place.memberName} checked out${endReason === 'left_early' ? ' early' : ''}`;
  await moveAssignment(
    change,
    team,
    place,
    { checkedOutAt: countsAt, endedAt: change.now, endReason, status: 'released' },
    { detail, payload, summary },
  );
  if (endReason !== 'checked_out') {
    await coverFor(change, team, place, summary);
  }
  return place;
}

function reasonFor({ place, team }: HeldPlace, at: Instant): EndReason {
  if (elapsed(at, place.endAt) > EARLY_CHECK_OUT) {
    return 'left_early';
  }
  return elapsed(at, team.job.endAt) > EARLY_CHECK_OUT ? 'shift_ended' : 'checked_out';
}
