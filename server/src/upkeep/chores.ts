import type { Sweep } from '../background/sweep';

import { DAY, HOUR, MINUTE, plus, SECOND } from '@cordon/contract/time';
import { sql } from 'kysely';

const PINGS_KEPT = 90 * DAY;
const CODES_KEPT = HOUR;
const TASK_PRESUMED_DEAD_SECONDS = 60;

export const deleteSpent: Sweep = {
  every: 10 * MINUTE,
  name: 'delete-spent',
  async run({ clock, db }) {
    const now = clock.now();
    await db.deleteFrom('pings').where('at', '<', plus(now, -PINGS_KEPT)).execute();
    await db.deleteFrom('signInCodes').where('requestedAt', '<', plus(now, -CODES_KEPT)).execute();
    await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
    return 0;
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

/** Without its database the server can take no check-in, so that counts as time away. */
export const noteOutage: Sweep = {
  name: 'note-outage',
  async run({ alertLane, clock, uptime }) {
    await alertLane.pool.query('select 1').catch(() => (uptime.since = clock.now()));
    return 0;
  },
};
