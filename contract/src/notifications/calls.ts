import { z } from 'zod';

import { defineCall } from '../call';
import { id, nothing, text } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { notificationSchema } from './notification';

export const listNotifications = defineCall({
  summary: 'The caller’s notifications, newest first',
  method: 'GET',
  path: '/notifications',
  access: 'member',
  query: pageQuery,
  response: pageOf(notificationSchema),
});

export const countUnread = defineCall({
  summary: 'How many notifications are unread',
  method: 'GET',
  path: '/notifications/unread',
  access: 'member',
  response: z.object({ count: z.number() }),
});

export const markRead = defineCall({
  summary: 'Mark one notification as read, or all of them',
  method: 'POST',
  path: '/notifications/read',
  access: 'member',
  body: z.object({ id: id.optional() }),
  response: nothing,
});

export const registerDevice = defineCall({
  summary: 'Send pushes to this phone for as long as it stays signed in',
  method: 'PUT',
  path: '/push/device',
  access: 'member',
  body: z.object({ deviceToken: text(1, 1000) }),
  response: nothing,
});
