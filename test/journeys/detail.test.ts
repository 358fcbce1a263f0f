import { sum } from '@cordon/contract/payments/quote';
import { expect, test } from 'vitest';

import { connectPayments, hire } from '../support/jobs';
import { contractor, operator } from '../support/people';
import { journey } from '../support/phones';
import { beginJob, choose, standingAt } from './actions';

const { cordon, openPhone } = journey();

const AUSTIN = { lat: 30.27, lng: -97.74 };

const texan = (type, name = 'Cole Hendricks') =>
  contractor(cordon, { home: null, licenses: [{ jurisdiction: 'US-TX', type }], name });

async function addRole(phone, { detail, name, rate }) {
  await phone.tap('Add a role');
  await phone.fill('Role name', name);
  await phone.page.getByRole('radio', { name: detail }).last().click();
  await phone.fill('Own rate', rate);
}

test('a three-day detail in Austin, posted from Los Angeles, is funded at $12,985.00', async () => {
  const owner = await operator(cordon);
  await connectPayments(cordon, owner);
  const agent = await texan('executive_protection', 'Yara Mansour');
  const californian = await contractor(cordon, {
    home: AUSTIN,
    licenses: ['executive_protection'],
    name: 'Rafael Vega',
  });

  const noor = await openPhone(owner, standingAt(AUSTIN));
  await beginJob(noor, { city: 'Austin', title: 'Festival detail' });
  await noor.see('America/Chicago');
  await choose(noor, 'Whose license is needed', 'texas', 'Texas (US-TX)');
  await noor.select('Several shifts');
  await noor.pickDate('First day', '2027-03-12');
  await noor.pickDate('Last day', '2027-03-14');
  await noor.tap('Add a shift each day');
  await noor.fill('Seats', '2');
  await addRole(noor, { detail: 'Executive protection', name: 'Agent', rate: '95' });
  await addRole(noor, { detail: 'Specialized', name: 'Driver', rate: '55' });
  await noor.select('Unarmed guard');
  await noor.select('Driver');
  await noor.select('7:00 AM');
  await noor.see('$12,985.00');
  await noor.tap('Publish');
  await noor.see('6 shifts have a coverage gap');
  await noor.see('Sat, Mar 13, 7:00 PM CST – 7:00 AM CDT');

  await noor.tap('Offer Agent shifts');
  await noor.see('Yara Mansour');
  expect(await noor.text('Rafael Vega').count()).toBe(0);
  await noor.tap('Choose shifts');
  for (const day of ['Fri', 'Sat', 'Sun']) {
    await noor.select(new RegExp(`^${day}, Mar \\d+, 7:00 AM`));
  }
  await noor.tap('Offer 3 shifts');
  await noor.see('3 shifts offered.');
  await noor.tap('Back');

  const yara = await openPhone(agent);
  await yara.tab('Offers, 1 new');
  await yara.select('All shifts');
  await yara.select(/^Fri, Mar 12/);
  await yara.select(/^Sat, Mar 13/);
  await yara.tap('Accept 2');
  await yara.tap('Accept');
  await yara.see('No offers yet');

  const rafael = await openPhone(californian);
  await rafael.tab('Jobs');
  await rafael.tab('Team · 6');
  await rafael.page
    .getByRole('button', { name: /^Festival detail/ })
    .first()
    .click();
  await rafael.see('Executive protection: must be issued in US-TX');
  expect((await californian.get('/offers')).items).toEqual([]);

  for (const { roles } of (await owner.get('/deployments')).items) {
    for (const { id, requiredTypes, seatsLeft } of roles) {
      for (let place = 0; place <= seatsLeft; place += 1) {
        await hire(owner, id, await texan(requiredTypes[0]), place < seatsLeft ? 0 : 1);
      }
    }
  }
  await noor.tap('Confirm 6 covered shifts');
  await noor.tap('Charge and confirm');
  await expect.poll(() => noor.text(/^Staffed$/).count()).toBe(6);
  expect(sum(cordon.processor.state.charges.map(({ amountCents }) => amountCents))).toBe(1_298_500);
});

test('a job for trusted people only reaches them, with its standby pay, and nobody else', async () => {
  const home = { lat: 33.45, lng: -112.07 };
  const trusted = await contractor(cordon, { home, name: 'Abe Aldana' });
  const stranger = await contractor(cordon, { home });
  const noor = await openPhone(await operator(cordon), standingAt(home));
  await noor.tab('Directory');
  await noor.tap(/^Abe Aldana/);
  await noor.select(/^On your trusted list/);
  await noor.page.getByRole('checkbox', { checked: true }).waitFor();
  await noor.tap('Back');
  await noor.tab('Today');

  await beginJob(noor, { city: 'Phoenix', title: 'Private dinner' });
  await noor.pickDate('Start', '2027-03-05T18:00');
  await noor.pickDate('End', '2027-03-05T23:00');
  await noor.tap(/^More options/);
  await noor.select('Trusted only');
  await noor.fill('Standby pay', '40');
  await noor.see('1 would qualify');
  await noor.tap('Publish');
  await noor.see('Coverage gap');

  const abe = await openPhone(trusted);
  await abe.tab('Offers');
  await abe.see('$40.00 standby pay as a backup');
  expect((await stranger.get('/offers')).items).toEqual([]);
  expect((await stranger.get('/jobs?withinKm=100')).items).toEqual([]);
});
