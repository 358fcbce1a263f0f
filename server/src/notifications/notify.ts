import type { Notification } from '@cordon/contract/notifications/notification';
import type { Change } from '../database/change';
import type { Database } from '../database/tables';

import { notificationSchema } from '@cordon/contract/notifications/notification';

import { rooms } from '../live/rooms';
import { sendMail, sendPush } from './deliveries';

const URGENT_PRIORITY = -10;

export interface Notice extends Pick<Notification, 'body' | 'kind' | 'subject' | 'title'> {
  /** For what cannot wait until the app is next opened. */
  email?: boolean;
  /** Pushed at high priority, and ahead of everything else in the queue. */
  urgent?: boolean;
}

/** The one way to tell members something: stored, sent on the socket, pushed, and maybe mailed. */
export async function notify(change: Change, memberIds: string[], notice: Notice): Promise<void> {
  if (memberIds.length === 0) {
    return;
  }
  const { body, kind, subject, title } = notice;
  const stored = await change.db
    .insertInto('notifications')
    .values(
      memberIds.map((memberId) => ({
        body,
        createdAt: change.now,
        kind,
        memberId,
        subject,
        title,
      })),
    )
    .returningAll()
    .execute();
  for (const row of stored) {
    change.emit([rooms.member(row.memberId)], 'notification:new', notificationSchema.parse(row));
  }
  await deliver(change, memberIds, notice);
}

export async function notifyOperators(
  change: Change,
  orgId: string,
  notice: Notice,
): Promise<void> {
  await notify(change, await operatorsOf(change.db, orgId), notice);
}

export async function operatorsOf(db: Database, orgId: string): Promise<string[]> {
  const operators = await db
    .selectFrom('members')
    .select('id')
    .where((where) => where.and({ orgId, role: 'operator', status: 'active' }))
    .execute();
  return operators.map(({ id }) => id);
}

/** Push and mail alone, for repeating a notice that is already in the members' lists. */
export async function deliver(change: Change, memberIds: string[], notice: Notice): Promise<void> {
  const { email = false, urgent = false, ...content } = notice;
  if (memberIds.length === 0 || !(email || change.pushes)) {
    return;
  }
  const contacts = await change.db
    .selectFrom('members')
    .innerJoin('accounts', 'accounts.id', 'members.authId')
    .leftJoin('sessions', (join) =>
      join
        .onRef('sessions.accountId', '=', 'accounts.id')
        .on('sessions.expiresAt', '>', change.now),
    )
    .select(['accounts.email', 'sessions.deviceToken'])
    .distinct()
    .where('members.id', 'in', memberIds)
    .execute();

  const priority = urgent ? URGENT_PRIORITY : 0;
  const message = { ...content, priority: urgent ? 'high' : 'normal' } as const;
  for (const { deviceToken } of contacts) {
    if (change.pushes && deviceToken !== null) {
      change.queue(sendPush.with({ deviceToken, message }, priority));
    }
  }
  for (const to of new Set(email ? contacts.map((contact) => contact.email) : [])) {
    const text = `${content.body}\n\nOpen Cordon to see more.`;
    change.queue(sendMail.with({ subject: content.title, text, to }, priority));
  }
}
