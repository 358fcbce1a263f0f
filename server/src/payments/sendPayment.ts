import type { Sweep } from '../background/sweep';
import type { Context } from '../context';
import type { Attempt, Outgoing } from './recordAttempt';

import { defineTask } from '../background/task';
import { runChange, SERVER } from '../database/change';
import { found, Refusal } from '../Refusal';
import { accountOf, askProcessor, moveMoney } from './processor';
import { recordAttempt } from './recordAttempt';

/** Pays out or refunds one line of the ledger. */
export const sendPayment = defineTask('send-payment', async (context, { id }: { id: string }) => {
  const payment = await context.db
    .selectFrom('payments')
    .leftJoin('charges', 'charges.id', 'payments.chargeId')
    .leftJoin('assignments', 'assignments.id', 'payments.assignmentId')
    .leftJoin('members', 'members.id', 'assignments.memberId')
    .selectAll('payments')
    .select([
      'charges.processorRef as chargeRef',
      'members.id as memberId',
      'members.name as memberName',
    ])
    .where((where) => where.and({ 'payments.id': id, settledAt: null }))
    .executeTakeFirst();
  if (!payment) {
    return;
  }
  const outcome = await attempt(context, payment).catch((error: unknown): Attempt => {
    if (error instanceof Refusal) {
      return { status: 'unknown' };
    }
    throw error;
  });
  await runChange(context, SERVER, (change) => recordAttempt(change, payment, outcome));
});

async function attempt(context: Context, payment: Outgoing): Promise<Attempt> {
  const { amountCents, chargeRef, id, jobId, memberId } = payment;
  const movement = { amountCents, jobId, key: `${id}:${payment.attempt}` };
  if (memberId === null) {
    return moveMoney(context, 'refund', found(chargeRef), movement);
  }
  const account = await accountOf(context, { id: memberId, kind: 'payee' });
  const method = await askProcessor(context, (processor) => processor.connectedMethod(account));
  if (method !== null) {
    return moveMoney(context, 'transfer', account, movement);
  }
  // The account may have been removed after a transfer whose answer was lost.
  const earlier = await askProcessor(context, (processor) => processor.lookUp(movement.key));
  return earlier ?? { status: 'no_account' };
}

export const retryPayments: Sweep = {
  name: 'retry-payments',
  run: (context) =>
    runChange(context, SERVER, async (change) => {
      const due = await change.db
        .updateTable('payments')
        .set({ dueAt: null })
        .where('dueAt', '<=', change.now)
        .where('kind', '<>', 'difference')
        .returning('id')
        .execute();
      due.forEach((payment) => change.queue(sendPayment.with(payment)));
      return due.length;
    }),
};
