import { DAY, HOUR, plus } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { coveredJob, hire, posting, role } from '../../../test/support/jobs';
import { contractor, operator } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';
import { answer, decisionsOn, firstRole, outcomeOf, pick } from '../../../test/support/steps';

const cordon = sharedCordon();
let towns = 0;

/** A firm and its neighbors, too far from any other test's to be matched with them. */
async function town(population) {
  const geo = { lat: 40, lng: -120 + 3 * towns++ };
  const owner = await operator(cordon);
  const people = await Promise.all(
    Array.from({ length: population }, (_, index) =>
      contractor(cordon, { home: { ...geo, lat: geo.lat + index / 100 } }),
    ),
  );
  async function post(terms?) {
    const job = await owner.post('/jobs', posting(cordon, { geo, ...terms }));
    return { job, owner, roleId: job.roles[0].id };
  }
  const trust = ({ id }) => owner.put(`/organization/trusted/${id}`, { trusted: true });
  return { owner, people, post, trust };
}

const offerTo = async (person) => (await person.get('/offers')).items[0];
const reply = async (person, action, as?) => answer(person, action, await offerTo(person), as);

test('the first to accept takes the seat, and later ones may choose to be backups', async () => {
  const { people, post } = await town(5);
  const [first, ...later] = people;
  await post();

  const place = await reply(first, 'accept');
  expect(await answer(first, 'accept', place)).toEqual(place);
  await expect(reply(later[0], 'accept')).rejects.toMatchObject({
    code: 'seat_taken',
    status: 409,
  });

  for (const rank of [1, 2, 3]) {
    const backup = await reply(later[rank - 1], 'accept', 'backup');
    expect(backup).toMatchObject({ kind: 'backup', rank, status: 'accepted' });
  }
  expect(await outcomeOf(reply(later[3], 'accept', 'backup'))).toBe('backups_full');
});

test('a new backup goes behind those who wait, whatever ranks have come free', async () => {
  const team = await coveredJob(cordon, { backups: 3 });
  const late = await contractor(cordon, { home: null });
  await answer(team.backup, 'withdraw');

  await answer(late, 'accept', await pick(team.owner, team.roleId, late), 'backup');

  const waiting = (await firstRole(team)).assignments.slice(2);
  expect(waiting.map(({ rank }) => rank)).toEqual([1, 2, 3]);
});

test.each([
  ['team', 48, 24],
  ['hot', 48, 2],
  ['team', 1, 9],
])('an offer for a %s job %i hours away lasts exactly %i hours', async (type, away, hours) => {
  const { people, post } = await town(2);
  const now = cordon.clock.now();
  const team = await post({ roles: [role({ count: 2 })], startAt: plus(now, away * HOUR), type });
  const offers = await Promise.all(people.map(offerTo));

  await cordon.advance(hours * HOUR - 1);
  await answer(people[0], 'accept', offers[0]);
  cordon.clock.set(plus(now, hours * HOUR));

  expect(await outcomeOf(answer(people[1], 'accept', offers[1]))).toBe('offer_expired');
  await cordon.advance(0);
  expect((await firstRole(team)).statuses[1]).toBe('expired');
});

test('the next ten are asked when a wave is over, and nobody twice', async () => {
  const { people, post } = await town(21);
  const team = await post({ startAt: plus(cordon.clock.now(), 9 * DAY) });
  const asked = async () => (await firstRole(team)).assignments.map(({ memberId }) => memberId);

  await Promise.all(people.slice(0, 9).map((person) => reply(person, 'decline')));
  expect(await asked()).toHaveLength(10);
  await reply(people[9], 'decline');
  expect(await asked()).toHaveLength(20);
  await cordon.advance(DAY);
  await cordon.advance(DAY);

  expect(await asked()).toEqual(people.map(({ id }) => id));
});

test('a role that is a gap gets no further wave', async () => {
  const { people, post } = await town(11);
  const team = await post();
  await answer(people[0], 'withdraw', await reply(people[0], 'accept'));
  await cordon.advance(DAY);
  expect((await firstRole(team)).assignments).toHaveLength(10);
});

test('a pick replaces a matched offer, and skips distance and rate but not licenses', async () => {
  const { owner, people, post } = await town(1);
  const team = await post();
  const dear = await contractor(cordon, { home: null, hourlyRate: 90_000 });
  const unlicensed = await contractor(cordon, { home: null, licenses: ['driver'] });

  const offer = await pick(owner, team.roleId, people[0], 2);
  expect(await pick(owner, team.roleId, people[0], 2)).toEqual(offer);
  expect(await outcomeOf(pick(owner, team.roleId, people[0]))).toBe('already_offered');
  await hire(owner, team.roleId, dear);

  expect(await outcomeOf(pick(owner, team.roleId, dear, 1))).toBe('already_placed');
  expect(await outcomeOf(pick(owner, team.roleId, unlicensed))).toBe('not_eligible');
  expect(await outcomeOf(pick(owner, team.roleId, owner))).toBe('not_eligible');
  expect((await firstRole(team)).statuses).toEqual(['expired', 'offered', 'accepted']);
});

test('licenses are judged again at acceptance', async () => {
  const { people, post } = await town(1);
  await post();
  const offer = await offerTo(people[0]);
  await decisionsOn(cordon).verify(people[0], cordon.clock.now().slice(0, 10));

  await expect(answer(people[0], 'accept', offer)).rejects.toMatchObject({
    code: 'not_eligible',
    message: expect.stringContaining('expires before job end'),
  });
});

test('a backup place blocks the calendar up to its end, and withdrawing frees it', async () => {
  const { owner, post } = await town(0);
  const guard = await contractor(cordon, { home: null });
  const { job, roleId } = await post();
  const clashing = await pick(
    owner,
    (await post({ startAt: plus(job.startAt, 1 - 8 * HOUR) })).roleId,
    guard,
  );
  const following = await pick(owner, (await post({ startAt: job.endAt })).roleId, guard);
  const place = await hire(owner, roleId, guard, 1);

  expect(await outcomeOf(answer(guard, 'accept', clashing))).toBe('overlap');
  expect(await outcomeOf(answer(guard, 'accept', following))).toBe('ok');
  await answer(guard, 'withdraw', place);
  expect(await outcomeOf(answer(guard, 'accept', clashing))).toBe('ok');
});

test.each(['accept', 'decline'])(
  'trusted people are asked first, and others once they %s',
  async (action) => {
    const { people, post, trust } = await town(2);
    const [stranger, regular] = people;
    await trust(regular);
    await post({ reach: 'trusted_first' });

    expect(await offerTo(stranger)).toBeUndefined();
    await reply(regular, action);
    expect(await offerTo(stranger)).toMatchObject({ status: 'offered' });
  },
);

test('a job for trusted people only is hidden from others, and still needs licenses', async () => {
  const { people, post, trust } = await town(3);
  const [stranger, regular, unlicensed] = people;
  await Promise.all([trust(regular), trust(unlicensed)]);
  await decisionsOn(cordon).reject(unlicensed);
  const team = await post({ reach: 'trusted_only' });
  await reply(regular, 'decline');

  expect((await firstRole(team)).assignments).toMatchObject([{ memberId: regular.id }]);
  const { items } = await stranger.get('/jobs?limit=200');
  expect(items.map(({ id }) => id)).not.toContain(team.job.id);
  expect(await outcomeOf(stranger.get(`/jobs/${team.job.id}`))).toBe('not_found');
  const application = stranger.post(`/roles/${team.roleId}/applications`, { note: '' });
  expect(await outcomeOf(application)).toBe('not_found');
});
