import type { Feature } from '../feature';

import * as calls from '@cordon/contract/jobs/calls';
import zoneAt from '@photostructure/tz-lookup';

import { organizationOf } from '../accounts/members';
import { action, route } from '../http/route';
import { lockOwnTeam, readTeam } from '../staffing/team';
import { editJob } from './editJob';
import { listConcerns } from './listConcerns';
import { listDeployments } from './listDeployments';
import { postJob } from './postJob';
import { presentJob } from './presentJob';
import { startJobs } from './startJobs';
import { warnUnconfirmed } from './warnUnconfirmed';

export const jobs: Feature = {
  routes: [
    action(calls.postJob, async (change, { body, member }) =>
      presentJob(change.db, member, await postJob(change, member, body)),
    ),
    action(calls.editJob, async (change, { body, member, params }) => {
      const team = await lockOwnTeam(change, member, params.id);
      return presentJob(change.db, member, await editJob(change, team, body));
    }),
    route(calls.getJob, async ({ db, member, params }) =>
      presentJob(db, member, await readTeam(db, params.id)),
    ),
    route(calls.listDeployments, ({ db, member, query }) => listDeployments(db, member, query)),
    route(calls.listConcerns, async ({ db, member, now }) => ({
      concerns: await listConcerns(db, organizationOf(member), now),
    })),
    route(calls.findTimeZone, async ({ query }) => ({ timeZone: zoneAt(query.lat, query.lng) })),
    route(calls.listTimeZones, async () => ({ names: Intl.supportedValuesOf('timeZone') })),
  ],
  sweeps: [startJobs, warnUnconfirmed],
};
