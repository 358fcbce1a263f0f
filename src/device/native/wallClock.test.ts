import { expect, test } from '@jest/globals';

import { instantShowing, wallClockOf } from './wallClock';

test.each([
  ['date', '2028-02-29', '2028-02-29T12:00:00.000Z'],
  ['time', '00:05', '2000-01-01T00:05:00.000Z'],
  ['datetime', '2027-12-31T23:59', '2027-12-31T23:59:00.000Z'],
  // A phone in Los Angeles has no such time, and a site in Phoenix does.
  ['datetime', '2027-03-14T02:30', '2027-03-14T02:30:00.000Z'],
] as const)('the %s %s reaches the picker and comes back unchanged', (mode, wallClock, iso) => {
  const instant = instantShowing(wallClock, mode);
  expect(instant.toISOString()).toBe(iso);
  expect(wallClockOf(instant, mode)).toBe(wallClock);
});
