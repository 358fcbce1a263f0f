import type { Instant } from '@cordon/contract/time';
import type { QueuedTask, Task } from '../background/task';
import type { Context } from '../context';
import type { Change } from '../database/change';
import type { Team } from '../staffing/team';
import type { Outcome } from './PaymentProcessor';
import type { Purchase } from './Purchase';
import type { ChargeRow } from './tables';

import { formatCents } from '@cordon/contract/money';
import { elapsed, HOUR, SECOND } from '@cordon/contract/time';

import { defineTask, queueTasks } from '../background/task';
import { runChange } from '../database/change';
import { Refusal } from '../Refusal';
import { lockTeam, readJob } from '../staffing/team';
import { extensionTo } from './extension';
import { funding } from './funding';
import { addLines } from './ledger';
import { accountOf, moveMoney } from './processor';

const FIRST_FOLLOW_UP = 2 * SECOND;
const SLOWEST_FOLLOW_UP = HOUR;

/** Finishes a charge whose caller lost the answer, or whose server died. It never gives up. */
export const followUpCharge: Task<{ id: string }> = defineTask(
  'follow-up-charge',
  async (context, { id }) => {
    const charge = await readCharge(context, id);
    await settleCharge(context, charge).catch((error: unknown) => {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      return queueTasks(context.db, [followUpOf(charge, context.clock.now())]);
    });
  },
);

export function followUpOf({ createdAt, id }: ChargeRow, now: Instant): QueuedTask {
  const wait = Math.min(FIRST_FOLLOW_UP + elapsed(createdAt, now), SLOWEST_FOLLOW_UP);
  return { ...followUpCharge.with({ id }), delay: wait / SECOND };
}

export function purchaseOf(extendsTo: Instant | null): Purchase {
  return extendsTo ? extensionTo(extendsTo) : funding;
}

export async function settleCharge(context: Context, charge: ChargeRow): Promise<ChargeRow> {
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
  const charge = await readCharge(change, id);
  if (charge.status !== 'pending') {
    return charge;
  }
  async function close(values: Partial<ChargeRow>, phrase: string): Promise<void> {
    await change.db.updateTable('charges').set(values).where('id', '=', id).execute();
    recordCharge(change, team, Object.assign(charge, values), phrase);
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

export function recordCharge(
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

function readCharge({ db }: Change | Context, id: string): Promise<ChargeRow> {
  return db.selectFrom('charges').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}
