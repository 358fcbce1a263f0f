import type { Pool } from 'pg';

import { setTimeout } from 'node:timers/promises';

const BUSY =
  'select from graphile_worker.jobs where attempts = 0 and run_at <= now() or locked_at is not null';

/** Waits until the queued mail, pushes and payouts have each been tried. */
export async function untilQueueIsIdle(pool: Pool): Promise<void> {
  while ((await pool.query(BUSY)).rowCount) {
    await setTimeout(20);
  }
}
