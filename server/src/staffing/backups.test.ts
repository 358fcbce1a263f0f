import { HOUR, MINUTE, plus } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { activeJob, coveredJob, hire, staffedJob } from '../../../test/support/jobs';
import { contractor, giveLicense } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';
import {
  answer,
  decisionsOn,
  eventsOf,
  firstRole,
  noticesOf,
  outcomeOf,
  release,
} from '../../../test/support/steps';

const cordon = sharedCordon();
const statusesIn = async (team) => (await firstRole(team)).statuses;

test('a withdrawal activates the first backup, and they and the operator hear of it', async () => {
  const team = await coveredJob(cordon, { backups: 2 });
  const { backup, owner, primary } = team;
  const sockets = [await owner.listen(), await backup.listen()];

  await answer(primary, 'withdraw');
  await answer(primary, 'withdraw');

  expect(await firstRole(team)).toMatchObject({
    gap: false,
    statuses: ['unavailable', 'activated_backup', 'accepted'],
  });
  for (const { heard } of sockets) {
    await expect
      .poll(() => heard('assignment:changed').at(-1))
      .toMatchObject({ memberId: backup.id, status: 'activated_backup' });
  }
  expect(await eventsOf(team, 'assignment.activated_backup')).toMatchObject([
    { payload: { assignmentId: backup.place.id, credentials: [{ id: backup.credentials[0].id }] } },
  ]);
  await cordon.drain();
  expect(cordon.mail.inbox(owner.email)[0].subject).toBe('Backup activated: Gala arrival detail');
});

test.each([
  ['a rejected license', (review, person) => review.reject(person)],
  ['a license that has expired', (review, person) => review.verify(person, '2027-01-01')],
  ['a date corrected to before the end', (review, person) => review.verify(person, '2027-03-02')],
  ['a suspension', (review, person) => review.suspend(person)],
])('%s activates the backup at once', async (_cause, decide) => {
  const team = await staffedJob(cordon);
  await decide(decisionsOn(cordon), team.primary);
  expect(await statusesIn(team)).toEqual(['unavailable', 'activated_backup']);
});

test('a renewal keeps the seat when the old license is rejected', async () => {
  const team = await staffedJob(cordon);
  await giveLicense(cordon, team.primary.id, 'unarmed');
  await decisionsOn(cordon).reject(team.primary);
  expect(await statusesIn(team)).toEqual(['accepted', 'accepted']);
});

test('backups go in the operator’s order, and a second loss activates the next', async () => {
  const team = await coveredJob(cordon, { backups: 3 });
  const [first, second, third] = team.backups;
  const reorder = (...people) =>
    team.owner.put(`/roles/${team.roleId}/backups`, {
      assignmentIds: people.map(({ place }) => place.id),
    });

  expect(await outcomeOf(reorder(third, third, first))).toBe('no_place');
  await reorder(third, second, first);
  await answer(team.primary, 'withdraw');
  await answer(third, 'withdraw');

  expect(await statusesIn(team)).toEqual([
    'unavailable',
    'accepted',
    'activated_backup',
    'unavailable',
  ]);
});

test('with no eligible backup the role is a gap, offered to nobody until Find cover', async () => {
  const team = await staffedJob(cordon);
  const { backup, owner, primary, roleId } = team;
  const nearby = await contractor(cordon);

  await decisionsOn(cordon).verify(backup, '2027-01-01');
  expect(await noticesOf(owner, 'backup_lost')).toHaveLength(1);
  await answer(primary, 'withdraw');
  expect(await firstRole(team)).toMatchObject({
    gap: true,
    statuses: ['unavailable', 'unavailable'],
  });
  expect(await noticesOf(owner, 'gap')).toHaveLength(1);

  expect(await owner.post(`/roles/${roleId}/cover`)).toEqual({ offered: 1 });
  const [offer] = (await nearby.get('/offers')).items;
  expect(offer.offerExpiresAt).toBe(plus(cordon.clock.now(), 2 * HOUR));
  await answer(nearby, 'accept', offer);
  expect((await firstRole(team)).gap).toBe(false);
  await decisionsOn(cordon).suspend(nearby);
  expect((await firstRole(team)).gap).toBe(true);
});

test('a backup who joins a role with a gap steps in at once', async () => {
  const team = await coveredJob(cordon, { backups: 0 });
  await answer(team.primary, 'withdraw');
  const place = await hire(team.owner, team.roleId, await contractor(cordon, { home: null }), 1);
  expect(place.status).toBe('activated_backup');
  expect((await firstRole(team)).gap).toBe(false);
});

test.each([
  ['only opens the seat before', coveredJob, 'accepted'],
  ['activates the backup after', staffedJob, 'activated_backup'],
])('releasing a seat holder %s confirmation', async (_effect, build, backupStatus) => {
  const team = await build(cordon);
  await release(team.owner, team.primary.place);
  await release(team.owner, team.primary.place);
  expect(await firstRole(team)).toMatchObject({ gap: false, statuses: ['released', backupStatus] });
  expect(await noticesOf(team.primary, 'released')).toMatchObject([{ body: 'The client asked.' }]);
});

test('a missed check-in activates the backup, who has an hour, and then the role is a gap', async () => {
  const team = await staffedJob(cordon);

  await cordon.moveTo(plus(team.job.startAt, 15 * MINUTE - 1));
  expect(await statusesIn(team)).toEqual(['accepted', 'accepted']);
  await cordon.advance(1);
  await cordon.advance(60 * MINUTE - 1);
  expect(await statusesIn(team)).toEqual(['unavailable', 'activated_backup']);
  await cordon.advance(1);
  expect(await firstRole(team)).toMatchObject({
    gap: true,
    statuses: ['unavailable', 'unavailable'],
  });
});

test.each([
  [120, 15],
  [10, 50],
])('a backup activated %i minutes ahead is due %i after the start', async (ahead, due) => {
  const team = await staffedJob(cordon);
  await cordon.moveTo(plus(team.job.startAt, -ahead * MINUTE));
  await answer(team.primary, 'withdraw');
  const [, backup] = (await firstRole(team)).assignments;
  expect(backup.checkInDueAt).toBe(plus(team.job.startAt, due * MINUTE));
});

test('a job confirmed after its start gives its team an hour', async () => {
  const now = cordon.clock.now();
  const team = await staffedJob(cordon, { startAt: plus(now, -2 * HOUR) });
  expect((await firstRole(team)).assignments).toMatchObject([
    { checkInDueAt: plus(now, HOUR) },
    { checkInDueAt: null },
  ]);
});

test('an unconfirmed job has no no-shows', async () => {
  const team = await coveredJob(cordon);
  await cordon.moveTo(plus(team.job.startAt, 3 * HOUR));
  expect(await statusesIn(team)).toEqual(['accepted', 'accepted']);
});

test('from the job’s end nobody loses a place or is activated', async () => {
  const team = await activeJob(cordon);
  await cordon.moveTo(team.job.endAt);

  expect(await outcomeOf(answer(team.primary, 'withdraw'))).toBe('wrong_job_state');
  await decisionsOn(cordon).reject(team.primary);
  await decisionsOn(cordon).suspend(team.primary);

  expect(await statusesIn(team)).toEqual(['on_duty', 'accepted']);
});
