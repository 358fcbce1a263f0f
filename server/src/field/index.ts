import type { Feature } from '../feature';

import * as calls from '@cordon/contract/field/calls';

import { action, bearerToken, route, selfAdmittingRoute } from '../http/route';
import { overseenJob } from '../jobs/sightOf';
import { found } from '../Refusal';
import { teamOf } from '../staffing/team';
import { checkIn } from './checkIn';
import { checkOut } from './checkOut';
import { licenseWarnings } from './licenseWarnings';
import { markPresent } from './markPresent';
import { readLive } from './readLive';
import { resumeWelfare } from './resumeWelfare';
import { takePing } from './takePing';
import { lockOwnSeat } from './taps';
import { checkWelfare, confirmWelfare } from './welfare';

export const field: Feature = {
  routes: [
    action(calls.checkIn, async (change, { body, member, params }) =>
      checkIn(change, await lockOwnSeat(change, member.id, params.id), body),
    ),
    action(calls.checkOut, async (change, { body, member, params }) =>
      checkOut(change, await lockOwnSeat(change, member.id, params.id), body),
    ),
    action(calls.confirmWelfare, async (change, { body, member, params }) =>
      confirmWelfare(change, await lockOwnSeat(change, member.id, params.id), body),
    ),
    action(calls.markPresent, (change, { member, params }) =>
      markPresent(change, member, params.id),
    ),
    selfAdmittingRoute(calls.sendPing, async (request, context) => {
      await takePing(context, bearerToken(request), request.body);
      return {};
    }),
    route(calls.getLive, ({ db, member, params }) => readLive(db, member, params.id)),
    route(calls.listLicenseWarnings, async ({ db, member, now, params }) => {
      const team = await teamOf(db, found(await overseenJob(db, member, params.id)));
      return { warnings: await licenseWarnings(db, team.assignments, now) };
    }),
  ],
  sweeps: [checkWelfare, resumeWelfare],
};
