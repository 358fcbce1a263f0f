import { randomUUID } from 'node:crypto';
import { Redis } from 'ioredis';
import { expect, inject } from 'vitest';

import { createDatabase, dropDatabase } from '../../../dev/server/databases';
import { connect } from '../../../server/src/database/connect';
import { createLog } from '../../../server/src/log';
import { startOutside } from './outside';
import { prepareServer, REDIS_URL } from './serverProcess';

/**
 * Server processes on one database of their own, until the test ends. The usual fixtures take it
 * as their `cordon`, and the people they make call the first server.
 */
export async function startCluster(
  { onTestFinished },
  { count = 2, empty = false, settings = {} } = {},
) {
  const template = inject('templateDatabase');
  const database = `${template}_${randomUUID().slice(0, 8)}`;
  const redis = new Redis(REDIS_URL, { lazyConnect: true, retryStrategy: () => null });
  await redis.connect().catch(() => {
    throw new Error('The fault tests need Redis. Start one, or set REDIS_URL.');
  });
  const databaseUrl = await createDatabase(database, empty ? undefined : template);
  const outside = await startOutside();
  const { db, pool } = connect({ databaseUrl, log: createLog('silent') }, 2);

  const cluster = {
    ...outside,
    /** It is not started yet. */
    async addServer() {
      const server = await prepareServer(databaseUrl, outside, settings);
      cluster.servers.push(server);
      cluster.url ??= server.url;
      return server;
    },
    /** Resolves once a server is in the middle of a task, to a function that lets it finish. */
    async beginTask() {
      const held = outside.holdAnswer('send');
      await pool.query(`select graphile_worker.add_job('send-push')`);
      return held;
    },
    context: { db, processor: outside.processor },
    databaseUrl,
    db,
    /** Skips the waits after which a task that failed, or was cut off, is taken up again. */
    ageTasks: () =>
      pool.query(`update graphile_worker._private_jobs
        set run_at = least(run_at, now()), locked_at = case
          when locked_at < now() - interval '3 s' then now() - interval '2 min' else locked_at end`),
    pool,
    rows: async (query, ...values) => (await pool.query(query, values)).rows,
    servers: [],
    url: undefined,
  };
  onTestFinished(async () => {
    await Promise.all(cluster.servers.map((server) => server.remove()));
    await Promise.all([outside.stop(), pool.end(), redis.del(`cordon:${database}`), redis.quit()]);
    await dropDatabase(database);
    expect(
      cluster.servers.flatMap(({ log }) => log).filter(({ status }) => status === 500),
    ).toEqual([]);
  });

  await Promise.all(Array.from({ length: count }, async () => (await cluster.addServer()).start()));
  return cluster;
}
