import type { Feature } from '../feature';

import * as calls from '@cordon/contract/organizations/calls';

import { lockMember, organizationOf, presentMember } from '../accounts/members';
import { action, route } from '../http/route';
import { invite, openInvitations, revokeInvitation, takeInvitation } from './invitations';
import { colleaguesIn, giveJobs, readOrganization, removeColleague } from './membership';
import { trustContractor } from './trustContractor';

export const organizations: Feature = {
  routes: [
    route(calls.getOrganization, async ({ db, member, now }) => {
      const orgId = organizationOf(member);
      return {
        ...(await readOrganization(db, orgId)),
        invitations: await openInvitations(db, { orgId }, now),
        members: await colleaguesIn(db, orgId),
      };
    }),
    action(calls.invite, (change, { body, member }) => invite(change, member, body)),
    action(calls.revokeInvitation, (change, { member, params }) =>
      revokeInvitation(change, member, params.id),
    ),
    action(calls.acceptInvitation, async (change, { member, params, session }) =>
      presentMember(
        await takeInvitation(change, await lockMember(change, member.id), session.email, params.id),
      ),
    ),
    action(calls.giveJobs, (change, { body, member, params }) =>
      giveJobs(change, member, params.id, body.jobIds),
    ),
    action(calls.removeColleague, (change, { member, params }) =>
      removeColleague(change, member, params.id),
    ),
    action(calls.trustContractor, (change, { body, member, params }) =>
      trustContractor(change, member, params.id, body.trusted),
    ),
  ],
};
