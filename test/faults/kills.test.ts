import { HOUR, plus } from '@cordon/contract/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { activeJob, connectPayments, coveredJob } from '../support/jobs';
import { startCluster } from './support/cluster';
import { eventually } from './support/eventually';
import { expectNothingLost } from './support/expectations';
import { startTraffic } from './support/traffic';

test.concurrent('a server killed 20 times under traffic loses nothing', async (context) => {
  const cluster = await startCluster(context);
  const [victim] = cluster.servers;
  const traffic = await startTraffic(cluster);

  for (const packets of fc.sample(fc.noBias(fc.integer({ max: 900, min: 1 })), {
    numRuns: 20,
    seed: 8,
  })) {
    await traffic.during(victim.postgres.passing(packets));
    await victim.kill();
    await victim.start();
  }

  await expectNothingLost(cluster, traffic);
  expect(traffic.shifts.length).toBeGreaterThan(3);
});

test.concurrent(
  'a server killed between the processor’s answer and its commit charges once',
  async (context) => {
    const cluster = await startCluster(context, { count: 1, settings: { REDIS_URL: '' } });
    const [server] = cluster.servers;
    const charged = ({ id }) =>
      cluster.processor.state.charges
        .filter(({ jobId }) => jobId === id)
        .map(({ amountCents }) => amountCents);

    /** Holds the job's trail, so that the server has recorded the answer but cannot commit it. */
    async function killBeforeCommit(job, pay) {
      const held = cluster.holdAnswer('charge');
      const paying = pay().catch(() => 'no answer');
      const answer = await held;
      await cluster.db.transaction().execute(async (db) => {
        await db
          .selectFrom('auditHeads')
          .select('seq')
          .where('trailId', '=', job.id)
          .forUpdate()
          .execute();
        answer();
        await eventually(async () =>
          expect(
            await cluster.rows(
              `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
            ),
          ).not.toEqual([]),
        );
        await server.kill();
      });
      expect(await paying).toBe('no answer');
      await server.start();
      await eventually(async () => expect((await cluster.ageTasks()).rowCount).toBe(0));
    }

    const { job, owner } = await coveredJob(cluster);
    await connectPayments(cluster, owner);
    const fund = () => owner.post('/payments/fund', { jobId: job.id });
    await killBeforeCommit(job, fund);
    expect((await owner.get(`/jobs/${job.id}`)).status).toBe('staffed');
    expect(await fund()).toMatchObject({ amountCents: 24_000, status: 'held' });
    expect(charged(job)).toEqual([24_000]);

    const { job: late } = await activeJob(cluster, { owner });
    const endAt = plus(late.endAt, HOUR);
    const extend = () => owner.post(`/jobs/${late.id}/extension`, { endAt });
    await killBeforeCommit(late, extend);
    expect((await owner.get(`/jobs/${late.id}`)).endAt).toBe(endAt);
    expect(await extend()).toMatchObject({ amountCents: 3000, status: 'held' });
    expect(charged(late)).toEqual([24_000, 3000]);
  },
);
