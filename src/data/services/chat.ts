import type { Chat, Message } from '@cordon/contract/chat/chat';
import type { Page } from '@cordon/contract/paging';
import type { Http } from '../http';

import * as calls from '@cordon/contract/chat/calls';

export function fetchChats(http: Http, cursor?: string): Promise<Page<Chat>> {
  return http.call(calls.listChats, { query: { cursor } });
}

export function fetchChat(http: Http, id: string): Promise<Chat> {
  return http.call(calls.getChat, { params: { id } });
}

export function openDirectChat(http: Http, memberId: string): Promise<Chat> {
  return http.call(calls.openDirectChat, { body: { memberId } });
}

export function fetchMessages(http: Http, id: string, cursor?: string): Promise<Page<Message>> {
  return http.call(calls.listMessages, { params: { id }, query: { cursor } });
}

export function markChatRead(
  http: Http,
  { id, ...body }: { id: string; seq: number },
): Promise<unknown> {
  return http.call(calls.markChatRead, { body, params: { id } });
}

export function blockChat(
  http: Http,
  { id, ...body }: { blocked: boolean; id: string },
): Promise<unknown> {
  return http.call(calls.blockChat, { body, params: { id } });
}

export function reportMessage(
  http: Http,
  { id, ...body }: { id: string; reason: string },
): Promise<unknown> {
  return http.call(calls.reportMessage, { body, params: { id } });
}
