import type { Feature } from '../feature';

import * as calls from '@cordon/contract/staffing/calls';

import { action } from '../http/route';
import { answerAssignment } from './answerAssignment';
import { expireOffers } from './expireOffers';
import { findCover, orderBackups, release } from './manageTeam';
import { pickMember } from './pickMember';
import { askIfReady, confirmReady } from './readyCheck';
import { replaceNoShows } from './replaceNoShows';

export const staffing: Feature = {
  routes: [
    action(calls.pickMember, (change, { body, member }) => pickMember(change, member, body)),
    action(calls.answerAssignment, (change, { body, member, params }) =>
      answerAssignment(change, member.id, params.id, body),
    ),
    action(calls.releaseAssignment, (change, { body, member, params }) =>
      release(change, member, params.id, body.reason),
    ),
    action(calls.confirmReady, (change, { member, params }) =>
      confirmReady(change, member.id, params.id),
    ),
    action(calls.orderBackups, (change, { body, member, params }) =>
      orderBackups(change, member, params.id, body.assignmentIds),
    ),
    action(calls.findCover, (change, { member, params }) => findCover(change, member, params.id)),
  ],
  sweeps: [expireOffers, replaceNoShows, askIfReady],
};
