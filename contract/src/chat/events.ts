import type { Message } from './chat';

export interface ChatEvents {
  'chat:message': Message;
}
