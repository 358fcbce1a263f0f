import { z } from 'zod';

import { defineCall } from '../call';
import { byId, geo, id, nothing, reason, text } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { chatSchema, messageSchema } from './chat';

export const MAX_MESSAGE = 4000;

const access = ['contractor', 'operator'] as const;

export const listChats = defineCall({
  summary: 'The caller’s chats, the most recent first',
  method: 'GET',
  path: '/chats',
  access,
  query: pageQuery,
  response: pageOf(chatSchema),
});

export const openDirectChat = defineCall({
  summary: 'The direct chat with a member, started if need be',
  method: 'POST',
  path: '/chats',
  access,
  body: z.object({ memberId: id }),
  response: chatSchema,
});

export const getChat = defineCall({
  summary: 'One chat',
  method: 'GET',
  path: '/chats/:id',
  access,
  params: byId,
  response: chatSchema,
});

export const listMessages = defineCall({
  summary: 'A chat’s messages, newest first',
  method: 'GET',
  path: '/chats/:id/messages',
  access,
  params: byId,
  query: pageQuery,
  response: pageOf(messageSchema),
});

const draftSchema = z
  .object({ id, text: text(0, MAX_MESSAGE).default(''), location: geo.optional() })
  .refine((draft) => draft.text || draft.location, { error: 'Write a message.', path: ['text'] });
export type MessageDraft = z.output<typeof draftSchema>;

export const sendMessage = defineCall({
  summary: 'Send text or a location. The same id again is the same message',
  method: 'POST',
  path: '/chats/:id/messages',
  access,
  params: byId,
  body: draftSchema,
  response: messageSchema,
});

export const sendPhoto = defineCall({
  summary: 'Send a photo. The same id again is the same message',
  method: 'POST',
  path: '/chats/:id/photos',
  access,
  params: byId,
  upload: 'photo',
  body: byId,
  response: messageSchema,
});

export const getMessagePhoto = defineCall({
  summary: 'A message’s photo, as a JPEG',
  method: 'GET',
  path: '/messages/:id/photo',
  access,
  params: byId,
});

export const markChatRead = defineCall({
  summary: 'Mark a chat as read up to a message',
  method: 'POST',
  path: '/chats/:id/read',
  access,
  params: byId,
  body: z.object({ seq: z.int32().min(0) }),
  response: nothing,
});

export const blockChat = defineCall({
  summary: 'Block the other person’s direct messages, or let them through again',
  method: 'PUT',
  path: '/chats/:id/block',
  access,
  params: byId,
  body: z.object({ blocked: z.boolean() }),
  response: nothing,
});

export const reportMessage = defineCall({
  summary: 'Report a message to the reviewers',
  method: 'POST',
  path: '/messages/:id/report',
  access,
  params: byId,
  body: z.object({ reason }),
  response: nothing,
});
