import { HOUR, MINUTE, plus } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { activeJob, SITE, staffedJob } from '../../../test/support/jobs';
import { giveLicense } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';
import { answer, decisionsOn } from '../../../test/support/steps';

const cordon = sharedCordon();

/** Moments are minutes from the start of the job, which has one seat. */
function recordOf({ job, owner }) {
  const minute = (count) => plus(job.startAt, count * MINUTE);
  const minutesTo = (at) => (Date.parse(at) - Date.parse(job.startAt)) / MINUTE;
  const seatAt = async (count) =>
    (await owner.get(`/audit/${job.id}/on-post?at=${minute(count)}`)).seats[0];
  return {
    findings: () => owner.get(`/audit/${job.id}/findings`),
    minute,
    seatAt,
    stretches: async () =>
      (await seatAt(0)).stretches.map(
        ({ from, presence, to }) => `${minutesTo(from)}-${minutesTo(to)} ${presence}`,
      ),
  };
}

test('each moment shows the holder and the license as they stood then', async () => {
  const team = await activeJob(cordon);
  const { backup, job, owner, primary } = team;
  const { findings, minute, seatAt, stretches } = recordOf(team);
  expect(await findings()).toMatchObject({ damage: null, licenseDoubts: [], wentOnPost: 1 });

  await cordon.moveTo(minute(120));
  await decisionsOn(cordon).reject(primary);
  await cordon.moveTo(minute(165));
  await backup.post(`/jobs/${job.id}/check-in`);
  await cordon.moveTo(minute(600));
  await owner.post(`/jobs/${job.id}/complete`);

  const [{ number, reviewedAt }] = primary.credentials;
  expect(await seatAt(119)).toMatchObject({
    holder: {
      licenses: [{ number, reviewedAt, reviewerName: 'Priya Raman' }],
      memberId: primary.id,
    },
    presence: 'on_post',
  });
  expect(await seatAt(120)).toMatchObject({
    holder: { checkedInAt: null, memberId: backup.id },
    presence: 'awaited',
  });
  expect((await seatAt(165)).holder).toMatchObject({ checkInMethod: 'no_location', rank: 1 });
  expect((await seatAt(500)).presence).toBe('finished');
  expect(await seatAt(-1)).toMatchObject({ holder: null, presence: 'empty' });
  expect(await stretches()).toEqual(['0-120 on_post', '120-165 awaited', '165-480 on_post']);
  expect((await owner.get(`/audit/${job.id}/on-post`)).seats[0].presence).toBe('on_post');
  expect((await findings()).licenseDoubts).toEqual([
    'Dana Okafor’s unarmed guard license was rejected after they went on post.',
  ]);
});

test('a date corrected into the past leaves a doubt, and a renewal takes over', async () => {
  const team = await activeJob(cordon);
  const { findings, minute, seatAt } = recordOf(team);
  const [old] = team.primary.credentials;

  await cordon.moveTo(minute(60));
  const renewal = await giveLicense(cordon, team.primary.id, 'unarmed');
  await decisionsOn(cordon).verify(team.primary, '2027-01-31');

  expect((await seatAt(59)).holder.licenses).toMatchObject([
    { expiresAt: '2030-12-31', id: old.id },
  ]);
  expect((await seatAt(60)).holder.licenses).toMatchObject([{ id: renewal.id }]);
  expect((await findings()).licenseDoubts).toEqual([
    'Dana Okafor was on post without a valid unarmed guard license.',
  ]);
});

test('taps that waited on the phone count from when they were made', async () => {
  const team = await staffedJob(cordon);
  const { backup, job, primary } = team;
  const { minute, stretches } = recordOf(team);
  await answer(backup, 'withdraw');
  expect(await stretches()).toEqual([]);

  await cordon.moveTo(minute(15));
  await cordon.moveTo(minute(40));
  await primary.post(`/jobs/${job.id}/check-in`, { at: minute(5) });
  await cordon.moveTo(minute(200));
  await primary.post(`/jobs/${job.id}/check-out`, { at: minute(180) });
  await cordon.moveTo(minute(240));

  expect(await stretches()).toEqual([
    '0-5 awaited',
    '5-180 on_post',
    '180-200 finished',
    '200-240 empty',
  ]);
});

test('time away from the post is not cover', async () => {
  const team = await activeJob(cordon, { postRadiusM: 100 });
  const { minute, stretches } = recordOf(team);

  for (const [count, north] of [
    [9, 0.01],
    [10, 0.01],
    [29, 0],
    [30, 0],
  ]) {
    await cordon.moveTo(minute(count));
    const fix = { ...SITE, accuracyM: 5, at: minute(count), lat: SITE.lat + north };
    await team.primary.post('/pings', { ...fix, jobId: team.job.id });
  }
  await cordon.moveTo(minute(60));

  expect(await stretches()).toEqual(['0-10 on_post', '10-30 away', '30-60 on_post']);
});

test.each([
  [true, ['0-540 on_post']],
  [false, ['0-480 on_post', '480-540 finished']],
])('an extension is covered only by someone who agreed to it: %s', async (agree, expected) => {
  const team = await activeJob(cordon);
  const { job, owner, primary } = team;
  const endAt = plus(job.endAt, HOUR);

  await owner.post(`/jobs/${job.id}/extension`, { endAt });
  await primary.post(`/assignments/${primary.place.id}/extension`, { agree, endAt });
  await cordon.moveTo(endAt);

  expect(await recordOf(team).stretches()).toEqual(expected);
});
