import type { Chat } from '@cordon/contract/chat/chat';
import type { Page, PageQuery } from '@cordon/contract/paging';
import type { SelectQueryBuilder } from 'kysely';
import type { MemberRow } from '../accounts/tables';
import type { Database, Tables } from '../database/tables';
import type { StoredMessage } from './readMessages';
import type { ChatRow } from './tables';

import { sql } from 'kysely';

import { pageByTime } from '../database/paging';
import { found } from '../Refusal';
import { teamPlaces } from '../staffing/teamPlaces';
import { readMessages } from './readMessages';

function chatsOpenTo(
  db: Database,
  member: MemberRow,
): SelectQueryBuilder<Tables, 'chats', ChatRow> {
  const ownJobs = teamPlaces(db).select('jobId').where('memberId', '=', member.id);
  const deployments = member.orgId ? sql`org_id = ${member.orgId}` : sql`id = any(array${ownJobs})`;
  return db
    .selectFrom('chats')
    .selectAll()
    .where(sql<boolean>`(first_id = ${member.id} or second_id = ${member.id} or ${deployments})`);
}

export async function requireChat(db: Database, member: MemberRow, id: string): Promise<ChatRow> {
  return found(await chatsOpenTo(db, member).where('id', '=', id).executeTakeFirst());
}

export async function requireMessage(
  db: Database,
  member: MemberRow,
  id: string,
): Promise<StoredMessage> {
  const message = found(await readMessages(db).where('messages.id', '=', id).executeTakeFirst());
  await requireChat(db, member, message.chatId);
  return message;
}

/** Chats that have messages, and those of confirmed jobs, where the team may need them at once. */
export async function listChats(
  db: Database,
  member: MemberRow,
  paging: PageQuery,
): Promise<Page<Chat>> {
  const inUse = chatsOpenTo(db, member).where(
    sql<boolean>`(last_seq > 0 or (select status in ('staffed', 'active') from jobs where id = chats.id))`,
  );
  const { items, nextCursor } = await pageByTime(
    inUse,
    { by: ['lastAt', 'id'], newestFirst: true },
    paging,
  );
  return { items: await presentChats(db, member, items), nextCursor };
}

export async function presentChat(db: Database, member: MemberRow, chat: ChatRow): Promise<Chat> {
  const [presented] = await presentChats(db, member, [chat]);
  return found(presented);
}

async function presentChats(db: Database, member: MemberRow, chats: ChatRow[]): Promise<Chat[]> {
  const { rows } = await sql<{ lastId: null | string } & Omit<Chat, 'lastMessage'>>`
    select chats.id, coalesce(jobs.title, other.name) as title, other.id as member_id,
      coalesce(own.blocking, false) as blocked, last_seq - coalesce(own.read_seq, 0) as unread,
      (select id from messages where chat_id = chats.id and seq = last_seq) as last_id
    from unnest(${chats.map(({ id }) => id)}::uuid[]) with ordinality as asked (id, position)
    join chats using (id)
    left join jobs using (id)
    left join members other on other.id = case when first_id = ${member.id} then second_id else first_id end
    left join chat_members own on own.chat_id = chats.id and own.member_id = ${member.id}
    order by position`.execute(db);
  const messages = await readMessages(db)
    .where(sql<boolean>`messages.id = any(${rows.map(({ lastId }) => lastId)})`)
    .execute();
  const lastIn = new Map(messages.map((message) => [message.chatId, message]));
  return rows.map((chat) => ({ ...chat, lastMessage: lastIn.get(chat.id) ?? null }));
}
