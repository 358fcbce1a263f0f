import { elapsed, HOUR } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { reviewCredential } from '../../dev/server/backstage';
import { coveredJob, posting, role } from '../support/jobs';
import { contractor, operator } from '../support/people';
import { journey } from '../support/phones';
import { beginJob, restartUnreachable, standingAt } from './actions';

const { cordon, openPhone } = journey();

const CHICAGO = { lat: 41.88, lng: -87.7 };
const DENVER = { lat: 39.74, lng: -104.99 };
const MIAMI = { lat: 25.76, lng: -80.19 };
const SEATTLE = { lat: 47.61, lng: -122.33 };

async function openTeamBuilder(owner) {
  const phone = await openPhone(owner);
  await phone.tab('Jobs');
  await phone.tap(/^Gala arrival detail/);
  await phone.tap('Build the team');
  return phone;
}

async function browseNearby(person) {
  const phone = await openPhone(person);
  await phone.tab('Jobs');
  await phone.tap('Any distance');
  await phone.select('Within 50 km');
  await phone.tab('Team · 1');
  return phone;
}

test('Apply is disabled for a license that expires before the job ends', async () => {
  const owner = await operator(cordon);
  await owner.post(
    '/jobs',
    posting(cordon, {
      geo: DENVER,
      roles: [role({ detailType: 'armed', requiredTypes: ['armed'] })],
    }),
  );
  const phone = await browseNearby(
    await contractor(cordon, {
      home: DENVER,
      licenses: [{ expiresAt: '2027-03-02', type: 'armed' }],
    }),
  );

  await phone.tap(/^Gala arrival detail/);

  await phone.see('Armed: expires before job end');
  expect(await phone.button('Apply').isDisabled()).toBe(true);
});

test('a hot job in Chicago, posted twice from Los Angeles over a clock change, is one job of 7 hours with 2-hour offers', async () => {
  const near = await contractor(cordon, { home: CHICAGO });
  const far = await contractor(cordon, { home: { ...CHICAGO, lat: 43 } });
  const owner = await operator(cordon);
  const phone = await openPhone(owner, standingAt(CHICAGO));
  await beginJob(phone, { city: 'Chicago', title: 'Night door' });
  await phone.see('America/Chicago');
  await phone.select('Hot');
  await phone.pickDate('Start', '2027-03-13T22:00');
  await phone.pickDate('End', '2027-03-14T02:30');
  await phone.scrollTo(phone.text('Urgent. Offers close'));
  await phone.tap('Publish');
  await expect
    .poll(async () => (await phone.text('The clocks skip this time').boundingBox()).y)
    .toBeLessThan(400);
  await phone.pickDate('End', '2027-03-14T06:00');
  await phone.see('$210.00');

  const loseAnswer = async (route) => route.fetch().then(() => route.abort());
  await phone.page.route(`${cordon.url}/jobs`, loseAnswer, { times: 1 });
  await phone.tap('Publish');
  await phone.see('Cordon cannot be reached');
  await phone.fill('Title', 'Night door, north');
  await phone.tap('Publish');
  await phone.see('Coverage gap');

  expect((await owner.get('/deployments')).items).toMatchObject([
    {
      endAt: '2027-03-14T11:00:00.000Z',
      startAt: '2027-03-14T04:00:00.000Z',
      title: 'Night door, north',
    },
  ]);
  const [offer] = (await near.get('/offers')).items;
  expect(elapsed(offer.createdAt, offer.offerExpiresAt)).toBe(2 * HOUR);
  expect((await far.get('/offers')).items).toEqual([]);
});

test('the backup who was moved up is activated when the primary withdraws, and the operator is told', async () => {
  const { owner, primary } = await coveredJob(cordon, { backups: 2 });
  const phone = await openTeamBuilder(owner);
  await phone.tap(/^Rafael Vega/);
  await phone.tap('Move up the backup list');
  await phone.button(/^Rafael Vega Backup 1/).waitFor();

  await primary.patch(`/assignments/${primary.place.id}`, { action: 'withdraw' });

  await phone.see('Backup activated: Gala arrival detail');
  await phone.button(/^Rafael Vega.*Backup activated/).waitFor();
});

test('with the only backup’s license expired the role is a gap, until the operator finds cover', async () => {
  const { backup, owner, primary } = await coveredJob(cordon, { geo: MIAMI });
  const local = await contractor(cordon, { home: MIAMI, name: 'Kofi Mensah' });
  const phone = await openTeamBuilder(owner);

  await reviewCredential(cordon, backup.credentials[0].id, 'verify', '2027-02-01');
  await primary.patch(`/assignments/${primary.place.id}`, { action: 'withdraw' });

  await phone.see(/^Gap$/);
  await phone.button(/^Lena Sato.*Not licensed/).waitFor();
  expect((await local.get('/offers')).items).toEqual([]);
  await phone.tap('Find cover');
  await phone.button(/^Kofi Mensah.*left/).waitFor();
});

test('an applicant is shortlisted, picked and released, and a backup comes from the directory', async () => {
  const owner = await operator(cordon);
  await owner.post('/jobs', posting(cordon, { geo: SEATTLE }));
  const mei = await browseNearby(await contractor(cordon, { home: SEATTLE, name: 'Mei Ito' }));
  const omar = await contractor(cordon, {
    home: SEATTLE,
    name: 'Omar Farouk',
    skills: ['K9 handling'],
  });
  await mei.tap(/You qualify/);
  await mei.tap('Apply');
  await mei.fill('Note (optional)', '<b>I know the venue</b>');
  await mei.tap('Send application');
  await mei.see('Applied');

  const noor = await openTeamBuilder(owner);
  await noor.tap('Pick a primary · 1 applied');
  await noor.see('<b>I know the venue</b>');
  await noor.select('Shortlist');
  await mei.see(/^Shortlisted$/);
  await noor.tap('Offer a seat');
  await mei.tap('Accept');
  await mei.see('Not confirmed yet: do not travel');
  await mei.see('900 Wilshire Blvd');

  await noor.tap(/^Mei Ito.*Accepted/);
  await noor.tap('Release');
  await noor.fill('Reason', 'The client asked for someone else');
  await noor.tap('Release');
  await mei.gone('900 Wilshire Blvd');
  await noor.tap('Back');
  await noor.tap('Back');
  await noor.tab('Directory');
  await noor.tap('Any skill');
  await noor.fill('Another skill', 'k9  HANDLING');
  await noor.select('k9 HANDLING');
  await noor.gone('Mei Ito');
  await noor.tap(/^Omar Farouk/);
  await noor.tap('Send offer');
  await noor.tap('Offer backup');
  await expect
    .poll(async () => (await omar.get('/offers')).items)
    .toMatchObject([{ kind: 'backup', rank: 1 }]);
});

test('a draft is edited and published, and after an acceptance only its words change', async () => {
  const owner = await operator(cordon);
  const job = await owner.post(
    '/jobs',
    posting(cordon, { geo: { lat: 21.3, lng: -157.8 }, status: 'draft' }),
  );
  const local = await contractor(cordon, { home: job.geo });
  const phone = await openPhone(owner);
  await phone.tab('Jobs');
  await phone.tab('Drafts');
  await phone.tap(/^Gala arrival detail/);
  await phone.tap('Edit or publish');
  await phone.fill('Hourly rate', 'forty');
  await phone.tap('Publish');
  await phone.see('Enter an amount such as');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.fill('Hourly rate', '$45.5');
  await phone.tap('Publish');
  await phone.see('Build the team');

  const [offer] = (await local.get('/offers')).items;
  await local.patch(`/assignments/${offer.id}`, { action: 'accept' });
  await phone.tap('Edit');
  await phone.see('only the title and description can change');
  await phone.fill('Title', 'Beach gala');
  await phone.tap('Save changes');
  await phone.see('Build the team');
  expect(await owner.get(`/jobs/${job.id}`)).toMatchObject({
    rateCents: 4550,
    startAt: job.startAt,
    title: 'Beach gala',
  });
});

test('after a restart with no server the marketplace shows from the cache, and Apply says why it is off', async () => {
  const owner = await operator(cordon);
  await owner.post(
    '/jobs',
    posting(cordon, { startAt: '2027-03-02T17:00:00Z', title: 'Harbor watch', type: 'solo' }),
  );
  const phone = await openPhone(await contractor(cordon, { home: null }));
  await phone.tab('Jobs');
  await phone.see('Solo · 1');

  await restartUnreachable(phone, cordon, 'Harbor watch');
  await phone.tab('Jobs');
  await phone.tab('Solo');
  await phone.see('Last updated Mar 1');
  await phone.tap(/^Harbor watch/);

  await phone.see('This needs a connection.');
  expect(await phone.button('Apply').isDisabled()).toBe(true);
});
