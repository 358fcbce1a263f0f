import type { Sweep } from '../background/sweep';

import { DAY, HOUR, plus, SECOND } from '@cordon/contract/time';
import { sql } from 'kysely';

const PINGS_KEPT = 90 * DAY;
// Six times what 10,000 guards send between passes, and still a short statement.
const PINGS_IN_A_PASS = 20_000;
const CODES_KEPT = HOUR;
const TASK_PRESUMED_DEAD_SECONDS = 60;

export const deleteSpent: Sweep = {
  every: 10 * SECOND,
  name: 'delete-spent',
  async run({ clock, db }) {
    const now = clock.now();
    await db.deleteFrom('signInCodes').where('requestedAt', '<', plus(now, -CODES_KEPT)).execute();
    await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('reviewerSessions').where('expiresAt', '<=', now).execute();
    const { numAffectedRows } = await sql`
      delete from pings where ctid = any(array(
        select ctid from pings where at < ${plus(now, -PINGS_KEPT)} limit ${PINGS_IN_A_PASS}
      ))`.execute(db);
    return Number(numAffectedRows);
  },
};

/** The queue would leave a killed server's tasks for four hours. Each is safe to run again. */
export const reviveTasks: Sweep = {
  every: 5 * SECOND,
  name: 'revive-tasks',
  async run({ db }) {
    await sql`
      select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
      from graphile_worker.jobs
      where locked_at < now() - ${TASK_PRESUMED_DEAD_SECONDS} * interval '1 second'
      having count(*) > 0`.execute(db);
    return 0;
  },
};
