import type { ProcessorState } from '../processor/fakeProcessor';

import pg from 'pg';

import { found } from '../../server/src/Refusal';

// A database that came with tables of its own is never emptied unasked.
const CREATE_STATE = `create schema if not exists dev;
  create table if not exists dev.state as select jsonb_build_object(
    'clockOffset', 0,
    'disposable', not exists (select from pg_tables where schemaname = 'public')) as state`;

const EMPTY_DATABASE =
  'drop schema if exists public, graphile_worker cascade; create schema public';

interface DevState {
  clockOffset: number;
  /** Nothing here is worth keeping: the sample data is unfinished, or a reset was asked for. */
  disposable?: boolean;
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
  await pool.query(CREATE_STATE);
  const { rows } = await pool.query<{ state: DevState }>('select state from dev.state');
  let { state } = found(rows[0]);
  if (state.disposable) {
    await pool.query(EMPTY_DATABASE);
    state = { clockOffset: 0, disposable: true };
  }
  return {
    close: () => pool.end(),
    save: async () => void (await pool.query('update dev.state set state = $1', [state])),
    state,
  };
}
