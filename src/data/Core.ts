import type { QueryClient } from '@tanstack/react-query';
import type { Device } from '@/device/Device';
import type { Store } from '@/store';
import type { Clock } from './clock';
import type { Http } from './http';
import type { Outbox } from './outbox';
import type { Session } from './session';

/** What work done without a screen has to hand. */
export interface Core {
  clock: Clock;
  device: Device;
  http: Http;
  outbox: Outbox;
  queries: QueryClient;
  session: Session;
  store: Store;
}
