import type { Alert } from '@cordon/contract/duress/alert';
import type { AlertResponse } from '@cordon/contract/duress/calls';
import type { Http } from '../http';

import * as calls from '@cordon/contract/duress/calls';

export function fetchAlerts(http: Http): Promise<{ alerts: Alert[] }> {
  return http.call(calls.listAlerts, {});
}

export function respondToAlert(
  http: Http,
  { id, ...body }: { id: string } & AlertResponse,
): Promise<Alert> {
  return http.call(calls.respondToAlert, { body, params: { id } });
}

export function markFalseAlarm(http: Http, id: string): Promise<Alert> {
  return http.call(calls.markFalseAlarm, { params: { id } });
}

export function confirmReceipt(http: Http, id: string): Promise<unknown> {
  return http.call(calls.confirmReceipt, { params: { id } });
}
