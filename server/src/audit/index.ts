import type { Feature } from '../feature';

import * as calls from '@cordon/contract/audit/calls';

import { route } from '../http/route';
import { overseenJob } from '../jobs/sightOf';
import { found } from '../Refusal';
import { listEvents } from './readTrail';

export const audit: Feature = {
  routes: [
    route(calls.listEvents, async ({ db, member, params, query }) =>
      listEvents(db, found(await overseenJob(db, member, params.jobId)).id, query),
    ),
  ],
};
