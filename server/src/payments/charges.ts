import type { ChargeResult } from '@cordon/contract/payments/payment';
import type { Instant } from '@cordon/contract/time';
import type { MemberRow } from '../accounts/tables';
import type { Context } from '../context';
import type { Change } from '../database/change';
import type { Team } from '../staffing/team';
import type { ChargeRow } from './tables';

import { runChange } from '../database/change';
import { Refusal } from '../Refusal';
import { lockOwnTeam } from '../staffing/team';
import { requireTeamEligible } from '../staffing/vet';
import { requireProcessor } from './processor';
import { followUpOf, purchaseOf, recordCharge, settleCharge } from './settleCharge';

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
  const { amountCents, message, status } = await settleCharge(context, begun);
  if (begun.extendsTo !== extendsTo) {
    return chargeFor(context, operator, jobId, extendsTo);
  }
  return {
    amountCents,
    message: message ?? undefined,
    status: status === 'held' ? 'held' : 'failed',
  };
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
  await requireTeamEligible(db, team);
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
  recordCharge(change, team, charge, 'requested');
  change.queue(followUpOf(charge, now));
  return charge;
}
