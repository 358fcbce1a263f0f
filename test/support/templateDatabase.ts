import { randomUUID } from 'node:crypto';

import { createDatabase, dropDatabase } from '../../dev/server/databases';
import { migrate } from '../../server/src/database/migrate';
import { createLog } from '../../server/src/log';

/** Migrates one database for the run. Each test server gets a copy of it. */
export default async function setup(project) {
  const name = `cordon_test_${randomUUID().slice(0, 8)}`;
  await migrate({ databaseUrl: await createDatabase(name), log: createLog('warn') });
  project.provide('templateDatabase', name);
  return () => dropDatabase(name);
}
