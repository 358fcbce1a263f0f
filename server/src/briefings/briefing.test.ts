import { expect, test } from 'vitest';

import { staffedJob } from '../../../test/support/jobs';
import { contractor } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';
import { answer, eventsOf, noticesOf, outcomeOf, pick } from '../../../test/support/steps';

const cordon = sharedCordon();

async function briefed() {
  const team = await staffedJob(cordon);
  const path = `/jobs/${team.job.id}/briefing`;
  const write = (version, orders) =>
    team.owner.put(path, { contacts: '', dress: 'Dark suit', orders, version });
  await write(0, 'The password is juniper.');
  return { ...team, path, write };
}

test('each version is announced, and has its own readers', async () => {
  const team = await briefed();
  const { backup, owner, path, primary, write } = team;
  const read = (version) => outcomeOf(primary.post(`${path}/read`, { version }));
  const whoHasRead = async () => (await owner.get(path)).readers.map(({ hasRead }) => hasRead);

  await Promise.all([read(1), read(1)]);
  expect(await whoHasRead()).toEqual([true, false]);
  await write(1, 'The password is cedar.');

  expect(await read(1)).toBe('briefing_changed');
  expect(await whoHasRead()).toEqual([false, false]);
  expect(await noticesOf(backup, 'briefing')).toHaveLength(2);
  expect(await eventsOf(team, 'briefing.read')).toHaveLength(1);
});

test('a repeated save makes no version, and a stale one overwrites nothing', async () => {
  const { path, primary, write } = await briefed();

  await write(0, 'The password is juniper.');
  expect(await outcomeOf(write(0, 'No password.'))).toBe('briefing_changed');

  expect(await primary.get(path)).toMatchObject({ orders: 'The password is juniper.', version: 1 });
});

test('its words reach nobody without a place, and stay out of the trail', async () => {
  const team = await briefed();
  const offered = await contractor(cordon, { home: null });
  await pick(team.owner, team.roleId, offered, 2);
  await answer(team.primary, 'withdraw');

  for (const outsider of [offered, team.primary]) {
    expect(await outcomeOf(outsider.get(team.path))).toBe('not_found');
  }
  expect(JSON.stringify(await eventsOf(team))).not.toContain('juniper');
});
