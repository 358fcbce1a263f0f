import { MINUTE, plus } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { coveredJob, staffedJob } from '../../../test/support/jobs';
import { sharedCordon } from '../../../test/support/startCordon';

const cordon = sharedCordon();

const withdraw = (person) =>
  person.patch(`/assignments/${person.place.id}`, { action: 'withdraw' });

async function roleAs(owner, job) {
  const { roles } = await owner.get(`/jobs/${job.id}`);
  return { gap: roles[0].gap, statuses: roles[0].assignments.map(({ status }) => status) };
}

test('a withdrawal activates the first backup, and the operator hears of it', async () => {
  const { backup, job, owner, primary } = await coveredJob(cordon, { backups: 2 });
  const console = await owner.listen();

  await withdraw(primary);

  expect(await roleAs(owner, job)).toEqual({
    gap: false,
    statuses: ['unavailable', 'activated_backup', 'accepted'],
  });
  await expect
    .poll(() => console.heard('assignment:changed').at(-1))
    .toMatchObject({ memberId: backup.id, status: 'activated_backup' });
  await cordon.drain();
  expect(cordon.mail.inbox(owner.email)[0].subject).toBe('Backup activated: Gala arrival detail');
});

test('a missed check-in activates the backup, who has an hour, and then the role is a gap', async () => {
  const { job, owner } = await staffedJob(cordon);

  await cordon.moveTo(plus(job.startAt, 15 * MINUTE - 1));
  expect((await roleAs(owner, job)).statuses).toEqual(['accepted', 'accepted']);
  await cordon.advance(1);
  expect((await roleAs(owner, job)).statuses).toEqual(['unavailable', 'activated_backup']);
  await cordon.advance(60 * MINUTE);
  expect(await roleAs(owner, job)).toEqual({ gap: true, statuses: ['unavailable', 'unavailable'] });
});
