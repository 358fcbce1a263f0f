import { HOUR, MINUTE, plus } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { activeJob, coveredJob, hire, SITE, staffedJob } from '../../../test/support/jobs';
import { sharedCordon } from '../../../test/support/startCordon';
import {
  answer,
  decisionsOn,
  eventsOf,
  firstRole,
  jobStatus,
  noticesOf,
  outcomeOf,
  release,
} from '../../../test/support/steps';

const cordon = sharedCordon();

const checkIn = ({ job, primary }, tap?, person = primary) =>
  person.post(`/jobs/${job.id}/check-in`, tap);
const checkOut = ({ job, primary }, tap?) => primary.post(`/jobs/${job.id}/check-out`, tap);

async function paidMinutes({ job, owner }) {
  const { shares } = await owner.get(`/jobs/${job.id}/settlement`);
  return shares.map(({ minutes }) => minutes);
}

/** Half an hour in, with the primary a no-show and nobody in their seat. */
async function emptySeat() {
  const team = await staffedJob(cordon);
  await answer(team.backup, 'withdraw');
  await cordon.moveTo(plus(team.job.startAt, 30 * MINUTE));
  return team;
}

test('check-in opens an hour ahead, begins the job, and needs no location', async () => {
  const team = await staffedJob(cordon);
  await cordon.moveTo(plus(team.job.startAt, -HOUR - 1));
  expect(await outcomeOf(checkIn(team))).toBe('check_in_not_open');
  expect(await outcomeOf(checkOut(team))).toBe('not_checked_in');
  await cordon.advance(1);

  expect(await checkIn(team)).toMatchObject({ checkInMethod: 'no_location', status: 'on_duty' });
  await checkIn(team);

  expect(await jobStatus(team)).toBe('active');
  expect(await eventsOf(team, 'assignment.on_duty')).toMatchObject([
    {
      detail: expect.stringContaining('no location'),
      payload: { credentials: [{ type: 'unarmed' }] },
    },
  ]);
});

test('neither a waiting backup nor an unconfirmed team can check in', async () => {
  const team = await activeJob(cordon);
  const unconfirmed = await coveredJob(cordon, { startAt: cordon.clock.now() });
  expect(await outcomeOf(checkIn(team, {}, team.backup))).toBe('not_on_duty');
  expect(await outcomeOf(checkIn(unconfirmed))).toBe('wrong_job_state');
});

test('distance from the site is recorded, and refuses nothing', async () => {
  const team = await staffedJob(cordon, { startAt: cordon.clock.now() });
  const place = await checkIn(team, { geo: { ...SITE, lat: SITE.lat + 1 } });
  expect(place).toMatchObject({ checkInDistanceM: 111_195, status: 'on_duty' });
});

test.each([
  ['five minutes old counts as tapped', -5 * MINUTE, -5 * MINUTE, false],
  ['any older is flagged', -5 * MINUTE - 1, -5 * MINUTE - 1, true],
  ['older than the seat counts from gaining it', -HOUR, -10 * MINUTE, true],
  ['in the future counts from its receipt', HOUR, 0, true],
])('a tap %s', async (_case, tapped, counted, flagged) => {
  const team = await activeJob(cordon);
  await answer(team.primary, 'withdraw');
  await cordon.advance(10 * MINUTE);
  const now = cordon.clock.now();

  const place = await checkIn(team, { at: plus(now, tapped) }, team.backup);

  expect(place.checkedInAt).toBe(plus(now, counted));
  const [, { payload }] = await eventsOf(team, 'assignment.on_duty');
  expect(payload).toMatchObject({ flagged, receivedAt: now, tappedAt: plus(now, tapped) });
});

test('a late check-in takes back a seat that is still empty, and is paid from the tap', async () => {
  const team = await emptySeat();
  await checkIn(team, { at: team.job.startAt });

  expect(await firstRole(team)).toMatchObject({ gap: false, statuses: ['on_duty', 'unavailable'] });
  expect(await noticesOf(team.owner, 'late_check_in')).toHaveLength(1);
  expect(await paidMinutes(team)).toEqual([30]);
});

test.each([
  ['a replacement has it', ({ backup, owner, roleId }) => hire(owner, roleId, backup)],
  ['they are no longer eligible', ({ primary }) => decisionsOn(cordon).reject(primary)],
  [
    'they took other work',
    async ({ primary }) => {
      const { owner, roleId } = await coveredJob(cordon, { startAt: cordon.clock.now() });
      await hire(owner, roleId, primary, 2);
    },
  ],
])('a late check-in is recorded once, but wins no seat, when %s', async (_case, meanwhile) => {
  const team = await emptySeat();
  await meanwhile(team);

  await checkIn(team);
  expect((await checkIn(team)).status).toBe('unavailable');

  expect(await eventsOf(team, 'assignment.late_check_in')).toHaveLength(1);
  expect(await noticesOf(team.owner, 'late_check_in')).toHaveLength(1);
});

test('someone marked present is no no-show, and the trail names who said so', async () => {
  const team = await staffedJob(cordon, { startAt: cordon.clock.now() });
  await team.owner.post(`/assignments/${team.primary.place.id}/present`);
  await cordon.advance(HOUR);

  expect((await firstRole(team)).statuses).toEqual(['on_duty', 'accepted']);
  expect(await eventsOf(team, 'assignment.on_duty')).toMatchObject([
    { actorId: team.owner.id, payload: { method: 'marked_present' } },
  ]);
});

test.each([
  ['15 minutes early ends the shift', 0, 'accepted'],
  ['any earlier activates the backup', 1, 'activated_backup'],
])('checking out %s', async (_case, sooner, backupStatus) => {
  const team = await activeJob(cordon);
  await cordon.moveTo(plus(team.job.endAt, -15 * MINUTE - sooner));

  expect(await checkOut(team)).toEqual(await checkOut(team));

  expect(await firstRole(team)).toMatchObject({ gap: false, statuses: ['released', backupStatus] });
});

test.each([
  ['while on duty', () => undefined],
  ['after a release', ({ owner, primary }) => release(owner, primary.place)],
])('a queued check-out that arrives %s ends the pay at its tap', async (_case, meanwhile) => {
  const team = await activeJob(cordon);
  await cordon.advance(7 * HOUR);
  await meanwhile(team);
  await checkOut(team, { at: plus(team.job.startAt, 5 * HOUR) });
  expect(await paidMinutes(team)).toEqual([300, 0]);
});
