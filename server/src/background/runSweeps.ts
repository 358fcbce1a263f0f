import type { Context } from '../context';
import type { Sweep } from './sweep';

import { SECOND } from '@cordon/contract/time';

interface Sweeper {
  /** Runs until nothing more is due. */
  catchUp(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

/** Each sweep keeps its own pace, so a slow one delays no other. */
export function runSweeps(context: Context, sweeps: Sweep[]): Sweeper {
  const running = new Map<Sweep, Promise<number>>();
  let timer: NodeJS.Timeout | undefined;

  function run(sweep: Sweep): Promise<number> {
    const pass =
      running.get(sweep) ??
      sweep
        .run(context)
        .catch((error: unknown) => {
          context.log.error({ err: error, sweep: sweep.name }, 'sweep failed');
          return 0;
        })
        .finally(() => running.delete(sweep));
    running.set(sweep, pass);
    return pass;
  }

  let catchingUp = 0;
  return {
    async catchUp() {
      // The timer holds off, or a job that its pass had locked would be skipped here.
      catchingUp += 1;
      await Promise.all(running.values());
      for (let settled = 1; settled > 0;) {
        settled = 0;
        for (const sweep of sweeps) {
          settled += await run(sweep);
        }
      }
      catchingUp -= 1;
    },
    start() {
      timer = setInterval(() => {
        if (catchingUp === 0) {
          sweeps.forEach((sweep) => void run(sweep));
        }
      }, SECOND);
    },
    async stop() {
      clearInterval(timer);
      await Promise.all(running.values());
    },
  };
}
