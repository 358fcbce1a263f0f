import { HOUR, MINUTE, plus, SECOND } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { activeJob, connectPayments, SITE, staffedJob } from '../support/jobs';
import { viewer } from '../support/people';
import { journey } from '../support/phones';
import { goOffline, goOnline, pickPhoto, restartUnreachable, standingAt } from './actions';

const { cordon, openPhone } = journey();

/** The job's console for the firm, and its details for a contractor. */
async function openJob(person, settings?) {
  const phone = await openPhone(person, settings);
  await phone.tap(/^Gala arrival detail/);
  return phone;
}

test('the ready check is one tap, and the operator sees who has not answered', async () => {
  const { job, owner, primary } = await staffedJob(cordon);
  const noor = await openJob(owner);
  const dana = await openPhone(primary);

  await cordon.moveTo(plus(job.startAt, -3 * HOUR));
  await dana.tap('I’m ready');

  await noor.button(/^Dana Okafor Primary · ready/).waitFor();
  await noor.button(/^Lena Sato Backup 1 · has not said ready/).waitFor();
});

test('a briefing shows who has read it, and opens after a restart with no signal', async () => {
  const { job, owner, primary } = await activeJob(cordon);
  const noor = await openJob(owner);
  await noor.tap(/^Briefing/);
  await noor.tap('Write the briefing');
  await noor.fill('Post orders', 'Gold wristbands only');
  const heard = noor.page.waitForResponse(/briefing$/);
  await owner.put(`/jobs/${job.id}/briefing`, {
    contacts: '',
    dress: '',
    orders: 'A colleague’s orders',
    version: 0,
  });
  await heard;
  await noor.tap('Save and tell the team');
  await noor.see('A colleague changed the briefing');
  await noor.tap('Save and tell the team');
  await noor.see('Version 2');

  const dana = await openJob(primary, standingAt());
  await dana.tap(/^Briefing.*Unread/);
  await dana.tap('I have read this');
  await noor.see(/^Read$/);

  await restartUnreachable(dana, cordon, 'Gold wristbands');
  await dana.tap('Open field mode');
  await dana.tap(/^Briefing/);
  await dana.see('Gold wristbands only');
});

test('“I’m OK” restarts the welfare timer, and a dead phone raises the alarm', async () => {
  const { owner, primary } = await activeJob(cordon, { welfareCheckMinutes: 30 });
  const noor = await openJob(owner);
  const dana = await openPhone(primary, standingAt());
  await dana.tap('Open field mode');

  await cordon.advance(31 * MINUTE);
  await dana.see('Due now');
  await dana.tap('I’m OK');
  await dana.see(/Next in (29|30) min/);
  await dana.page.close();
  await cordon.advance(36 * MINUTE);

  await noor.see('Missed welfare check: Dana Okafor');
});

test('two fixes outside the radius warn the guard and the operator', async () => {
  const { job, owner, primary } = await activeJob(cordon, { postRadiusM: 100 });
  const noor = await openJob(owner);
  const dana = await openPhone(primary);

  for (const lat of [SITE.lat + 0.003, SITE.lat + 0.004]) {
    await cordon.advance(30 * SECOND);
    await primary.post('/pings', {
      ...SITE,
      accuracyM: 10,
      at: cordon.clock.now(),
      jobId: job.id,
      lat,
    });
  }

  await noor.button(/^Dana Okafor Off post since/).waitFor();
  await dana.tap(/^Notifications/);
  await dana.see('You have left your post');
});

test('an incident written offline arrives with its photo, is amended, and a viewer reads it', async () => {
  const { owner, primary } = await activeJob(cordon);
  const dana = await openJob(primary);
  await dana.tap('Incident reports');
  await dana.see('No incident reports');
  await goOffline(dana);
  await dana.tap('Write a report');
  await dana.select('Theft');
  await dana.fill('What happened', 'A coat left the cloakroom');
  await dana.tap('Add a photo');
  await pickPhoto(dana);
  await dana.button('Remove photo 1').waitFor();
  await dana.tap('File the report');
  await dana.see('Report saved on this phone');

  await goOnline(dana);
  await dana.gone('not sent yet');
  await dana.tap(/^Theft/);
  await dana.tap('Amend');
  await dana.fill('What to add or correct', 'It was taken by mistake, and returned');
  await dana.tap('File the amendment');
  await dana.see('Amended');

  const vera = await openJob(await viewer(cordon, owner));
  await vera.tap('Incident reports');
  await vera.tap(/^Theft/);
  await vera.see('A coat left the cloakroom');
  await vera.see('taken by mistake');
  await vera.page.getByRole('img', { name: 'Photo 1' }).waitFor();
  expect(await vera.button('Amend').count()).toBe(0);
});

test('an extension is charged first, and then the guard is asked', async () => {
  const { job, owner, primary } = await activeJob(cordon);
  const ownEnd = async () => (await primary.get(`/jobs/${job.id}`)).ownAssignment.endAt;
  const noor = await openJob(owner);
  const dana = await openPhone(primary);
  await connectPayments(cordon, owner, 'declines');
  await noor.tap('Extend');

  await noor.tap('Charge and extend');
  await noor.see('The charge failed');
  expect((await owner.get(`/jobs/${job.id}`)).endAt).toBe(job.endAt);
  await connectPayments(cordon, owner);
  await noor.tap('Charge and extend');
  await dana.see('Can you stay until');
  expect(await ownEnd()).toBe(job.endAt);

  await dana.tap('I can stay');
  await dana.gone('Can you stay until');
  expect(await ownEnd()).toBe((await owner.get(`/jobs/${job.id}`)).endAt);
});
