import type { Feature } from '../feature';

import * as calls from '@cordon/contract/chat/calls';

import { action, route } from '../http/route';
import { readUpload } from '../photos/readUpload';
import { replyWithPhoto } from '../photos/storedPhotos';
import { listChats, presentChat, requireChat, requireMessage } from './chats';
import { openDirectChat } from './openDirectChat';
import { markRead, setBlocking } from './ownSettings';
import { listMessages } from './readMessages';
import { reportMessage } from './reportMessage';
import { sendMessage } from './sendMessage';

export const chat: Feature = {
  routes: [
    route(calls.listChats, ({ db, member, query }) => listChats(db, member, query)),
    route(calls.getChat, async ({ db, member, params }) =>
      presentChat(db, member, await requireChat(db, member, params.id)),
    ),
    route(calls.listMessages, async ({ db, member, params, query }) =>
      listMessages(db, await requireChat(db, member, params.id), query),
    ),
    route(calls.getMessagePhoto, async ({ db, member, params, reply }) =>
      replyWithPhoto(db, reply, (await requireMessage(db, member, params.id)).photoId),
    ),
    action(calls.openDirectChat, async (change, { body, member }) =>
      presentChat(change.db, member, await openDirectChat(change, member, body.memberId)),
    ),
    action(calls.sendMessage, (change, { body, member, params }) =>
      sendMessage(change, member, params.id, body),
    ),
    route(calls.sendPhoto, async ({ member, params, request, transact }) => {
      const { fields, photo } = await readUpload(request, calls.sendPhoto);
      return transact((change) =>
        sendMessage(change, member, params.id, { ...fields, text: '' }, photo),
      );
    }),
    action(calls.markChatRead, async ({ db }, { body, member, params }) =>
      markRead(db, member, await requireChat(db, member, params.id), body.seq),
    ),
    action(calls.blockChat, async ({ db }, { body, member, params }) =>
      setBlocking(db, member, await requireChat(db, member, params.id), body.blocked),
    ),
    action(calls.reportMessage, (change, { body, member, params }) =>
      reportMessage(change, member, params.id, body.reason),
    ),
  ],
};
