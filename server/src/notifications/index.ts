import type { Feature } from '../feature';

import * as calls from '@cordon/contract/notifications/calls';

import { action, route } from '../http/route';
import { sendMail, sendPush } from './deliveries';
import { countUnread, listNotifications, markRead, registerDevice } from './inbox';

export const notifications: Feature = {
  routes: [
    route(calls.listNotifications, ({ db, member, query }) =>
      listNotifications(db, member.id, query),
    ),
    route(calls.countUnread, ({ db, member }) => countUnread(db, member.id)),
    action(calls.markRead, (change, { body, member }) => markRead(change, member.id, body.id)),
    action(calls.registerDevice, (change, { body, session }) =>
      registerDevice(change, session, body.deviceToken),
    ),
  ],
  tasks: [sendMail, sendPush],
};
