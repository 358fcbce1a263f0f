import type { Logger } from 'pino';
import type { Server } from 'socket.io';

import { SECOND } from '@cordon/contract/time';
import { createAdapter } from '@socket.io/redis-streams-adapter';
import { Redis } from 'ioredis';

// The adapter's other connections come back by themselves, up to 2 seconds after this one.
const REJOIN_DELAY = 3 * SECOND;

interface Relay<Order> {
  close(): void;
  pass(order: Order): void;
}

/** Carries orders to the other servers, in the order given, through Socket.IO's Redis adapter. */
export function openRelay<Order>(
  io: Server,
  url: string,
  log: Logger,
  obey: (order: Order) => void,
): Relay<Order> {
  const redis = new Redis(url);
  redis.on('error', (error) => log.warn({ err: error }, 'Redis connection lost'));
  io.adapter(createAdapter(redis));
  io.on('order', obey);

  // Orders may have been lost meanwhile. A client that reconnects is given its rooms afresh,
  // and reads again what it missed.
  const dropSockets = (): void => io.sockets.sockets.forEach((socket) => socket.conn.close());
  io.on('rejoined', dropSockets);
  redis.once('ready', () =>
    redis.on('ready', () =>
      setTimeout(() => {
        dropSockets();
        io.serverSideEmit('rejoined');
      }, REJOIN_DELAY).unref(),
    ),
  );

  return {
    close: () => redis.disconnect(),
    pass: (order) => void (redis.status === 'ready' && io.serverSideEmit('order', order)),
  };
}
