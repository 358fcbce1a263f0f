import type { Instant } from '@cordon/contract/time';
import type { Actor } from '../../server/src/audit/sealEvent';
import type { Server } from '../../server/src/start';
import type { FakeProcessor } from '../processor/fakeProcessor';
import type { MailCatcher } from './mailCatcher';

/** The real server, with the stand-ins that it was handed. */
export interface Sandbox {
  mail: MailCatcher;
  processor: FakeProcessor;
  reviewer: Actor;
  /** Makes the stand-ins' state outlast a restart. */
  save(): Promise<void>;
  server: Server;
  /** The clock runs on from there. Resolves once everything due has run. */
  setClock(instant: Instant): Promise<void>;
}
