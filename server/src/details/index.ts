import type { Feature } from '../feature';

import * as calls from '@cordon/contract/details/calls';

import { action, route } from '../http/route';
import { answerAssignment } from '../staffing/answerAssignment';
import { forEachShift, fundShifts, offerShifts } from './acrossShifts';
import { postDetail } from './postDetail';
import { readRoster } from './readRoster';

export const details: Feature = {
  routes: [
    action(calls.postDetail, async (change, { body, member }) =>
      readRoster(change.db, member, await postDetail(change, member, body)),
    ),
    route(calls.getRoster, ({ db, member, params }) => readRoster(db, member, params.id)),
    route(calls.offerShifts, ({ body, context, member }) => offerShifts(context, member, body)),
    route(calls.answerShifts, ({ body, context, member }) =>
      forEachShift(context, member, body.assignmentIds, (change, id) =>
        answerAssignment(change, member.id, id, body),
      ),
    ),
    route(calls.fundDetail, ({ body, context, member, params }) =>
      fundShifts(context, member, params.id, body.jobIds),
    ),
  ],
};
