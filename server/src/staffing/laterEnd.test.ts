import { DAY, HOUR, MINUTE, plus } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import {
  activeJob,
  connectPayments,
  coveredJob,
  hire,
  staffedJob,
} from '../../../test/support/jobs';
import { moneyMoved, withPayouts } from '../../../test/support/money';
import { contractor } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';
import { answer, decisionsOn, firstRole, outcomeOf, pick } from '../../../test/support/steps';

const cordon = sharedCordon();

const laterEnd = ({ job }) => plus(job.endAt, 2 * HOUR);
const extend = (team, endAt = laterEnd(team)) =>
  team.owner.post(`/jobs/${team.job.id}/extension`, { endAt });
const stay = (team, person, agree = true, endAt = laterEnd(team)) =>
  person.post(`/assignments/${person.place.id}/extension`, { agree, endAt });

test('someone whose license lapses, or who is booked next, cannot stay but keeps their shift', async () => {
  await cordon.moveTo('2027-03-02T15:00:00-08:00');
  const team = await activeJob(cordon);
  await decisionsOn(cordon).verify(team.primary, '2027-03-02');
  const next = await coveredJob(cordon, { backups: 0, startAt: team.job.endAt });
  await hire(next.owner, next.roleId, team.backup, 1);

  await extend(team);

  expect((await firstRole(team)).assignments).toMatchObject([
    { extension: 'unable', status: 'on_duty' },
    { extension: 'unable', status: 'accepted' },
  ]);
  expect(await outcomeOf(stay(team, team.primary))).toBe('not_eligible');
  expect(await outcomeOf(stay(team, team.backup))).toBe('overlap');
  await cordon.moveTo(team.job.endAt);
  expect(await firstRole(team)).toMatchObject({ gap: true, statuses: ['released', 'released'] });
});

test('the extra is charged once, and paid only to those who agree to stay', async () => {
  const team = await withPayouts(cordon, await activeJob(cordon, { seats: 2 }));
  await connectPayments(cordon, team.owner, 'loses_answer');
  expect(await outcomeOf(extend(team))).toBe('try_again');
  expect(await extend(team)).toEqual({ amountCents: 12_000, status: 'held' });

  expect(await outcomeOf(stay(team, team.primary, true, team.job.endAt))).toBe('wrong_job_state');
  await stay(team, team.primary);
  await cordon.moveTo(plus(laterEnd(team), DAY));

  expect(await moneyMoved(cordon, team)).toEqual({
    charges: [48_000, 12_000],
    paid: { 'Dana Okafor': 30_000, 'Theo Brandt': 24_000 },
    refunded: 6000,
  });
});

test('a failed charge leaves the old end', async () => {
  const team = await activeJob(cordon);
  await connectPayments(cordon, team.owner, 'declines');

  expect((await extend(team)).status).toBe('failed');

  expect(await team.primary.get(`/jobs/${team.job.id}`)).toMatchObject({
    endAt: team.job.endAt,
    ownAssignment: { extension: null },
  });
});

test('only an active job is extended, to a later end, within 31 days', async () => {
  const team = await activeJob(cordon);
  expect(await outcomeOf(extend(await staffedJob(cordon)))).toBe('wrong_job_state');
  expect(await outcomeOf(extend(team, team.job.endAt))).toBe('invalid');
  expect(await outcomeOf(extend(team, plus(team.job.startAt, 31 * DAY + 1)))).toBe('invalid');
});

test('whoever will not stay is relieved by the first backup who will', async () => {
  const team = await activeJob(cordon, { backups: 2 });
  await extend(team);
  await stay(team, team.primary, false);
  await stay(team, team.backups[1]);

  await cordon.moveTo(plus(team.job.endAt, -5 * MINUTE));
  await team.primary.post(`/jobs/${team.job.id}/check-out`);

  expect((await firstRole(team)).statuses).toEqual(['released', 'accepted', 'activated_backup']);
});

test('an extension just after the end leaves 15 minutes to answer', async () => {
  const team = await activeJob(cordon, { seats: 2, welfareCheckMinutes: 480 });
  await cordon.moveTo(plus(team.job.endAt, 5 * MINUTE));
  await extend(team);

  await cordon.advance(15 * MINUTE - 1);
  await stay(team, team.primary);
  await cordon.advance(1);

  expect(await firstRole(team)).toMatchObject({
    gap: true,
    statuses: ['on_duty', 'released', 'released'],
  });
  expect((await team.owner.get(`/jobs/${team.job.id}/live`)).alerts).toEqual([]);
});

test.each([
  ['checked out', ({ job, primary }) => primary.post(`/jobs/${job.id}/check-out`)],
  [
    'left early, offline',
    ({ job, primary }) => primary.post(`/jobs/${job.id}/check-out`, { at: job.startAt }),
  ],
  ['was suspended', ({ primary }) => decisionsOn(cordon).suspend(primary)],
])('the seat of one who %s at the old end is a gap until a backup agrees', async (_how, leave) => {
  const team = await activeJob(cordon);
  await cordon.moveTo(team.job.endAt);
  await leave(team);

  await extend(team);
  expect(await firstRole(team)).toMatchObject({ gap: true, statuses: ['released', 'accepted'] });
  expect((await stay(team, team.backup)).status).toBe('activated_backup');
  expect((await firstRole(team)).gap).toBe(false);
});

test('someone who takes their seat back after an extension is asked too', async () => {
  const team = await staffedJob(cordon);
  await answer(team.backup, 'withdraw');
  await cordon.moveTo(plus(team.job.startAt, HOUR));
  await extend(team);

  const place = await team.primary.post(`/jobs/${team.job.id}/check-in`);

  expect(place).toMatchObject({ endAt: team.job.endAt, extension: 'asked', status: 'on_duty' });
});

test('an open offer is made again with the later end', async () => {
  const team = await activeJob(cordon);
  const asked = await contractor(cordon, { home: null });
  await pick(team.owner, team.roleId, asked, 2);
  await extend(team);
  expect((await asked.get('/offers')).items).toMatchObject([{ endAt: laterEnd(team), rank: 2 }]);
});
