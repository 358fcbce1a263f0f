import type { Socket } from 'socket.io';
import type { Context } from '../context';

import { admit } from '../accounts/admit';
import { findSession } from '../accounts/sessions';
import { Refusal } from '../Refusal';
import { rooms } from './rooms';
import { roomsOfMember } from './roomsOf';

export function admitSockets(context: Context): void {
  const admitted = new WeakMap<Socket, string[]>();

  context.live.io.use((socket, next) => {
    roomsFor(context, socket).then(
      (granted) => {
        admitted.set(socket, granted);
        next();
      },
      (error: unknown) => {
        const { body } = error instanceof Refusal ? error : new Refusal('try_again');
        next(Object.assign(new Error(body.message), { data: body }));
      },
    );
  });

  context.live.io.on('connection', (socket) => {
    const granted = admitted.get(socket) ?? [];
    admitted.delete(socket);
    void socket.join(granted);
    // A change made during the handshake found no socket to move, so look once more.
    roomsFor(context, socket).then(
      (current) => {
        granted
          .filter((room) => !current.includes(room))
          .forEach((room) => void socket.leave(room));
        void socket.join(current.filter((room) => !granted.includes(room)));
      },
      () => socket.conn.close(),
    );
  });
}

async function roomsFor({ clock, db, pool }: Context, socket: Socket): Promise<string[]> {
  const token: unknown = socket.handshake.auth.token;
  const session = await findSession(pool, typeof token === 'string' ? token : '', clock.now());
  const { member, tokenHash } = admit(session, 'member');
  const own = member ? [rooms.member(member.id), ...(await roomsOfMember(db, member))] : [];
  return [rooms.session(tokenHash), ...own];
}
