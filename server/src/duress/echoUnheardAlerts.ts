import type { Sweep } from '../background/sweep';

import { alertSchema } from '@cordon/contract/duress/alert';
import { plus, SECOND } from '@cordon/contract/time';

import { audienceOf } from './alerts';

/**
 * An alert stored by a server that then died, or that has lost Redis, never reached this one's
 * sockets. The database still has it, so it arrives a second or two late rather than never.
 */
export const echoUnheardAlerts: Sweep = {
  name: 'echo-unheard-alerts',
  async run({ alertLane, clock, live: { alertsHeard, io } }) {
    const closed = new Set(alertsHeard);
    const open = await alertLane.db
      .selectFrom('alerts')
      .select(['id', 'receivedAt'])
      .where('status', '=', 'open')
      .execute();
    for (const { id, receivedAt } of open) {
      closed.delete(id);
      if (!alertsHeard.has(id) && receivedAt <= plus(clock.now(), -SECOND)) {
        const alert = await alertLane.db
          .selectFrom('alerts')
          .selectAll()
          .where('id', '=', id)
          .executeTakeFirstOrThrow();
        alertsHeard.add(id);
        io.local.to(audienceOf(alert)).emit('duress:new', alertSchema.parse(alert));
      }
    }
    closed.forEach((id) => alertsHeard.delete(id));
    return 0;
  },
};
