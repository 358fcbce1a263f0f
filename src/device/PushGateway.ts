import type { PushMessage } from '@cordon/contract/notifications/notification';

export interface PushGateway {
  /** `opened` is true when the user tapped the notification. */
  onMessage(listener: (message: PushMessage, opened: boolean) => void): () => void;
  /** Resolves to the token under which the server's push sender reaches this phone. */
  register(): Promise<string>;
  /** Shows a notification on this phone. */
  send(message: PushMessage): Promise<void>;
}
