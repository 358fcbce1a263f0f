import { beforeEach, expect, test } from 'vitest';

import { sharedCordon } from '../support/startCordon';
import * as who from './callers';
import { calls, rows, send } from './requests';
import { setScene } from './scene';

// Field calls refuse a contractor who holds no seat as a matter of state, with 409.
const SEATLESS = ['not_on_duty'];

const cordon = sharedCordon();
let scene;

beforeEach(async () => {
  scene ??= await setScene(cordon);
});

test('the table has every route, and the scene every caller', () => {
  const missing = calls.filter((call) => !rows.some((row) => row.call === call));

  expect(missing.map(({ method, path }) => `${method} ${path}`)).toEqual([]);
  expect(rows.filter(({ call }) => !call).map(({ name }) => name)).toEqual([]);
  expect(new Set(Object.keys(scene.people))).toEqual(new Set(who.anyone));
});

test('in all that each caller can read, each private thing shows only to its own', async () => {
  const { fix, people, secret, site } = scene;
  const insiders = [...who.organization, ...who.team];
  const seenBy = {
    [fix.lng]: [...who.organization, ...who.seats],
    [people.guard.email]: ['guard'],
    [scene.alert.id]: insiders,
    [scene.credential.docUrl]: ['guard'],
    [scene.difference.id]: [...who.operators, 'guard'],
    [scene.standby.id]: insiders,
    [secret('address')]: insiders,
    [secret('direct')]: who.directChat,
    [secret('draft')]: who.operators,
    [secret('incident')]: [...who.organization, 'guard'],
    [secret('license')]: [...who.organization, 'guard'],
    [secret('note')]: [...who.operators, 'stranger'],
    [secret('orders')]: who.teamChat,
    [secret('private')]: [...who.operators, 'viewerOfAll'],
    [secret('team')]: who.teamChat,
    [secret('unconfirmed')]: [...who.operators, 'viewerOfAll'],
    [site.lng]: insiders,
  };

  const read = Object.fromEntries(who.anyone.map((name) => [name, '']));
  for (const { build, call } of rows.filter((row) => row.call.method === 'GET')) {
    const request = await build(scene, cordon);
    for (const name of who.anyone) {
      read[name] += (await send(cordon, people[name], call, request)).text;
    }
  }

  for (const [thing, expected] of Object.entries(seenBy)) {
    const readers = who.anyone.filter((name) => read[name].includes(thing));
    expect.soft(new Set(readers), thing).toEqual(new Set(expected));
  }
});

test.each(rows)('$name', async ({ allowed, build, call, spends }) => {
  const used = scene;
  scene = spends ? undefined : scene;

  const request = await build(used, cordon);
  for (const name of who.anyone.filter((caller) => !allowed.includes(caller))) {
    const { code, status } = await send(cordon, used.people[name], call, request);
    const statuses = name === 'nobody' ? [401] : [403, 404];
    const refused = code && (statuses.includes(status) || SEATLESS.includes(code));
    expect.soft(refused, `${name} got ${status} ${code}`).toBe(true);
  }

  // What one caller has done, the next may find already done, which is a 409.
  const statuses = [];
  for (const name of allowed) {
    const { status, text } = await send(cordon, used.people[name], call, await build(used, cordon));
    expect.soft([200, 409], `${name} got ${text.slice(0, 200)}`).toContain(status);
    statuses.push(status);
  }
  expect(statuses.includes(200)).toBe(allowed.length > 0);
});
