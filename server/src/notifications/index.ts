import type { Feature } from '../feature';

import * as calls from '@cordon/contract/notifications/calls';

import { route } from '../http/route';
import { sendMail, sendPush } from './deliveries';
import { countUnread, listNotifications, markRead, registerDevice } from './inbox';

export const notifications: Feature = {
  routes: [
    route(calls.listNotifications, ({ db, member, query }) =>
      listNotifications(db, member.id, query),
    ),
    route(calls.countUnread, ({ db, member }) => countUnread(db, member.id)),
    route(calls.markRead, async ({ body, member, transact }) => {
      await transact((change) => markRead(change, member.id, body.id));
      return {};
    }),
    route(calls.registerDevice, async ({ body, session, transact }) => {
      await transact((change) => registerDevice(change, session, body.deviceToken));
      return {};
    }),
  ],
  tasks: [sendMail, sendPush],
};
