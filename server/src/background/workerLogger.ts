import type { Logger as Log } from 'pino';

import { Logger } from 'graphile-worker';

export function workerLogger(log: Log): Logger {
  return new Logger(() => (level, message) => {
    log[['error', 'warning'].includes(level) ? 'warn' : 'debug'](message);
  });
}
