import type { Migration } from 'kysely';
import type { Parts } from '../parts';

import { runMigrations } from 'graphile-worker';
import { Migrator, sql } from 'kysely';

import { workerLogger } from '../background/workerLogger';
import { connect } from './connect';
import { migrations } from './migrations';

/** Brings the schema up to date, and refuses one that a newer release has moved on. */
export async function migrate(parts: Pick<Parts, 'databaseUrl' | 'log'>): Promise<void> {
  const { db, pool } = connect(parts, 3);
  try {
    await db.transaction().execute(async (guard) => {
      // Servers that start together take turns, at the queue's schema as well as ours.
      await sql`select pg_advisory_xact_lock(hashtext('cordon migrations'))`.execute(guard);
      const migrator = new Migrator({ db, provider: { getMigrations } });
      const { error } = await migrator.migrateToLatest();
      if (error) {
        throw new Error('The database’s schema does not fit this release.', { cause: error });
      }
      await runMigrations({ logger: workerLogger(parts.log), pgPool: pool });
    });
  } finally {
    await pool.end();
  }
}

async function getMigrations(): Promise<Record<string, Migration>> {
  return Object.fromEntries(
    Object.entries(migrations).map(([name, statements]): [string, Migration] => [
      name,
      { up: async (db) => void (await sql.raw(statements).execute(db)) },
    ]),
  );
}
