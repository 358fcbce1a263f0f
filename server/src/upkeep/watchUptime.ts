import type { Instant } from '@cordon/contract/time';
import type { Pool } from 'pg';
import type { Parts } from '../parts';

import { SECOND } from '@cordon/contract/time';

/** The look for no-shows keeps the same pace, since it goes by what this last saw. */
export const PROBE_INTERVAL = SECOND / 4;
const LONGEST_SILENCE = 10 * SECOND;

export interface Uptime {
  /** When this server last began to take calls, after a start or an outage. */
  readonly since: Instant;
  stop(): void;
}

/** A server that is frozen or has no database can take no check-in, so both count as time away. */
export function watchUptime(pool: Pool, { clock, log }: Parts): Uptime {
  let since = clock.now();
  // Real time, since moving the server's clock is no outage.
  let answeredAt = performance.now();

  function noteSilence(): void {
    if (performance.now() - answeredAt > LONGEST_SILENCE) {
      since = clock.now();
    }
  }

  const probing = setInterval(async () => {
    try {
      await pool.query('select 1');
      noteSilence();
      answeredAt = performance.now();
    } catch (error) {
      answeredAt = -Infinity;
      log.error({ err: error }, 'the database is away');
    }
  }, PROBE_INTERVAL);

  return {
    get since() {
      noteSilence();
      return since;
    },
    stop: () => clearInterval(probing),
  };
}
