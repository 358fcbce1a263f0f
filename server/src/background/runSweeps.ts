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
  const timers: NodeJS.Timeout[] = [];

  const finishedAt = new Map<Sweep, number>();

  function observeLateness(sweep: Sweep): void {
    const now = performance.now();
    const lateness = now - (finishedAt.get(sweep) ?? now) - (sweep.every ?? SECOND);
    context.metrics.sweepLateness.observe({ sweep: sweep.name }, Math.max(0, lateness) / SECOND);
    finishedAt.set(sweep, now);
  }

  function run(sweep: Sweep): Promise<number> {
    const pass =
      running.get(sweep) ??
      sweep
        .run(context)
        .then((settled) => {
          observeLateness(sweep);
          return settled;
        })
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
      // Spread over the second, or together they would take every connection from the calls.
      for (const [index, sweep] of sweeps.entries()) {
        const repeat = (): void =>
          void timers.push(
            setInterval(() => catchingUp === 0 && run(sweep), sweep.every ?? SECOND),
          );
        timers.push(setTimeout(repeat, (index * SECOND) / sweeps.length));
      }
    },
    async stop() {
      timers.forEach(clearInterval);
      await Promise.all(running.values());
    },
  };
}
