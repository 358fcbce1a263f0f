import type { Change } from '../database/change';
import type { Team } from '../staffing/team';
import type { PlannedShare } from './settlement';
import type { LedgerLine } from './tables';

import { formatCents } from '@cordon/contract/money';
import { HOUR, plus } from '@cordon/contract/time';

import { recordDeployments } from '../history/records';
import { closeJob, startJob } from '../jobs/lifecycle';
import { notify, notifyOperators } from '../notifications/notify';
import { Refusal } from '../Refusal';
import { placeHolders } from '../staffing/team';
import { teamSweep } from '../staffing/teamSweep';
import { addLines, addRefund } from './ledger';
import { withhold } from './loweredHours';
import { planSettlement } from './settlement';

const COMPLETES_ITSELF_AFTER = 24 * HOUR;

type Ending = 'cancelled' | 'completed';

/** Asking again for the same ending changes nothing. */
export async function finishJob(change: Change, team: Team, ending: Ending): Promise<Team> {
  const { job } = team;
  if (job.startAt <= change.now) {
    await startJob(change, team);
  }
  if (job.status === ending) {
    return team;
  }
  if (job.finishedAt !== null) {
    throw new Refusal('wrong_job_state', `This job is already ${job.status}.`);
  }
  if ((job.status === 'active') !== (ending === 'completed')) {
    throw new Refusal(
      'wrong_job_state',
      ending === 'completed'
        ? 'This job has not begun. Cancel it instead.'
        : 'This job is under way. Complete it instead.',
    );
  }

  await notify(change, placeHolders(team), {
    body:
      ending === 'cancelled'
        ? 'Do not travel. Your calendar is free again.'
        : 'You are released. Thank you.',
    email: ending === 'cancelled',
    kind: `job_${ending}`,
    subject: { id: job.id, type: 'job' },
    title: `Job ${ending}: ${job.title}`,
  });
  const { refundCents, shares } = await planSettlement(change.db, team, change.now);
  await closeJob(change, team, ending);
  if (job.confirmedAt !== null) {
    await payOut(change, team, shares, refundCents);
  }
  return team;
}

async function payOut(
  change: Change,
  { job }: Team,
  shares: PlannedShare[],
  refundCents: number,
): Promise<void> {
  await change.db
    .deleteFrom('payments')
    .where('jobId', '=', job.id)
    .where('kind', 'in', ['seat', 'reserve'])
    .execute();
  await addLines(change, job, shares.map(lineOf));
  await addRefund(change, job, refundCents);
  for (const share of shares) {
    if (share.amountCents > 0) {
      change.audit(job, {
        detail: share.kind === 'standby' ? `${share.roleName} · standby` : share.roleName,
        payload: { ...lineOf(share) },
        summary: `${share.memberName} is owed ${formatCents(share.amountCents)}`,
        type: 'payment.owed',
      });
    }
    if (share.withheldCents > 0) {
      await withhold(change, job, share);
    }
  }
  await recordDeployments(
    change,
    job,
    shares.filter(({ amountCents, from }) => from !== null && amountCents > 0),
  );
}

function lineOf({
  amountCents,
  assignmentId,
  kind,
  minutes,
  note,
  rateCents,
  roleId,
}: PlannedShare): LedgerLine {
  return { amountCents, assignmentId, kind, minutes, note, rateCents, roleId };
}

export const finishOverdueJobs = teamSweep({
  name: 'finish-overdue-jobs',
  due: ({ db }, now) =>
    db
      .selectFrom('jobs')
      .select('id as jobId')
      .where((where) =>
        where.or([
          where('status', '=', 'open').and('endAt', '<=', now),
          where('status', '=', 'active').and('endAt', '<=', plus(now, -COMPLETES_ITSELF_AFTER)),
        ]),
      )
      .execute(),
  async settle(change, team) {
    const { job } = team;
    const unfunded = job.status === 'open';
    if (
      job.finishedAt !== null ||
      change.now < plus(job.endAt, unfunded ? 0 : COMPLETES_ITSELF_AFTER)
    ) {
      return false;
    }
    await finishJob(change, team, unfunded ? 'cancelled' : 'completed');
    await notifyOperators(change, job.orgId, {
      body: unfunded
        ? 'It reached its end without being confirmed.'
        : 'It was settled by the recorded times, a day after its end.',
      kind: `job_${job.status}`,
      subject: { id: job.id, type: 'job' },
      title: `Job ${job.status}: ${job.title}`,
    });
    return true;
  },
});
