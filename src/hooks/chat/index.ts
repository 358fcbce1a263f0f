import type { MessageDraft } from '@cordon/contract/chat/calls';
import type { Chat, Message } from '@cordon/contract/chat/chat';
import type { Photo } from '@/device/photos';
import type { PagedRead, Read } from '../useRead';
import type { Write, WriteOf } from '../useWrite';

import { sendMessage, sendPhoto } from '@cordon/contract/chat/calls';
import { useNavigation } from '@react-navigation/native';
import uuid from 'react-native-uuid';

import { keys } from '@/data/keys';
import { requestOf } from '@/data/request';
import * as service from '@/data/services/chat';

import { useMember } from '../useMember';
import { usePagedRead, useRead } from '../useRead';
import { useRuntime } from '../useRuntime';
import { useWrite } from '../useWrite';

const refresh = [keys.work('chats')];

export function useChats(): PagedRead<Chat> {
  return usePagedRead(keys.work('chats', 'list'), service.fetchChats, {
    enabled: useMember().role !== 'viewer',
    offline: true,
  });
}

export function useChat(id: string): Read<Chat> {
  return useRead(keys.work('chats', id), (http) => service.fetchChat(http, id), { offline: true });
}

export function useMessages(chatId: string): PagedRead<Message> {
  return usePagedRead(keys.live('messages', chatId), (http, cursor) =>
    service.fetchMessages(http, chatId, cursor),
  );
}

export function useSendMessage(
  chatId: string,
): Write<void, { photo?: Photo } & Partial<MessageDraft>> {
  const { clock, outbox } = useRuntime();
  return useWrite((_http, { photo, ...content }) => {
    const id = uuid.v4();
    const params = { id: chatId };
    const request = photo
      ? requestOf(sendPhoto, { body: { id }, params }, photo)
      : requestOf(sendMessage, { body: { ...content, id }, params });
    // A photo on a weak signal must not hold up the words that follow it.
    const lane = `${photo ? 'photos' : 'chat'}:${chatId}`;
    return outbox.add({ at: clock.now(), id, kind: 'message', lane, request, subjectId: chatId });
  });
}

/** Opens the direct chat with a member, starting it if need be. */
export function useMessageMember(): Write<void, string> {
  const { navigate } = useNavigation();
  return useWrite(async (http, memberId) =>
    navigate('Conversation', { chatId: (await service.openDirectChat(http, memberId)).id }),
  );
}

export function useMarkChatRead(): WriteOf<typeof service.markChatRead> {
  return useWrite(service.markChatRead, { inlineErrors: true, refresh });
}

export function useBlockChat(): WriteOf<typeof service.blockChat> {
  return useWrite(service.blockChat, { refresh });
}

export function useReportMessage(): WriteOf<typeof service.reportMessage> {
  return useWrite(service.reportMessage, {
    done: 'Reported to the reviewers.',
    inlineErrors: true,
  });
}
