import type { Message } from '@cordon/contract/chat/chat';
import type { Instant } from '@cordon/contract/time';
import type { Generated, Selectable } from 'kysely';

export interface ChatTables {
  chatMembers: {
    blocking: Generated<boolean>;
    chatId: string;
    memberId: string;
    readSeq: Generated<number>;
  };
  chats: {
    firstId: null | string;
    id: Generated<string>;
    lastAt: Instant;
    lastSeq: Generated<number>;
    orgId: null | string;
    secondId: null | string;
  };
  messageReports: {
    closedAt: Instant | null;
    createdAt: Instant;
    id: Generated<string>;
    messageId: string;
    reason: string;
    reporterId: string;
  };
  messages: Omit<Message, 'authorName' | 'photoUrl'> & { photoId: null | string };
}

export type ChatRow = Selectable<ChatTables['chats']>;
