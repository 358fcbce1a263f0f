import type { Context } from '../context';
import type { Task } from './task';

import { setTimeout } from 'node:timers/promises';
import { SECOND } from '@cordon/contract/time';
import { run } from 'graphile-worker';

import { sendPush } from '../notifications/deliveries';
import { connectWithDeadlines } from '../upkeep/connectWithDeadlines';
import { inARush } from './settleEach';
import { workerLogger } from './workerLogger';

const TASKS_AT_ONCE = 4;
const PAUSE_IN_A_RUSH = SECOND / 10;
// Each lane keeps one, to hear of new tasks.
const CONNECTIONS = 4;

export async function runTasks(
  context: Context,
  tasks: Task<never>[],
): Promise<{ stop(): Promise<void> }> {
  const { pool } = connectWithDeadlines(context, CONNECTIONS);
  // A push can carry an alert, so it must not wait behind a silent mail server or processor.
  const lanes = context.push ? [[sendPush], tasks.filter((task) => task !== sendPush)] : [tasks];
  const runners = await Promise.all(
    lanes.map((lane) =>
      run({
        concurrency: TASKS_AT_ONCE,
        logger: workerLogger(context.log),
        noHandleSignals: true,
        parsedCronItems: [],
        pgPool: pool,
        pollInterval: SECOND,
        taskList: Object.fromEntries(
          // `Task.with` is the only way to queue one, so the payload is of the task's own type.
          lane.map((task) => [
            task.name,
            async (payload: unknown) => {
              // Mail about the first backups must not hold up the activation of the rest.
              if (task !== sendPush && inARush()) {
                await setTimeout(PAUSE_IN_A_RUSH);
              }
              await task.run(context, payload as never);
            },
          ]),
        ),
      }),
    ),
  );
  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
      // A runner stops before it has noted its last task as done, and an ended pool forgets
      // whoever waits for it, so that task would run twice.
      while (pool.waitingCount > 0) {
        await setTimeout(1);
      }
      await pool.end();
    },
  };
}
