import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';

import { requireMessage } from './chats';

export async function reportMessage(
  { db, now }: Change,
  reporter: MemberRow,
  messageId: string,
  reason: string,
): Promise<void> {
  await requireMessage(db, reporter, messageId);
  await db
    .insertInto('messageReports')
    .values({ createdAt: now, messageId, reason, reporterId: reporter.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
