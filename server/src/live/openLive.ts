import type { ServerEvents } from '@cordon/contract/events';
import type { Server as HttpServer } from 'node:http';
import type { Parts } from '../parts';

import { MAX_JSON_BYTES } from '@cordon/contract/fields';
import { Server } from 'socket.io';

import { openRelay } from './openRelay';
import { rooms } from './rooms';

type Event = {
  [Name in keyof ServerEvents]: { name: Name; payload: ServerEvents[Name] };
}[keyof ServerEvents];

type Order =
  | ({ do: 'emit'; to: string[] } & Event)
  | { do: 'disconnect'; room: string }
  | { do: 'reseat'; join: string[]; leave: string[]; room: string };

export interface Live {
  /** The alerts that have reached this server's sockets. */
  alertsHeard: Set<string>;
  close(): Promise<void>;
  disconnect(room: string): void;
  emit<Name extends keyof ServerEvents>(
    to: string[],
    name: Name,
    payload: ServerEvents[Name],
  ): void;
  io: Server;
  /** Moves the member's open sockets from the rooms that they had to those that they have now. */
  reseat(memberId: string, before: string[], after: string[]): void;
}

export function openLive(httpServer: HttpServer, { log, redisUrl }: Parts): Live {
  const io = new Server(httpServer, { maxHttpBufferSize: MAX_JSON_BYTES, serveClient: false });
  const alertsHeard = new Set<string>();

  function obey(order: Order): void {
    if (order.do === 'disconnect') {
      io.local.in(order.room).disconnectSockets(true);
    } else if (order.do === 'reseat') {
      io.local.in(order.room).socketsLeave(order.leave);
      io.local.in(order.room).socketsJoin(order.join);
    } else {
      io.local.to(order.to).emit(order.name, order.payload);
      if (order.name === 'duress:new') {
        alertsHeard.add(order.payload.id);
      }
    }
  }

  // The adapter's own broadcast waits for Redis even to reach this server's sockets, so each
  // order is carried out here first and only then passed on.
  const relay = redisUrl ? openRelay(io, redisUrl, log, obey) : undefined;
  function give(order: Order): void {
    obey(order);
    relay?.pass(order);
  }

  return {
    alertsHeard,
    async close() {
      await io.close();
      relay?.close();
    },
    disconnect: (room) => give({ do: 'disconnect', room }),
    emit(to, name, payload) {
      // To Socket.IO, no rooms means everyone.
      if (to.length > 0) {
        give({ do: 'emit', name, payload, to } as Order);
      }
    },
    io,
    reseat(memberId, before, after) {
      const leave = before.filter((room) => !after.includes(room));
      const join = after.filter((room) => !before.includes(room));
      if (leave.length + join.length > 0) {
        give({ do: 'reseat', join, leave, room: rooms.member(memberId) });
      }
    },
  };
}
