import { DAY, HOUR, MINUTE, plus, SECOND } from '@cordon/contract/time';
import { afterEach, expect, test, vi } from 'vitest';

import { connectPayments, coveredJob, role, staffedJob } from '../../../test/support/jobs';
import { fund, moneyMoved, total, withPayouts } from '../../../test/support/money';
import { operator } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';
import { answer, jobStatus, outcomeOf } from '../../../test/support/steps';

const cordon = sharedCordon();
afterEach(() => void vi.restoreAllMocks());

async function withCard(behavior, options?) {
  const team = await coveredJob(cordon, options);
  await connectPayments(cordon, team.owner, behavior);
  return team;
}

function duringNextCharge(happening) {
  const { charge } = cordon.processor;
  vi.spyOn(cordon.processor, 'charge').mockImplementation(async (...request) => {
    await happening();
    return charge(...request);
  });
}

test('each seat is rounded half up by itself, at its role’s rate', async () => {
  const startAt = plus(cordon.clock.now(), DAY);
  const roles = [role({ count: 2, rateCents: 3001 })];
  const team = await withCard('pays', {
    endAt: plus(startAt, 90 * MINUTE),
    roles,
    seats: 2,
    startAt,
  });

  expect(await fund(team)).toEqual({ amountCents: 2 * 4502, status: 'held' });
  expect(await jobStatus(team)).toBe('staffed');
  expect((await team.primary.get('/payments')).items).toMatchObject([
    { amountCents: 4502, assignmentId: team.primary.place.id, status: 'held' },
  ]);
  expect((await team.backup.get('/payments')).items).toEqual([]);
});

test.each([
  ['a backup', { backups: 0 }],
  ['a primary', { roles: [role({ count: 2 })] }],
])('a team that lacks %s is not charged', async (_lack, options) => {
  const team = await withCard('pays', options);
  expect(await outcomeOf(fund(team))).toBe('coverage_gap');
  expect((await moneyMoved(cordon, team)).charges).toEqual([]);
});

test('no card, or a declined one, leaves the job open for another try', async () => {
  const team = await coveredJob(cordon);
  expect(await fund(team)).toMatchObject({
    message: expect.stringContaining('No card'),
    status: 'failed',
  });
  await connectPayments(cordon, team.owner, 'declines');
  expect(await fund(team)).toMatchObject({ message: 'The card was declined.', status: 'failed' });
  expect(await jobStatus(team)).toBe('open');

  await connectPayments(cordon, team.owner);
  expect((await fund(team)).status).toBe('held');
  expect((await moneyMoved(cordon, team)).charges).toEqual([24_000]);
});

test('a card is added on the processor’s page, and Cordon learns only its label', async () => {
  const owner = await operator(cordon);
  expect(await owner.get('/payments/account')).toEqual({ label: null });
  expect((await owner.post('/payments/account/setup')).url).toContain('https://processor.test/');
  await connectPayments(cordon, owner);
  expect(await owner.get('/payments/account')).toEqual({ label: 'Card ending 4242' });
});

test('a server with no processor says so, and begins no charge', async () => {
  const team = await coveredJob(cordon);
  vi.spyOn(cordon.context, 'processor', 'get').mockReturnValue(undefined);
  expect(await outcomeOf(fund(team))).toBe('no_processor');
  expect((await team.owner.get(`/jobs/${team.job.id}/receipt`)).charges).toEqual([]);
});

test('funding five times at once charges once', async () => {
  const team = await withCard('pays');
  const results = await Promise.all(Array.from({ length: 5 }, () => fund(team)));
  expect(results).toEqual(Array(5).fill({ amountCents: 24_000, status: 'held' }));
  expect((await moneyMoved(cordon, team)).charges).toEqual([24_000]);
  expect(total((await team.owner.get('/payments')).items)).toBe(24_000);
});

test('a lost answer is a 503, and trying again finds the first charge', async () => {
  const team = await withCard('loses_answer');
  await expect(fund(team)).rejects.toMatchObject({ code: 'try_again', status: 503 });
  expect(await fund(team)).toEqual({ amountCents: 24_000, status: 'held' });
  expect((await moneyMoved(cordon, team)).charges).toEqual([24_000]);
});

test('a job cancelled after a lost answer is refunded with nobody asking again', async () => {
  const team = await withCard('loses_answer');
  expect(await outcomeOf(fund(team))).toBe('try_again');
  vi.spyOn(cordon.processor, 'lookUp').mockRejectedValueOnce(new Error('Unreachable.'));
  await team.owner.post(`/jobs/${team.job.id}/cancel`);
  await expect
    .poll(() => moneyMoved(cordon, team))
    .toEqual({ charges: [24_000], paid: {}, refunded: 24_000 });
});

test.each([
  ['refunded if the team is left short', 1, 'failed', 'open', 24_000],
  ['kept if backups still cover it', 2, 'held', 'staffed', 0],
])(
  'a charge during which a primary withdraws is %s',
  async (_fate, backups, status, state, refunded) => {
    const team = await withCard('pays', { backups });
    duringNextCharge(() => answer(team.primary, 'withdraw'));

    expect((await fund(team)).status).toBe(status);
    expect(await jobStatus(team)).toBe(state);
    expect(await moneyMoved(cordon, team)).toEqual({ charges: [24_000], paid: {}, refunded });
  },
);

test.each([
  ['exactly 24 hours ahead refunds $720', 0, {}, 72_000],
  [
    'a second later pays $120 each',
    SECOND,
    { 'Dana Okafor': 12_000, 'Theo Brandt': 12_000 },
    48_000,
  ],
])('two seats, 12 hours at $30: cancelling %s', async (_outcome, delay, paid, refunded) => {
  const startAt = plus(cordon.clock.now(), 2 * DAY);
  const terms = { endAt: plus(startAt, 12 * HOUR), seats: 2, startAt };
  const team = await withPayouts(cordon, await staffedJob(cordon, terms));
  const path = `/jobs/${team.job.id}`;
  await cordon.moveTo(plus(startAt, delay - DAY));

  expect((await team.owner.get(`${path}/settlement`)).refundCents).toBe(refunded);
  await Promise.all([team.owner.post(`${path}/cancel`), team.owner.post(`${path}/cancel`)]);

  expect(await moneyMoved(cordon, team)).toEqual({ charges: [72_000], paid, refunded });
  expect((await team.primary.get('/history')).items).toEqual([]);
  expect(await outcomeOf(fund(team))).toBe('wrong_job_state');
});

test('confirming looks at the licenses again, and charges nothing if one fails', async () => {
  const { backup, job, owner } = await withCard('pays');
  await cordon.db
    .updateTable('credentials')
    .set({ lapsesAt: job.endAt })
    .where('memberId', '=', backup.id)
    .execute();

  await expect(owner.post('/payments/fund', { jobId: job.id })).rejects.toMatchObject({
    code: 'not_eligible',
  });
  expect(cordon.processor.state.charges.filter(({ jobId }) => jobId === job.id)).toEqual([]);
});
