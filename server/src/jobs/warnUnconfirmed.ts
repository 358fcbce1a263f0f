import type { Instant } from '@cordon/contract/time';

import { NOT_CONFIRMED } from '@cordon/contract/jobs/names';
import { HOUR, plus } from '@cordon/contract/time';
import { formatMoment } from '@cordon/contract/wording';

import { notify, notifyOperators } from '../notifications/notify';
import { placeHolders } from '../staffing/team';
import { teamSweep } from '../staffing/teamSweep';

const OPERATOR_WARNING = 2 * HOUR;

export function firstWarningFor({ startAt }: { startAt: Instant }): Instant {
  return plus(startAt, -OPERATOR_WARNING);
}

/** Warns the operators ahead of an unfunded job's start, and everyone at it. */
export const warnUnconfirmed = teamSweep({
  name: 'warn-unconfirmed',
  due: ({ db }, now) =>
    db
      .selectFrom('jobs')
      .select('id as jobId')
      .where('status', '=', 'open')
      .where('unconfirmedWarningAt', '<=', now)
      .where('endAt', '>', now)
      .execute(),
  async settle(change, team) {
    const { id, orgId, startAt, status, timeZone, title, unconfirmedWarningAt: dueAt } = team.job;
    if (status !== 'open' || dueAt === null || dueAt > change.now) {
      return false;
    }
    const started = startAt <= change.now;
    await change.db
      .updateTable('jobs')
      .set({ unconfirmedWarningAt: started ? null : startAt })
      .where('id', '=', id)
      .execute();

    const notice = { email: true, kind: 'unconfirmed', title: `Not confirmed: ${title}` };
    await notifyOperators(change, orgId, {
      ...notice,
      body: `Its start is ${formatMoment(startAt, timeZone)}. Nobody will travel until you confirm and fund it.`,
      subject: { id, type: 'team' },
    });
    await notify(change, started ? placeHolders(team) : [], {
      ...notice,
      body: `${NOT_CONFIRMED}. The operator has not funded this job.`,
      subject: { id, type: 'job' },
    });
    return true;
  },
});
