import type { DestinationStream, Logger } from 'pino';

import { pino } from 'pino';

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: {
        // A database error's other fields quote the row, which can hold a position or a message.
        err: ({ code, message, stack }: NodeJS.ErrnoException) => ({ code, message, stack }),
      },
    },
    destination,
  );
}
