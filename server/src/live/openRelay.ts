import type { Server } from 'socket.io';
import type { Parts } from '../parts';

import { SECOND } from '@cordon/contract/time';
import { createAdapter } from '@socket.io/redis-streams-adapter';
import { Redis } from 'ioredis';
import pg from 'pg';

const LONGEST_SILENCE = 3 * SECOND;
// Orders wait in memory for this long. After a longer outage, clients are made to catch up.
const ORDERS_KEPT = 10 * SECOND;
const BEHIND = 'behind';

export type Order = (sockets: ReturnType<Server['to']>) => void;

interface Relay {
  close(): void;
  pass(to: string[], order: Order): void;
}

/** Carries orders to the other servers' sockets, in the order given, through a Redis stream. */
export function openRelay(io: Server, url: string, { databaseUrl, log }: Parts): Relay {
  const redis = new Redis(url, {
    connectTimeout: LONGEST_SILENCE,
    keepAlive: LONGEST_SILENCE,
    maxRetriesPerRequest: null,
    retryStrategy: () => SECOND / 2,
    socketTimeout: LONGEST_SILENCE,
  });
  // A copy of the database has the same rooms, and must not hear the original's events.
  const name = `cordon:${new pg.Client(databaseUrl).database}`;
  io.adapter(
    createAdapter(redis, {
      blockTimeInMs: SECOND,
      channelPrefix: name,
      onlyPlaintext: true,
      streamName: name,
    }),
  );
  const { adapter, sockets } = io.sockets;

  // A reader can resume only from an entry that it has seen, and only a write shows up a silence.
  const heartbeat = setInterval(
    () => redis.status === 'ready' && io.to('nobody').emit('beat'),
    SECOND,
  );

  let patience: NodeJS.Timeout | undefined;
  let isDropping = false;
  redis.on('error', (error) => log.warn({ err: error }, 'Redis connection lost'));
  redis.on('reconnecting', () => {
    patience ??= setTimeout(() => {
      isDropping = true;
      log.error('Redis is away, and events are no longer kept for it');
    }, ORDERS_KEPT).unref();
  });
  redis.on('ready', () => {
    if (isDropping) {
      io.socketsJoin(BEHIND);
    }
    clearTimeout(patience);
    patience = undefined;
    isDropping = false;
  });
  // A client whose transport closes comes back by itself, and reads again what it missed.
  adapter.on('join-room', (room, id) => room === BEHIND && sockets.get(id)?.conn.close());

  return {
    close() {
      clearInterval(heartbeat);
      redis.disconnect();
    },
    pass(to, order) {
      if (!isDropping) {
        const servedHere = to.flatMap((room) => [...(adapter.rooms.get(room) ?? [])]);
        order(io.to(to).except(servedHere));
      }
    },
  };
}
