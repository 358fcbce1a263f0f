import type { ProcessorState } from '../processor/fakeProcessor';

import pg from 'pg';

interface DevState {
  clockOffset: number;
  processor?: ProcessorState;
}

export interface SavedState {
  close(): Promise<void>;
  save(): Promise<void>;
  state: DevState;
}

/** The stand-ins' own memory. It lives beside the data that it belongs to, and outlasts a restart. */
export async function openSavedState(databaseUrl: string): Promise<SavedState> {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 1 }).on('error', () => undefined);
  await pool.query(`create schema if not exists dev;
    create table if not exists dev.state as select '{"clockOffset": 0}'::jsonb as state`);
  const { rows } = await pool.query<{ state: DevState }>('select state from dev.state');
  const state = rows[0]?.state ?? { clockOffset: 0 };
  return {
    close: () => pool.end(),
    save: async () => void (await pool.query('update dev.state set state = $1', [state])),
    state,
  };
}
