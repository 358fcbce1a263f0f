import type { MemberRow } from '../accounts/tables';
import type { Database } from '../database/tables';
import type { ChatRow } from './tables';

import { sql } from 'kysely';

import { Refusal } from '../Refusal';

export async function markRead(
  db: Database,
  member: MemberRow,
  chat: ChatRow,
  seq: number,
): Promise<void> {
  await db
    .insertInto('chatMembers')
    .values({ chatId: chat.id, memberId: member.id, readSeq: Math.min(seq, chat.lastSeq) })
    .onConflict((conflict) =>
      conflict
        .columns(['chatId', 'memberId'])
        .doUpdateSet({ readSeq: sql`greatest(chat_members.read_seq, excluded.read_seq)` }),
    )
    .execute();
}

export async function setBlocking(
  db: Database,
  member: MemberRow,
  chat: ChatRow,
  blocking: boolean,
): Promise<void> {
  if (chat.orgId !== null) {
    throw new Refusal('forbidden', 'A team chat cannot be blocked. Report the message instead.');
  }
  await db
    .insertInto('chatMembers')
    .values({ blocking, chatId: chat.id, memberId: member.id })
    .onConflict((conflict) => conflict.columns(['chatId', 'memberId']).doUpdateSet({ blocking }))
    .execute();
}
