import type { Page, PageQuery } from '@cordon/contract/paging';
import type { PaymentTotals, Receipt } from '@cordon/contract/payments/calls';
import type { Payment } from '@cordon/contract/payments/payment';
import type { Instant } from '@cordon/contract/time';
import type { SelectQueryBuilder } from 'kysely';
import type { MemberRow } from '../accounts/tables';
import type { Database } from '../database/tables';

import { fromWallClock } from '@cordon/contract/wallClock';
import { formatInZone } from '@cordon/contract/wording';
import { sql } from 'kysely';

import { pageByTime } from '../database/paging';
import { overseenJob } from '../jobs/sightOf';
import { found } from '../Refusal';

// Until the job ends, a seat's money is shown against whoever holds the seat, or worked it out.
const IS_THEIRS = sql<boolean>`assignments.role_id = payments.role_id and (
  assignments.id = payments.assignment_id or assignments.seat = payments.seat
    and (assignments.ended_at is null or assignments.end_reason = 'checked_out'))`;

function paymentsOf(
  db: Database,
  member: MemberRow,
): SelectQueryBuilder<{ payment: Payment }, 'payment', object> {
  const payments = db
    .selectFrom('payments')
    .leftJoin('assignments', (join) => join.on(IS_THEIRS))
    .select([
      'payments.id',
      'payments.jobId',
      'payments.kind',
      'payments.status',
      'payments.createdAt',
    ])
    .select([
      'amountCents',
      'minutes',
      'rateCents',
      'processorRef',
      'note',
      'failure',
      'dispute',
      'dueAt',
      'settledAt',
    ])
    .select([
      'assignments.id as assignmentId',
      sql<string>`(select title from jobs where id = payments.job_id)`.as('jobTitle'),
      sql<null | string>`(select name from roles where id = payments.role_id)`.as('roleName'),
      sql<null | string>`(select name from members where id = member_id)`.as('memberName'),
    ])
    .where((where) =>
      member.orgId ? where('orgId', '=', member.orgId) : where('memberId', '=', member.id),
    );
  return db.selectFrom(payments.$castTo<Payment>().as('payment'));
}

export function listPayments(
  db: Database,
  member: MemberRow,
  paging: PageQuery,
): Promise<Page<Payment>> {
  return pageByTime(
    paymentsOf(db, member).selectAll(),
    { by: ['createdAt', 'id'], newestFirst: true },
    paging,
  );
}

export function readTotals(db: Database, member: MemberRow, now: Instant): Promise<PaymentTotals> {
  const monthStart = fromWallClock(
    formatInZone(now, member.timeZone, 'yyyy-LL-01'),
    member.timeZone,
  );
  // A firm's sums do not depend on whose each line is, and finding that out is most of the work.
  const firms = db.selectFrom('payments').selectAll().where('orgId', '=', member.orgId);
  const lines = member.orgId
    ? db.selectFrom(firms.$castTo<Payment>().as('payment'))
    : paymentsOf(db, member);
  return lines
    .select([
      sql<number>`coalesce(sum(amount_cents) filter (where settled_at is null), 0)::bigint`.as(
        'heldCents',
      ),
      sql<number>`coalesce(sum(amount_cents) filter (where status = 'paid'), 0)::bigint`.as(
        'paidThisMonthCents',
      ),
    ])
    .where((where) => where('settledAt', 'is', null).or('settledAt', '>=', monthStart))
    .executeTakeFirstOrThrow();
}

export async function readReceipt(
  db: Database,
  operator: MemberRow,
  jobId: string,
): Promise<Receipt> {
  found(await overseenJob(db, operator, jobId));
  return {
    charges: await db
      .selectFrom('charges')
      .selectAll()
      .where('jobId', '=', jobId)
      .orderBy('serial')
      .execute(),
    payments: await paymentsOf(db, operator)
      .selectAll()
      .where('jobId', '=', jobId)
      .orderBy('roleName')
      .orderBy('memberName')
      .execute(),
  };
}
