import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { AuditEntry } from '../audit/sealEvent';
import type { Change } from '../database/change';
import type { Team } from './team';

import { assignmentSchema, positionName } from '@cordon/contract/staffing/assignment';

import { audiences, rooms } from '../live/rooms';
import { roomsOfPlace } from '../live/roomsOf';
import { roleOf } from './team';

type Move = Partial<Omit<Assignment, 'id' | 'jobId' | 'memberId' | 'memberName' | 'roleId'>>;

/** The type defaults to `assignment.<status>`, and `detail` follows the role and position. */
type Account = Omit<AuditEntry, 'type'> & Partial<Pick<AuditEntry, 'type'>>;

/** The only way that an assignment changes: its row, trail, rooms and listeners move together. */
export async function moveAssignment(
  change: Change,
  team: Team,
  assignment: Assignment,
  move: Move,
  account: Account,
): Promise<Assignment> {
  const roomsBefore = roomsOfPlace(assignment, team.job);
  await change.db.updateTable('assignments').set(move).where('id', '=', assignment.id).execute();
  Object.assign(assignment, move);

  const roomsAfter = roomsOfPlace(assignment, team.job);
  change.afterCommit((live) => live.reseat(assignment.memberId, roomsBefore, roomsAfter));
  recordAssignment(change, team, assignment, account);
  return assignment;
}

export function recordAssignment(
  change: Change,
  team: Team,
  assignment: Assignment,
  { detail, payload, summary, type }: Account,
): void {
  const { endReason, id, kind, memberId, memberName, rank, roleId, seat, status } = assignment;
  change.audit(team.job, {
    detail: [roleOf(team, roleId).name, positionName(assignment), detail]
      .filter(Boolean)
      .join(' · '),
    payload: {
      assignmentId: id,
      kind,
      memberId,
      memberName,
      rank,
      reason: endReason,
      roleId,
      seat,
      status,
      ...payload,
    },
    summary,
    type: type ?? `assignment.${status}`,
  });
  change.emit(
    [rooms.member(memberId), ...audiences.organization(team.job)],
    'assignment:changed',
    assignmentSchema.parse(assignment),
  );
}
