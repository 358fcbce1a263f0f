import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';
import type { Database } from '../database/tables';
import type { ChatRow } from './tables';

import { found, Refusal } from '../Refusal';
import { teamPlaces } from '../staffing/teamPlaces';

export async function openDirectChat(
  { db, now }: Change,
  member: MemberRow,
  otherId: string,
): Promise<ChatRow> {
  const [firstId, secondId] = [member.id, otherId].sort();
  const theirs = db
    .selectFrom('chats')
    .selectAll()
    .where((where) => where.and({ firstId, secondId }));
  const existing = await theirs.executeTakeFirst();
  if (existing) {
    return existing;
  }
  const other = await db
    .selectFrom('members')
    .selectAll()
    .where((where) => where.and({ id: otherId, status: 'active' }))
    .executeTakeFirst();
  if (!(await mayStart(db, member, found(other)))) {
    throw new Refusal(
      'forbidden',
      'You can message your teammates, and firms whose job you applied to or were offered.',
    );
  }
  await db
    .insertInto('chats')
    .values({ firstId, lastAt: now, secondId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return theirs.executeTakeFirstOrThrow();
}

async function mayStart(db: Database, member: MemberRow, other: MemberRow): Promise<boolean> {
  if (other.id === member.id || other.role === 'viewer') {
    return false;
  }
  if (member.role === 'operator') {
    return other.role === 'contractor';
  }
  const ownTeams = teamPlaces(db).select('jobId').where('memberId', '=', member.id);
  const dealtWith = db
    .selectFrom('applications')
    .select('jobId')
    .where('memberId', '=', member.id)
    .unionAll(db.selectFrom('assignments').select('jobId').where('memberId', '=', member.id));
  const tie =
    other.role === 'contractor'
      ? teamPlaces(db)
          .select('jobs.id')
          .where('memberId', '=', other.id)
          .where('jobId', 'in', ownTeams)
          .limit(1)
      : db
          .selectFrom('jobs')
          .select('id')
          .where('orgId', '=', other.orgId)
          .where('id', 'in', dealtWith)
          .limit(1);
  return (await tie.executeTakeFirst()) !== undefined;
}
