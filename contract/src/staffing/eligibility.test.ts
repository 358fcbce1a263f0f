import fc from 'fast-check';
import { expect, test } from 'vitest';

import { plus } from '../time';
import { judgeEligibility } from './eligibility';

const endAt = '2027-06-17T07:00:00.000Z';
const GOOD = { jurisdiction: 'US-CA', lapsesAt: plus(endAt, 1), status: 'verified', type: 'armed' };

test.each([
  [{}, 'US-CA', undefined],
  [{}, 'US', undefined],
  [{ jurisdiction: null }, null, undefined],
  [{ type: 'driver' }, 'GB', undefined],
  [{ jurisdiction: null, type: 'first_aid' }, 'GB', undefined],
  [{}, 'US-TX', 'wrong_jurisdiction'],
  [{}, 'US-C', 'wrong_jurisdiction'],
  [{ jurisdiction: 'US' }, 'US-CA', 'wrong_jurisdiction'],
  [{ jurisdiction: null }, 'US', 'wrong_jurisdiction'],
  [{ lapsesAt: endAt }, null, 'expires_before_job_end'],
  [{ status: 'submitted' }, null, 'not_verified'],
  [{ status: 'rejected' }, null, 'missing'],
])('a license with %j, for a job in %s, falls short by: %s', (difference, jurisdiction, code) => {
  const license = { ...GOOD, ...difference };
  const verdict = judgeEligibility([license], [license.type], { endAt, jurisdiction });
  expect(verdict).toMatchObject({ code, ok: !code });
});

test('each required type must be met by one license alone, so two halves make no whole', () => {
  const types = ['armed', 'unarmed', 'driver'];
  const license = fc.record({
    jurisdiction: fc.constantFrom('US-CA', 'US-TX', null),
    lapsesAt: fc.constantFrom(GOOD.lapsesAt, endAt),
    status: fc.constantFrom('verified', 'verified', 'submitted', 'rejected', 'expired'),
    type: fc.constantFrom(...types),
  });
  const counts = ({ jurisdiction, lapsesAt, status, type }) =>
    status === 'verified' && lapsesAt !== endAt && (type === 'driver' || jurisdiction === 'US-CA');

  fc.assert(
    fc.property(fc.array(license), fc.subarray(types), (held, required) => {
      const met = held.filter(counts).map(({ type }) => type);
      const { message, ok } = judgeEligibility(held, required, { endAt, jurisdiction: 'US-CA' });
      expect(ok).toBe(required.every((type) => met.includes(type)));
      expect(message === undefined).toBe(ok);
    }),
    { numRuns: 1000, seed: 2027 },
  );
});
