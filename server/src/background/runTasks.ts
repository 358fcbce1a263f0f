import type { Context } from '../context';
import type { Task } from './task';

import { SECOND } from '@cordon/contract/time';
import { run } from 'graphile-worker';

import { connect } from '../database/connect';
import { workerLogger } from './workerLogger';

const TASKS_AT_ONCE = 4;

export async function runTasks(
  context: Context,
  tasks: Task<never>[],
): Promise<{ stop(): Promise<void> }> {
  const { pool } = connect(context, TASKS_AT_ONCE);
  const runner = await run({
    concurrency: TASKS_AT_ONCE,
    logger: workerLogger(context.log),
    noHandleSignals: true,
    parsedCronItems: [],
    pgPool: pool,
    pollInterval: SECOND,
    taskList: Object.fromEntries(
      // `Task.with` is the only way to queue one, so the payload is of the task's own type.
      tasks.map((task) => [task.name, (payload: unknown) => task.run(context, payload as never)]),
    ),
  });
  return {
    async stop() {
      await runner.stop();
      await pool.end();
    },
  };
}
