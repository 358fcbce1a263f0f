import type { Sandbox } from '../server/Sandbox';

import { sendPing } from '@cordon/contract/field/calls';
import { PING_INTERVAL } from '@cordon/contract/field/limits';
import { listPlaces } from '@cordon/contract/marketplace/calls';
import { MINUTE } from '@cordon/contract/time';

import { actAs } from './actAs';

const WALKERS = ['Theo Brandt', 'Lena Sato'];
const BEAT_DEGREES = 0.0011;

/** Dana's teammates have no phones of their own, so this walks them round the site. */
export async function walkSampleGuards(sandbox: Sandbox): Promise<() => void> {
  const callers = await Promise.all(WALKERS.map((name) => actAs(sandbox, name)));

  const step = (): Promise<unknown> =>
    Promise.allSettled(
      callers.map(async (call, index) => {
        const { items } = await call(listPlaces, { query: {} });
        const angle = Date.now() / (4 * MINUTE) + index * 2.6;
        for (const { geo, id } of items.filter(({ status }) => status === 'active')) {
          const point = {
            lat: geo.lat + BEAT_DEGREES * Math.sin(angle),
            lng: geo.lng + 2 * BEAT_DEGREES * Math.cos(angle),
          };
          await call(sendPing, {
            body: { ...point, accuracyM: 9, at: sandbox.server.context.clock.now(), jobId: id },
          });
        }
      }),
    );

  await step();
  const timer = setInterval(step, PING_INTERVAL);
  return () => clearInterval(timer);
}
