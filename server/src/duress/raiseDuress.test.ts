import { randomUUID } from 'node:crypto';
import { MINUTE, plus, SECOND } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { clientOf } from '../../../test/support/client';
import { activeJob, SITE } from '../../../test/support/jobs';
import { contractor, operator } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';

const cordon = sharedCordon();

const raise = (person, job, values = {}) =>
  person.post('/duress', { at: cordon.clock.now(), id: randomUUID(), jobId: job.id, ...values });

async function trailOf({ id, jobId }) {
  const events = await cordon.db
    .selectFrom('auditEvents')
    .selectAll()
    .where('trailId', '=', jobId)
    .orderBy('seq')
    .execute();
  return events.filter(({ payload }) => payload.alertId === id).map(({ type }) => type);
}

test('an alert reaches the team and the operator, and repeats until it is acknowledged', async () => {
  const { backup, job, owner, primary } = await activeJob(cordon);
  const phones = await Promise.all([owner, backup, primary].map((person) => person.listen()));

  const alert = await raise(primary, job, SITE);

  expect(alert).toMatchObject({ ...SITE, memberId: primary.id, status: 'open' });
  expect((await owner.get(`/jobs/${job.id}/live`)).alerts).toEqual([alert]);
  await cordon.advance(0);
  await cordon.drain();
  expect(cordon.mail.inbox(owner.email).map(({ subject }) => subject)).toContain(
    'Duress: Dana Okafor',
  );

  await cordon.advance(30 * SECOND);
  await owner.patch(`/duress/${alert.id}`, { action: 'acknowledge' });
  await cordon.advance(30 * SECOND);
  await owner.patch(`/duress/${alert.id}`, { action: 'resolve', note: 'Police attended.' });

  for (const { heard } of phones) {
    await expect
      .poll(() => heard('duress:ack'))
      .toMatchObject([{ ackBy: owner.id, status: 'acknowledged' }, { status: 'resolved' }]);
    expect(heard('duress:new')).toEqual([alert, alert]);
  }
  expect(await owner.get('/duress')).toEqual({ alerts: [] });
  expect(await trailOf(alert)).toEqual(['alert.raised', 'alert.acknowledged', 'alert.resolved']);
});

test('the same id is one alert, which shows the last ping until it gains coordinates', async () => {
  const { backup, job, primary } = await activeJob(cordon);
  const at = plus(cordon.clock.now(), -5 * MINUTE);
  await primary.post('/pings', { ...SITE, accuracyM: 5, at, jobId: job.id });
  const id = randomUUID();

  const [alert, again] = await Promise.all([1, 2].map(() => raise(primary, job, { at, id })));

  expect(again).toEqual(alert);
  expect(alert).toMatchObject({ at, lastPing: SITE, lat: null, receivedAt: cordon.clock.now() });
  expect(await raise(primary, job, { id, lat: 34, lng: -118 })).toMatchObject({ at, lat: 34 });
  expect(await raise(primary, job, { id, lat: 35, lng: -118 })).toMatchObject({ lat: 34 });
  await expect(raise(backup, job, { id })).rejects.toMatchObject({ status: 404 });
  expect(await trailOf(alert)).toEqual(['alert.raised', 'alert.located']);
});

test('anyone who ever held a place is heard, and nobody else', async () => {
  const { job, owner, primary } = await activeJob(cordon);
  await owner.post(`/jobs/${job.id}/complete`);
  await cordon.db
    .updateTable('members')
    .set({ status: 'suspended' })
    .where('id', '=', primary.id)
    .execute();

  const alert = await raise(primary, job);

  expect(await owner.get('/duress')).toEqual({ alerts: [alert] });
  expect(await primary.get('/duress')).toEqual({ alerts: [alert] });
  const stranger = await contractor(cordon, { home: null });
  await expect(raise(stranger, job)).rejects.toMatchObject({ status: 404 });
  await expect(raise(clientOf(cordon.url), job)).rejects.toMatchObject({ status: 401 });
});

test('a false alarm and a receipt are noted, and only the firm’s operator closes the alert', async () => {
  const { backup, job, owner, primary } = await activeJob(cordon);
  const { id } = await raise(primary, job);

  await primary.post(`/duress/${id}/false-alarm`);
  await backup.post(`/duress/${id}/receipt`);
  const resolveAs = (person) => person.patch(`/duress/${id}`, { action: 'resolve' });
  await expect(resolveAs(primary)).rejects.toMatchObject({ status: 403 });
  await expect(resolveAs(await operator(cordon))).rejects.toMatchObject({ status: 404 });

  expect((await owner.get('/duress')).alerts).toMatchObject([
    { falseAlarmAt: cordon.clock.now(), receivedBy: { [backup.id]: backup.name }, status: 'open' },
  ]);
});

test('the fifty-first unresolved alert is refused, but a repeat of an earlier one is not', async () => {
  const { job, primary } = await activeJob(cordon);
  const [first] = await Promise.all(Array.from({ length: 50 }, () => raise(primary, job)));

  await expect(raise(primary, job)).rejects.toMatchObject({ code: 'too_many_alerts', status: 429 });
  expect(await raise(primary, job, { id: first.id })).toEqual(first);
});
