import { teamSweep } from '../staffing/teamSweep';
import { startJob } from './lifecycle';

export const startJobs = teamSweep({
  name: 'start-jobs',
  due: ({ db }, now) =>
    db
      .selectFrom('jobs')
      .select('id as jobId')
      .where('status', '=', 'staffed')
      .where('startAt', '<=', now)
      .execute(),
  settle: startJob,
});
