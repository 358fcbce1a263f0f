import type { Instant } from '@cordon/contract/time';
import type { Pool } from 'pg';
import type { Database } from './database/tables';
import type { Live } from './live/openLive';
import type { Parts } from './parts';
import type { Metrics } from './upkeep/metrics';

/** A running server's parts and connections, as its operations see them. */
export interface Context extends Parts {
  /** Connections that only alerts use, so that no other work can make one wait. */
  alertLane: { db: Database; pool: Pool };
  db: Database;
  live: Live;
  metrics: Metrics;
  pool: Pool;
  /** When this server last began to take calls, after a start or an outage. */
  uptime: { since: Instant };
}
