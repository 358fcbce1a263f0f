import { MINUTE, plus } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { staffedJob } from '../support/jobs';
import { startCluster } from './support/cluster';
import { eventually } from './support/eventually';

const absences = {
  async killed(server, meanwhile) {
    await server.kill();
    meanwhile();
    await server.start();
  },
  async 'cut off from its database'(server, meanwhile) {
    server.postgres.cut('reset');
    await server.logs('the database is away');
    meanwhile();
    server.postgres.mend();
  },
};

test.concurrent.for(Object.keys(absences))(
  'a server %s across a check-in deadline gives queued check-ins two minutes',
  async (absence, context) => {
    const cluster = await startCluster(context, { count: 1, settings: { METRICS_PORT: '0' } });
    const {
      clock,
      servers: [server],
    } = cluster;
    const { job, owner, primaries } = await staffedJob(cluster, { seats: 2 });
    const back = plus(job.startAt, 40 * MINUTE);

    async function passes() {
      const url = (await server.logs('Metrics at')).split(' ').at(-1);
      const metrics = await (await fetch(url)).text();
      return Number(/_count{sweep="replace-no-shows"} (\d+)/.exec(metrics)?.[1] ?? 0);
    }
    /** The two primaries' and the backup's, after a whole pass of the sweep. */
    async function statuses() {
      const before = await passes();
      await eventually(async () => expect(await passes()).toBeGreaterThan(before + 1));
      const [{ assignments }] = (await owner.get(`/jobs/${job.id}`)).roles;
      return Object.fromEntries(
        assignments.map(({ memberName, status }) => [memberName.split(' ')[0], status]),
      );
    }

    await absences[absence](server, () => clock.set(back));
    expect(await statuses()).toEqual({ Dana: 'accepted', Lena: 'accepted', Theo: 'accepted' });
    const returned = clock.now();

    clock.set(plus(back, 1.5 * MINUTE));
    await primaries[0].post(`/jobs/${job.id}/check-in`, { at: job.startAt });
    expect(await statuses()).toEqual({ Dana: 'on_duty', Lena: 'accepted', Theo: 'accepted' });

    clock.set(plus(returned, 2 * MINUTE));
    expect(await statuses()).toEqual({
      Dana: 'on_duty',
      Lena: 'activated_backup',
      Theo: 'unavailable',
    });
  },
);
