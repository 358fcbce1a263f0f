import fc from 'fast-check';
import { expect, test } from 'vitest';

import { elapsed, HOUR, MINUTE, plus } from './time';
import { fromWallClock, toWallClock } from './wallClock';

test.each([
  ['2027-03-14T01:59', 'America/Chicago', '2027-03-14T07:59:00.000Z'],
  ['2027-03-14T02:30', 'America/Chicago', '2027-03-14T08:30:00.000Z'],
  ['2027-11-07T01:30', 'America/Chicago', '2027-11-07T06:30:00.000Z'],
  ['2027-06-16T02:00', 'Asia/Kolkata', '2027-06-15T20:30:00.000Z'],
])('%s in %s is %s', (wallClock, zone, instant) => {
  expect(fromWallClock(wallClock, zone)).toBe(instant);
});

test('a wall clock reads back as its instant, or as the first of two that look alike', () => {
  const zones = fc.constantFrom(
    'America/Chicago',
    'Europe/London',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
  );
  const instants = fc
    .nat(365 * 24 * 60)
    .map((minutes) => plus('2027-01-01T00:00Z', minutes * MINUTE));
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const readBack = fromWallClock(toWallClock(instant, zone), zone);
      expect(toWallClock(readBack, zone)).toBe(toWallClock(instant, zone));
      expect([0, HOUR / 2, HOUR]).toContain(elapsed(readBack, instant));
    }),
    { examples: [['2027-11-07T07:30:00.000Z', 'America/Chicago']], seed: 2027 },
  );
});
