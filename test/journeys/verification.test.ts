import { DAY } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { reviewCredential, reviewMember } from '../../dev/server/backstage';
import { staffedJob } from '../support/jobs';
import { contractor, signIn } from '../support/people';
import { journey } from '../support/phones';
import {
  fillCredential,
  onboardContractor,
  pickPhoto,
  restartUnreachable,
  standingAt,
} from './actions';

const { cordon, openPhone } = journey({ start: '2027-03-01T20:30:00.000Z' });

test('a contractor with no credential waits on Pending, with the marketplace locked', async () => {
  const phone = await openPhone({ email: ' Ines.Varga@Example.TEST ' }, standingAt());
  await onboardContractor(phone, 'Inés O’Varga Варга', '45,50');

  await phone.see('Still missing: a credential');
  expect(await phone.page.getByRole('tab').count()).toBe(0);
  const api = await signIn(cordon, 'ines.varga@example.test');
  expect((await api.get('/me')).member).toMatchObject({
    hourlyRate: 4550,
    name: 'Inés O’Varga Варга',
  });
  await expect(api.get('/jobs')).rejects.toMatchObject({ status: 403 });
});

test('a wrong code is refused, and a new one works when pasted with spaces', async () => {
  const email = 'paste@example.test';
  const phone = await openPhone();
  await phone.fill('Email', email);
  const [first] = await Promise.all([cordon.mail.nextCode(email), phone.tap('Send code')]);
  await phone.fill('Sign-in code', first === '000000' ? '000001' : '000000');
  await phone.see('That code is wrong');

  const [code] = await Promise.all([cordon.mail.nextCode(email), phone.tap('Send a new code')]);
  await phone.fill('Sign-in code', ` ${code.slice(0, 3)} ${code.slice(3)}\n`);
  await phone.see('How will you use Cordon?');
});

test('onboarding resumes where it stopped, and keeps its text when the server is away', async () => {
  const phone = await openPhone({ email: 'resume@example.test' });
  await phone.tap(/^I am an operator/);
  await phone.fill('Full name', 'Helen Achebe');
  await phone.fill('Region', 'Ventura');
  await phone.fill('Organization name', 'Ridgeway');

  await restartUnreachable(phone, cordon, 'Ridgeway');
  await phone.tap('Apply to join');

  await phone.see('Cordon cannot be reached');
  expect(await phone.page.getByLabel('Full name').inputValue()).toBe('Helen Achebe');
});

test('Other needs its label, and 16 June picked in Kolkata at 02:00 stays 16 June', async () => {
  const holder = await contractor(cordon, {
    licenses: [],
    status: 'pending_review',
    timeZone: 'Asia/Kolkata',
  });
  const phone = await openPhone(holder, { timezoneId: 'Asia/Kolkata' });
  await fillCredential(phone, { expiry: '2029-06-16', type: 'Other' });

  await phone.tap('Send for review');
  await phone.see('Say what this credential is.');
  await phone.fill('What is it?', 'Baton permit');
  await phone.tap('Send for review');

  await phone.see('until Jun 16, 2029');
  expect((await holder.get('/me')).credentials).toMatchObject([
    { expiresAt: '2029-06-16', otherLabel: 'Baton permit' },
  ]);
});

test('a rejected credential shows why, and is sent again from the camera', async () => {
  const holder = await contractor(cordon);
  const phone = await openPhone(holder, { permissions: ['camera'] });
  await phone.see('All verified');

  await reviewCredential(cordon, holder.credentials[0].id, 'reject');
  await phone.tap('Notifications, 1 new');
  await phone.tap(/credential rejected/);
  await phone.see('could not confirm');
  await phone.tap('Send again');
  await phone.tap('Add a photo');
  await pickPhoto(phone, {
    buffer: Buffer.from('%PDF-1.7'),
    mimeType: 'image/jpeg',
    name: 'scan.jpg',
  });
  await phone.see('not a picture');
  await phone.tap('Use the camera');
  await phone.page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await phone.tap('Take photo');
  await phone.see('Change the photo');
  await phone.tap('Send for review');

  await phone.see('In review');
  await phone.gone('Send again');
});

test('an invited viewer sees only the deployment given, until they are removed', async () => {
  const { owner } = await staffedJob(cordon, { title: 'Our client’s gala' });
  await staffedJob(cordon, { owner, title: 'Another client’s visit' });
  const noor = await openPhone(owner);
  await noor.tab('Profile');
  await noor.tap('Organization');
  await noor.tap('Invite someone');
  await noor.fill('Email', 'Vera@Example.test');
  await noor.select('Viewer');
  await noor.select(/^Our client’s gala/);
  await noor.tap('Send invitation');
  await noor.see('vera@example.test');

  const vera = await openPhone({ email: 'vera@example.test' });
  await vera.tap(/^Join Meridian Risk/);
  await vera.fill('Full name', 'Vera Lindqvist');
  await vera.fill('Region', 'Malmö');
  await vera.tap('Apply to join');
  await vera.see('Pending review');
  await reviewMember(cordon, 'vera@example.test', 'approve');
  await vera.see('Our client’s gala');
  expect(await vera.text('Another client').count()).toBe(0);

  await noor.tap(/^Vera Lindqvist/);
  await noor.tap('Remove from the organization');
  await noor.tap('Remove');
  await vera.see('Still missing: an organization');
});

test('a suspension shows at once, and a deleted account starts over', async () => {
  const member = await contractor(cordon, { home: null });
  const phone = await openPhone(member);
  await phone.tab('Profile');
  await phone.see('Without a home pin you get no matched offers');

  await reviewMember(cordon, member.email, 'suspend');
  await phone.see('Account suspended');
  await reviewMember(cordon, member.email, 'reinstate');
  await phone.tap('Check again');
  await phone.tab('Profile');
  await phone.tap('Settings');
  await phone.tap('Delete account');
  await phone.see('What stays');
  await phone.tap('Delete my account');
  await phone.tap('Delete for good');

  await phone.signIn(member.email);
  await phone.see('How will you use Cordon?');
});

test('after a 401 nothing of the member is left on the phone', async () => {
  const phone = await openPhone(await contractor(cordon, { name: 'Zebedee Quill' }));
  const stored = async () =>
    JSON.stringify(await phone.page.context().storageState({ indexedDB: true }));
  await expect.poll(stored).toContain('California BSIS');

  await cordon.advance(31 * DAY);
  await phone.page.reload();

  await phone.see('Send code');
  await expect.poll(stored).not.toMatch(/Zebedee|California BSIS/);
});
