import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Change } from '../database/change';
import type { Team } from './team';

import { holdsSeat, standsBy } from '@cordon/contract/staffing/assignment';

import { notify } from '../notifications/notify';
import { coverFor } from './losePlace';
import { moveAssignment } from './moveAssignment';
import { teamSweep } from './teamSweep';

export const endUnextendedShifts = teamSweep({
  name: 'end-unextended-shifts',
  due: ({ db }, now) =>
    db
      .selectFrom('assignments')
      .select('jobId')
      .distinct()
      .where('extension', '<>', 'agreed')
      .where('endedAt', 'is', null)
      .where('endAt', '<=', now)
      .where((where) => where('extension', '<>', 'asked').or('offerExpiresAt', '<=', now))
      .execute(),
  settle: endShiftsDue,
});

/** Releases those who are not staying for a later end. Resolves to whether there were any. */
export async function endShiftsDue(change: Change, team: Team): Promise<boolean> {
  const over = team.assignments.filter(
    ({ endAt, extension, offerExpiresAt }) =>
      endAt < team.job.endAt && (extension === 'asked' ? offerExpiresAt : endAt) <= change.now,
  );
  const ending = [...over.filter(standsBy), ...over.filter(holdsSeat)];
  for (const place of ending) {
    await endShift(change, team, place);
    await notify(change, [place.memberId], {
      body: 'The job runs on, but your own shift ended as planned.',
      kind: 'shift_ended',
      subject: { id: team.job.id, type: 'job' },
      title: `Your shift is over: ${team.job.title}`,
    });
  }
  return ending.length > 0;
}

export async function endShift(change: Change, team: Team, place: Assignment): Promise<void> {
  const summary = `${place.memberName}’s shift ended as first planned`;
  await moveAssignment(
    change,
    team,
    place,
    { endedAt: place.endedAt ?? change.now, endReason: 'shift_ended', status: 'released' },
    { summary },
  );
  await coverFor(change, team, place, summary);
}
