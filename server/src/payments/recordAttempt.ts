import type { Instant } from '@cordon/contract/time';
import type { Change } from '../database/change';
import type { Outcome } from './PaymentProcessor';
import type { PaymentRow } from './tables';

import { formatCents } from '@cordon/contract/money';
import { DAY, elapsed, HOUR, plus, SECOND } from '@cordon/contract/time';

import { notify, notifyOperators } from '../notifications/notify';
import { readJob } from '../staffing/team';

const FIRST_RETRY = HOUR;
const SLOWEST_RETRY = DAY;
const NO_ACCOUNT = 'No payout account is connected.';

export type Attempt = { status: 'no_account' | 'unknown' } | Outcome;

export type Outgoing = {
  chargeRef: null | string;
  memberId: null | string;
  memberName: null | string;
} & PaymentRow;

export async function recordAttempt(
  change: Change,
  payment: Outgoing,
  outcome: Attempt,
): Promise<void> {
  const { attempt, id } = payment;
  // Another server may have made this same attempt, and recorded it first.
  const before = await change.db
    .selectFrom('payments')
    .select(['failure', 'status'])
    .where((where) => where.and({ attempt, id, settledAt: null }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!before) {
    return;
  }
  const result = resultOf(payment, change.now, outcome);
  await change.db.updateTable('payments').set(result).where('id', '=', id).execute();
  const after = { ...payment, ...before, ...result };
  if (after.status !== before.status || after.failure !== before.failure) {
    await announce(change, after);
  }
}

function resultOf(
  { attempt, createdAt, kind }: Outgoing,
  now: Instant,
  outcome: Attempt,
): Partial<PaymentRow> {
  switch (outcome.status) {
    case 'unknown':
      // Waiting as long as the payment is old doubles the wait each time.
      return { dueAt: plus(now, Math.min(elapsed(createdAt, now) + SECOND, FIRST_RETRY)) };
    case 'no_account':
      return { dueAt: plus(now, FIRST_RETRY), failure: NO_ACCOUNT };
    case 'declined':
      return {
        attempt: attempt + 1,
        dueAt: plus(now, Math.min(FIRST_RETRY * 2 ** attempt, SLOWEST_RETRY)),
        failure: outcome.message,
        status: 'failed',
      };
    case 'succeeded':
      return {
        dueAt: null,
        failure: null,
        processorRef: outcome.ref,
        settledAt: now,
        status: kind === 'refund' ? 'refunded' : 'paid',
      };
  }
}

async function announce(change: Change, payment: Outgoing): Promise<void> {
  const { amountCents, assignmentId, failure, id, memberId, memberName, status } = payment;
  const job = await readJob(change.db, payment.jobId);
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
    email: failure !== null,
    kind: `payment_${status}`,
    subject: { id: job.id, type: 'payments' },
    title: summary,
  } as const;
  await (memberId
    ? notify(change, [memberId], notice)
    : notifyOperators(change, job.orgId, notice));
}
