import type { Instant } from '@cordon/contract/time';
import type { Sweep } from '../background/sweep';
import type { Context } from '../context';
import type { Change } from '../database/change';
import type { Team } from './team';

import pLimit from 'p-limit';

import { runChange, SERVER } from '../database/change';
import { teamOf } from './team';

const JOBS_AT_ONCE = 4;

interface TeamSweep {
  /** Finds the jobs. It holds no lock, so `settle` must decide again from the team. */
  due(context: Context, now: Instant): Promise<{ jobId: string }[]>;
  name: string;
  /** Resolves to whether it changed anything. */
  settle(change: Change, team: Team, context: Context): Promise<boolean>;
}

/** Gives each due job a transaction of its own, so that one failure delays only that job. */
export function teamSweep({ due, name, settle }: TeamSweep): Sweep {
  function settleJob(context: Context, jobId: string): Promise<boolean> {
    return runChange(context, SERVER, async (change) => {
      const job = await change.db
        .selectFrom('jobs')
        .selectAll()
        .where('id', '=', jobId)
        .forNoKeyUpdate()
        .skipLocked()
        .executeTakeFirst();
      return job !== undefined && settle(change, await teamOf(change.db, job), context);
    }).catch((error: unknown) => {
      context.log.error({ err: error, jobId, sweep: name }, 'deadline failed');
      return false;
    });
  }

  return {
    name,
    async run(context) {
      const jobs = await due(context, context.clock.now());
      const settled = await pLimit(JOBS_AT_ONCE).map(jobs, ({ jobId }) =>
        settleJob(context, jobId),
      );
      return settled.filter(Boolean).length;
    },
  };
}
