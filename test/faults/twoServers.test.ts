import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, plus } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { activeJob, SITE, staffedJob } from '../support/jobs';
import { operator, viewer } from '../support/people';
import { signedInReviewer } from '../support/review';
import { startCluster } from './support/cluster';
import { eventually } from './support/eventually';

test('events reach both servers’ sockets once and in order, through a short loss of Redis', async (context) => {
  const cluster = await startCluster(context);
  const { job, owner, primary } = await activeJob(cluster);
  const consoles = await Promise.all(cluster.servers.map((server) => server.as(owner).listen()));
  const stranger = await cluster.servers[1].as(await operator(cluster)).listen();
  const fix = { ...SITE, accuracyM: 5, at: cluster.clock.now(), id: randomUUID(), jobId: job.id };

  await primary.post('/pings', fix);
  await eventually(() => expect(consoles[1].heard('ping')).toHaveLength(1));
  cluster.servers[1].redis.cut('reset');
  await primary.post(`/chats/${job.id}/messages`, { id: randomUUID(), text: 'Trouble here.' });
  cluster.servers[1].redis.mend();
  await eventually(() => expect(consoles[1].heard('chat:message')).toHaveLength(1));
  await primary.post('/duress', fix);
  await owner.patch(`/duress/${fix.id}`, { action: 'acknowledge' });

  const told = ['ping', 'chat:message', 'duress:ack'];
  for (const { events, heard } of consoles) {
    await eventually(() =>
      expect(events.map(({ name }) => name).filter((name) => told.includes(name))).toEqual(told),
    );
    expect(heard('duress:new')[0]).toMatchObject({ id: fix.id });
  }
  expect(stranger.events).toEqual([]);
});

test.for(['with', 'without'])(
  'a removal, a suspension and a sign-out hold on the other server, %s Redis',
  async (redis, context) => {
    const cluster = await startCluster(context);
    const [first, second] = cluster.servers;
    const { backup, job, owner, primaries } = await activeJob(cluster, { seats: 3 });
    const [withdrawn, suspended, signedOut] = primaries;
    const reviewer = await signedInReviewer(cluster);
    const client = await viewer(cluster, owner);
    const [remaining, ...gone] = await Promise.all(
      [owner, withdrawn, client, suspended, signedOut].map((person) => second.as(person).listen()),
    );
    if (redis === 'without') {
      first.redis.cut('stall');
    }

    await withdrawn.patch(`/assignments/${withdrawn.place.id}`, { action: 'withdraw' });
    await owner.delete(`/organization/members/${client.id}`);
    await reviewer.submit(`/members/${suspended.id}`, { decision: 'suspend', reason: 'Forged.' });
    await signedOut.post('/auth/sign-out');

    const closed = redis === 'with' ? gone.slice(2) : gone;
    await eventually(() => expect(closed.filter(({ socket }) => socket.connected)).toEqual([]));
    await expect(second.as(signedOut).listen()).rejects.toMatchObject({
      data: { code: 'signed_out' },
    });
    await expect(second.as(suspended).listen()).rejects.toMatchObject({
      data: { code: 'suspended' },
    });
    const outsiders =
      redis === 'with'
        ? gone.slice(0, 2)
        : await Promise.all([withdrawn, client].map((person) => second.as(person).listen()));

    await second
      .as(owner)
      .post(`/chats/${job.id}/messages`, { id: randomUUID(), text: 'New code.' });
    await second
      .as(backup)
      .post('/duress', { at: cluster.clock.now(), id: randomUUID(), jobId: job.id });
    // Once a socket has closed, all that was ever sent on it has arrived.
    await second.kill('SIGTERM');
    await eventually(() =>
      expect([remaining, ...outsiders].some(({ socket }) => socket.connected)).toBe(false),
    );
    const secrets = ({ heard }) => [...heard('chat:message'), ...heard('duress:new')];
    expect(new Set(secrets(remaining).map(({ id }) => id)).size).toBe(2);
    expect(outsiders.flatMap(secrets)).toEqual([]);
  },
);

test('the limits on sign-in codes count both servers’ calls', async (context) => {
  const { servers } = await startCluster(context);
  async function ask(emails) {
    const answers = await Promise.allSettled(
      emails.map((email, index) => servers[index % 2].as().post('/auth/code', { email })),
    );
    return answers.flatMap(({ reason }) => (reason ? `${reason.status} ${reason.message}` : []));
  }
  const refusals = (count, limit) =>
    Array(count).fill(expect.stringMatching(`^429 .* ${limit} codes in 15 minutes`));

  expect(await ask(Array(40).fill('dana@example.test'))).toEqual(refusals(35, 5));

  const refused = [];
  for (let round = 0; round < 20; round += 1) {
    refused.push(...(await ask(Array.from({ length: 20 }, () => `${randomUUID()}@example.test`))));
  }
  expect(refused).toEqual(refusals(5 + 400 - 300, 300));
});

test('each deadline fires once', async (context) => {
  const cluster = await startCluster(context);
  const owner = await operator(cluster);
  const startAt = plus(cluster.clock.now(), 30 * MINUTE);
  const each = 6;
  await Promise.all(
    Array.from({ length: each }, async () => {
      await staffedJob(cluster, { backups: 2, owner, startAt });
      await activeJob(cluster, { owner, startAt, welfareCheckMinutes: 10 });
    }),
  );

  const fired = {};
  async function expectFired() {
    const counts = await cluster.rows('select type, count(*) from audit_events group by type');
    expect(Object.fromEntries(counts.map(({ count, type }) => [type, count]))).toMatchObject(fired);
  }
  for (const [after, events] of [
    [
      30 * MINUTE,
      {
        'alert.raised': each,
        'assignment.activated_backup': each,
        'assignment.unavailable': each,
        'job.active': 2 * each,
      },
    ],
    [33 * HOUR, { 'job.completed': 2 * each, 'payment.refunded': each }],
  ]) {
    Object.assign(fired, events);
    cluster.clock.set(plus(startAt, after));
    await eventually(expectFired);
  }

  await Promise.all(cluster.servers.map((server) => server.kill('SIGTERM')));
  await expectFired();
  expect(cluster.processor.state.refunds).toHaveLength(each);
});
