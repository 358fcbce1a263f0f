import type { PaymentAccount } from '@cordon/contract/payments/calls';
import type { MemberRow } from '../accounts/tables';
import type { Context } from '../context';

import { queueTasks } from '../background/task';
import { accountOf, askProcessor, ownerFor } from './processor';
import { sendPayment } from './sendPayment';

/** Seeing a payout account connected also sends whatever was waiting for one. */
export async function checkPaymentAccount(
  context: Context,
  member: MemberRow,
): Promise<PaymentAccount> {
  const account = await accountOf(context, ownerFor(member));
  const label = await askProcessor(context, (processor) => processor.connectedMethod(account));
  if (label !== null) {
    const waiting = await context.db
      .selectFrom('payments')
      .innerJoin('assignments', 'assignments.id', 'payments.assignmentId')
      .select('payments.id')
      .where((where) => where.and({ memberId: member.id, 'payments.status': 'held' }))
      .where('payments.kind', '<>', 'difference')
      .execute();
    await queueTasks(
      context.db,
      waiting.map((payment) => sendPayment.with(payment)),
    );
  }
  return { label };
}

export async function openSetupPage(context: Context, member: MemberRow): Promise<{ url: string }> {
  const account = await accountOf(context, ownerFor(member));
  return { url: await askProcessor(context, (processor) => processor.setupPage(account)) };
}
