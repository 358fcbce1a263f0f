import type { Sweep } from '../background/sweep';
import type { Context } from '../context';
import type { Change } from '../database/change';
import type { Outcome } from './PaymentProcessor';
import type { PaymentRow } from './tables';

import { formatCents } from '@cordon/contract/money';
import { DAY, HOUR, plus } from '@cordon/contract/time';

import { defineTask } from '../background/task';
import { runChange, SERVER } from '../database/change';
import { notify, notifyOperators } from '../notifications/notify';
import { found } from '../Refusal';
import { readJob } from '../staffing/team';
import { accountOf, askProcessor, moveMoney } from './processor';

const FIRST_RETRY = HOUR;
const SLOWEST_RETRY = DAY;

type Outgoing = {
  chargeRef: null | string;
  memberId: null | string;
  memberName: null | string;
} & PaymentRow;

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
  const outcome = await attempt(context, payment);
  await runChange(context, SERVER, (change) => record(change, payment, outcome));
});

/** Undefined while the contractor has no payout account. */
async function attempt(context: Context, payment: Outgoing): Promise<Outcome | undefined> {
  const { amountCents, chargeRef, id, jobId, memberId } = payment;
  const movement = { amountCents, jobId, key: `${id}:${payment.attempt}` };
  if (memberId === null) {
    return moveMoney(context, 'refund', found(chargeRef), movement);
  }
  const account = await accountOf(context, { id: memberId, kind: 'payee' });
  const method = await askProcessor(context, (processor) => processor.connectedMethod(account));
  return method === null ? undefined : moveMoney(context, 'transfer', account, movement);
}

async function record(change: Change, payment: Outgoing, outcome?: Outcome): Promise<void> {
  const { amountCents, assignmentId, attempt: tried, id, memberId, memberName } = payment;
  const updated = await change.db
    .updateTable('payments')
    .set(resultOf(payment, change.now, outcome))
    // Another server may have made this same attempt, and recorded it first.
    .where((where) => where.and({ attempt: tried, id, settledAt: null }))
    .returning('status')
    .executeTakeFirst();
  if (!outcome || !updated || updated.status === payment.status) {
    return;
  }

  const job = await readJob(change.db, payment.jobId);
  const { status } = updated;
  const failure = outcome.status === 'declined' ? outcome.message : undefined;
  const summary = `${formatCents(amountCents)} ${failure ? 'could not be sent' : status}`;
  change.audit(job, {
    detail: [memberName ?? 'To the organization’s card', failure].filter(Boolean).join(' · '),
    payload: { amountCents, assignmentId, paymentId: id, status },
    summary,
    type: `payment.${status}`,
  });
  const notice = {
    body: failure
      ? `${failure} The money is still held, and will be tried again.`
      : `For ${job.title}.`,
    email: Boolean(failure),
    kind: `payment_${status}`,
    subject: { id: job.id, type: 'payments' },
    title: summary,
  } as const;
  await (memberId
    ? notify(change, [memberId], notice)
    : notifyOperators(change, job.orgId, notice));
}

function resultOf(
  { attempt: tried, kind }: Outgoing,
  now: string,
  outcome?: Outcome,
): Partial<PaymentRow> {
  const dueAt = plus(now, Math.min(FIRST_RETRY * 2 ** tried, SLOWEST_RETRY));
  if (!outcome) {
    return { dueAt };
  }
  if (outcome.status === 'declined') {
    return { attempt: tried + 1, dueAt, failure: outcome.message, status: 'failed' };
  }
  return {
    dueAt: null,
    failure: null,
    processorRef: outcome.ref,
    settledAt: now,
    status: kind === 'refund' ? 'refunded' : 'paid',
  };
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
