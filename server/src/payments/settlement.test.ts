import { DAY, HOUR, MINUTE, plus, SECOND } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { activeJob, connectPayments, staffedJob } from '../../../test/support/jobs';
import { moneyMoved, withPayouts } from '../../../test/support/money';
import { contractor } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';
import { answer, decisionsOn, noticesOf, outcomeOf, pick } from '../../../test/support/steps';

const cordon = sharedCordon();

const working = async (terms?) => withPayouts(cordon, await activeJob(cordon, terms));
const paymentsOf = async (person) => (await person.get('/payments')).items;

async function completeAt(instant, team) {
  await cordon.moveTo(instant);
  await team.owner.post(`/jobs/${team.job.id}/complete`);
  return moneyMoved(cordon, team);
}

test('07:00 to 19:00 at $95, rejected at 13:20 and covered from 14:05', async () => {
  const at = (time) => `2027-03-02T${time}:00-08:00`;
  await cordon.moveTo(at('07:00'));
  const team = await working({ endAt: at('19:00'), rateCents: 9500 });
  await cordon.moveTo(at('13:20'));
  await decisionsOn(cordon).reject(team.primary);
  await cordon.moveTo(at('14:05'));
  await team.backup.post(`/jobs/${team.job.id}/check-in`);

  expect(await completeAt(at('19:00'), team)).toEqual({
    charges: [114_000],
    paid: { 'Dana Okafor': 60_167, 'Lena Sato': 46_708 },
    refunded: 7125,
  });
  expect(await paymentsOf(team.backup)).toMatchObject([
    { amountCents: 46_708, minutes: 295, rateCents: 9500, status: 'paid' },
  ]);
  expect(await team.backup.get('/payments/totals')).toEqual({
    heldCents: 0,
    paidThisMonthCents: 46_708,
  });
});

test.each([
  ['four hours at the least', 8, 1, 12_000],
  ['the time worked when that is more', 8, 5, 15_000],
  ['no more than the seat was charged', 3, 1, 9000],
])('completing early pays %s', async (_rule, hours, worked, cents) => {
  const now = cordon.clock.now();
  const team = await working({ endAt: plus(now, hours * HOUR) });
  expect(await completeAt(plus(now, worked * HOUR), team)).toMatchObject({
    paid: { 'Dana Okafor': cents },
    refunded: hours * 3000 - cents,
  });
});

test('whoever leaves early gets their whole minutes, and the minimum passes to the backup', async () => {
  const team = await working();
  await cordon.advance(HOUR + 59 * SECOND);
  await team.primary.post(`/jobs/${team.job.id}/check-out`);

  const { paid } = await completeAt(plus(cordon.clock.now(), 10 * MINUTE), team);

  expect(paid).toEqual({ 'Dana Okafor': 3000, 'Lena Sato': 12_000 });
  expect((await team.primary.get('/history')).items).toMatchObject([{ minutes: 60 }]);
  expect((await team.backup.get('/history')).items).toEqual([]);
});

test('a last holder who became unavailable gets no minimum, and no deployment for no work', async () => {
  const team = await working();
  await answer(team.backup, 'withdraw');
  await answer(team.primary, 'withdraw');

  expect((await completeAt(plus(team.job.startAt, HOUR), team)).refunded).toBe(24_000);
  expect((await team.primary.get('/history')).items).toEqual([]);
});

test('standby pay goes to backups who stayed and were not needed', async () => {
  const team = await working({ backups: 3, standbyCents: 5000 });
  await answer(team.backups[2], 'withdraw');
  await answer(team.primary, 'withdraw');
  await team.backup.post(`/jobs/${team.job.id}/check-in`);

  expect(await completeAt(team.job.endAt, team)).toEqual({
    charges: [24_000 + 3 * 5000],
    paid: { 'Lena Sato': 24_000, 'Rafael Vega': 5000 },
    refunded: 2 * 5000,
  });
});

test('no backup is promised standby pay that was not charged, and early cancelling refunds it', async () => {
  const team = await staffedJob(cordon, { standbyCents: 5000 });
  const extra = await contractor(cordon, { home: null });

  expect(await outcomeOf(pick(team.owner, team.roleId, extra, 2))).toBe('backups_full');
  await team.owner.post(`/jobs/${team.job.id}/cancel`);
  expect(await moneyMoved(cordon, team)).toEqual({ charges: [29_000], paid: {}, refunded: 29_000 });
});

test.each([
  ['the app asks after it', ({ primary }) => primary.get('/payments/account')],
  ['an hour passes', () => cordon.advance(HOUR)],
])('pay waits for a payout account, and goes out once it is there and %s', async (_when, next) => {
  const team = await activeJob(cordon);
  expect((await completeAt(team.job.endAt, team)).paid).toEqual({});
  await cordon.advance(DAY);
  await cordon.drain();
  expect(await paymentsOf(team.primary)).toMatchObject([{ amountCents: 24_000, status: 'held' }]);
  expect(await noticesOf(team.primary, 'payment_held')).toHaveLength(1);

  await connectPayments(cordon, team.primary);
  await next(team);

  expect((await moneyMoved(cordon, team)).paid).toEqual({ 'Dana Okafor': 24_000 });
});

test('a failed payout is shown, told once, and retried until it goes', async () => {
  const team = await activeJob(cordon);
  await connectPayments(cordon, team.primary, 'declines');
  await completeAt(team.job.endAt, team);
  await cordon.advance(HOUR);
  await cordon.drain();
  expect(await paymentsOf(team.primary)).toMatchObject([
    {
      dueAt: plus(team.job.endAt, 3 * HOUR),
      failure: 'The bank account was declined.',
      status: 'failed',
    },
  ]);
  expect(await noticesOf(team.primary, 'payment_failed')).toHaveLength(1);

  await connectPayments(cordon, team.primary);
  await cordon.advance(2 * HOUR);

  expect((await moneyMoved(cordon, team)).paid).toEqual({ 'Dana Okafor': 24_000 });
  expect(await paymentsOf(team.primary)).toMatchObject([{ failure: null, status: 'paid' }]);
});

test('a payout whose answer was lost is found, even with the account gone, and not repeated', async () => {
  const team = await activeJob(cordon);
  await connectPayments(cordon, team.primary, 'loses_answer');
  await completeAt(team.job.endAt, team);
  expect(await paymentsOf(team.primary)).toMatchObject([{ status: 'held' }]);

  Reflect.deleteProperty(cordon.processor.state.methods, `payee_${team.primary.id}`);
  await cordon.advance(SECOND);

  expect((await moneyMoved(cordon, team)).paid).toEqual({ 'Dana Okafor': 24_000 });
  expect(await paymentsOf(team.primary)).toMatchObject([{ status: 'paid' }]);
});
