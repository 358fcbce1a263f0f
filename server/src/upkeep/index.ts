import type { Feature } from '../feature';

import { getHealth } from '@cordon/contract/health';

import { route } from '../http/route';

export const upkeep: Feature = {
  routes: [
    route(getHealth, async ({ context }) => {
      await context.pool.query('select 1');
      return { status: 'ok' as const };
    }),
  ],
};
