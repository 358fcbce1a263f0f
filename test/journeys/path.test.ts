import { expect, test } from 'vitest';

import { connectPayments } from '../support/jobs';
import { journey } from '../support/phones';
import { openConsole } from '../support/review';
import { beginJob, fillCredential, holdDuress, onboardContractor, standingAt } from './actions';

const { cordon, openPage, openPhone } = journey();

async function signUp(email) {
  const phone = await openPhone({ email }, standingAt());
  const member = () =>
    cordon.db
      .selectFrom('members')
      .innerJoin('accounts', 'accounts.id', 'authId')
      .selectAll('members')
      .where('email', '=', email)
      .executeTakeFirst();
  return { ...phone, member };
}

test('hire a verified team, lose a primary, hear a duress alert, and pay', async () => {
  const dana = await signUp('dana@example.test');
  const lena = await signUp('lena@example.test');
  const noor = await signUp('noor@example.test');
  const desk = await openConsole(cordon, await openPage());

  for (const [phone, name, number] of [
    [dana, 'Dana Okafor', 'G100'],
    [lena, 'Lena Sato', 'G200'],
  ]) {
    await onboardContractor(phone, name);
    await fillCredential(phone, { number });
    await phone.tap('Send for review');
    await phone.see('In review');
    await desk.verify(name);
    await desk.approve(name);
    await phone.see('Nothing booked yet');
  }
  await noor.tap(/^I am an operator/);
  await noor.fill('Full name', 'Noor Haddad');
  await noor.fill('Region', 'Los Angeles');
  await noor.fill('Organization name', 'Meridian Risk');
  await noor.tap('Apply to join');
  await noor.see('Pending review');
  await desk.approve('Noor Haddad');
  await connectPayments(cordon, await noor.member());
  await connectPayments(cordon, await lena.member());

  await beginJob(noor, { title: 'Gala arrival detail' });
  await noor.select('Hot');
  await noor.pickDate('Start', '2027-03-01T14:00');
  await noor.pickDate('End', '2027-03-01T22:00');
  await noor.see('2 would qualify');
  await noor.tap('Publish');
  await noor.see('Coverage gap');

  await dana.tab('Offers');
  await dana.see(/^1:5\d:\d\d$/);
  await dana.tap('Accept');
  await lena.tab('Offers');
  await lena.tap('Accept as backup');
  await noor.gone('Coverage gap');
  await noor.tap('Confirm and fund');
  await noor.tap('Charge and confirm');
  await noor.see('$240.00 is held');

  await dana.tab('Today');
  await dana.tap(/^Gala arrival detail/);
  await dana.tap('Withdraw');
  await dana.tap('Yes, withdraw');
  await noor.button(/Lena Sato.*Backup activated/).waitFor();

  await cordon.moveTo('2027-03-01T21:55:00.000Z');
  await noor.tap('Open the console');
  await lena.tab('Today');
  await lena.tap('Open field mode');
  await lena.tap('Check in');
  await lena.see('Sharing location');
  await noor.page.getByRole('img', { name: 'Lena Sato' }).waitFor();

  await holdDuress(lena);
  await noor.see('Duress: Lena Sato');
  await noor.tap('Acknowledge');
  await lena.see('Acknowledged by Noor Haddad');
  await noor.tap('Resolve');
  await noor.fill('What happened?', 'Guest escorted out');
  await noor.tap('Resolve the alert');
  await noor.gone('Duress: Lena Sato');

  await cordon.moveTo('2027-03-02T06:01:00.000Z');
  await noor.tap('Complete');
  await noor.see('8 h at $30/h');
  await noor.tap('Complete and pay');
  await noor.tap('Pay the team');
  await lena.see('You no longer hold this seat');
  await lena.tap('Back');
  await lena.button('Paid this month $240.00').waitFor();
  expect(cordon.processor.state.transfers).toMatchObject([{ amountCents: 24_000 }]);

  await noor.see('Paid out');
  await noor.tap('Back');
  await noor.tap('Audit trail');
  await noor.see('Record intact');
  await noor.page.setViewportSize({ height: 4000, width: 390 });
  for (const line of [
    'Dana Okafor withdrew',
    'Lena Sato activated',
    'Lena Sato checked in',
    'Duress raised',
    'Duress resolved',
    '$240.00 paid',
  ]) {
    await noor.see(line);
  }
});
