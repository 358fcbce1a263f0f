import type { RefusalTable } from '../refusalTable';

export const chatRefusals = {
  chat_blocked: [403, 'Messages cannot be sent in this chat.'],
} as const satisfies RefusalTable;
