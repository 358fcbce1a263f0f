import type { Socket } from 'node:net';
import type { Pool } from 'pg';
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
  dropSilent(connections.pool);
  return connections;
}

function dropSilent(pool: Pool): void {
  const heardAt = new Map<Socket, number>();

  // The others that have been as quiet go too, or each would cost another call the whole wait.
  function dropQuiet(): void {
    for (const [socket, at] of heardAt) {
      if (performance.now() - at > DEADLINE - SECOND) {
        socket.destroy(Object.assign(new Error('The database is silent.'), { code: 'ETIMEDOUT' }));
      }
    }
  }

  pool.on('connect', (client) => {
    const socket = client.connection.stream as Socket;
    let bytesAnswered = socket.bytesWritten;
    let waited = 0;
    function hear(): void {
      waited = 0;
      heardAt.set(socket, performance.now());
    }
    // Not the socket's own timeout, which each further statement would put off.
    const watching = setInterval(() => {
      waited = socket.bytesWritten > bytesAnswered ? waited + SECOND : 0;
      if (waited >= DEADLINE) {
        dropQuiet();
      }
    }, SECOND);

    hear();
    client.on('drain', () => (bytesAnswered = socket.bytesWritten));
    socket.on('data', hear).on('close', () => {
      clearInterval(watching);
      heardAt.delete(socket);
    });
  });
}
