import { randomUUID } from 'node:crypto';
import { DAY, HOUR, plus, SECOND } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { activeJob, SITE } from '../../../test/support/jobs';
import { moneyMoved, withPayouts } from '../../../test/support/money';
import { contractor, operator, viewer } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';
import {
  allHeard,
  answer,
  decisionsOn,
  eventsOf,
  outcomeOf,
  pick,
} from '../../../test/support/steps';

const cordon = sharedCordon();

const raise = ({ job, primary }, fields?, sender = primary) =>
  sender.post('/duress', { at: cordon.clock.now(), id: randomUUID(), jobId: job.id, ...fields });
const respond = (person, { id }, action, note?) => person.patch(`/duress/${id}`, { action, note });
const alertsOn = async ({ job, owner }) => (await owner.get(`/jobs/${job.id}/live`)).alerts;

test('the team and the firm are told every 30 seconds until an operator acknowledges', async () => {
  const team = await activeJob(cordon, { seats: 2 });
  const { backup, owner, primaries } = team;
  const people = [owner, primaries[1], backup, await viewer(cordon, owner), await operator(cordon)];
  const sockets = await Promise.all(people.map((person) => person.listen()));
  for (const person of [owner, ...primaries]) {
    await person.put('/push/device', { deviceToken: person.id });
  }
  const timesHeard = () =>
    Promise.all(
      people.map(
        async (person, at) => (await allHeard(cordon, person, sockets[at], 'duress:new')).length,
      ),
    );
  const pushesTo = ({ id }) =>
    cordon.pushes
      .filter(({ deviceToken }) => deviceToken === id)
      .map(({ message }) => message.priority);

  const alert = await raise(team, SITE);
  await cordon.advance(0);
  await cordon.advance(30 * SECOND - 1);
  expect(await timesHeard()).toEqual([1, 1, 1, 1, 0]);
  await cordon.advance(1);
  await respond(owner, alert, 'acknowledge');
  await cordon.advance(HOUR);
  await cordon.drain();

  expect(await timesHeard()).toEqual([2, 2, 2, 2, 0]);
  expect(sockets[1].heard('duress:new')[0]).toMatchObject({
    ...SITE,
    id: alert.id,
    status: 'open',
  });
  expect(sockets[1].heard('duress:ack')).toMatchObject([{ ackBy: owner.id }]);
  expect([owner, ...primaries].map(pushesTo)).toEqual([['high', 'high'], [], ['high', 'high']]);
  expect(cordon.mail.inbox(owner.email)[0].subject).toBe('Duress: Dana Okafor');
});

test('the same id is one alert, which may gain coordinates but never change them', async () => {
  const team = await activeJob(cordon);
  const [id, at] = [randomUUID(), cordon.clock.now()];
  await team.primary.post('/pings', { ...SITE, accuracyM: 8, at, jobId: team.job.id });

  const [first] = await Promise.all([raise(team, { id }), raise(team, { id: id.toUpperCase() })]);
  expect(first).toMatchObject({ lastPing: { ...SITE, at }, lat: null });
  await raise(team, { id, lat: 34, lng: -118 });
  await raise(team, { id, lat: 35, lng: -119 });

  expect(await alertsOn(team)).toMatchObject([{ id, lat: 34, lng: -118 }]);
  expect(await eventsOf(team, 'alert.raised')).toMatchObject([{ payload: { alertId: id } }]);
  expect(await outcomeOf(raise(team, { id }, team.backup))).toBe('not_found');
});

test('anyone who ever held a place is heard, however late and whatever their standing', async () => {
  const team = await activeJob(cordon);
  const onlyOffered = await contractor(cordon, { home: null });
  await pick(team.owner, team.roleId, onlyOffered, 2);
  const at = cordon.clock.now();
  await cordon.advance(5 * DAY);
  await decisionsOn(cordon).suspend(team.primary);

  for (const sender of [team.primary, team.backup]) {
    expect(await raise(team, { at }, sender)).toMatchObject({ at, receivedAt: plus(at, 5 * DAY) });
  }
  expect(await outcomeOf(raise(team, {}, onlyOffered))).toBe('not_found');
});

test('a sender who lost the seat hears of their own alert, and of nobody else’s', async () => {
  const team = await activeJob(cordon);
  const socket = await team.primary.listen();
  await answer(team.primary, 'withdraw');

  for (const sender of [team.primary, team.backup]) {
    await respond(team.owner, await raise(team, {}, sender), 'acknowledge');
  }

  expect(await allHeard(cordon, team.primary, socket, 'duress:ack')).toMatchObject([
    { ackByName: 'Noor Haddad', memberId: team.primary.id },
  ]);
});

test('only an operator closes an alert, and it holds up no pay', async () => {
  const team = await withPayouts(cordon, await activeJob(cordon));
  const { job, owner, primary } = team;
  const colleague = await operator(cordon, { orgId: owner.orgId });
  const alert = await raise(team);

  await primary.post(`/duress/${alert.id}/false-alarm`);
  expect(await outcomeOf(respond(primary, alert, 'resolve'))).toBe('forbidden');
  await owner.post(`/jobs/${job.id}/complete`);
  expect((await moneyMoved(cordon, team)).paid).toEqual({ 'Dana Okafor': 12_000 });
  expect(await alertsOn(team)).toMatchObject([
    { falseAlarmAt: cordon.clock.now(), status: 'open' },
  ]);

  await respond(owner, alert, 'acknowledge');
  await respond(colleague, alert, 'resolve', 'Spoke to her.');
  expect(await respond(colleague, alert, 'acknowledge')).toMatchObject({
    ackBy: owner.id,
    note: 'Spoke to her.',
    status: 'resolved',
  });
  await raise(team, { id: alert.id });
  expect(await alertsOn(team)).toEqual([]);
});

test('the only limit is 50 unresolved alerts from one member', async () => {
  const team = await activeJob(cordon);
  const [first] = await Promise.all(Array.from({ length: 50 }, () => raise(team)));

  await expect(raise(team)).rejects.toMatchObject({ code: 'too_many_alerts', status: 429 });
  expect(await outcomeOf(raise(team, { id: first.id }))).toBe('ok');
  await respond(team.owner, first, 'resolve');
  expect(await outcomeOf(raise(team))).toBe('ok');
});
