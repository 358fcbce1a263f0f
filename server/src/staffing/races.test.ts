import { HOUR, plus } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { coveredJob, hire, role } from '../../../test/support/jobs';
import { contractor } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';
import { answer, decisionsOn, firstRole, outcomeOf, pick } from '../../../test/support/steps';

const cordon = sharedCordon();
const SEVERAL_TIMES = { repeats: 4 };

const emptyJob = (terms?) =>
  coveredJob(cordon, { backups: 0, roles: [role()], seats: 0, ...terms });
const guard = () => contractor(cordon, { home: null });
const race = async (calls) => (await Promise.all(calls.map(outcomeOf))).sort();

test('of ten people accepting one seat, one gets it and nine keep their offer', async () => {
  const team = await emptyJob();
  const people = await Promise.all(Array.from({ length: 10 }, guard));
  const offers = await Promise.all(people.map((person) => pick(team.owner, team.roleId, person)));

  const outcomes = await race(people.map((person, at) => answer(person, 'accept', offers[at])));

  expect(outcomes).toEqual(['ok', ...Array(9).fill('seat_taken')]);
  expect((await firstRole(team)).statuses.sort()).toEqual([
    'accepted',
    ...Array(9).fill('offered'),
  ]);
});

test('one person accepting two overlapping jobs gets one', SEVERAL_TIMES, async () => {
  const [person, ...teams] = await Promise.all([guard(), emptyJob(), emptyJob()]);
  const offers = await Promise.all(teams.map(({ owner, roleId }) => pick(owner, roleId, person)));

  const outcomes = await race(offers.map((offer) => answer(person, 'accept', offer)));

  expect(outcomes).toEqual(['ok', 'overlap']);
});

test('three primaries withdrawing together use two backups once each, and leave a gap', async () => {
  const team = await coveredJob(cordon, { backups: 2, seats: 3 });

  const outcomes = await race(team.primaries.map((person) => answer(person, 'withdraw')));

  expect(outcomes).toEqual(['ok', 'ok', 'ok']);
  expect(await firstRole(team)).toMatchObject({
    gap: true,
    seatsLeft: 1,
    statuses: [...Array(3).fill('unavailable'), 'activated_backup', 'activated_backup'],
  });
});

test.each([0, 1, 2, 4, 8])(
  'a rejection %i round trips into an accept leaves no place held',
  async (headStart) => {
    const [person, team] = await Promise.all([guard(), emptyJob()]);
    const offer = await pick(team.owner, team.roleId, person);

    const accepting = outcomeOf(answer(person, 'accept', offer));
    for (let trip = 0; trip < headStart; trip += 1) {
      await cordon.context.pool.query('select');
    }
    await decisionsOn(cordon).reject(person);

    const ending = `${await accepting}, ${(await firstRole(team)).statuses}`;
    expect(['ok, unavailable', 'not_eligible, offered']).toContain(ending);
  },
);

test('two people who back each other up can be removed at once', SEVERAL_TIMES, async () => {
  const day = await coveredJob(cordon);
  const night = await emptyJob({ startAt: plus(day.job.endAt, HOUR) });
  await hire(night.owner, night.roleId, day.backup);
  await hire(night.owner, night.roleId, day.primary, 1);
  const review = decisionsOn(cordon);

  expect(await race([review.reject(day.primary), review.suspend(day.backup)])).toEqual([
    'ok',
    'ok',
  ]);

  for (const team of [day, night]) {
    expect(await firstRole(team)).toMatchObject({
      gap: true,
      statuses: ['unavailable', 'unavailable'],
    });
  }
});
