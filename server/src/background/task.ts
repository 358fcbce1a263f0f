import type { Context } from '../context';
import type { Database } from '../database/tables';

import { sql } from 'kysely';

export interface QueuedTask {
  /** Holds it back for this many seconds. */
  delay?: number;
  identifier: string;
  payload: unknown;
  /** Lower goes first. */
  priority: number;
}

/** Work outside the database. It is retried when it throws, so it must be safe to repeat. */
export interface Task<Payload> {
  name: string;
  run(context: Context, payload: Payload): Promise<void>;
  with(payload: Payload, priority?: number): QueuedTask;
}

export function defineTask<Payload extends object>(
  name: string,
  run: Task<Payload>['run'],
): Task<Payload> {
  return { name, run, with: (payload, priority = 0) => ({ identifier: name, payload, priority }) };
}

export async function queueTasks(db: Database, tasks: QueuedTask[]): Promise<void> {
  if (tasks.length > 0) {
    await sql`
      select from graphile_worker.add_jobs(array(
        select jsonb_populate_record(
          null::graphile_worker.job_spec,
          task || jsonb_build_object('run_at', now() + (task ->> 'delay')::float * interval '1 s')
        ) from jsonb_array_elements(${JSON.stringify(tasks)}) task
      ))`.execute(db);
  }
}
