import { randomUUID } from 'node:crypto';
import { elapsed, HOUR } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { connectPayments, hire, posting, role } from '../../../test/support/jobs';
import { total } from '../../../test/support/money';
import { contractor, operator } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';
import { answer, noticesOf, pick } from '../../../test/support/steps';

const cordon = sharedCordon();

const DAY_SHIFT = { end: '19:00', start: '07:00' };
const NIGHT_SHIFT = { end: '07:00', start: '19:00' };

function detail(pattern?, terms?) {
  const days = { firstDay: '2027-03-12', lastDay: '2027-03-14', shifts: [DAY_SHIFT] };
  return posting(cordon, { ...terms, pattern: { ...days, ...pattern } });
}

async function post(body) {
  const owner = await operator(cordon);
  await connectPayments(cordon, owner);
  const { id, shifts } = await owner.post('/details', body);
  const roleIds = (name) =>
    shifts.flatMap(({ roles }) => roles.find((one) => one.name === name)?.id ?? []);
  return {
    fund: () => owner.post(`/details/${id}/fund`, { jobIds: shifts.map((shift) => shift.id) }),
    id,
    offer: (person, kind, name = 'Door') =>
      owner.post('/shift-offers', { kind, memberId: person.id, roleIds: roleIds(name) }),
    owner,
    roleIds,
    shifts,
  };
}

async function acceptAll(person) {
  const { items } = await person.get('/offers');
  return person.patch('/shift-offers', {
    action: 'accept',
    assignmentIds: items.map(({ id }) => id),
  });
}

const licensedIn = (jurisdiction, type = 'unarmed') =>
  contractor(cordon, { home: null, licenses: [{ jurisdiction, type }] });

test('three days in Austin cost $12,985.00, and a California license does not qualify', async () => {
  const roles = [
    role({
      detailType: 'ep',
      name: 'Agent',
      rateCents: 9500,
      requiredTypes: ['executive_protection'],
    }),
    role({ count: 2, name: 'Guard' }),
    role({ name: 'Driver', rateCents: 5500, requiredTypes: ['driver'], slots: [0] }),
  ];
  const austin = { city: 'Austin', geo: { lat: 30.27, lng: -97.74 }, jurisdiction: 'US-TX', roles };
  const { fund, offer, shifts } = await post(detail({ shifts: [DAY_SHIFT, NIGHT_SHIFT] }, austin));

  expect(shifts.map(({ endAt, startAt }) => elapsed(startAt, endAt) / HOUR)).toEqual([
    12, 12, 12, 11, 12, 12,
  ]);
  expect(shifts[0].startAt).toBe('2027-03-12T13:00:00.000Z');
  expect(shifts[5].endAt).toBe('2027-03-15T12:00:00.000Z');
  await expect(offer(await licensedIn('US-CA'), 'primary', 'Guard')).rejects.toMatchObject({
    code: 'not_eligible',
    message: expect.stringContaining('US-TX'),
  });

  for (const { count, name, requiredTypes } of roles) {
    for (const kind of [...Array(count).fill('primary'), 'backup']) {
      const person = await licensedIn(name === 'Driver' ? 'US-CA' : 'US-TX', requiredTypes[0]);
      await offer(person, kind, name);
      await acceptAll(person);
    }
  }
  const funded = { amountCents: 1_298_500, confirmed: 6, status: 'held' };
  expect([await fund(), await fund()]).toEqual([funded, funded]);
  expect(total(cordon.processor.state.charges)).toBe(1_298_500);
});

test('several shifts make one notice, and one that is lost does not cost the others', async () => {
  const { id, offer, owner, roleIds } = await post(detail());
  const [guard, quicker] = [await licensedIn('US-CA'), await licensedIn('US-CA')];

  expect(await offer(guard, 'primary')).toEqual({ done: 3, refused: [] });
  expect(await noticesOf(guard, 'offer')).toHaveLength(1);
  await hire(owner, roleIds('Door')[1], quicker);
  await hire(owner, roleIds('Door')[2], quicker, 1);

  expect(await acceptAll(guard)).toMatchObject({ done: 2, refused: [{ code: 'seat_taken' }] });
  const { shifts } = await owner.get(`/details/${id}`);
  const lacksBackup = 'Door needs an accepted backup';
  expect(shifts.map(({ roles }) => roles[0].shortfall)).toEqual([lacksBackup, lacksBackup, null]);
});

test('confirming says how far it got when a shift has lost its cover, and can be resumed', async () => {
  const { fund, offer, owner, roleIds, shifts } = await post(detail());
  const [guard, backup] = [await licensedIn('US-CA'), await licensedIn('US-CA')];
  await Promise.all([offer(guard, 'primary'), offer(backup, 'backup')]);
  await Promise.all([guard, backup].map(acceptAll));
  await answer(backup, 'withdraw', (await backup.get(`/jobs/${shifts[1].id}`)).ownAssignment);

  expect(await fund()).toEqual({
    amountCents: 36_000,
    confirmed: 1,
    message: 'Door needs an accepted backup.',
    status: 'failed',
  });
  await answer(backup, 'accept', await pick(owner, roleIds('Door')[1], backup, 1));
  expect(await fund()).toEqual({ amountCents: 108_000, confirmed: 3, status: 'held' });
});

test('a detail of 60 shifts that is sent twice is made once', async () => {
  const body = detail({ lastDay: '2027-05-10' }, { requestId: randomUUID() });
  const { id, owner, shifts } = await post(body);
  expect(shifts).toHaveLength(60);
  expect(await owner.post('/details', body)).toMatchObject({ id, shifts });
});

test.each([
  ['61 shifts', { lastDay: '2027-05-11' }, {}],
  ['its last day first', { lastDay: '2027-03-01' }, {}],
  ['no chosen weekday', { weekdays: [2] }, {}],
  ['a shift that is over', { firstDay: '2027-02-27' }, {}],
  ['a time that is none', { shifts: [{ end: '25:00', start: '07:00' }] }, {}],
  ['only the hour that a clock change skips', { shifts: [{ end: '03:00', start: '02:00' }] }, {}],
  ['a shift with no role', { shifts: [DAY_SHIFT, NIGHT_SHIFT] }, { roles: [role({ slots: [0] })] }],
])('a detail with %s is refused whole', async (_fault, pattern, terms) => {
  const owner = await operator(cordon);
  await expect(owner.post('/details', detail(pattern, terms))).rejects.toMatchObject({
    status: 400,
  });
  expect((await owner.get('/deployments')).items).toEqual([]);
});
