import type { Parts } from '../parts';
import type { Database, Tables } from './tables';

import { SECOND, toInstant } from '@cordon/contract/time';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT = 5 * SECOND;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, toInstant);
types.setTypeParser(pg.types.builtins.INT8, Number);
// By default a date becomes local midnight, which is another day in other zones.
types.setTypeParser(pg.types.builtins.DATE, String);

export function connect(
  { databaseUrl, log }: Pick<Parts, 'databaseUrl' | 'log'>,
  size: number,
): { db: Database; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
    keepAlive: true,
    max: size,
    min: 1,
    types,
  });
  // Without both listeners, a cut connection ends the process.
  const report = (error: Error): void => log.warn({ err: error }, 'database connection lost');
  pool.on('error', report).on('connect', (client) => client.on('error', report));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}
