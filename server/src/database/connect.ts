import type { Instant } from '@cordon/contract/time';
import type { Parts } from '../parts';
import type { Database, Tables } from './tables';

import { SECOND, toInstant } from '@cordon/contract/time';
import { Kysely } from 'kysely';
import pg from 'pg';

import { Dialect } from './dialect';
import { shareReads } from './shareReads';

const CONNECT_TIMEOUT = 5 * SECOND;
// A connection keeps its plans, and one made for a small table must not outlive its growth.
const LIFETIME_SECONDS = 60;
// Every query here is short and finds its rows by index, so compiling or sharing one only costs.
const SESSION = [
  'timezone=UTC',
  'jit=off',
  'max_parallel_workers_per_gather=0',
  'random_page_cost=1.1',
];

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, readInstant);
types.setTypeParser(pg.types.builtins.INT8, Number);
// By default a date becomes local midnight, which is another day in other zones.
types.setTypeParser(pg.types.builtins.DATE, String);

export function connect(
  { databaseUrl, log }: Pick<Parts, 'databaseUrl' | 'log'>,
  size: number,
  options: pg.PoolConfig = {},
): { db: Database; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
    keepAlive: true,
    max: size,
    maxLifetimeSeconds: LIFETIME_SECONDS,
    min: 1,
    options: SESSION.map((setting) => `-c ${setting}`).join(' '),
    pipeline: true,
    types,
    ...options,
  });
  // Without both listeners, a cut connection ends the process.
  const report = (error: Error): void => log.warn({ err: error }, 'database connection lost');
  pool.on('error', report).on('connect', (client) => client.on('error', report));

  return { db: new Kysely<Tables>({ dialect: new Dialect({ pool: shareReads(pool) }) }), pool };
}

/** "2027-03-01 17:00:00.5+00" is nearly an instant already, and a `Date` costs ten times as much. */
function readInstant(text: string): Instant {
  return text.endsWith('+00')
    ? `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`
    : toInstant(text);
}
