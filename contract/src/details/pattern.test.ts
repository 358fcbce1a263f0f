import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY, plus } from '../time';
import { toWallClock } from '../wallClock';
import { patternSchema, planShifts } from './pattern';

const dayOf2027 = (days) => plus('2027-01-01T00:00Z', days * DAY).slice(0, 10);

test('round-the-clock shifts keep their local times and leave no hole, in any month and zone', () => {
  const zones = fc.constantFrom('America/Chicago', 'Europe/Berlin', 'Australia/Lord_Howe');
  const handovers = fc.subarray(['00:00', '06:00', '07:30', '14:00', '22:00'], {
    maxLength: 3,
    minLength: 1,
  });
  fc.assert(
    fc.property(fc.noBias(fc.nat(365)), handovers, zones, (first, times, zone) => {
      const shifts = times.map((start, at) => ({ end: times[at + 1] ?? times[0], start }));
      const pattern = { firstDay: dayOf2027(first), lastDay: dayOf2027(first + 19), shifts };

      const planned = planShifts(patternSchema.parse(pattern), zone);

      const starts = planned.map(({ startAt }) => startAt);
      expect(starts.map((at) => toWallClock(at, zone).slice(11))).toEqual(
        Array(20).fill(times).flat(),
      );
      expect(planned.slice(0, -1).map(({ endAt }) => endAt)).toEqual(starts.slice(1));
    }),
    { examples: [[65, ['06:00', '22:00'], 'America/Chicago']], numRuns: 40, seed: 2027 },
  );
});

test('weekdays are the site’s, by the day on which a shift starts', () => {
  const shifts = [{ end: '04:00', start: '22:00' }];
  const fridays = { firstDay: '2027-03-01', lastDay: '2027-03-14', shifts, weekdays: [5] };
  expect(planShifts(fridays, 'America/Los_Angeles').map(({ startAt }) => startAt)).toEqual([
    '2027-03-06T06:00:00.000Z',
    '2027-03-13T06:00:00.000Z',
  ]);
});
