import type { PushMessage } from '@cordon/contract/notifications/notification';
import type { Instant } from '@cordon/contract/time';
import type { Logger } from 'pino';
import type { PaymentProcessor } from './payments/PaymentProcessor';

export interface Clock {
  now(): Instant;
}

export interface Mail {
  subject: string;
  text: string;
  to: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface PushSender {
  /** `deviceToken` is what the app's `PushGateway.register` returned. A rejection is retried. */
  send(deviceToken: string, message: PushMessage): Promise<void>;
}

/** All that the server needs from outside. Each entry point hands in its own. */
export interface Parts {
  clock: Clock;
  databaseUrl: string;
  log: Logger;
  mailer: Mailer;
  processor?: PaymentProcessor;
  push?: PushSender;
  redisUrl?: string;
  /** How many proxies stand in front, so that limits count the caller's own network address. */
  trustedProxies?: number;
}
