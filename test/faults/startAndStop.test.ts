import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

import { checkExport } from '../../server/src/audit/checkExport';
import { migrations } from '../../server/src/database/migrations';
import { connectPayments, coveredJob } from '../support/jobs';
import { contractor, signIn } from '../support/people';
import { submitLicense } from '../support/photos';
import { startCluster } from './support/cluster';
import { eventually } from './support/eventually';
import { expectNothingLost, expectShiftKept } from './support/expectations';
import { startTraffic } from './support/traffic';

test('two servers start at once on an empty database, and an older one refuses a newer schema', async (context) => {
  const cluster = await startCluster(context, { empty: true });
  const [first, second] = cluster.servers;
  const dana = await signIn(cluster, 'dana@example.test');
  expect(await second.as(dana).get('/me')).toMatchObject({ email: dana.email });
  const applied = await cluster.rows('select name from kysely_migration order by name');
  expect(applied.map(({ name }) => name)).toEqual(Object.keys(migrations));

  await cluster.rows(`insert into kysely_migration values ('999-later', '2199-01-01T00:00:00Z')`);
  await first.kill();
  await expect(first.start()).rejects.toThrow('a newer release has upgraded this database');
  await second.as(dana).get('/me');
});

test('a server that is told to stop finishes what it started, then exits', async (context) => {
  const cluster = await startCluster(context);
  const [leaving, staying] = cluster.servers;
  const { job, owner } = await coveredJob(cluster);
  await connectPayments(cluster, owner);
  const [near, far] = await Promise.all(cluster.servers.map((server) => server.as(owner).listen()));

  const held = cluster.holdAnswer('charge');
  const funding = owner.post('/payments/fund', { jobId: job.id });
  const answer = await held;
  const exit = leaving.kill('SIGTERM');
  await eventually(() => expect(near.socket.connected).toBe(false));
  await eventually(() => expect(owner.get('/health')).rejects.toThrow('fetch failed'));
  leaving.kill('SIGINT');
  answer();

  expect(await funding).toMatchObject({ status: 'held' });
  expect(await exit).toBe(0);
  await eventually(() => expect(far.heard('job:changed')).toContainEqual({ jobId: job.id }));
  expect(await staying.as(owner).get(`/jobs/${job.id}`)).toMatchObject({ status: 'staffed' });
  expect(leaving.log.filter(({ level }) => level >= 50)).toEqual([]);
});

test('a task under way at a stop is finished, and not run again, though Redis is away', async (context) => {
  const cluster = await startCluster(context, { count: 0 });
  const server = await cluster.addServer();
  server.redis.cut('stall');
  await server.start();

  const finishTask = await cluster.beginTask();
  const exit = server.kill('SIGTERM');
  await server.logs('stopping');
  finishTask();

  expect(await exit).toBe(0);
  expect(await cluster.rows('select from graphile_worker.jobs')).toEqual([]);
});

test('a dump restored elsewhere is the whole service', async (context) => {
  const original = await startCluster(context, { count: 1 });
  const holder = await contractor(original, { home: null });
  const { docUrl } = await submitLicense(holder);
  const traffic = await startTraffic(original);
  const { owner, shifts } = traffic;
  await expectNothingLost(original, traffic);

  const copy = await startCluster(context, { count: 0, empty: true });
  await promisify(execFile)('/bin/sh', [
    '-c',
    'pg_dump --format=custom "$0" | pg_restore --no-owner --exit-on-error --dbname="$1"',
    original.databaseUrl,
    copy.databaseUrl,
  ]);
  const restored = await (await copy.addServer()).start();

  const photoOf = async (person) =>
    Buffer.from(await (await person.send('GET', docUrl)).arrayBuffer()).toString('hex');
  expect(await photoOf(holder)).toMatch(/^ffd8/);
  expect(await photoOf(restored.as(holder))).toBe(await photoOf(holder));
  for (const shift of shifts) {
    await expectShiftKept({ ...copy, processor: original.processor }, restored.as(owner), shift);
    const { items } = await owner.get(`/audit/${shift.jobId}?limit=200`);
    await restored.as(owner).patch(`/duress/${shift.id}`, { action: 'resolve' });
    const exported = await restored.as(owner).get(`/audit/${shift.jobId}/export?format=json`);
    expect(exported.events).toHaveLength(items.length + 1);
    expect(() => checkExport(exported, items.at(-1).hash)).not.toThrow();
  }
  await expect(copy.rows('delete from audit_events')).rejects.toThrow('append-only');
  await expectNothingLost(copy, await startTraffic(copy));
});
