import type { HoursAnswer } from '@cordon/contract/payments/calls';
import type { Change } from '../database/change';
import type { JobRow } from '../jobs/tables';
import type { Team } from '../staffing/team';
import type { PlannedShare } from './settlement';
import type { LedgerLine, PaymentRow } from './tables';

import { formatCents } from '@cordon/contract/money';
import { HOUR, plus } from '@cordon/contract/time';

import { recordDeployments } from '../history/records';
import { notify, notifyOperators } from '../notifications/notify';
import { found, invalidField } from '../Refusal';
import { assignmentOf, jobIdOf, lockTeam, roleOf } from '../staffing/team';
import { teamSweep } from '../staffing/teamSweep';
import { addLines, addRefund } from './ledger';
import { purseOf } from './purse';

const TIME_TO_OBJECT = 72 * HOUR;

/** Pay that a correction took off, held until the contractor, the clock or a reviewer settles it. */
interface Difference {
  payment: PaymentRow;
  team: Team;
}

export async function withhold(change: Change, job: JobRow, share: PlannedShare): Promise<void> {
  const {
    assignmentId,
    heirs,
    memberId,
    memberName,
    note,
    roleId,
    withheldCents: amountCents,
  } = share;
  const dueAt = plus(change.now, TIME_TO_OBJECT);
  await addLines(change, job, [
    {
      amountCents,
      assignmentId,
      dispute: 'awaiting',
      dueAt,
      heirs,
      kind: 'difference',
      note,
      roleId,
    },
  ]);
  change.audit(job, {
    detail: note ?? '',
    payload: { amountCents, assignmentId },
    summary: `${formatCents(amountCents)} of ${memberName}’s pay held back`,
    type: 'payment.withheld',
  });
  await notify(change, [memberId], {
    body: `${formatCents(amountCents)} stays held. The reason given: ${note} Agree or object within ${TIME_TO_OBJECT / HOUR} hours.`,
    email: true,
    kind: 'hours_lowered',
    subject: { id: job.id, type: 'payments' },
    title: `Your hours were lowered: ${job.title}`,
  });
}

export async function lockDifference(change: Change, id: string): Promise<Difference> {
  const team = await lockTeam(change, await jobIdOf(change.db, 'payments', id));
  const payment = await change.db
    .selectFrom('payments')
    .selectAll()
    .where((where) => where.and({ id, kind: 'difference' }))
    .executeTakeFirst();
  return { payment: found(payment), team };
}

export async function answerLoweredHours(
  change: Change,
  id: string,
  answer: HoursAnswer,
): Promise<void> {
  const { payment, team } = await lockDifference(change, id);
  const { memberId, memberName } = assignmentOf(team, found(payment.assignmentId));
  found(memberId === change.actor.id);
  if (answer.action === 'agree') {
    return settleDifference(change, { payment, team }, 0, `${memberName} agreed.`);
  }
  if (payment.dispute === 'objected') {
    return;
  }
  await change.db
    .updateTable('payments')
    .set({ dispute: 'objected', dueAt: null, objection: answer.reason })
    .where('id', '=', id)
    .execute();
  const summary = `${memberName} objects to the lowered hours`;
  change.audit(team.job, {
    detail: answer.reason,
    payload: { assignmentId: payment.assignmentId },
    summary,
    type: 'payment.objected',
  });
  await notifyOperators(change, team.job.orgId, {
    body: `A reviewer will settle it. ${answer.reason}`,
    kind: 'hours_objected',
    subject: { id: team.job.id, type: 'payments' },
    title: summary,
  });
}

/** `awardedCents` goes to the contractor, and the rest to whoever the correction favored. */
export async function settleDifference(
  change: Change,
  { payment, team }: Difference,
  awardedCents: number,
  note: string,
): Promise<void> {
  const { amountCents, heirs, roleId } = payment;
  const { job } = team;
  const place = assignmentOf(team, found(payment.assignmentId));
  if (awardedCents > amountCents) {
    throw invalidField('awardedCents', `At most ${formatCents(amountCents)} is held.`);
  }

  const take = purseOf(amountCents);
  const claims: [string, number][] = [[place.id, awardedCents], ...Object.entries(heirs)];
  await change.db.deleteFrom('payments').where('id', '=', payment.id).execute();
  await addLines(
    change,
    job,
    claims.map(([assignmentId, cents]): LedgerLine => ({
      amountCents: take(cents),
      assignmentId,
      dispute: 'settled',
      kind: 'pay',
      note,
      roleId,
    })),
  );
  await addRefund(change, job, take(amountCents));
  if (awardedCents > 0) {
    const { name: roleName, rateCents } = roleOf(team, place.roleId);
    const minutes = Math.round((awardedCents * 60) / rateCents);
    await recordDeployments(change, job, [{ memberId: place.memberId, minutes, roleName }]);
  }

  const outcome = `${formatCents(awardedCents)} of the ${formatCents(amountCents)} held goes to ${place.memberName}. ${note}`;
  const notice = {
    body: outcome,
    kind: 'hours_settled',
    subject: { id: job.id, type: 'payments' },
    title: `Hours settled: ${job.title}`,
  } as const;
  change.audit(job, {
    detail: outcome,
    payload: { amountCents, assignmentId: place.id, awardedCents },
    summary: 'Lowered hours settled',
    type: 'payment.settled',
  });
  await notify(change, [place.memberId], { ...notice, email: payment.dispute === 'objected' });
  await notifyOperators(change, job.orgId, notice);
}

export const settleUnopposed = teamSweep({
  name: 'settle-unopposed',
  due: ({ db }, now) =>
    db
      .selectFrom('payments')
      .select('jobId')
      .distinct()
      .where('kind', '=', 'difference')
      .where('dueAt', '<=', now)
      .execute(),
  async settle(change, team) {
    const due = await change.db
      .selectFrom('payments')
      .selectAll()
      .where((where) => where.and({ jobId: team.job.id, kind: 'difference' }))
      .where('dueAt', '<=', change.now)
      .execute();
    for (const payment of due) {
      await settleDifference(
        change,
        { payment, team },
        0,
        `No objection came within ${TIME_TO_OBJECT / HOUR} hours.`,
      );
    }
    return due.length > 0;
  },
});
