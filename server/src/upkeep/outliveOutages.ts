import type { Logger } from 'pino';

import { isOutage } from '../database/isOutage';

/**
 * The queue does not await its note that a task has ended, nor the Redis adapter its subscription,
 * so a connection lost just then would end the process. Returns the way to undo this.
 */
export function outliveOutages(log: Logger): () => void {
  function tolerate(error: unknown): void {
    if (!(error instanceof Error && isOutage(error))) {
      throw error;
    }
    log.warn({ err: error }, 'background work was cut off');
  }
  process.on('unhandledRejection', tolerate);
  return () => process.off('unhandledRejection', tolerate);
}
