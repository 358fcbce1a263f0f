import { DAY, HOUR, MINUTE, plus } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { activeJob } from '../../../test/support/jobs';
import { moneyMoved, withPayouts } from '../../../test/support/money';
import { sharedCordon } from '../../../test/support/startCordon';
import { answer, decisionsOn, outcomeOf } from '../../../test/support/steps';

const cordon = sharedCordon();

/** `from` and `to` are hours into the job. */
function correct({ job, owner }, { place }, from, to) {
  return owner.put(`/assignments/${place.id}/times`, {
    from: plus(job.startAt, from * HOUR),
    reason: 'The gate log says so.',
    to: plus(job.startAt, to * HOUR),
  });
}

async function complete(team) {
  await team.owner.post(`/jobs/${team.job.id}/complete`);
  const { items } = await team.primary.get('/payments');
  const difference = items.find(({ kind }) => kind === 'difference');
  const respond = (body, as = team.primary) => as.patch(`/payments/${difference.id}`, body);
  return { ...team, difference, respond };
}

/** Eight hours at $30, corrected to six. */
async function loweredByTwoHours() {
  const team = await withPayouts(cordon, await activeJob(cordon));
  await cordon.moveTo(team.job.endAt);
  await correct(team, team.primary, 0, 6);
  return complete(team);
}

/** The primary withdraws after four hours. */
async function handedOver() {
  const team = await withPayouts(cordon, await activeJob(cordon));
  await cordon.advance(4 * HOUR);
  await answer(team.primary, 'withdraw');
  return team;
}

async function paidAndRefunded(team) {
  const { paid, refunded } = await moneyMoved(cordon, team);
  return [paid['Dana Okafor'], paid['Lena Sato'] ?? 0, refunded];
}

test('lowered pay stays held until the contractor, and nobody else, agrees', async () => {
  const team = await loweredByTwoHours();
  expect(team.difference).toMatchObject({
    amountCents: 6000,
    note: 'The gate log says so.',
    status: 'held',
  });
  expect(await outcomeOf(team.respond({ action: 'agree' }, team.backup))).toBe('not_found');
  await team.primary.get('/payments/account');
  expect(await paidAndRefunded(team)).toEqual([18_000, 0, 0]);

  await team.respond({ action: 'agree' });

  expect(await paidAndRefunded(team)).toEqual([18_000, 0, 6000]);
});

test('72 hours of silence count as agreement', async () => {
  const team = await loweredByTwoHours();
  await cordon.advance(72 * HOUR - 1);
  expect(await paidAndRefunded(team)).toEqual([18_000, 0, 0]);
  await cordon.advance(1);
  expect(await paidAndRefunded(team)).toEqual([18_000, 0, 6000]);
});

test('an objection stops the clock until a reviewer divides the sum', async () => {
  const team = await loweredByTwoHours();
  const award = (cents) => outcomeOf(decisionsOn(cordon).award(team.difference, cents));
  await team.respond({ action: 'object', reason: 'I was at the rear gate.' });
  await cordon.advance(10 * DAY);
  expect(await paidAndRefunded(team)).toEqual([18_000, 0, 0]);

  expect([await award(6001), await award(4500), await award(4500)]).toEqual([
    'invalid',
    'ok',
    'not_found',
  ]);

  expect(await paidAndRefunded(team)).toEqual([22_500, 0, 1500]);
  expect((await team.primary.get('/history')).items).toMatchObject([{ minutes: 450 }]);
});

test('a correction stays within the job, and cannot follow completion', async () => {
  const team = await activeJob(cordon);
  await cordon.moveTo(plus(team.job.endAt, 2 * HOUR));
  for (const [from, to] of [
    [-1, 8],
    [0, 9],
    [5, 4],
  ]) {
    expect(await outcomeOf(correct(team, team.primary, from, to))).toBe('invalid');
  }
  expect(await outcomeOf(correct(team, team.backup, 0, 1))).toBe('not_found');
  await complete(team);
  expect(await outcomeOf(correct(team, team.primary, 0, 1))).toBe('wrong_job_state');
});

test('a correction upwards is paid at once', async () => {
  const team = await handedOver();
  await cordon.advance(30 * MINUTE);
  await team.backup.post(`/jobs/${team.job.id}/check-in`);
  await cordon.moveTo(team.job.endAt);
  await correct(team, team.backup, 4, 8);
  expect(await paidAndRefunded(await complete(team))).toEqual([12_000, 12_000, 0]);
});

test('an hour moved between two holders of a seat is paid once, when it is agreed', async () => {
  const team = await handedOver();
  await team.backup.post(`/jobs/${team.job.id}/check-in`);
  await cordon.moveTo(team.job.endAt);

  expect(await outcomeOf(correct(team, team.backup, 3, 8))).toBe('invalid');
  await correct(team, team.primary, 0, 3);
  await correct(team, team.backup, 3, 8);
  const { respond } = await complete(team);

  expect(await paidAndRefunded(team)).toEqual([9000, 12_000, 0]);
  await respond({ action: 'agree' });
  expect(await paidAndRefunded(team)).toEqual([9000, 15_000, 0]);
});

test('a correction yields to a queued check-in that arrives after it', async () => {
  const team = await handedOver();
  const tappedAt = cordon.clock.now();
  await cordon.advance(30 * MINUTE);
  await correct(team, team.primary, 0, 4.5);
  await team.backup.post(`/jobs/${team.job.id}/check-in`, { at: tappedAt });
  await cordon.moveTo(team.job.endAt);
  expect(await paidAndRefunded(await complete(team))).toEqual([12_000, 12_000, 0]);
});
