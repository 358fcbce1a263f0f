import type { Feature } from '../feature';

import * as calls from '@cordon/contract/staffing/calls';

import { route } from '../http/route';
import { answerAssignment } from './answerAssignment';
import { expireOffers } from './expireOffers';
import { pickMember } from './pickMember';
import { replaceNoShows } from './replaceNoShows';

export const staffing: Feature = {
  routes: [
    route(calls.pickMember, ({ body, member, transact }) =>
      transact((change) => pickMember(change, member, body)),
    ),
    route(calls.answerAssignment, ({ body, member, params, transact }) =>
      transact((change) => answerAssignment(change, member.id, params.id, body)),
    ),
  ],
  sweeps: [expireOffers, replaceNoShows],
};
