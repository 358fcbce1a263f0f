import type { Feature } from '../feature';

import * as calls from '@cordon/contract/briefings/calls';

import { action, route } from '../http/route';
import { lockOwnTeam, lockTeam, readTeam } from '../staffing/team';
import { markBriefingRead, readBriefing, writeBriefing } from './briefing';

export const briefings: Feature = {
  routes: [
    route(calls.getBriefing, async ({ db, member, params }) =>
      readBriefing(db, member, await readTeam(db, params.id)),
    ),
    action(calls.writeBriefing, async (change, { body, member, params }) =>
      writeBriefing(change, member, await lockOwnTeam(change, member, params.id), body),
    ),
    action(calls.markBriefingRead, async (change, { body, member, params }) =>
      markBriefingRead(change, member, await lockTeam(change, params.id), body.version),
    ),
  ],
};
