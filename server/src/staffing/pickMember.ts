import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { MemberPick } from '@cordon/contract/staffing/calls';
import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';

import { holdsPlace } from '@cordon/contract/staffing/assignment';

import { lockMember } from '../accounts/members';
import { found, Refusal } from '../Refusal';
import { offerExpiry, requireBackupRoom, requireStaffable } from './rules';
import { closeOffer, sendOffers } from './sendOffers';
import { assignmentsIn, jobIdOf, lockOwnTeam, roleOf } from './team';
import { obstacleTo } from './vet';

export async function pickMember(
  change: Change,
  operator: MemberRow,
  { kind, memberId, rank, roleId }: MemberPick,
): Promise<Assignment> {
  const member = await lockMember(change, memberId);
  const team = await lockOwnTeam(change, operator, await jobIdOf(change.db, 'roles', roleId));
  const role = roleOf(team, roleId);
  const theirs = team.assignments.filter((assignment) => assignment.memberId === memberId);
  const unanswered = theirs.find(({ status }) => status === 'offered');

  requireStaffable(team.job, change.now);
  if (theirs.some(holdsPlace)) {
    throw new Refusal('already_placed', `${member.name} already holds a place in this job.`);
  }
  if (unanswered?.source === 'picked' && unanswered.offerExpiresAt > change.now) {
    if (unanswered.roleId === roleId && unanswered.rank === rank) {
      return unanswered;
    }
    throw new Refusal('already_offered');
  }
  if (kind === 'backup') {
    requireBackupRoom(role, assignmentsIn(team, roleId));
  }
  const obstacle = await obstacleTo(change.db, team, { memberId, roleId });
  if (obstacle) {
    throw obstacle;
  }

  if (unanswered) {
    await closeOffer(change, team, unanswered, 'replaced');
  }
  const [offer] = await sendOffers(change, team, role, [member], {
    kind,
    offerExpiresAt: offerExpiry(team.job, change.now),
    rank,
    source: 'picked',
  });
  return found(offer);
}
