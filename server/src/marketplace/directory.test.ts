import { beforeAll, expect, test } from 'vitest';

import { everyPage } from '../../../test/support/everyPage';
import { coveredJob } from '../../../test/support/jobs';
import { contractor, operator } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';

const cordon = sharedCordon();
const DOWNTOWN = 'lat=34.05&lng=-118.25';
let owner, zoe;

const search = (query) => everyPage(owner, `/directory?limit=2&${query}`);
const names = async (query) => (await search(query)).map(({ name }) => name);

beforeAll(async () => {
  owner = await operator(cordon);
  zoe = await contractor(cordon, { licenses: ['armed'], name: 'Zoe', skills: ['Crowd control'] });
  await contractor(cordon, { home: { lat: 34.15, lng: -118.25 }, hourlyRate: 9000, name: 'Ben' });
  await contractor(cordon, {
    home: { lat: 40.71, lng: -74.01 },
    licenses: [{ expiresAt: '2027-02-28', type: 'armed' }, 'driver'],
    name: 'Élodie',
  });
  await contractor(cordon, { home: null, name: 'de Vries' });
  await contractor(cordon, { name: 'Pending', status: 'pending_review' });
  await contractor(cordon, { name: 'Suspended', status: 'suspended' });
});

test.each([
  ['', ['Ben', 'de Vries', 'Élodie', 'Zoe']],
  [DOWNTOWN, ['Zoe', 'Ben', 'Élodie', 'de Vries']],
  [`${DOWNTOWN}&withinKm=11`, ['Zoe']],
  [`${DOWNTOWN}&withinKm=12`, ['Zoe', 'Ben']],
  ['license=armed', ['Zoe']],
  ['skill=+CROWD-control+', ['Zoe']],
  ['maxRate=8999', ['de Vries', 'Élodie', 'Zoe']],
  [`${DOWNTOWN}&license=unarmed&maxRate=9000`, ['Ben', 'de Vries']],
  ['trusted=true', []],
])('the directory searched by "%s" lists %j', async (query, expected) => {
  expect(await names(query)).toEqual(expected);
});

test('an entry gives a rounded distance, and never the home pin', async () => {
  const [nearest, next, , unpinned] = await search(DOWNTOWN);
  expect(nearest).toEqual({
    completedDeployments: 0,
    distanceKm: 5,
    hourlyRate: 2500,
    id: zoe.id,
    licenses: ['armed'],
    name: 'Zoe',
    rating: null,
    region: 'Los Angeles',
    skills: ['Crowd control'],
    trusted: false,
  });
  expect([next.distanceKm, unpinned.distanceKm]).toEqual([15, null]);
  await expect(owner.get('/directory?withinKm=5')).rejects.toMatchObject({ status: 400 });
});

test('pages pass through equal names and distances, and across the date line', async () => {
  const islanders = await Promise.all(
    [179.95, 179.95, 179.95, -179.99, -179.99, -179.99, -179.99, null, null, null].map((lng) =>
      contractor(cordon, { home: lng && { lat: -16.8, lng }, name: 'Twin', skills: ['Boats'] }),
    ),
  );
  const ids = (people) => people.map(({ id }) => id).sort();

  expect(ids(await search('skill=boats'))).toEqual(ids(islanders));
  expect(ids(await search('skill=boats&lat=-16.8&lng=179.99'))).toEqual(ids(islanders));
  const near = await search('lat=-16.8&lng=179.99&withinKm=10');
  expect(ids(near.slice(0, 4))).toEqual(ids(islanders.slice(3, 7)));
  expect(ids(near.slice(4))).toEqual(ids(islanders.slice(0, 3)));
});

test('an edited profile is searched as it now is', async () => {
  await zoe.patch('/me', { hourlyRate: 100, skills: ['Diving'] });
  expect(await names('skill=diving&maxRate=100')).toEqual(['Zoe']);
  expect(await names('skill=crowd+control')).toEqual([]);
});

test('a profile shows license numbers only to their holder and to a firm that has hired them', async () => {
  const { backup, owner: hirer, primary } = await coveredJob(cordon);
  const numberSeenBy = async (reader) =>
    (await reader.get(`/members/${primary.id}`)).credentials[0].number;
  const { number } = primary.credentials[0];

  expect(await Promise.all([primary, hirer, owner, backup].map(numberSeenBy))).toEqual([
    number,
    number,
    undefined,
    undefined,
  ]);
  const profile = await owner.get(`/members/${zoe.id}`);
  expect(profile).toMatchObject({ credentials: [{ type: 'armed' }], name: 'Zoe', verified: true });
  expect(JSON.stringify(profile)).not.toMatch(/home|docUrl|example\.test/);

  const pending = await contractor(cordon, { status: 'pending_review' });
  await expect(owner.get(`/members/${pending.id}`)).rejects.toMatchObject({ status: 404 });
});
