import type { Onboarding, ProfileEdit } from '@cordon/contract/accounts/calls';
import type { Member } from '@cordon/contract/accounts/member';
import type { CredentialFields } from '@cordon/contract/credentials/calls';
import type { Credential } from '@cordon/contract/credentials/credential';
import type { Photo } from '@/device/photos';
import type { Http } from '../http';

import * as calls from '@cordon/contract/accounts/calls';
import * as credentialCalls from '@cordon/contract/credentials/calls';

export function onboard(http: Http, body: Onboarding): Promise<Member> {
  return http.call(calls.onboard, { body });
}

export function editProfile(http: Http, body: ProfileEdit): Promise<Member> {
  return http.call(calls.editProfile, { body });
}

export function checkDeletion(http: Http): Promise<{ obstacles: string[] }> {
  return http.call(calls.checkDeletion, {});
}

export function deleteAccount(http: Http): Promise<unknown> {
  return http.call(calls.deleteAccount, {});
}

export function submitCredential(
  http: Http,
  body: CredentialFields,
  upload: { onProgress(fraction: number): void; photo: Photo },
): Promise<Credential> {
  return http.call(credentialCalls.submitCredential, { body }, upload);
}
