import type { Change } from '../database/change';
import type { JobRow } from '../jobs/tables';
import type { LedgerLine } from './tables';

import { sql } from 'kysely';

import { purseOf } from './purse';
import { sendPayment } from './sendPayment';

const KEPT: LedgerLine['kind'][] = ['seat', 'reserve', 'difference'];

/** Adds held lines, and queues those that are ready to go out. */
export async function addLines(change: Change, job: JobRow, lines: LedgerLine[]): Promise<void> {
  const values = lines
    .filter(({ amountCents, kind }) => amountCents > 0 || kind === 'seat')
    .map((line) => ({ ...line, createdAt: change.now, jobId: job.id, orgId: job.orgId }));
  const added =
    values.length > 0
      ? await change.db.insertInto('payments').values(values).returning(['id', 'kind']).execute()
      : [];
  for (const { id } of added.filter(({ kind }) => !KEPT.includes(kind))) {
    change.queue(sendPayment.with({ id }));
  }
}

/** A refund goes back to a charge, so one that is larger than the newest is spread over them. */
export async function addRefund(change: Change, job: JobRow, cents: number): Promise<void> {
  const charges = await change.db
    .selectFrom('charges')
    .select([
      'id',
      sql<number>`amount_cents - (
        select coalesce(sum(amount_cents), 0)::bigint from payments
        where job_id = charges.job_id and charge_id = charges.id
      )`.as('refundable'),
    ])
    .where((where) => where.and({ jobId: job.id, status: 'held' }))
    .orderBy('serial', 'desc')
    .execute();
  const take = purseOf(cents);
  await addLines(
    change,
    job,
    charges.map(({ id, refundable }) => ({
      amountCents: take(refundable),
      chargeId: id,
      kind: 'refund',
    })),
  );
}
