import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Answer } from '@cordon/contract/staffing/calls';
import type { Change } from '../database/change';
import type { Team } from './team';

import { holdsPlace } from '@cordon/contract/staffing/assignment';

import { lockActiveMember } from '../accounts/members';
import { notifyOperators } from '../notifications/notify';
import { found, Refusal } from '../Refusal';
import { acceptOffer } from './acceptOffer';
import { losePlace } from './losePlace';
import { sendNextWave } from './matchOffers';
import { moveAssignment } from './moveAssignment';
import { answerNotice } from './notices';
import { requireStaffable } from './rules';
import { assignmentOf, jobIdOf, lockTeam, roleOf } from './team';

export async function lockOwnAssignment(
  change: Change,
  memberId: string,
  id: string,
): Promise<{ assignment: Assignment; team: Team }> {
  await lockActiveMember(change, memberId);
  const team = await lockTeam(change, await jobIdOf(change.db, 'assignments', id));
  const assignment = assignmentOf(team, id);
  return found(assignment.memberId === memberId && { assignment, team });
}

/** The same answer again, as after a lost response, changes nothing. */
export async function answerAssignment(
  change: Change,
  memberId: string,
  id: string,
  { action, as }: Answer,
): Promise<Assignment> {
  const { assignment, team } = await lockOwnAssignment(change, memberId, id);
  const kind = as ?? assignment.kind;
  const alreadyGiven = {
    accept: holdsPlace(assignment) && kind === assignment.kind,
    decline: assignment.status === 'declined',
    withdraw: assignment.endReason === 'withdrew',
  };
  if (alreadyGiven[action]) {
    return assignment;
  }

  if (action === 'withdraw') {
    return withdraw(change, team, assignment);
  }
  if (assignment.status !== 'offered' && assignment.status !== 'expired') {
    throw new Refusal('offer_closed');
  }
  if (assignment.status === 'expired' || change.now >= assignment.offerExpiresAt) {
    throw new Refusal('offer_expired');
  }
  if (action === 'decline') {
    return decline(change, team, assignment);
  }
  await acceptOffer(change, team, assignment, kind);
  // A short trusted list may all say yes and still leave the role uncovered.
  if (team.job.reach === 'trusted_first' && assignment.source === 'matched') {
    await sendNextWave(change, team, roleOf(team, assignment.roleId));
  }
  return assignment;
}

async function decline(change: Change, team: Team, offer: Assignment): Promise<Assignment> {
  const role = roleOf(team, offer.roleId);
  const summary = `${offer.memberName} declined`;
  await moveAssignment(
    change,
    team,
    offer,
    { endedAt: change.now, status: 'declined' },
    { summary },
  );
  await (offer.source === 'matched'
    ? sendNextWave(change, team, role)
    : notifyOperators(change, team.job.orgId, answerNotice(team.job, role, summary)));
  return offer;
}

function withdraw(change: Change, team: Team, place: Assignment): Promise<Assignment> {
  if (!holdsPlace(place)) {
    throw new Refusal('no_place');
  }
  requireStaffable(team.job, change.now);
  return losePlace(change, team, place, 'withdrew');
}
