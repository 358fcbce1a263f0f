import type { Feature } from '../feature';

import * as calls from '@cordon/contract/jobs/calls';

import { route } from '../http/route';
import { readTeam } from '../staffing/team';
import { postJob } from './postJob';
import { presentJob } from './presentJob';
import { startJobs } from './startJobs';

export const jobs: Feature = {
  routes: [
    route(calls.postJob, async ({ body, db, member, transact }) =>
      presentJob(db, member, await transact((change) => postJob(change, member, body))),
    ),
    route(calls.getJob, async ({ db, member, params }) =>
      presentJob(db, member, await readTeam(db, params.id)),
    ),
  ],
  sweeps: [startJobs],
};
