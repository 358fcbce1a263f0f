import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { activeJob, staffedJob } from '../support/jobs';
import { journey } from '../support/phones';
import { goOffline, goOnline, holdDuress, pickPhoto, standingAt } from './actions';

const { cordon, openPhone } = journey();

async function inField(person, settings = standingAt()) {
  const phone = await openPhone(person, settings);
  await phone.tap('Open field mode');
  return phone;
}

test('a 2-second hold on any screen alerts the team, and the console shows where', async () => {
  const { owner, primaries } = await activeJob(cordon, { seats: 2 });
  const dana = await inField(primaries[0], standingAt({ lat: 34.051, lng: -118.26 }));
  const theo = await openPhone(primaries[1]);
  const noor = await openPhone(owner);
  await dana.see(/Sharing location · sent/);
  await dana.tap('Back');
  await dana.tab('Offers');

  await holdDuress(dana);

  await theo.see('Duress: Dana Okafor');
  await noor.tap(/^Duress: Dana Okafor.*34\.05100, -118\.26000/);
  await noor.page.getByRole('img', { name: 'Dana Okafor, alert' }).waitFor();
  await dana.see(/Received by (Theo Brandt, Noor Haddad|Noor Haddad, Theo Brandt)/);
  await dana.tap('False alarm');
  await noor.see('That can be forced');
  expect(await theo.button('Acknowledge').count()).toBe(0);
});

test('in airplane mode an alert is queued, and sent once the connection returns', async () => {
  const { job, owner, primary } = await activeJob(cordon);
  const alerts = async () => (await owner.get(`/jobs/${job.id}/live`)).alerts;
  const phone = await inField(primary);
  await phone.see('Checked in');
  await goOffline(phone);

  await holdDuress(phone);
  await phone.see('Alert not sent yet');
  expect(await alerts()).toEqual([]);
  await goOnline(phone);

  await phone.see('Alert delivered');
  expect(await alerts()).toHaveLength(1);
});

test('with location denied there is no map, and the check-in is marked "no location"', async () => {
  const { owner, primary } = await staffedJob(cordon, { startAt: cordon.clock.now() });
  const phone = await inField(primary, { permissions: [] });

  await phone.tap('Check in');

  await phone.see(/^Checked in .* no location/);
  expect(await phone.page.getByRole('group', { name: 'Team map' }).count()).toBe(0);
  const noor = await openPhone(owner);
  await noor.tap(/^Gala arrival detail/);
  await noor.button(/^Dana Okafor.*no location/).waitFor();

  await phone.tap('Check out');
  await phone.see('Leave early?');
  await phone.tap('Check out now');
  await noor.see('Replaced by Lena Sato');
  await phone.button(/^Duress/).waitFor({ state: 'hidden' });
});

test('two messages and an alert sent while the operator is away each show once, in order', async () => {
  const { job, owner, primary } = await activeJob(cordon);
  const phone = await openPhone(owner);
  await phone.tab('Chat');
  await phone.tap(/^Gala arrival detail/);
  await phone.see('Send text, a photo');
  await goOffline(phone);
  await phone.fill('Message', 'Note three');
  await phone.tap('Send');
  await phone.see('Sending…');

  for (const text of ['Note one', 'Note two']) {
    await primary.post(`/chats/${job.id}/messages`, { id: randomUUID(), text });
  }
  await primary.post('/duress', { at: cordon.clock.now(), id: randomUUID(), jobId: job.id });
  await goOnline(phone);

  await phone.see('Duress: Dana Okafor');
  await phone.see(/· Sent$/);
  const topDown = (bubbles) =>
    bubbles
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map(({ textContent }) => textContent);
  await expect
    .poll(() => phone.text(/^Note /).evaluateAll(topDown))
    .toEqual(['Note one', 'Note two', 'Note three']);
  expect(await phone.text(/Duress: Dana|more alert/).count()).toBe(1);
});

test('a direct chat carries a photo and a location, and can be reported and blocked', async () => {
  const { owner, primary } = await activeJob(cordon);
  const dana = await openPhone(primary, standingAt());
  const noor = await openPhone(owner);
  await dana.tap(/^Gala arrival detail/);
  await dana.tap('Message the operator');
  await dana.tap('Send a photo');
  await pickPhoto(dana);
  await dana.see(/· Sent$/);
  await dana.tap('Send my location');
  await dana.tap('Send it');

  await noor.tab('Chat, 1 new');
  await noor.tap(/^Dana Okafor.*2 new/);
  await noor.page.getByRole('img', { name: 'Photo from Dana Okafor' }).waitFor();
  await noor.tap(/Location 34\.05050/);
  await noor.tap('Report this message');
  await noor.fill('What is wrong with it?', 'Not where she says');
  await noor.tap('Report');
  await noor.see('Reported to the reviewers.');
  await noor.tap('More');
  await noor.tap(/^Block their direct messages/);
  await noor.see('Unblock Dana Okafor');

  await dana.fill('Message', 'Are you there?');
  await dana.tap('Send');
  await dana.see('Message failed');
  await noor.tap('Unblock Dana Okafor');
  await noor.gone('Unblock');
  await dana.tap('Try again');
  await noor.see('Are you there?');
});
