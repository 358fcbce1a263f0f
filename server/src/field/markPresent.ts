import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';

import { lockMember } from '../accounts/members';
import { found, Refusal } from '../Refusal';
import { assignmentOf, lockOwnTeam } from '../staffing/team';
import { checkIn } from './checkIn';

export async function markPresent(
  change: Change,
  operator: MemberRow,
  id: string,
): Promise<Assignment> {
  const { jobId, memberId } = found(
    await change.db
      .selectFrom('assignments')
      .select(['jobId', 'memberId'])
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  const member = await lockMember(change, memberId);
  const team = await lockOwnTeam(change, operator, jobId);
  if (member.status !== 'active') {
    throw new Refusal('not_eligible', `${member.name} is suspended.`);
  }
  const place = await checkIn(
    change,
    { place: assignmentOf(team, id), team },
    {},
    'marked_present',
  );
  if (place.status !== 'on_duty') {
    throw new Refusal('no_place', `${member.name} cannot take this seat back.`);
  }
  return place;
}
