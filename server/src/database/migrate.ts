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
    await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
      throw new Error(
        `the database at DATABASE_URL cannot be reached (${error.message || error.code}).`,
      );
    });
    await db.transaction().execute(async (guard) => {
      // Servers that start together take turns, at the queue's schema as well as ours.
      await sql`select pg_advisory_xact_lock(hashtext('cordon migrations'))`.execute(guard);
      const migrator = new Migrator({ db, provider: { getMigrations } });
      const { error } = await migrator.migrateToLatest();
      if (error) {
        throw new Error(explain(error as Error), { cause: error });
      }
      await runMigrations({ logger: workerLogger(parts.log), pgPool: pool });
    });
  } finally {
    await pool.end();
  }
}

function explain({ message }: Error): string {
  return /previously executed migration .* is missing/.test(message)
    ? 'a newer release has upgraded this database, so run that release or a later one.'
    : `the database could not be upgraded, and is as it was (${message}).`;
}

async function getMigrations(): Promise<Record<string, Migration>> {
  return Object.fromEntries(
    Object.entries(migrations).map(([name, statements]): [string, Migration] => [
      name,
      { up: async (db) => void (await sql.raw(statements).execute(db)) },
    ]),
  );
}
