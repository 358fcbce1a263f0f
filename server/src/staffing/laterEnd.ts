import type { Instant } from '@cordon/contract/time';
import type { Change } from '../database/change';
import type { Team } from './team';

import { holdsPlace } from '@cordon/contract/staffing/assignment';
import { formatMoment } from '@cordon/contract/wording';

import { endShift, endShiftsDue } from './endShifts';
import { flagGap } from './lostSeats';
import { closeOffersForNewTerms, renewOffers } from './renewOffers';
import { openSeats } from './rules';
import { askToStay } from './stayOn';
import { assignmentsIn } from './team';

/** The job's end moves at once. Each person's own moves only if they can, and agree to, stay. */
export async function moveEnd(change: Change, team: Team, endAt: Instant): Promise<void> {
  const { job } = team;
  change.audit(job, {
    payload: { endAt, formerEndAt: job.endAt },
    summary: `Job extended until ${formatMoment(endAt, job.timeZone)}`,
    type: 'job.extended',
  });
  await change.db.updateTable('jobs').set({ endAt }).where('id', '=', job.id).execute();
  job.endAt = endAt;

  await renewOffers(change, team, await closeOffersForNewTerms(change, team));
  for (const place of team.assignments.filter(holdsPlace)) {
    await askToStay(change, team, place);
  }
  await endShiftsDue(change, team);

  // A seat that was left at or after the old end needed nobody then, and does now.
  for (const gone of team.assignments.filter(({ endReason }) => endReason === 'checked_out')) {
    await endShift(change, team, gone);
  }
  for (const role of team.roles) {
    for (const seat of openSeats(role, assignmentsIn(team, role.id))) {
      if (!role.lostSeats.includes(seat)) {
        await flagGap(change, team, role, seat, 'A seat is empty');
      }
    }
  }
}
