import type { Notification } from '@cordon/contract/notifications/notification';
import type { Page } from '@cordon/contract/paging';
import type { Http } from '../http';

import * as calls from '@cordon/contract/notifications/calls';

export function fetchNotifications(http: Http, cursor?: string): Promise<Page<Notification>> {
  return http.call(calls.listNotifications, { query: { cursor } });
}

export function countUnread(http: Http): Promise<{ count: number }> {
  return http.call(calls.countUnread, {});
}

export function markRead(http: Http, body: { id?: string }): Promise<unknown> {
  return http.call(calls.markRead, { body });
}

export function registerDevice(http: Http, deviceToken: string): Promise<unknown> {
  return http.call(calls.registerDevice, { body: { deviceToken } });
}
