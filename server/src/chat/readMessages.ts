import type { Message } from '@cordon/contract/chat/chat';
import type { Page, PageQuery } from '@cordon/contract/paging';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../database/tables';
import type { ChatRow } from './tables';

import { sql } from 'kysely';
import { z } from 'zod';

import { readCursor, toPage } from '../database/paging';

export type StoredMessage = { photoId: null | string } & Message;

export function readMessages(
  db: Database,
): SelectQueryBuilder<Tables, 'members' | 'messages', StoredMessage> {
  return db
    .selectFrom('messages')
    .innerJoin('members', 'members.id', 'messages.authorId')
    .selectAll('messages')
    .select([
      'members.name as authorName',
      sql<
        null | string
      >`case when photo_id is not null then '/messages/' || messages.id || '/photo' end`.as(
        'photoUrl',
      ),
    ]);
}

export async function listMessages(
  db: Database,
  chat: ChatRow,
  { cursor, limit }: PageQuery,
): Promise<Page<Message>> {
  const rows = await readMessages(db)
    .where('chatId', '=', chat.id)
    .where('seq', '<', readCursor(z.int32(), cursor) ?? chat.lastSeq + 1)
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ seq }) => seq);
}
