import type { LicenseWarning, LiveView, Ping } from '@cordon/contract/field/calls';
import type { Http } from '../http';

import * as calls from '@cordon/contract/field/calls';

export function sendPing(http: Http, body: Ping): Promise<unknown> {
  return http.call(calls.sendPing, { body });
}

export function fetchLive(http: Http, id: string): Promise<LiveView> {
  return http.call(calls.getLive, { params: { id } });
}

export function fetchLicenseWarnings(
  http: Http,
  id: string,
): Promise<{ warnings: LicenseWarning[] }> {
  return http.call(calls.listLicenseWarnings, { params: { id } });
}

export function markPresent(http: Http, id: string): Promise<unknown> {
  return http.call(calls.markPresent, { params: { id } });
}
