import { expect, test } from 'vitest';

import { formatShift } from './wording';

test.each([
  ['America/Chicago', 'Sat, Mar 13, 10:00 PM CST – 6:00 AM CDT'],
  ['Asia/Kolkata', 'Sun, Mar 14, 9:30 AM – 4:30 PM GMT+5:30'],
  ['Europe/London', 'Sun, Mar 14, 4:00 AM – 11:00 AM GMT'],
])('a shift in %s reads “%s”', (timeZone, words) => {
  const shift = { endAt: '2027-03-14T11:00:00.000Z', startAt: '2027-03-14T04:00:00.000Z' };
  expect(formatShift({ ...shift, timeZone })).toBe(words);
});
