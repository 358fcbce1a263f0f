import type { Organization } from '@cordon/contract/organizations/calls';
import type { Read } from '../useRead';
import type { WriteOf } from '../useWrite';

import { keys } from '@/data/keys';
import * as service from '@/data/services/organization';

import { useRead } from '../useRead';
import { useWrite } from '../useWrite';

const refresh = [keys.account()];

export function useOrganization(): Read<Organization> {
  return useRead(keys.account('organization'), service.fetchOrganization);
}

export function useInvite(): WriteOf<typeof service.invite> {
  return useWrite(service.invite, { done: 'Invitation sent.', inlineErrors: true, refresh });
}

export function useRevokeInvitation(): WriteOf<typeof service.revokeInvitation> {
  return useWrite(service.revokeInvitation, { refresh });
}

export function useAcceptInvitation(): WriteOf<typeof service.acceptInvitation> {
  return useWrite(service.acceptInvitation, { refresh });
}

export function useGiveJobs(): WriteOf<typeof service.giveJobs> {
  return useWrite(service.giveJobs, { done: 'Access saved.', inlineErrors: true, refresh });
}

export function useRemoveColleague(): WriteOf<typeof service.removeColleague> {
  return useWrite(service.removeColleague, { refresh });
}

export function useTrustContractor(): WriteOf<typeof service.trustContractor> {
  return useWrite(service.trustContractor, { refresh: [keys.lookup('people')] });
}
