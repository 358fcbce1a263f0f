import type { Socket } from 'socket.io';
import type { Sweep } from '../background/sweep';
import type { Context } from '../context';

import { SECOND } from '@cordon/contract/time';

import { rooms, tokenHashIn } from './rooms';
import { roomsOfMembers } from './roomsOf';

const SOCKETS_IN_A_PASS = 250;

/** The ids of each server's sockets that this round has yet to reach. */
const rounds = new WeakMap<Context, string[]>();
const doubts = new WeakMap<Socket, string>();

/**
 * A removal, a suspension or a sign-out can be committed and never reach its sockets, when Redis
 * is away or its server dies. So the sockets are held against the database in turn.
 */
export const recheckSockets: Sweep = {
  every: SECOND / 2,
  name: 'recheck-sockets',
  async run(context) {
    const { sockets } = context.live.io.sockets;
    const rest = rounds.get(context);
    const round = rest?.length ? rest : [...sockets.keys()];
    rounds.set(context, round);
    const batch = round.splice(0, SOCKETS_IN_A_PASS).flatMap((id) => sockets.get(id) ?? []);
    const granted = batch.length > 0 ? await grantedRooms(context, batch) : [];

    for (const [index, socket] of batch.entries()) {
      const due = [socket.id, ...(granted[index] ?? [])];
      const doubt = [
        ...due.filter((room) => !socket.rooms.has(room)),
        ...[...socket.rooms].filter((room) => !due.includes(room)),
      ].join();
      if (!doubt) {
        doubts.delete(socket);
      } else if (doubt === doubts.get(socket)) {
        // Its client comes back by itself, to the right rooms or a refusal, and reads what it missed.
        socket.conn.close();
      } else {
        // The order may only be on its way, so the next pass decides.
        doubts.set(socket, doubt);
        round.unshift(socket.id);
      }
    }
    return 0;
  },
};

/** In the sockets' order, with no entry for one that may no longer listen at all. */
async function grantedRooms(
  { clock, db }: Context,
  sockets: Socket[],
): Promise<(string[] | undefined)[]> {
  const hashes = sockets.map((socket) => tokenHashIn(socket.rooms));
  const members = await db
    .selectFrom('sessions')
    .innerJoin('members', 'members.authId', 'sessions.accountId')
    .select(['tokenHash', 'members.id', 'orgId', 'role', 'seesAllJobs', 'status'])
    .where('tokenHash', 'in', hashes)
    .where('expiresAt', '>', clock.now())
    .where('status', '<>', 'suspended')
    .execute();
  const byMember = await roomsOfMembers(db, members);
  const bySession = new Map(
    members.map(({ id, tokenHash }) => {
      const session = rooms.session(tokenHash);
      return [session, [session, rooms.member(id), ...(byMember.get(id) ?? [])]];
    }),
  );
  return hashes.map((hash) => bySession.get(rooms.session(hash)));
}
