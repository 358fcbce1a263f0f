import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Answer } from '@cordon/contract/staffing/calls';
import type { Change } from '../database/change';
import type { Team } from './team';

import { holdsPlace } from '@cordon/contract/staffing/assignment';

import { lockMember } from '../accounts/members';
import { notifyOperators } from '../notifications/notify';
import { found, Refusal } from '../Refusal';
import { acceptOffer } from './acceptOffer';
import { losePlace } from './losePlace';
import { sendNextWave } from './matchOffers';
import { moveAssignment } from './moveAssignment';
import { answerNotice } from './notices';
import { isStaffable } from './rules';
import { jobIdOf, lockTeam, roleOf } from './team';

export async function answerAssignment(
  change: Change,
  memberId: string,
  id: string,
  { action, as }: Answer,
): Promise<Assignment> {
  const member = await lockMember(change, memberId);
  // A suspension may have landed while this call waited for the lock.
  if (member.status !== 'active') {
    throw new Refusal('suspended');
  }
  const team = await lockTeam(change, await jobIdOf(change.db, 'assignments', id));
  const assignment = found(
    team.assignments.find((own) => own.id === id && own.memberId === memberId),
  );

  if (action === 'withdraw') {
    return withdraw(change, team, assignment);
  }
  if (assignment.status !== 'offered' && assignment.status !== 'expired') {
    throw new Refusal('offer_closed');
  }
  if (assignment.status === 'expired' || change.now >= assignment.offerExpiresAt) {
    throw new Refusal('offer_expired');
  }
  return action === 'accept'
    ? acceptOffer(change, team, assignment, as ?? assignment.kind)
    : decline(change, team, assignment);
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
  if (!isStaffable(team.job, change.now)) {
    throw new Refusal(
      'wrong_job_state',
      'This job has ended, so there is nothing to withdraw from.',
    );
  }
  return losePlace(change, team, place, 'withdrew');
}
