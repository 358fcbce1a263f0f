import type { Instant } from '@cordon/contract/time';
import type { Sweep } from '../background/sweep';
import type { Context } from '../context';
import type { Change } from '../database/change';
import type { Team } from './team';

import { settleEach } from '../background/settleEach';
import { teamOf } from './team';

interface TeamSweep extends Omit<Sweep, 'run'> {
  /** Finds the jobs. It holds no lock, so `settle` must decide again from the team. */
  due(context: Context, now: Instant): Promise<{ jobId: string }[]>;
  /** Resolves to whether it changed anything. */
  settle(change: Change, team: Team): Promise<boolean>;
}

export function teamSweep({ due, every, name, settle }: TeamSweep): Sweep {
  return {
    every,
    name,
    async run(context) {
      const jobs = await due(context, context.clock.now());
      return settleEach(
        context,
        jobs.map(({ jobId }) => ({ id: jobId })),
        async (change, id) => {
          const job = await change.db
            .selectFrom('jobs')
            .selectAll()
            .where('id', '=', id)
            .forNoKeyUpdate()
            .skipLocked()
            .executeTakeFirst();
          return job !== undefined && settle(change, await teamOf(change.db, job));
        },
      );
    },
  };
}
