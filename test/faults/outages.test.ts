import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { activeJob } from '../support/jobs';
import { startCluster } from './support/cluster';
import { eventually } from './support/eventually';
import { expectAlertsPushed, expectNothingLost } from './support/expectations';
import { startTraffic } from './support/traffic';

const TRY_AGAIN = { code: 'try_again', status: 503 };

describe.each(['reset', 'stall'])('connections cut by a %s', (fault) => {
  test.concurrent(
    'without PostgreSQL the server answers 503, then recovers with nothing lost',
    async (context) => {
      const cluster = await startCluster(context, { count: 1, settings: { REDIS_URL: '' } });
      const [server] = cluster.servers;
      const traffic = await startTraffic(cluster);
      const { owner } = traffic;

      // A stall lasts as long as the server's time limits, so there is room for only one.
      for (const packets of fault === 'reset' ? [410, 130, 270, 520, 350, 610, 190, 470] : [1300]) {
        await traffic.during(server.postgres.passing(packets));
        server.postgres.cut(fault);
        const calls = [
          owner.get('/health'),
          owner.get('/me'),
          owner.post('/auth/code', { email: owner.email }),
        ];
        await Promise.all(calls.map((call) => expect(call).rejects.toMatchObject(TRY_AGAIN)));
        server.postgres.mend();
        await eventually(() => owner.get('/health'));
      }

      await expectNothingLost(cluster, traffic);
    },
  );

  test.concurrent(
    'without SMTP all else goes on, alerts are pushed, and mail is sent later',
    async (context) => {
      const cluster = await startCluster(context, { count: 1, settings: { REDIS_URL: '' } });
      const [server] = cluster.servers;
      server.smtp.cut(fault);
      const waiting = ['a', 'b', 'c', 'd'].map((name) => `${name}@example.test`);
      await Promise.all(waiting.map((email) => server.as().post('/auth/code', { email })));
      await eventually(() =>
        expect(server.smtp.connections()).toBeGreaterThanOrEqual(waiting.length),
      );

      const traffic = await startTraffic(cluster);
      await traffic.finish();
      await eventually(() => expectAlertsPushed(cluster, traffic));
      expect(cluster.mail.inbox()).toEqual([]);

      server.smtp.mend();
      await expectNothingLost(cluster, traffic);
      for (const email of waiting) {
        const [mail, ...repeats] = cluster.mail.inbox(email);
        expect(repeats).toEqual([]);
        await server.as().post('/auth/verify', { code: /\d{6}/.exec(mail.text)[0], email });
      }
    },
  );

  test('without Redis every call is answered, and alerts cross by the database', async (context) => {
    const cluster = await startCluster(context);
    const [first, second] = cluster.servers;
    const traffic = await startTraffic(cluster);
    await traffic.during(first.postgres.passing(500));
    cluster.servers.forEach(({ redis }) => redis.cut(fault));

    await expectNothingLost(cluster, traffic);

    // Past the time for which events are kept, clients are sent away to read what they missed.
    const isLong = fault === 'stall';
    await (isLong && first.logs('Redis is away'));
    expect(traffic.console.socket.connected).toBe(true);
    const left = new Promise((resolve) => traffic.console.socket.on('disconnect', resolve));
    cluster.servers.forEach(({ redis }) => redis.mend());
    if (isLong) {
      expect(await left).toBe('transport close');
    }

    const { job, owner, primary } = await activeJob(cluster);
    let back;
    await eventually(async () => {
      back = back?.socket.connected ? back : await second.as(owner).listen();
      await primary.post(`/chats/${job.id}/messages`, { id: randomUUID(), text: 'Radio check.' });
      expect(back.heard('chat:message')).not.toEqual([]);
    });
  });
});

test('a task that ends while PostgreSQL is away does not end the process', async (context) => {
  const cluster = await startCluster(context, { count: 1 });
  const [server] = cluster.servers;
  const finishTask = await cluster.beginTask();
  server.postgres.cut('reset');
  finishTask();

  await server.logs('background work was cut off');
  server.postgres.mend();
  await eventually(async () => expect(await server.as().get('/health')).toEqual({ status: 'ok' }));
});
