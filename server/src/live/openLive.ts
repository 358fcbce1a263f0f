import type { ServerEvents } from '@cordon/contract/events';
import type { Server as HttpServer } from 'node:http';
import type { Parts } from '../parts';
import type { Order } from './openRelay';

import { MAX_JSON_BYTES } from '@cordon/contract/fields';
import { Server } from 'socket.io';

import { openRelay } from './openRelay';
import { rooms } from './rooms';

export interface Live {
  /** The alerts that have reached this server's sockets. */
  alertsHeard: Set<string>;
  disconnect(room: string): void;
  emit<Name extends keyof ServerEvents>(
    to: string[],
    name: Name,
    payload: ServerEvents[Name],
  ): void;
  io: Server;
  leaveRelay(): void;
  /** Moves the member's open sockets from the rooms that they had to those that they have now. */
  reseat(memberId: string, before: string[], after: string[]): void;
}

export function openLive(httpServer: HttpServer, parts: Parts): Live {
  const io = new Server(httpServer, { maxHttpBufferSize: MAX_JSON_BYTES, serveClient: false });
  const relay = parts.redisUrl ? openRelay(io, parts.redisUrl, parts) : undefined;
  const alertsHeard = new Set<string>();
  io.on('alert-relayed', (id: string) => alertsHeard.add(id));

  // The adapter's own broadcast waits for Redis even to reach this server's sockets, so each
  // order is carried out here first and only then passed on.
  function give(to: string[], order: Order): void {
    // To Socket.IO, no rooms means everyone.
    if (to.length > 0) {
      order(io.local.to(to));
      relay?.pass(to, order);
    }
  }

  return {
    alertsHeard,
    disconnect: (room) => give([room], (sockets) => sockets.disconnectSockets(true)),
    emit(to, name, payload) {
      give(to, (sockets) => sockets.emit<string>(name, payload));
      if (name === 'duress:new' && 'id' in payload) {
        alertsHeard.add(payload.id);
        relay?.pass(to, () => io.serverSideEmit('alert-relayed', payload.id));
      }
    },
    io,
    leaveRelay: () => relay?.close(),
    reseat(memberId, before, after) {
      const own = [rooms.member(memberId)];
      const leave = before.filter((room) => !after.includes(room));
      const join = after.filter((room) => !before.includes(room));
      if (leave.length > 0) {
        give(own, (sockets) => sockets.socketsLeave(leave));
      }
      if (join.length > 0) {
        give(own, (sockets) => sockets.socketsJoin(join));
      }
    },
  };
}
