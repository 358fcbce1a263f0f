import { DAY, HOUR, plus, SECOND } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { clientOf } from '../../../test/support/client';
import { activeJob, SITE, staffedJob } from '../../../test/support/jobs';
import { contractor, operator, viewer } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';

const cordon = sharedCordon();
const NEW_YORK = { lat: 40.71, lng: -74.01 };

const ago = (seconds) => plus(cordon.clock.now(), -seconds * SECOND);
const ping = async (person, job, fix = {}) =>
  (
    await person.send('POST', '/pings', {
      ...SITE,
      accuracyM: 8,
      at: ago(0),
      jobId: job.id,
      ...fix,
    })
  ).status;
const positions = async (reader, job) => (await reader.get(`/jobs/${job.id}/live`)).positions;

test('of pings that arrive together, only the seat holders’ are stored, each as its sender’s', async () => {
  const { backup, job, owner, primaries } = await activeJob(cordon, { seats: 2 });
  const stranger = await contractor(cordon, { home: null });
  const callers = [backup, primaries[0], stranger, owner, clientOf(cordon.url), primaries[1]];

  const statuses = await Promise.all(
    callers.map((caller, index) => ping(caller, job, { accuracyM: index })),
  );

  expect(statuses).toEqual([409, 200, 409, 403, 401, 200]);
  const shown = (await positions(owner, job)).sort((a, b) => a.accuracyM - b.accuracyM);
  expect(shown).toEqual([
    { ...SITE, accuracyM: 1, at: ago(0), memberId: primaries[0].id },
    { ...SITE, accuracyM: 5, at: ago(0), memberId: primaries[1].id },
  ]);
});

test('positions reach the organization and the seat holders, and nobody else', async () => {
  const { backup, job, owner, primaries } = await activeJob(cordon, { seats: 2 });
  const watchers = [owner, await viewer(cordon, owner, [job.id]), primaries[1]];
  const outsiders = [backup, await viewer(cordon, owner, []), await operator(cordon)];
  const deaf = await Promise.all(outsiders.map((person) => person.listen()));
  const hearing = await Promise.all(watchers.map((person) => person.listen()));

  await ping(primaries[0], job);

  const position = { ...SITE, accuracyM: 8, at: ago(0), memberId: primaries[0].id };
  for (const [index, watcher] of watchers.entries()) {
    await expect.poll(() => hearing[index].heard('ping')).toEqual([{ ...position, jobId: job.id }]);
    expect(await positions(watcher, job)).toEqual([position]);
  }
  for (const [index, outsider] of outsiders.entries()) {
    await expect(positions(outsider, job)).rejects.toMatchObject({ status: 404 });
    expect(deaf[index].heard('ping')).toEqual([]);
  }
});

test('the map shows the newest fix, whatever order they arrive in', async () => {
  const { job, owner, primary } = await activeJob(cordon);
  await ping(primary, job, { at: ago(10), lat: 34.06 });
  await ping(primary, job, { at: ago(40), lat: 34.07 });
  expect(await positions(owner, job)).toMatchObject([{ at: ago(10), lat: 34.06 }]);
});

test('a fix that cannot be true neither moves nor freezes the marker', async () => {
  const { job, owner, primary } = await activeJob(cordon);
  await ping(primary, job, { at: ago(90) });

  const impossible = [{ lat: 0, lng: 0 }, { lat: 91 }, { accuracyM: -1 }, { at: ago(-3600) }];
  for (const fix of impossible) {
    expect(await ping(primary, job, fix)).toBe(400);
  }
  await ping(primary, job, { ...NEW_YORK, at: ago(60) });
  expect(await positions(owner, job)).toMatchObject([{ ...SITE, at: ago(90) }]);

  await ping(primary, job, { at: ago(30), lat: 34.06 });
  expect(await positions(owner, job)).toMatchObject([{ at: ago(30), lat: 34.06 }]);
});

test('someone who really is far away shows from their second fix', async () => {
  const { job, owner, primary } = await activeJob(cordon);
  await ping(primary, job, { at: ago(60) });
  await ping(primary, job, { ...NEW_YORK, at: ago(30) });
  await ping(primary, job, NEW_YORK);
  expect(await positions(owner, job)).toMatchObject([NEW_YORK]);
});

test('a check-out, a sign-out and a suspension each stop the very next ping', async () => {
  const { job, primaries } = await activeJob(cordon, { seats: 3 });
  const pingAll = () => Promise.all(primaries.map((person) => ping(person, job)));
  expect(await pingAll()).toEqual([200, 200, 200]);

  await primaries[0].post(`/jobs/${job.id}/check-out`);
  await primaries[1].post('/auth/sign-out');
  await cordon.db
    .updateTable('members')
    .set({ status: 'suspended' })
    .where('id', '=', primaries[2].id)
    .execute();

  expect(await pingAll()).toEqual([409, 401, 403]);
});

test('pings are taken once the job is active, until two hours after its end', async () => {
  const waiting = await staffedJob(cordon, { startAt: plus(cordon.clock.now(), 2 * DAY) });
  expect(await ping(waiting.primary, waiting.job)).toBe(409);

  const { job, primary } = await activeJob(cordon);
  await cordon.moveTo(plus(job.endAt, 2 * HOUR - 1));
  expect(await ping(primary, job)).toBe(200);
  await cordon.advance(1);
  expect(await ping(primary, job)).toBe(409);
});
