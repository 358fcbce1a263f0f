import type { Notification } from '@cordon/contract/notifications/notification';
import type { Page, PageQuery } from '@cordon/contract/paging';
import type { Session } from '../accounts/sessions';
import type { Change } from '../database/change';
import type { Database } from '../database/tables';

import { z } from 'zod';

import { readCursor, toPage } from '../database/paging';

export async function listNotifications(
  db: Database,
  memberId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
  const rows = await db
    .selectFrom('notifications')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('serial', '<', readCursor(z.int(), cursor) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('serial', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ serial }) => serial);
}

export function countUnread(db: Database, memberId: string): Promise<{ count: number }> {
  return db
    .selectFrom('notifications')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('memberId', '=', memberId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
}

export async function markRead({ db, now }: Change, memberId: string, id?: string): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ readAt: now })
    .where((where) => where.and({ id, memberId }))
    .where('readAt', 'is', null)
    .execute();
}

export async function registerDevice(
  { db }: Change,
  { tokenHash }: Session,
  deviceToken: string,
): Promise<void> {
  // A phone that changed hands must stop getting its last holder's pushes.
  await db
    .updateTable('sessions')
    .set({ deviceToken: null })
    .where('deviceToken', '=', deviceToken)
    .execute();
  await db
    .updateTable('sessions')
    .set({ deviceToken })
    .where('tokenHash', '=', tokenHash)
    .execute();
}
