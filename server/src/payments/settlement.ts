import type { Settlement, Share } from '@cordon/contract/payments/payment';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Instant } from '@cordon/contract/time';
import type { Database } from '../database/tables';
import type { JobRow } from '../jobs/tables';
import type { Team } from '../staffing/team';
import type { CorrectionRow, PaymentRow } from './tables';

import { payFor } from '@cordon/contract/money';
import { sum } from '@cordon/contract/payments/quote';
import { standsBy } from '@cordon/contract/staffing/assignment';
import { elapsed, HOUR, SECOND } from '@cordon/contract/time';

import { found } from '../Refusal';
import { assignmentsIn, roleOf } from '../staffing/team';
import { purseOf } from './purse';
import { divideSeat } from './seatPay';

const FREE_CANCELLATION = 24 * HOUR;

export type PlannedShare = {
  heirs: Record<string, number>;
  memberId: string;
  roleId: string;
} & Share;

/** What closing the job at `now` pays and refunds. */
export async function planSettlement(
  db: Database,
  team: Team,
  now: Instant,
): Promise<Omit<Settlement, 'shares'> & { shares: PlannedShare[] }> {
  const jobId = team.job.id;
  const funds = await db
    .selectFrom('payments')
    .innerJoin('roles', 'roles.id', 'payments.roleId')
    .selectAll('payments')
    .where('payments.jobId', '=', jobId)
    .where('kind', 'in', ['seat', 'reserve'])
    .orderBy('position')
    .orderBy('seat')
    .execute();
  const corrections = await correctionsOf(db, jobId);
  const shares = funds.flatMap((fund) =>
    fund.kind === 'seat'
      ? seatShares(team, fund, corrections, now)
      : standbyShares(team, fund, now),
  );
  const chargedCents = sum(funds.map(({ amountCents }) => amountCents));
  const owedCents = sum(
    shares.map(({ amountCents, withheldCents }) => amountCents + withheldCents),
  );
  return { chargedCents, refundCents: chargedCents - owedCents, shares };
}

export async function correctionsOf(
  db: Database,
  jobId: string,
): Promise<Map<string, CorrectionRow>> {
  const rows = await db
    .selectFrom('timeCorrections')
    .selectAll()
    .where('jobId', '=', jobId)
    .execute();
  return new Map(rows.map((row) => [row.assignmentId, row]));
}

/** Everyone who held the seat since the job was confirmed, the last holder last. */
export function holdersOf(team: Team, roleId: string, seat: null | number): Assignment[] {
  const leftAt = ({ endedAt }: Assignment): number =>
    endedAt ? Date.parse(endedAt) : Number.MAX_VALUE;
  return assignmentsIn(team, roleId)
    .filter(
      (holder) =>
        seat !== null &&
        holder.seat === seat &&
        leftAt(holder) >= Date.parse(found(team.job.confirmedAt)),
    )
    .sort((a, b) => leftAt(a) - leftAt(b) || a.rank - b.rank);
}

function isShortNotice(job: JobRow, at: Instant): boolean {
  // Notice is counted to the second, so the deadline's own second is still in time.
  return elapsed(at, job.startAt) <= FREE_CANCELLATION - SECOND;
}

function emptyShare(
  team: Team,
  { id, memberId, memberName, roleId }: Assignment,
): Omit<PlannedShare, 'amountCents' | 'kind'> {
  const { name: roleName, rateCents } = roleOf(team, roleId);
  const blank = { from: null, heirs: {}, minutes: 0, note: null, to: null, withheldCents: 0 };
  return { ...blank, assignmentId: id, memberId, memberName, rateCents, roleId, roleName };
}

function seatShares(
  team: Team,
  fund: PaymentRow,
  corrections: Map<string, CorrectionRow>,
  now: Instant,
): PlannedShare[] {
  const { job } = team;
  const { id: roleId, rateCents } = roleOf(team, found(fund.roleId));
  const seat = {
    closedAt: now,
    fundedCents: fund.amountCents,
    guaranteed: isShortNotice(job, now) && now < job.endAt,
    holders: holdersOf(team, roleId, fund.seat),
    rateCents,
    startAt: job.startAt,
  };
  return divideSeat(seat, corrections).map(({ holder, span, ...earned }) => ({
    ...emptyShare(team, holder),
    ...earned,
    from: span?.from ?? null,
    kind: earned.amountCents > payFor(rateCents, earned.minutes) ? 'minimum' : 'pay',
    note: corrections.get(holder.id)?.reason ?? null,
    to: span?.to ?? null,
  }));
}

/** Those who stood by to the end come first, then any whom the operator let go at short notice. */
function standbyShares(team: Team, fund: PaymentRow, now: Instant): PlannedShare[] {
  const { job } = team;
  const unneeded = assignmentsIn(team, found(fund.roleId)).filter(
    ({ acceptedAt, seat }) => acceptedAt && seat === null,
  );
  const stayed = unneeded.filter(
    (backup) => standsBy(backup) || backup.endReason === 'shift_ended',
  );
  const letGo = unneeded.filter(
    ({ endedAt, endReason }) =>
      endReason === 'released' &&
      endedAt &&
      endedAt > found(job.confirmedAt) &&
      isShortNotice(job, endedAt),
  );
  const take = purseOf(isShortNotice(job, now) ? fund.amountCents : 0);
  return [...stayed, ...letGo].map((backup) => ({
    ...emptyShare(team, backup),
    amountCents: take(job.standbyCents),
    kind: 'standby',
  }));
}
