import { randomUUID } from 'node:crypto';
import { MAX_JSON_BYTES } from '@cordon/contract/fields';
import { beforeAll, expect, test } from 'vitest';

import { clientOf } from '../support/client';
import { sharedCordon } from '../support/startCordon';
import { allHeard, answer, decisionsOn, release } from '../support/steps';
import * as who from './callers';
import { setScene } from './scene';

const insiders = [...who.organization, ...who.team];

const cordon = sharedCordon();
const lines = {};
let people, scene;

beforeAll(async () => {
  scene = await setScene(cordon);
  people = scene.people;
  await cordon.server.sweep();
  await cordon.drain();
  for (const name of who.members) {
    lines[name] = await people[name].listen();
  }
});

/** Who heard each event that `act` caused. */
async function hearersOf(act) {
  Object.values(lines).forEach(({ events }) => events.splice(0));
  await act();
  await cordon.server.sweep();
  const hearers = {};
  for (const [name, line] of Object.entries(lines)) {
    await allHeard(cordon, people[name], line);
    for (const event of line.events.filter((each) => each.name !== 'marker')) {
      (hearers[event.name] ??= new Set()).add(name);
    }
  }
  return hearers;
}

const sets = (lists) =>
  Object.fromEntries(Object.entries(lists).map(([event, names]) => [event, new Set(names)]));
const say = (chat) =>
  people.guard.post(`/chats/${chat.id}/messages`, { id: randomUUID(), text: 'Here' });
const ping = () => people.guard.post('/pings', scene.fix);
const raise = (sender) => sender.post('/duress', { ...scene.fix, id: randomUUID() });

test.each([
  ['nobody', 'signed_out'],
  ['notOnboarded', 'not_onboarded'],
  ['suspended', 'suspended'],
  ['suspendedOperator', 'suspended'],
])('%s gets no socket', async (name, code) => {
  await expect(people[name].listen()).rejects.toMatchObject({ data: { code } });
});

test.each([
  ['a ping', ping, { ping: [...who.organization, ...who.seats] }],
  ['a team message', () => say(scene.job), { 'chat:message': who.teamChat }],
  ['a direct message', () => say(scene.chat), { 'chat:message': who.directChat }],
  [
    'an alert',
    () => raise(people.guard),
    { 'duress:new': insiders, 'notification:new': [...who.operators, 'teammate', 'backup'] },
  ],
  [
    'an alert from someone released',
    () => raise(people.released),
    { 'duress:new': [...insiders, 'released'], 'notification:new': who.teamChat },
  ],
  [
    'a receipt',
    () => people.backup.post(`/duress/${scene.alert.id}/receipt`),
    { 'duress:changed': insiders },
  ],
  [
    'an acknowledgment',
    () => people.owner.patch(`/duress/${scene.alert.id}`, { action: 'acknowledge' }),
    { 'duress:ack': insiders, 'job:changed': insiders },
  ],
  [
    'a declined offer',
    () => answer(people.offered, 'decline', scene.offer),
    {
      'assignment:changed': [...who.organization, 'offered'],
      'job:changed': insiders,
      'notification:new': who.operators,
    },
  ],
  [
    'a draft',
    () => people.owner.post('/jobs', scene.terms({ status: 'draft' })),
    { 'job:changed': who.operators },
  ],
  [
    'a review decision',
    () => decisionsOn(cordon).reject(people.pending),
    { 'me:changed': ['pending'], 'notification:new': ['pending'] },
  ],
])('%s is heard by its own, and nobody else', async (_, act, expected) => {
  expect(await hearersOf(act)).toEqual(sets(expected));
});

test('junk on a socket joins no room, reaches nobody and harms nobody', async () => {
  const { job, fix } = scene;
  for (const token of [7, { length: 1e9 }, ['x'], '\0', '\uD800', 'x'.repeat(100_000)]) {
    await expect(clientOf(cordon.url, token).listen()).rejects.toMatchObject({
      data: { code: 'signed_out' },
    });
  }
  for (const packet of ['2[', '2{"a":1}', '9', `2["x","${'x'.repeat(MAX_JSON_BYTES)}"]`]) {
    const { socket } = await people.rival.listen();
    socket.io.engine.write(packet);
    await expect.poll(() => socket.connected).toBe(false);
  }

  const hearers = await hearersOf(async () => {
    const { socket } = lines.rival;
    const served = cordon.context.live.io.sockets.sockets.get(socket.id);
    const arrived = new Promise((resolve) => served.once('last', resolve));
    for (const name of [
      'join',
      'error',
      'order',
      'ping',
      'duress:new',
      'chat:message',
      '__proto__',
    ]) {
      for (const payload of [`seats:${job.id}`, fix, null, -1e308, '\0\uD800', Buffer.alloc(9)]) {
        socket.emit(name, payload);
      }
    }
    socket.io.engine.write(`2["ping",${'['.repeat(50_000)}${']'.repeat(50_000)}]`);
    socket.emit('last');
    await arrived;
    await ping();
  });

  expect(hearers).toEqual(sets({ ping: [...who.organization, ...who.seats] }));
});

test('whoever loses a place, a job or the firm stops hearing at once', async () => {
  const { backup, colleague, owner, teammate, viewer } = people;
  await release(owner, (await teammate.get(`/jobs/${scene.job.id}`)).ownAssignment);
  await owner.delete(`/organization/members/${colleague.id}`);
  await owner.put(`/organization/members/${viewer.id}/jobs`, { jobIds: [] });
  const left = ['owner', 'viewerOfAll', 'guard'];
  expect((await hearersOf(ping)).ping).toEqual(new Set([...left, 'backup']));

  await decisionsOn(cordon).suspend(backup);
  await expect.poll(() => lines.backup.socket.connected).toBe(false);
  delete lines.backup;

  expect(
    await hearersOf(() => Promise.all([ping(), say(scene.job), raise(people.guard)])),
  ).toMatchObject(sets({ 'chat:message': ['owner', 'guard'], 'duress:new': left, ping: left }));
});
