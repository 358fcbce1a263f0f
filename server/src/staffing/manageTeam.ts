import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';
import type { Team } from './team';

import { holdsPlace } from '@cordon/contract/staffing/assignment';
import { backupsInOrder, coverageGap } from '@cordon/contract/staffing/coverage';

import { notify } from '../notifications/notify';
import { Refusal } from '../Refusal';
import { coverFor } from './losePlace';
import { sendMatchedOffers } from './matchOffers';
import { moveAssignment } from './moveAssignment';
import { rankBackups } from './rankBackups';
import { requireStaffable, URGENT_OFFER_WINDOW } from './rules';
import { closeOffer } from './sendOffers';
import { assignmentOf, assignmentsIn, jobIdOf, lockOwnTeam, roleOf } from './team';

export async function release(
  change: Change,
  operator: MemberRow,
  id: string,
  reason: string,
): Promise<Assignment> {
  const team = await lockStaffableTeam(change, operator, 'assignments', id);
  const place = assignmentOf(team, id);
  if (place.endReason === 'released') {
    return place;
  }
  if (place.status === 'offered') {
    return closeOffer(change, team, place, 'released');
  }
  if (!holdsPlace(place)) {
    throw new Refusal('no_place');
  }

  const summary = `${place.memberName} was released`;
  await moveAssignment(
    change,
    team,
    place,
    { endedAt: change.now, endReason: 'released', status: 'released' },
    { detail: reason, summary },
  );
  await notify(change, [place.memberId], {
    body: reason,
    email: true,
    kind: 'released',
    subject: { id: team.job.id, type: 'job' },
    title: `You were released: ${team.job.title}`,
    urgent: true,
  });
  // Before confirming, the operator is still choosing, and the seat is simply open again.
  if (team.job.confirmedAt !== null) {
    await coverFor(change, team, place, summary);
  }
  return place;
}

export async function orderBackups(
  change: Change,
  operator: MemberRow,
  roleId: string,
  ids: string[],
): Promise<void> {
  const team = await lockStaffableTeam(change, operator, 'roles', roleId);
  const waiting = backupsInOrder(assignmentsIn(team, roleId));
  if (waiting.length !== ids.length || waiting.some(({ id }) => !ids.includes(id))) {
    throw new Refusal('no_place', 'The backups have changed. Look at the list again.');
  }
  await rankBackups(
    change,
    team,
    ids.map((id) => assignmentOf(team, id)),
  );
}

export async function findCover(
  change: Change,
  operator: MemberRow,
  roleId: string,
): Promise<{ offered: number }> {
  const team = await lockStaffableTeam(change, operator, 'roles', roleId);
  const role = roleOf(team, roleId);
  if (!coverageGap(role, assignmentsIn(team, roleId))) {
    throw new Refusal('wrong_job_state', `${role.name} is already covered.`);
  }
  const offers = await sendMatchedOffers(change, team, role, URGENT_OFFER_WINDOW);
  return { offered: offers.length };
}

async function lockStaffableTeam(
  change: Change,
  operator: MemberRow,
  table: 'assignments' | 'roles',
  id: string,
): Promise<Team> {
  const team = await lockOwnTeam(change, operator, await jobIdOf(change.db, table, id));
  requireStaffable(team.job, change.now);
  return team;
}
