import { requirableType } from '@cordon/contract/credentials/licenses';
import { KM_PER_DEGREE } from '@cordon/contract/geo';
import { judgeEligibility } from '@cordon/contract/staffing/eligibility';
import { HOUR, plus } from '@cordon/contract/time';
import fc from 'fast-check';
import { beforeAll, beforeEach, expect, test } from 'vitest';

import { hire, posting, role } from '../../../test/support/jobs';
import { contractor, operator } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';

const cordon = sharedCordon();
let owner;
// Each test has a town of its own, out of reach of the others.
let site = { lat: 20, lng: -170 };
beforeAll(async () => void (owner = await operator(cordon)));
beforeEach(() => void (site = { lat: 20, lng: site.lng + 5 }));

const living = (km, name, values = {}) =>
  contractor(cordon, { home: { ...site, lat: site.lat + km / KM_PER_DEGREE }, name, ...values });
const terms = (overrides = {}) => posting(cordon, { geo: site, ...overrides });
const post = (overrides?, poster = owner) => poster.post('/jobs', terms(overrides));
const offered = (job, index = 0) =>
  job.roles[index].assignments.map(({ memberName }) => memberName);

test('offers go only to those who are active, eligible, near and within the rate', async () => {
  await living(99, 'At the edge', { hourlyRate: 3000 });
  await living(101, 'Too far');
  await living(1, 'Too dear', { hourlyRate: 3001 });
  await living(1, 'Pending', { status: 'pending_review' });
  await living(1, 'Suspended', { status: 'suspended' });
  await living(1, 'Other license', { licenses: ['driver'] });
  await living(1, 'Unreviewed', { licenses: [{ status: 'submitted', type: 'unarmed' }] });
  await living(1, 'Expiring', { licenses: [{ expiresAt: '2027-03-02', type: 'unarmed' }] });
  await living(1, 'From Texas', { licenses: [{ jurisdiction: 'US-TX', type: 'unarmed' }] });
  await contractor(cordon, { home: null, name: 'No home pin' });

  const local = { jurisdiction: 'US-CA' };
  expect(await owner.post('/match-counts', terms(local))).toEqual({ counts: [1] });
  expect(offered(await post(local))).toEqual(['At the edge']);
});

test('a place on an overlapping job rules someone out, and an offer or a touching one does not', async () => {
  const booked = await living(1, 'Booked');
  await living(2, 'Only offered');
  const first = await post();
  await hire(owner, first.roles[0].id, booked, 1);

  expect(offered(await post({ startAt: plus(first.endAt, -1) }))).toEqual(['Only offered']);
  expect(offered(await post({ startAt: first.endAt }))).toEqual(['Booked', 'Only offered']);
});

test('the order is the nearest 25 km band, then more skills, then nearer', async () => {
  await living(80, 'Sixth', { skills: ['Spanish', 'Crowd control'] });
  await living(26, 'Fifth');
  await living(49, 'Fourth', { skills: ['Spanish', 'Crowd control'] });
  await living(9, 'Third', { skills: ['Spanish', 'Sailing', 'Chess'] });
  await living(8, 'Second', { skills: ['spanish'] });
  await living(24, 'First', { skills: ['SPANISH', 'crowd-control'] });

  const job = await post({ roles: [role({ skills: ['Spanish', 'Crowd control'] })] });

  expect(offered(job)).toEqual(['First', 'Second', 'Third', 'Fourth', 'Fifth', 'Sixth']);
});

test('each role goes to its best ten, at its own rate, and nobody gets two offers', async () => {
  const names = Array.from({ length: 12 }, (_, index) => `Guard ${index + 1}`);
  await Promise.all(names.map((name, index) => living(index * 8 + 2, name)));
  await living(1, 'Dear', { hourlyRate: 9000 });

  const job = await post({ roles: [role(), role({ name: 'Lead', rateCents: 9500 })] });

  expect(offered(job)).toEqual(names.slice(0, 10));
  expect(offered(job, 1)).toEqual(['Dear', ...names.slice(10)]);
});

test('a firm’s own people go first, wherever they live, but only if they are eligible', async () => {
  const firm = await operator(cordon);
  await living(1, 'Stranger');
  expect(offered(await post({ reach: 'trusted_first' }, firm))).toEqual(['Stranger']);
  expect(offered(await post({ reach: 'trusted_only' }, firm))).toEqual([]);

  const own = [
    await living(200, 'Trusted'),
    await contractor(cordon, { home: null, name: 'Trusted, no pin' }),
    await living(1, 'Unlicensed', { licenses: [] }),
  ];
  await cordon.db
    .insertInto('trustedContractors')
    .values(own.map(({ id }) => ({ memberId: id, orgId: firm.orgId })))
    .execute();

  for (const reach of ['trusted_first', 'trusted_only']) {
    expect(offered(await post({ reach }, firm))).toEqual(['Trusted', 'Trusted, no pin']);
  }
});

test('the database finds exactly those whom the eligibility rule accepts', async () => {
  const type = fc.constantFrom(...requirableType.options);
  const jurisdiction = fc.constantFrom(null, 'US', 'US-CA', 'US-C', 'US-TX', 'GB');
  const license = fc.record({
    expiresAt: fc.constantFrom('2027-03-09', '2027-03-10', '2030-01-01'),
    jurisdiction,
    status: fc.constantFrom('verified', 'verified', 'verified', 'submitted', 'rejected', 'expired'),
    type,
  });
  const people = await Promise.all(
    fc
      .sample(fc.array(license, { maxLength: 10 }), { numRuns: 24, seed: 4 })
      .map((licenses, index) => living(index, `Guard ${index}`, { licenses })),
  );
  const midnightAfterTheNinth = '2027-03-10T08:00:00.000Z';
  const needs = fc.record({
    endAt: fc.constantFrom(-1, 0, 1, 30 * HOUR).map((shift) => plus(midnightAfterTheNinth, shift)),
    jurisdiction,
  });
  let matches = 0;

  await fc.assert(
    fc.asyncProperty(needs, fc.uniqueArray(type, { maxLength: 2 }), async (job, requiredTypes) => {
      const { roles } = await post({ ...job, roles: [role({ requiredTypes })], status: 'draft' });
      const { items } = await owner.get(
        `/roles/${roles[0].id}/candidates?lat=${site.lat}&lng=${site.lng}&withinKm=50`,
      );
      const eligible = people.filter(
        ({ credentials }) => judgeEligibility(credentials, requiredTypes, job).ok,
      );
      expect(items.map(({ id }) => id)).toEqual(eligible.map(({ id }) => id));
      matches += requiredTypes.length > 0 ? items.length : 0;
    }),
    { numRuns: 60, seed: 4 },
  );
  expect(matches).toBeGreaterThan(30);
});

test('a hot job’s offer lasts two hours in the inbox, and another’s a day', async () => {
  const guard = await living(1, 'Dana Okafor');
  const [team, hot] = [await post(), await post({ type: 'hot' })];
  const inbox = async () =>
    (await guard.get('/offers')).items.map(({ job, jobId, offerExpiresAt }) => [
      jobId,
      offerExpiresAt,
      job.address,
    ]);
  const teamOffer = [team.id, plus(cordon.clock.now(), 24 * HOUR), null];

  expect(await inbox()).toEqual([[hot.id, plus(cordon.clock.now(), 2 * HOUR), null], teamOffer]);
  cordon.clock.set(plus(cordon.clock.now(), 2 * HOUR));
  expect(await inbox()).toEqual([teamOffer]);

  await guard.patch(`/assignments/${team.roles[0].assignments[0].id}`, { action: 'accept' });
  expect(await inbox()).toEqual([]);
  expect((await guard.get('/places')).items).toMatchObject([
    { address: null, id: team.id, ownAssignment: { status: 'accepted' } },
  ]);
});
