import type { Context } from '../context';
import type { Change } from '../database/change';

import pLimit from 'p-limit';

import { runChange, SERVER } from '../database/change';

// Each mostly waits on round trips. This still leaves a third of the connections for calls.
const AT_ONCE = 8;
const RUSH = 100;

let beingSettled = 0;

/** Whether so much fell due together that work which can wait should. */
export function inARush(): boolean {
  return beingSettled > RUSH;
}

/**
 * Gives each due thing a transaction of its own, so that one failure delays only that thing.
 * `settle` resolves to whether it changed anything, and this to how many did.
 */
export async function settleEach(
  context: Context,
  due: { id: string }[],
  settle: (change: Change, id: string) => Promise<boolean>,
  atOnce = AT_ONCE,
): Promise<number> {
  beingSettled += due.length;
  const settled = await pLimit(atOnce).map(due, ({ id }) =>
    runChange(context, SERVER, (change) => settle(change, id)).catch((error: unknown) => {
      context.log.error({ err: error, id }, 'deadline failed');
      return false;
    }),
  );
  beingSettled -= due.length;
  return settled.filter(Boolean).length;
}
