import type { Correction } from '@cordon/contract/payments/calls';
import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';

import { earliest } from '@cordon/contract/time';
import { formatShift } from '@cordon/contract/wording';

import { found, invalidField, Refusal } from '../Refusal';
import { assignmentOf, jobIdOf, lockOwnTeam } from '../staffing/team';
import { overlaps, recordedSpans } from './seatPay';
import { correctionsOf, holdersOf } from './settlement';

export async function correctTimes(
  change: Change,
  operator: MemberRow,
  id: string,
  correction: Correction,
): Promise<void> {
  const { db, now } = change;
  const team = await lockOwnTeam(change, operator, await jobIdOf(db, 'assignments', id));
  const { job } = team;
  const { from, reason, to } = correction;
  if (job.status !== 'active') {
    throw new Refusal(
      'wrong_job_state',
      'Times can be corrected only before completing an active job.',
    );
  }
  const place = assignmentOf(team, id);
  const holders = holdersOf(team, place.roleId, place.seat);
  found(holders.includes(place));
  if (from < job.startAt) {
    throw invalidField('from', 'Paid time cannot begin before the job does.');
  }
  if (to > earliest(job.endAt, now)) {
    throw invalidField('to', 'Paid time cannot end after the job does, or in the future.');
  }

  const recorded = recordedSpans({ closedAt: now, holders, startAt: job.startAt });
  const corrected = await correctionsOf(db, job.id);
  const clash = holders.find((other) => {
    const span = corrected.get(other.id) ?? recorded.get(other.id);
    return other !== place && span && overlaps(correction, span);
  });
  if (clash) {
    throw invalidField(
      'from',
      `This overlaps ${clash.memberName}’s time on the same seat. Correct theirs first.`,
    );
  }

  await db
    .insertInto('timeCorrections')
    .values({ ...correction, assignmentId: id, jobId: job.id })
    .onConflict((conflict) => conflict.column('assignmentId').doUpdateSet(correction))
    .execute();
  change.audit(job, {
    detail: `${formatShift({ endAt: to, startAt: from, timeZone: job.timeZone })} · ${reason}`,
    payload: { ...correction, assignmentId: id, recorded: recorded.get(id) },
    summary: `${place.memberName}’s times corrected`,
    type: 'payment.times_corrected',
  });
}
