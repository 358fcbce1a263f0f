import type { Assignment, EndReason } from '@cordon/contract/staffing/assignment';
import type { Instant } from '@cordon/contract/time';
import type { Change } from '../database/change';
import type { RoleRow } from '../jobs/tables';
import type { Team } from './team';

import { backupsInOrder } from '@cordon/contract/staffing/coverage';
import { latest } from '@cordon/contract/time';

import { notify, notifyOperators } from '../notifications/notify';
import { clearGap, flagGap } from './lostSeats';
import { moveAssignment } from './moveAssignment';
import * as notices from './notices';
import { checkInDeadline, isStaffable } from './rules';
import { assignmentsIn, roleOf } from './team';
import { vetPlace } from './vet';

const LOSSES = {
  ineligible: 'is no longer licensed for the role',
  no_show: 'missed check-in',
  suspended: 'was suspended',
  withdrew: 'withdrew',
} satisfies Partial<Record<EndReason, string>>;

/** Ends a place, and in the same change puts the next eligible backup in its seat. */
export async function losePlace(
  change: Change,
  team: Team,
  place: Assignment,
  reason: keyof typeof LOSSES,
): Promise<Assignment> {
  const cause = `${place.memberName} ${LOSSES[reason]}`;
  await moveAssignment(
    change,
    team,
    place,
    { endedAt: change.now, endReason: reason, status: 'unavailable' },
    { summary: cause },
  );
  if (reason === 'ineligible' || reason === 'no_show') {
    await notify(change, [place.memberId], notices.placeLostNotice(team.job, reason));
  }
  await coverFor(change, team, place, cause);
  return place;
}

/** Follows any end of a place that leaves the team short. `cause` is a clause: "Sam withdrew". */
export async function coverFor(
  change: Change,
  team: Team,
  ended: Assignment,
  cause: string,
): Promise<void> {
  const { job } = team;
  const role = roleOf(team, ended.roleId);
  if (!isStaffable(job, change.now)) {
    return;
  }
  if (ended.seat === null) {
    await notifyOperators(change, job.orgId, notices.backupLostNotice(job, role, cause));
    return;
  }
  // A shift that ran its course is covered only by someone who stays later than it did.
  const from = ended.endReason === 'shift_ended' ? latest(ended.endAt, change.now) : change.now;
  if (!(await activateBackup(change, team, role, { cause, from, seat: ended.seat }))) {
    await flagGap(change, team, role, ended.seat, cause);
  }
}

/** Follows a backup's arrival, or their agreeing to stay later. */
export async function fillLostSeat(change: Change, team: Team, role: RoleRow): Promise<void> {
  const [seat] = role.lostSeats;
  if (seat !== undefined) {
    await activateBackup(change, team, role, { cause: 'A seat was empty', from: change.now, seat });
  }
}

/** Resolves to whether anyone eligible was waiting. */
async function activateBackup(
  change: Change,
  team: Team,
  role: RoleRow,
  { cause, from, seat }: { cause: string; from: Instant; seat: number },
): Promise<boolean> {
  const { job } = team;
  const waiting = backupsInOrder(assignmentsIn(team, role.id));
  for (const backup of waiting.filter(({ endAt }) => endAt > from)) {
    const { credentials, ok } = await vetPlace(change.db, team, backup);
    if (!ok) {
      await losePlace(change, team, backup, 'ineligible');
      continue;
    }
    await moveAssignment(
      change,
      team,
      backup,
      {
        checkInDueAt: checkInDeadline(job, 'backup', change.now),
        seat,
        seatGainedAt: change.now,
        status: 'activated_backup',
      },
      {
        detail: 'license checked',
        payload: { credentials },
        summary: `${backup.memberName} activated`,
      },
    );
    await clearGap(change, team, role, seat);
    await notify(change, [backup.memberId], notices.activatedNotice(job, role, backup));
    await notifyOperators(change, job.orgId, notices.substitutionNotice(job, role, backup, cause));
    return true;
  }
  return false;
}
