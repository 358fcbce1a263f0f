import { randomUUID } from 'node:crypto';
import { snapToGrid } from '@cordon/contract/geo';
import { DAY, HOUR, MINUTE, plus } from '@cordon/contract/time';
import { fromWallClock } from '@cordon/contract/wallClock';
import { expect, onTestFinished, test, vi } from 'vitest';

import { activeJob, coveredJob, posting, role, SITE, staffedJob } from '../../../test/support/jobs';
import { fund, moneyMoved } from '../../../test/support/money';
import { contractor, operator, viewer } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';
import {
  answer,
  decisionsOn,
  eventsOf,
  firstRole,
  jobStatus,
  noticesOf,
  outcomeOf,
  pick,
} from '../../../test/support/steps';
import { START } from '../../../test/support/testClock';

const cordon = sharedCordon();

test('22:00 to 06:00 in Chicago over the clock change, typed in Los Angeles, is 7 hours', async () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  onTestFinished(() => void vi.unstubAllEnvs());
  const owner = await operator(cordon);
  const { timeZone } = await owner.get('/time-zone?lat=41.88&lng=-87.63');

  const team = await staffedJob(cordon, {
    endAt: fromWallClock('2027-03-14T06:00', timeZone),
    geo: { lat: 41.88, lng: -87.63 },
    owner,
    startAt: fromWallClock('2027-03-13T22:00', timeZone),
  });

  expect(team.job).toMatchObject({
    endAt: '2027-03-14T11:00:00.000Z',
    startAt: '2027-03-14T04:00:00.000Z',
    timeZone: 'America/Chicago',
  });
  expect((await moneyMoved(cordon, team)).charges).toEqual([7 * 3000]);
});

test.each([
  ['title', { title: 'ab' }],
  ['title', { title: 'a'.repeat(81) }],
  ['description', { description: 'a'.repeat(10_001) }],
  ['rateCents', { rateCents: 0 }],
  ['rateCents', { rateCents: 30.5 }],
  ['timeZone', { timeZone: 'Mars/Olympus' }],
  ['endAt', { endAt: 'tomorrow' }],
  ['endAt', { endAt: START, startAt: START }],
  ['endAt', { endAt: plus(START, 31 * DAY + 1), startAt: START }],
  ['endAt', { startAt: plus(START, -DAY) }],
  ['roles', { roles: [] }],
  ['roles', { roles: Array(21).fill(role()) }],
  ['roles', { roles: [role({ count: 2 })], type: 'solo' }],
  ['roles.0.count', { roles: [role({ count: 21 })] }],
  ['roles.0.requiredTypes', { roles: [role({ detailType: 'armed' })] }],
  ['roles.0.requiredTypes.0', { roles: [role({ requiredTypes: ['other'] })] }],
])('a posting with a bad %s is refused by that name (%#)', async (field, terms) => {
  const owner = await operator(cordon);
  await expect(owner.post('/jobs', posting(cordon, terms))).rejects.toMatchObject({
    fields: { [field]: expect.any(String) },
    status: 400,
  });
});

test('a post that is sent twice makes one job', async () => {
  const owner = await operator(cordon);
  const terms = posting(cordon, { requestId: randomUUID() });
  await Promise.all([owner.post('/jobs', terms), owner.post('/jobs', terms)]);
  expect((await owner.get('/deployments')).items).toHaveLength(1);
});

test('a draft is the operators’ alone, and offers go out when it is published', async () => {
  const geo = { lat: 47.6, lng: -122.33 };
  const [owner, guard] = [await operator(cordon), await contractor(cordon, { home: geo })];
  const draft = await owner.post('/jobs', posting(cordon, { geo, status: 'draft' }));

  for (const outsider of [guard, await viewer(cordon, owner), await operator(cordon)]) {
    expect(await outcomeOf(outsider.get(`/jobs/${draft.id}`))).toBe('not_found');
  }
  expect(await outcomeOf(pick(owner, draft.roles[0].id, guard))).toBe('wrong_job_state');

  const roles = [role({ name: 'Gate' }), role({ rateCents: 4000 })];
  expect(await owner.put(`/jobs/${draft.id}`, posting(cordon, { geo, roles }))).toMatchObject({
    roles: [
      { assignments: [{ memberId: guard.id }], name: 'Gate', rateCents: 3000 },
      { assignments: [], name: 'Door', rateCents: 4000 },
    ],
    status: 'open',
  });
});

test('new terms send fresh offers, picks too, until someone has accepted', async () => {
  const geo = { lat: 39.74, lng: -104.99 };
  const owner = await operator(cordon);
  const matched = await contractor(cordon, { home: geo });
  const picked = await contractor(cordon, { home: null });
  const job = await owner.post('/jobs', posting(cordon, { geo }));
  const stale = await pick(owner, job.roles[0].id, picked, 1);
  const edit = (terms) => owner.put(`/jobs/${job.id}`, posting(cordon, { geo, ...terms }));

  const [{ assignments }] = (await edit({ rateCents: 3500 })).roles;
  expect(assignments).toMatchObject([
    { status: 'expired' },
    { status: 'expired' },
    { memberId: picked.id, rank: 1, status: 'offered' },
    { memberId: matched.id, status: 'offered' },
  ]);
  expect(await outcomeOf(answer(picked, 'accept', stale))).toBe('offer_expired');

  await answer(picked, 'accept', assignments[2]);
  expect(await outcomeOf(edit({ rateCents: 3000 }))).toBe('terms_locked');
  await edit({ rateCents: 3500, title: 'Gala, north door' });
  expect(await noticesOf(picked, 'job_edited')).toHaveLength(1);
});

test('accepting a matched offer shows the site only once the job is confirmed', async () => {
  const geo = { lat: 25.7743, lng: -80.1937 };
  const guard = await contractor(cordon, { home: geo });
  const { owner } = await staffedJob(cordon);
  const team = await coveredJob(cordon, { geo, owner, roles: [role()], seats: 0 });
  const place = await answer(guard, 'accept', team.job.roles[0].assignments[0]);
  async function seen() {
    const job = await guard.get(`/jobs/${team.job.id}`);
    return [job.address, job.geo, job.roles[0].team?.length];
  }

  expect(await seen()).toEqual([null, snapToGrid(geo), undefined]);
  expect(await outcomeOf(guard.get(`/chats/${team.job.id}`))).toBe('not_found');
  await fund(team);
  expect(await seen()).toEqual(['900 Wilshire Blvd', geo, 2]);
  await answer(guard, 'withdraw', place);
  expect(await seen()).toEqual([null, snapToGrid(geo), undefined]);
});

test('an unfunded job warns the operator, then everyone, and is cancelled at its end', async () => {
  const team = await coveredJob(cordon);
  const { job, owner, primary } = team;
  async function warningsAt(instant) {
    await cordon.moveTo(instant);
    return Promise.all(
      [owner, primary].map(async (who) => (await noticesOf(who, 'unconfirmed')).length),
    );
  }

  expect(await warningsAt(plus(job.startAt, -2 * HOUR - 1))).toEqual([0, 0]);
  expect(await warningsAt(plus(job.startAt, -2 * HOUR))).toEqual([1, 0]);
  expect(await warningsAt(job.startAt)).toEqual([2, 1]);
  expect(await warningsAt(plus(job.endAt, -1))).toEqual([2, 1]);
  expect(await jobStatus(team)).toBe('open');
  await cordon.advance(1);
  expect(await jobStatus(team)).toBe('cancelled');
  expect((await firstRole(team)).statuses).toEqual(['released', 'released']);
});

test('a staffed job begins at its start, and completes itself a day after its end', async () => {
  const team = await staffedJob(cordon);
  const { job, owner } = team;

  await cordon.moveTo(plus(job.startAt, -1));
  expect(await outcomeOf(owner.post(`/jobs/${job.id}/complete`))).toBe('wrong_job_state');
  cordon.clock.set(job.startAt);
  expect(await outcomeOf(owner.post(`/jobs/${job.id}/cancel`))).toBe('wrong_job_state');

  await cordon.moveTo(plus(job.endAt, DAY - 1));
  expect(await jobStatus(team)).toBe('active');
  await cordon.advance(1);
  expect(await jobStatus(team)).toBe('completed');
});

test('one jump past every deadline takes a job through each state, and refunds it', async () => {
  const team = await staffedJob(cordon);
  await cordon.advance(10 * DAY);

  const types = (await eventsOf(team, 'job.')).map(({ type }) => type);
  expect(types).toEqual(['job.created', 'job.open', 'job.staffed', 'job.active', 'job.completed']);
  expect(await moneyMoved(cordon, team)).toEqual({ charges: [24_000], paid: {}, refunded: 24_000 });
});

test('everyone with a place is asked if ready three hours ahead, and silence removes nobody', async () => {
  const team = await staffedJob(cordon);
  const { backup, job, primary } = team;
  const confirm = () => outcomeOf(primary.post(`/assignments/${primary.place.id}/ready`));

  await cordon.moveTo(plus(job.startAt, -3 * HOUR - 1));
  expect(await confirm()).toBe('wrong_job_state');
  await cordon.advance(1);
  expect([await confirm(), await confirm()]).toEqual(['ok', 'ok']);
  await cordon.moveTo(job.startAt);

  expect(await noticesOf(backup, 'ready_check')).toHaveLength(1);
  expect(await eventsOf(team, 'assignment.ready')).toHaveLength(1);
  expect((await firstRole(team)).assignments).toMatchObject([
    { readyAt: plus(job.startAt, -3 * HOUR) },
    { readyAt: null, status: 'accepted' },
  ]);
});

test('an operator’s concerns come worst first', async () => {
  const { owner, primary: lapsing } = await coveredJob(cordon);
  await decisionsOn(cordon).verify(lapsing, plus(cordon.clock.now(), 20 * DAY).slice(0, 10));
  await staffedJob(cordon, { owner, startAt: plus(cordon.clock.now(), -MINUTE) });
  const { backup, job, primary } = await activeJob(cordon, { owner });
  await answer(backup, 'withdraw');
  await answer(primary, 'withdraw');
  await primary.post('/duress', {
    ...SITE,
    at: cordon.clock.now(),
    id: randomUUID(),
    jobId: job.id,
  });

  const { concerns } = await owner.get('/concerns');

  expect(concerns.map(({ kind }) => kind)).toEqual(['alert', 'gap', 'late', 'license', 'confirm']);
});
