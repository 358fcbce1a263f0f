import { HOUR, MINUTE, plus, SECOND } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { activeJob, SITE } from '../../../test/support/jobs';
import { sharedCordon } from '../../../test/support/startCordon';
import { allHeard, eventsOf, noticesOf, outcomeOf } from '../../../test/support/steps';

const cordon = sharedCordon();

const alertsOn = async ({ job, owner }) => (await owner.get(`/jobs/${job.id}/live`)).alerts;
const sayOk = ({ job, primary }, tap?) => primary.post(`/jobs/${job.id}/welfare`, tap);

function ping({ job, primary }, meters, accuracyM = 10) {
  const lat = SITE.lat + meters / 111_195;
  return primary.post('/pings', { ...SITE, accuracyM, at: cordon.clock.now(), jobId: job.id, lat });
}

/** Sends a fix for each distance, and resolves to how often the operator has been warned. */
async function warningsAfter(team, distances, accuracyM?) {
  for (const meters of distances) {
    cordon.clock.set(plus(cordon.clock.now(), 30 * SECOND));
    await ping(team, meters, accuracyM);
  }
  return (await noticesOf(team.owner, 'left_post')).length;
}

test('a welfare check five minutes overdue opens one alert, which repeats like duress', async () => {
  const team = await activeJob(cordon, { welfareCheckMinutes: 30 });
  const socket = await team.owner.listen();

  await cordon.advance(30 * MINUTE - 1);
  expect(await noticesOf(team.primary, 'welfare_check')).toHaveLength(0);
  await cordon.advance(5 * MINUTE);
  expect(await noticesOf(team.primary, 'welfare_check')).toHaveLength(1);
  expect(await alertsOn(team)).toEqual([]);
  await cordon.advance(1);
  await cordon.advance(HOUR);
  await sayOk(team);

  expect(await alertsOn(team)).toMatchObject([
    { kind: 'missed_check', memberId: team.primary.id, status: 'open' },
  ]);
  expect(await allHeard(cordon, team.owner, socket, 'duress:new')).toHaveLength(2);
});

test('“I’m OK” starts the interval again, once for each tap', async () => {
  const team = await activeJob(cordon, { welfareCheckMinutes: 30 });
  await cordon.advance(34 * MINUTE);
  const tap = { at: cordon.clock.now() };
  await sayOk(team, tap);
  await cordon.advance(34 * MINUTE);

  expect((await sayOk(team, tap)).welfareDueAt).toBe(plus(tap.at, 30 * MINUTE));
  expect(await eventsOf(team, 'field.welfare_ok')).toHaveLength(1);
  expect(await alertsOn(team)).toEqual([]);
});

test('checks go on after a missed one is resolved, though the guard never tapped', async () => {
  const team = await activeJob(cordon, { welfareCheckMinutes: 30 });
  await cordon.advance(2 * HOUR);
  const [first] = await alertsOn(team);
  await team.owner.patch(`/duress/${first.id}`, { action: 'resolve' });
  await cordon.advance(0);

  await cordon.advance(35 * MINUTE);

  expect(await alertsOn(team)).toMatchObject([{ at: cordon.clock.now(), kind: 'missed_check' }]);
});

test('no check is owed without an interval, after check-out, or after the end', async () => {
  const plain = await activeJob(cordon);
  const left = await activeJob(cordon, { welfareCheckMinutes: 30 });
  const ended = await activeJob(cordon, { welfareCheckMinutes: 480 });
  await left.primary.post(`/jobs/${left.job.id}/check-out`);

  await cordon.advance(9 * HOUR);

  expect(await Promise.all([plain, left, ended].map(alertsOn))).toEqual([[], [], []]);
  expect(await outcomeOf(sayOk(plain))).toBe('not_on_duty');
});

test('two fixes in a row off post warn once, and again only after a return', async () => {
  const team = await activeJob(cordon, { postRadiusM: 100 });

  expect(await warningsAfter(team, [300, 0, 111])).toBe(0);
  expect(await warningsAfter(team, [111])).toBe(1);
  expect(await warningsAfter(team, [400, 0, 500, 500])).toBe(1);
  expect(await warningsAfter(team, [0, 0, 300, 300])).toBe(2);
  expect(await noticesOf(team.primary, 'left_post')).toHaveLength(2);
});

test('a poor signal, a fix sent twice and the drive home warn nobody', async () => {
  const team = await activeJob(cordon, { postRadiusM: 100 });
  await warningsAfter(team, [300, 300], 201);
  await warningsAfter(team, [300]);
  await ping(team, 300);
  await cordon.moveTo(team.job.endAt);
  expect(await warningsAfter(team, [900, 2000])).toBe(0);
});
