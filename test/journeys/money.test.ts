import { HOUR, plus } from '@cordon/contract/time';
import { toWallClock } from '@cordon/contract/wallClock';
import { expect, test } from 'vitest';

import { activeJob, connectPayments, coveredJob, staffedJob } from '../support/jobs';
import { journey } from '../support/phones';
import { restartUnreachable } from './actions';

const { cordon, openPhone } = journey();

test('when the charge fails the job stays open with the error shown, and another try works', async () => {
  const { job, owner } = await coveredJob(cordon, { standbyCents: 2500 });
  await connectPayments(cordon, owner, 'declines');
  const phone = await openPhone(owner);
  await phone.tap(/^Ready to confirm/);
  await phone.see('Standby pay, $25.00 a backup');

  await phone.tap('Charge and confirm');
  await phone.see('The card was declined.');
  expect((await owner.get(`/jobs/${job.id}`)).status).toBe('open');

  await connectPayments(cordon, owner, 'loses_answer');
  await phone.tap('Charge and confirm');
  await phone.see('nothing is charged twice');
  await phone.tap('Charge and confirm');
  await phone.button('Held for jobs $265.00').waitFor();
  expect(cordon.processor.state.charges.filter(({ jobId }) => jobId === job.id)).toHaveLength(1);
});

test('a late cancellation shows its sums before the operator agrees', async () => {
  const { owner } = await staffedJob(cordon, { startAt: plus(cordon.clock.now(), 5 * HOUR) });
  const phone = await openPhone(owner);
  await phone.tab('Jobs');
  await phone.tab('Confirmed');
  await phone.tap(/^Gala arrival detail/);
  await phone.tap('Cancel the job');

  await phone.see('Dana Okafor · Short-notice minimum');
  expect(await phone.text('$120.00').count()).toBe(2);
  await phone.tap('Yes, cancel the job');
  await phone.tap('Receipt');
  await phone.see('No payout account is connected.');
});

test('corrected hours are held back, objected to, rated and kept in the history offline', async () => {
  await cordon.moveTo('2027-03-10T16:59:00.000Z');
  const { job, owner, primary } = await activeJob(cordon, { startAt: '2027-03-10T17:00:00.000Z' });
  await connectPayments(cordon, primary);
  await cordon.moveTo(job.endAt);
  const noor = await openPhone(owner);
  await noor.tap(/^Ready to complete/);
  await noor.tap('Correct the times');
  await noor.pickDate('Until', toWallClock(plus(job.endAt, -1.5 * HOUR), job.timeZone));
  await noor.fill('Reason', 'The doors closed early');
  await noor.tap('Save the correction');
  await noor.see('$45.00 more stays held');
  await noor.tap('Complete and pay');
  await noor.tap('Pay the team');
  await noor.tap('Rate the team');
  await noor.select('4 stars');
  await noor.tap(/^Give 4 stars/);
  await noor.see('Rated 4 of 5');

  const dana = await openPhone(primary);
  await dana.tap('Held for you $45.00');
  await dana.see('6 h 30 min at $30/h');
  await dana.tap('Object');
  await dana.fill('Why are the hours wrong?', 'I stayed to lock up');
  await dana.tap('Send objection');
  await dana.see('until a reviewer settles it');
  await dana.tap('Back');
  await dana.tab('Profile');
  await dana.tap('History');
  const [download] = await Promise.all([
    dana.page.waitForEvent('download'),
    dana.tap('Export my record as a PDF'),
  ]);
  expect(download.suggestedFilename()).toBe('cordon-record.pdf');

  await restartUnreachable(dana, cordon, String.raw`\"minutes\":390,\"rating\":4}]`);
  await dana.tab('Profile');
  await dana.tap('History');
  await dana.see('Last updated');
  await dana.see('Rated 4 of 5');
});
