import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatCents, formatRate, parseDollars, payFor } from './money';

fc.configureGlobal({ numRuns: 500, seed: 2027 });

test('pay is the nearest cent, and half a cent goes up', () => {
  fc.assert(
    fc.property(fc.integer({ max: 1_000_000, min: 1 }), fc.nat(31 * 24 * 60), (rate, minutes) => {
      const sixtiethsOver = payFor(rate, minutes) * 60 - rate * minutes;
      expect(sixtiethsOver).toBeGreaterThan(-30);
      expect(sixtiethsOver).toBeLessThanOrEqual(30);
    }),
    { examples: [[3001, 30]] },
  );
});

test.each([
  ['$45', 4500],
  ['45.5', 4550],
  ['45,50', 4550],
  [' $ 45.05 ', 4505],
  ['45$', 4500],
  ['45.', 4500],
  ['.5', 50],
  ['19.99', 1999],
  ['1,250', 125_000],
  ['４５', 4500],
])('“%s” is %i cents', (typed, cents) => {
  expect(parseDollars(typed)).toBe(cents);
});

test.each(['', '$', '.', '-45', '45.505', '1.250,00', '4 5', '1e3', 'forty'])(
  '“%s” is no amount',
  (typed) => {
    expect(parseDollars(typed)).toBeNull();
  },
);

test('any amount that is shown can be typed back', () => {
  fc.assert(
    fc.property(fc.nat(), (cents) => {
      expect([formatCents(cents), formatRate(cents)].map(parseDollars)).toEqual([cents, cents]);
    }),
  );
});
