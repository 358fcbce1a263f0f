import type { GivenJobs, Invitee, Organization } from '@cordon/contract/organizations/calls';
import type { Http } from '../http';

import * as calls from '@cordon/contract/organizations/calls';

export function fetchOrganization(http: Http): Promise<Organization> {
  return http.call(calls.getOrganization, {});
}

export function invite(http: Http, body: Invitee): Promise<unknown> {
  return http.call(calls.invite, { body });
}

export function revokeInvitation(http: Http, id: string): Promise<unknown> {
  return http.call(calls.revokeInvitation, { params: { id } });
}

export function acceptInvitation(http: Http, id: string): Promise<unknown> {
  return http.call(calls.acceptInvitation, { params: { id } });
}

export function giveJobs(
  http: Http,
  { id, ...body }: { id: string; jobIds: GivenJobs },
): Promise<unknown> {
  return http.call(calls.giveJobs, { body, params: { id } });
}

export function removeColleague(http: Http, id: string): Promise<unknown> {
  return http.call(calls.removeColleague, { params: { id } });
}

export function trustContractor(
  http: Http,
  { id, ...body }: { id: string; trusted: boolean },
): Promise<unknown> {
  return http.call(calls.trustContractor, { body, params: { id } });
}
