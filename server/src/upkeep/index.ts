import type { Feature } from '../feature';

import { getHealth } from '@cordon/contract/health';

import { onAlertLane, route } from '../http/route';
import { recheckSockets } from '../live/recheckSockets';
import { deleteSpent, reviveTasks } from './chores';

export const upkeep: Feature = {
  routes: [
    // A server that is only busy can still take alerts, and must not be taken out of service.
    onAlertLane(
      route(getHealth, async ({ context }) => {
        await context.pool.query('select 1');
        return { status: 'ok' as const };
      }),
    ),
  ],
  sweeps: [recheckSockets, reviveTasks, deleteSpent],
};
