import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { Pool, PoolClient } from 'pg';
import type { Outcome } from './preparing';

import DataLoader from 'dataloader';

import { giveWay } from '../http/giveWay';
import { runPrepared } from './preparing';

// Few enough that a slow read holds up little, and that a rush still spreads over the connections.
const READS_TOGETHER = 8;

type Read = [text: string, values: unknown[]];

const batchers = new WeakMap<Pool, DataLoader<Read, Outcome>>();

/**
 * A round trip costs more than most reads do, so reads asked at the same moment share one.
 * Each is still a statement of its own, and nothing is remembered.
 */
export async function readShared<Row>(pool: Pool, ...read: Read): Promise<Outcome<Row>> {
  let batcher = batchers.get(pool);
  if (!batcher) {
    batcher = new DataLoader((batch) => readTogether(pool, batch), {
      batchScheduleFn: setImmediate,
      cache: false,
      maxBatchSize: READS_TOGETHER,
    });
    batchers.set(pool, batcher);
  }
  const outcome = await batcher.load(read);
  await giveWay();
  return outcome as Outcome<Row>;
}

/** The pool as Kysely uses it. Only a write or a transaction takes a connection for itself. */
export function shareReads(pool: Pool): PostgresPool {
  async function connect(): Promise<PostgresPoolClient> {
    let own: PoolClient | undefined;
    const query = async (text: string, values: unknown[]): Promise<unknown> =>
      !own && /^\s*select\b/.test(text)
        ? readShared(pool, text, values)
        : runPrepared((own ??= await pool.connect()), text, values);
    return {
      query: query as PostgresPoolClient['query'],
      release: (discard) => own?.release(discard),
    };
  }
  return { connect, end: () => pool.end() };
}

async function readTogether(pool: Pool, batch: readonly Read[]): Promise<(Error | Outcome)[]> {
  const client = await pool.connect();
  client.connection.stream.cork();
  const outcomes = batch.map((read) => runPrepared(client, ...read).catch((error: Error) => error));
  client.connection.stream.uncork();
  return Promise.all(outcomes).finally(() => client.release());
}
