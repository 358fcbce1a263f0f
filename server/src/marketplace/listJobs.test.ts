import { distanceKm, snapToGrid } from '@cordon/contract/geo';
import { beforeAll, expect, test } from 'vitest';

import { everyPage } from '../../../test/support/everyPage';
import { posting, role, SITE } from '../../../test/support/jobs';
import { contractor, LOS_ANGELES, operator } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';

const cordon = sharedCordon();
const ARMED = role({ detailType: 'armed', name: 'Agent', requiredTypes: ['armed'] });
let owner, guard;

const post = (title, terms = {}) => owner.post('/jobs', posting(cordon, { title, ...terms }));
const titles = async (query = '', reader = guard) =>
  (await everyPage(reader, `/jobs?limit=2&${query}`)).map(({ title }) => title);

beforeAll(async () => {
  [owner, guard] = [await operator(cordon), await contractor(cordon)];
  await post('Gala', { roles: [role(), ARMED], startAt: '2027-03-05T07:00:00Z' });
  await post('Rush', { startAt: '2027-03-02T17:00:00Z', type: 'hot' });
  await post('Harbor', {
    geo: { lat: 32.72, lng: -117.16 },
    startAt: '2027-03-08T17:00:00Z',
    type: 'solo',
  });
  await post('Draft', { startAt: '2027-03-03T17:00:00Z', status: 'draft' });
  await post('Private', { reach: 'trusted_only', startAt: '2027-03-10T17:00:00Z' });
  await owner.post(`/jobs/${(await post('Cancelled')).id}/cancel`);
});

test.each([
  ['', ['Rush', 'Gala', 'Harbor']],
  ['type=solo', ['Harbor']],
  ['withinKm=100', ['Rush', 'Gala']],
  ['withinKm=25000', ['Rush', 'Gala', 'Harbor']],
  ['license=armed', ['Gala']],
  ['license=other', []],
  // The gala starts at 23:00 on the 4th in the caller's zone, and runs into the 5th.
  ['from=2027-03-05', ['Gala', 'Harbor']],
  ['to=2027-03-04', ['Rush', 'Gala']],
  ['to=2027-03-03', ['Rush']],
  ['from=2027-03-05T15:00:00Z&to=2027-03-08T17:00:00Z', ['Harbor']],
  ['type=team&withinKm=100&license=unarmed&from=2027-03-04&to=2027-03-04', ['Gala']],
])('the marketplace filtered by "%s" lists %j', async (query, expected) => {
  expect(await titles(query)).toEqual(expected);
});

test('the tabs’ counts follow the filters', async () => {
  expect(await guard.get('/job-counts')).toEqual({ hot: 1, solo: 1, team: 1 });
  expect(await guard.get('/job-counts?withinKm=100')).toEqual({ hot: 1, solo: 0, team: 1 });
  expect(await owner.get('/job-counts')).toEqual({ hot: 1, solo: 1, team: 3 });
});

test('a firm also sees its own drafts and private jobs, and only its own exact sites', async () => {
  const rival = await operator(cordon);
  expect(await titles('', owner)).toEqual(['Rush', 'Draft', 'Gala', 'Harbor', 'Private']);
  expect(await titles('', rival)).toEqual(['Rush', 'Gala', 'Harbor']);

  const first = async (reader) => (await reader.get('/jobs')).items[0];
  const hidden = { address: null, geo: snapToGrid(SITE) };
  expect(await first(owner)).toMatchObject({ address: '900 Wilshire Blvd', geo: SITE });
  expect(await first(rival)).toMatchObject(hidden);
  expect(await first(guard)).toMatchObject(hidden);
});

test('a card says what the job’s own page says, with whether the reader qualifies', async () => {
  const [card] = (await guard.get('/jobs?type=team')).items;

  expect(await guard.get(`/jobs/${card.id}`)).toMatchObject(card);
  expect(card).toMatchObject({
    organizationName: 'Meridian Risk',
    roles: [
      { eligibility: { ok: true }, name: 'Door' },
      { eligibility: { code: 'missing', ok: false }, name: 'Agent' },
    ],
  });
});

test('the distance filter measures to the snapped site', async () => {
  const snapped = distanceKm(LOS_ANGELES, snapToGrid(SITE));
  expect(snapped - distanceKm(LOS_ANGELES, SITE)).toBeGreaterThan(0.1);

  expect(await titles(`withinKm=${snapped + 0.01}`)).toEqual(['Rush', 'Gala']);
  expect(await titles(`withinKm=${snapped - 0.01}`)).toEqual([]);
});

test('a distance without a home pin, or a cursor from elsewhere, is refused', async () => {
  const unpinned = await contractor(cordon, { home: null });
  await expect(unpinned.get('/jobs?withinKm=5')).rejects.toMatchObject({ status: 400 });
  await expect(guard.get('/jobs?cursor=abc')).rejects.toMatchObject({ status: 400 });
});

test('jobs that start together, on both sides of the date line, are each listed once', async () => {
  const islander = await contractor(cordon, { home: { lat: -16.8, lng: 179.99 } });
  const names = ['Fiji 1', 'Fiji 2', 'Fiji 3', 'Fiji 4', 'Fiji 5'];
  for (const [index, name] of names.entries()) {
    await post(name, { geo: { lat: -16.8, lng: index % 2 ? 179.9 : -179.9 } });
  }
  expect((await titles('withinKm=30', islander)).sort()).toEqual(names);
});

test('an edit shows on the next call, and a job leaves the list at its end', async () => {
  const terms = { startAt: '2027-03-01T18:00:00.000Z', type: 'hot' };
  const job = await post('Before', terms);
  expect(await titles('type=hot')).toEqual(['Before', 'Rush']);

  await owner.put(`/jobs/${job.id}`, posting(cordon, { ...terms, title: 'After' }));
  expect(await titles('type=hot')).toEqual(['After', 'Rush']);
  await owner.put(`/jobs/${job.id}`, posting(cordon, { ...terms, roles: [ARMED], title: 'After' }));
  expect((await guard.get('/jobs?type=hot&license=armed')).items).toMatchObject([
    { roles: [{ name: 'Agent' }], title: 'After' },
  ]);

  cordon.clock.set(job.endAt);
  expect(await titles('type=hot')).toEqual(['Rush']);
});
