import pg from 'pg';

import { createDatabase, devDatabase, givenUrl, urlOf } from './databases';

const NO_SUCH_DATABASE = '3D000';

/** Creates the development database if it is missing. Resolves to what went wrong, with its cure. */
export async function ensureDatabase(): Promise<string | undefined> {
  if (!/^postgres(ql)?:\/\//.test(givenUrl)) {
    return 'DATABASE_URL cannot be read: write it as postgres://user:password@host:5432/database.';
  }
  const client = new pg.Client(urlOf(devDatabase));
  const { host, user } = client;
  try {
    await client.connect().then(
      () => client.end(),
      async (error: pg.DatabaseError) => {
        await (error.code === NO_SUCH_DATABASE
          ? createDatabase(devDatabase)
          : Promise.reject(error));
      },
    );
  } catch (error) {
    const { code = '', message } = error as pg.DatabaseError;
    const cures: Record<string, string> = {
      '28000': `PostgreSQL does not let the role "${user}" in: create it with "sudo -u postgres createuser --createdb ${user}".`,
      '28P01': `PostgreSQL refused the password of "${user}": correct it in DATABASE_URL.`,
      '42501': `The role "${user}" may not create databases: allow it with "sudo -u postgres psql -c 'alter role ${user} createdb'".`,
    };
    return (
      cures[code] ??
      `No PostgreSQL server can be used at ${host} (${message || code}): start one, or set DATABASE_URL to its address.`
    );
  }
}
