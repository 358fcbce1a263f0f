import type { ChargeResult } from '@cordon/contract/payments/payment';
import type { Instant } from '@cordon/contract/time';
import type { MemberRow } from '../accounts/tables';
import type { Context } from '../context';
import type { Change } from '../database/change';
import type { Team } from '../staffing/team';
import type { Outcome } from './PaymentProcessor';
import type { Purchase } from './Purchase';
import type { ChargeRow } from './tables';

import { formatCents } from '@cordon/contract/money';

import { defineTask } from '../background/task';
import { runChange } from '../database/change';
import { Refusal } from '../Refusal';
import { lockOwnTeam, lockTeam, readJob } from '../staffing/team';
import { extensionTo } from './extension';
import { funding } from './funding';
import { addLines } from './ledger';
import { accountOf, moveMoney, requireProcessor } from './processor';

const FOLLOW_UP_SECONDS = 2;

/** Finishes a charge whose caller lost the answer, or whose server died. */
export const followUpCharge = defineTask(
  'follow-up-charge',
  async (context, { id }: { id: string }) => {
    await settle(
      context,
      await context.db
        .selectFrom('charges')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow(),
    );
  },
);

/**
 * Funds the job, or with `extendsTo` pays for a later end. The intent is committed first, then
 * the processor is asked with no lock held, and then its answer is recorded.
 */
export async function chargeFor(
  context: Context,
  operator: MemberRow,
  jobId: string,
  extendsTo: Instant | null = null,
): Promise<ChargeResult> {
  const begun = await runChange(context, operator, async (change) => {
    const team = await lockOwnTeam(change, operator, jobId);
    requireProcessor(context);
    return begin(change, team, extendsTo);
  });
  const { amountCents, message, status } = await settle(context, begun);
  if (begun.extendsTo !== extendsTo) {
    return chargeFor(context, operator, jobId, extendsTo);
  }
  return {
    amountCents,
    message: message ?? undefined,
    status: status === 'held' ? 'held' : 'failed',
  };
}

function purchaseOf(extendsTo: Instant | null): Purchase {
  return extendsTo ? extensionTo(extendsTo) : funding;
}

/** The charge that already paid for this, else any that is still unsettled, else a new one. */
async function begin(change: Change, team: Team, extendsTo: Instant | null): Promise<ChargeRow> {
  const { actor, db, now } = change;
  const jobId = team.job.id;
  const earlier = await db.selectFrom('charges').selectAll().where('jobId', '=', jobId).execute();
  const standing =
    earlier.find(
      (charge) =>
        charge.status === 'held' && charge.extendsTo === extendsTo && !team.job.finishedAt,
    ) ?? earlier.find(({ status }) => status === 'pending');
  if (standing) {
    return standing;
  }

  const amountCents = purchaseOf(extendsTo).price(team, now);
  if (amountCents instanceof Refusal) {
    throw amountCents;
  }
  const charge = await db
    .insertInto('charges')
    .values({
      actor: { id: actor.id, name: actor.name },
      amountCents,
      createdAt: now,
      extendsTo,
      jobId,
      status: 'pending',
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  record(change, team, charge, 'requested');
  change.queue({ ...followUpCharge.with({ id: charge.id }), delay: FOLLOW_UP_SECONDS });
  return charge;
}

async function settle(context: Context, charge: ChargeRow): Promise<ChargeRow> {
  const { actor, amountCents, id, jobId, status } = charge;
  if (status !== 'pending') {
    return charge;
  }
  const { orgId } = await readJob(context.db, jobId);
  const account = await accountOf(context, { id: orgId, kind: 'payer' });
  const outcome = await moveMoney(context, 'charge', account, { amountCents, jobId, key: id });
  return runChange(context, actor, async (change) =>
    conclude(change, await lockTeam(change, jobId), id, outcome),
  );
}

async function conclude(
  change: Change,
  team: Team,
  id: string,
  outcome: Outcome,
): Promise<ChargeRow> {
  const charge = await change.db
    .selectFrom('charges')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (charge.status !== 'pending') {
    return charge;
  }
  async function close(values: Partial<ChargeRow>, phrase: string): Promise<void> {
    await change.db.updateTable('charges').set(values).where('id', '=', id).execute();
    record(change, team, Object.assign(charge, values), phrase);
  }

  const purchase = purchaseOf(charge.extendsTo);
  if (outcome.status === 'declined') {
    await close({ message: outcome.message, status: 'failed' }, 'failed');
  } else if (purchase.price(team, change.now) === charge.amountCents) {
    await close({ processorRef: outcome.ref, status: 'held' }, 'held');
    await purchase.deliver(change, team);
  } else {
    const message =
      'The job changed while the card was being charged, so the charge is being refunded.';
    await close({ message, processorRef: outcome.ref, status: 'refunded' }, 'reversed');
    await addLines(change, team.job, [
      { amountCents: charge.amountCents, chargeId: id, kind: 'refund' },
    ]);
  }
  return charge;
}

function record(
  change: Change,
  { job }: Team,
  { amountCents, id, message, status }: ChargeRow,
  phrase: string,
): void {
  change.audit(job, {
    detail: message ?? '',
    payload: { amountCents, chargeId: id, status },
    summary: `Charge of ${formatCents(amountCents)} ${phrase}`,
    type: `payment.charge_${phrase}`,
  });
}
