import type { Pool } from 'pg';
import type { Database } from './database/tables';
import type { Live } from './live/openLive';
import type { Parts } from './parts';
import type { Metrics } from './upkeep/metrics';
import type { Uptime } from './upkeep/watchUptime';

/** A running server's parts and connections, as its operations see them. */
export interface Context extends Parts {
  /** Connections that only alerts use, so that no other work can make one wait. */
  alertLane: { db: Database; pool: Pool };
  db: Database;
  live: Live;
  metrics: Metrics;
  pool: Pool;
  uptime: Uptime;
}
