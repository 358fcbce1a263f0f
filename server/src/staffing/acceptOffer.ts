import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Change } from '../database/change';
import type { RoleRow } from '../jobs/tables';
import type { Team } from './team';

import { backupsInOrder, nextBackupRank } from '@cordon/contract/staffing/coverage';

import { notifyOperators } from '../notifications/notify';
import { Refusal } from '../Refusal';
import { fillLostSeat } from './losePlace';
import { clearGap } from './lostSeats';
import { moveAssignment } from './moveAssignment';
import { answerNotice } from './notices';
import { rankBackups } from './rankBackups';
import { checkInDeadline, openSeats, requireBackupRoom } from './rules';
import { assignmentsIn, placeHolders, roleOf } from './team';
import { isBookedElsewhere, requireEligible } from './vet';

export async function acceptOffer(
  change: Change,
  team: Team,
  offer: Assignment,
  kind: Assignment['kind'],
): Promise<Assignment> {
  const { job } = team;
  const role = roleOf(team, offer.roleId);
  const credentials = await requireEligible(change.db, offer.memberId, job, role);
  if (placeHolders(team).includes(offer.memberId)) {
    throw new Refusal('already_placed');
  }
  if (await isBookedElsewhere(change.db, offer.memberId, job)) {
    throw new Refusal('overlap');
  }

  const position =
    kind === 'primary'
      ? nextSeat(change, team, role)
      : await nextBackupPosition(change, team, offer);
  const summary = `${offer.memberName} accepted${kind === 'backup' ? ' as backup' : ''}`;
  await moveAssignment(
    change,
    team,
    offer,
    { ...position, acceptedAt: change.now, kind, status: 'accepted' },
    { payload: { credentials }, summary },
  );
  await notifyOperators(change, job.orgId, answerNotice(job, role, summary));

  await (offer.seat === null
    ? fillLostSeat(change, team, role)
    : clearGap(change, team, role, offer.seat));
  return offer;
}

function nextSeat({ now }: Change, team: Team, role: RoleRow): Partial<Assignment> {
  const [seat] = openSeats(role, assignmentsIn(team, role.id));
  if (seat === undefined) {
    throw new Refusal('seat_taken');
  }
  return { checkInDueAt: checkInDeadline(team.job, 'primary', now), seat, seatGainedAt: now };
}

/** The rank that the operator offered if it is free, and otherwise the end of the list. */
async function nextBackupPosition(
  change: Change,
  team: Team,
  offer: Assignment,
): Promise<Partial<Assignment>> {
  const inRole = assignmentsIn(team, offer.roleId);
  const waiting = backupsInOrder(inRole);
  requireBackupRoom(roleOf(team, offer.roleId), inRole);
  const rank = [offer.rank, nextBackupRank(inRole)].find(
    (wanted) => wanted > 0 && waiting.every((other) => other.rank !== wanted),
  );
  if (rank) {
    return { rank };
  }
  await rankBackups(change, team, waiting);
  return { rank: waiting.length + 1 };
}
