import type { ServerEvents } from '@cordon/contract/events';
import type { Server as HttpServer } from 'node:http';

import { MAX_JSON_BYTES } from '@cordon/contract/fields';
import { Server } from 'socket.io';

import { rooms } from './rooms';

export interface Live {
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

export function openLive(httpServer: HttpServer): Live {
  const io = new Server(httpServer, { maxHttpBufferSize: MAX_JSON_BYTES, serveClient: false });
  return {
    close: () => io.close(),
    disconnect: (room) => io.in(room).disconnectSockets(true),
    emit(to, name, payload) {
      // To Socket.IO, no rooms means everyone.
      if (to.length > 0) {
        io.to(to).emit(name, payload);
      }
    },
    io,
    reseat(memberId, before, after) {
      const sockets = io.in(rooms.member(memberId));
      const left = before.filter((room) => !after.includes(room));
      const joined = after.filter((room) => !before.includes(room));
      if (left.length > 0) {
        sockets.socketsLeave(left);
      }
      if (joined.length > 0) {
        sockets.socketsJoin(joined);
      }
    },
  };
}
