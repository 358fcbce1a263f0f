import type { Feature } from '../feature';

import * as applicationCalls from '@cordon/contract/marketplace/applications';
import * as calls from '@cordon/contract/marketplace/calls';

import { organizationOf } from '../accounts/members';
import { action, route } from '../http/route';
import { apply, judgeApplication, listApplicants, withdrawApplication } from './applications';
import { countMatches } from './bestMatches';
import { listCandidates, searchDirectory } from './directory';
import { countJobs, listJobs } from './listJobs';
import { listOffers, listOwnApplications, listPlaces } from './ownWork';
import { readProfile } from './readProfile';

export const marketplace: Feature = {
  routes: [
    route(calls.listJobs, ({ db, member, now, query }) => listJobs(db, member, query, now)),
    route(calls.countJobs, ({ db, member, now, query }) => countJobs(db, member, query, now)),
    route(calls.listOffers, ({ db, member, now, query }) => listOffers(db, member, query, now)),
    route(calls.listPlaces, ({ db, member, query }) => listPlaces(db, member, query)),
    route(calls.searchDirectory, ({ db, member, now, query }) =>
      searchDirectory(db, member, query, now),
    ),
    route(calls.listCandidates, ({ db, member, now, params, query }) =>
      listCandidates(db, member, params.id, query, now),
    ),
    route(calls.countMatches, async ({ body, db, member }) => ({
      counts: await countMatches(db, organizationOf(member), body),
    })),
    route(calls.getProfile, ({ db, member, params }) => readProfile(db, member, params.id)),

    action(applicationCalls.apply, (change, { body, member, params }) =>
      apply(change, member, params.id, body.note),
    ),
    action(applicationCalls.judgeApplication, (change, { body, member, params }) =>
      judgeApplication(change, member, params.id, body.status),
    ),
    action(applicationCalls.withdrawApplication, (change, { member, params }) =>
      withdrawApplication(change, member, params.id),
    ),
    route(applicationCalls.listApplicants, ({ db, member, now, params, query }) =>
      listApplicants(db, member, params.id, query, now),
    ),
    route(applicationCalls.listOwnApplications, ({ db, member, query }) =>
      listOwnApplications(db, member, query),
    ),
  ],
};
