import type { Me } from '@cordon/contract/accounts/calls';
import type { CallOutput } from '@cordon/contract/call';
import type { Http } from '../http';

import * as calls from '@cordon/contract/accounts/calls';

export function requestCode(http: Http, email: string): Promise<unknown> {
  return http.call(calls.requestCode, { body: { email } });
}

export function verifyCode(
  http: Http,
  body: { code: string; email: string },
): Promise<CallOutput<typeof calls.verifyCode>> {
  return http.call(calls.verifyCode, { body });
}

export function signOut(http: Http): Promise<unknown> {
  return http.call(calls.signOut, {});
}

export function fetchMe(http: Http): Promise<Me> {
  return http.call(calls.getMe, {});
}
