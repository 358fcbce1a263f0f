import type { Socket } from 'node:net';
import type { PoolClient } from 'pg';
import type { Parts } from '../parts';

import { SECOND } from '@cordon/contract/time';

import { connect } from '../database/connect';

// Short of the 15 seconds for which the app waits, so that it is told to try again.
const DEADLINE = 10 * SECOND;

/** Connections on which neither end waits long for the other, since a network can fail silently. */
export function connectWithDeadlines(parts: Parts, size: number): ReturnType<typeof connect> {
  const connections = connect(parts, size, {
    // Or a server that was cut off mid-change would keep its locks for hours.
    idle_in_transaction_session_timeout: DEADLINE,
    statement_timeout: DEADLINE,
  });
  connections.pool.on('connect', dropIfSilent);
  return connections;
}

// pg's own `query_timeout` would put the dead connection back in the pool.
function dropIfSilent(client: PoolClient): void {
  const socket = client.connection.stream as Socket;
  let answeredUpTo = socket.bytesWritten;
  client.on('drain', () => (answeredUpTo = socket.bytesWritten));
  socket.setTimeout(DEADLINE).on('timeout', () => {
    if (socket.bytesWritten > answeredUpTo) {
      socket.destroy(Object.assign(new Error('The database is silent.'), { code: 'ETIMEDOUT' }));
    }
  });
}
