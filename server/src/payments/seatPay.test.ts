import { payFor } from '@cordon/contract/money';
import { sum } from '@cordon/contract/payments/quote';
import { HOUR, plus, SECOND } from '@cordon/contract/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { START } from '../../../test/support/testClock';
import { divideSeat, overlaps } from './seatPay';

fc.configureGlobal({ numRuns: 500, seed: 2027 });

const END = plus(START, 8 * HOUR);
const moment = fc
  .integer({ max: 36_000, min: -3600 })
  .map((seconds) => plus(START, seconds * SECOND));
const span = fc.tuple(moment, moment).map((ends) => ({ from: ends.sort()[0], to: ends[1] }));
const corrections = fc
  .array(fc.tuple(fc.constantFrom('0', '1', '2'), span))
  .map((pairs) => new Map(pairs));

const holder = fc.record({
  checkedInAt: fc.option(moment),
  checkedOutAt: fc.option(moment, { freq: 2 }),
  endedAt: fc.option(moment, { freq: 2 }),
  status: fc.constantFrom('released', 'unavailable'),
});

const seats = fc
  .record({
    closedAt: moment,
    guaranteed: fc.boolean(),
    holders: fc.array(holder, { maxLength: 4, minLength: 1 }),
    rateCents: fc.integer({ max: 1_000_000, min: 1 }),
  })
  .map((seat) => ({
    ...seat,
    fundedCents: 8 * seat.rateCents,
    holders: seat.holders.map((one, index) => ({ ...one, endAt: END, id: String(index) })),
    startAt: START,
  }));

test('recorded times stay within the job, and never overlap', () => {
  fc.assert(
    fc.property(seats, (seat) => {
      const worked = divideSeat(seat, new Map()).filter(({ minutes }) => minutes > 0);
      const edges = [START, ...worked.flatMap(({ span }) => [span.from, span.to]), END];
      expect(edges).toEqual([...edges].sort());
    }),
  );
});

test('with no minimum, pay is the minutes at the rate, short of at most the others’ rounding', () => {
  fc.assert(
    fc.property(seats, (seat) => {
      for (const { amountCents, minutes } of divideSeat(
        { ...seat, guaranteed: false },
        new Map(),
      )) {
        expect([0, 1, 2]).toContain(payFor(seat.rateCents, minutes) - amountCents);
      }
    }),
  );
});

test('whatever the corrections, a seat owes no more than it was charged', () => {
  fc.assert(
    fc.property(seats, corrections, (seat, corrected) => {
      const owed = divideSeat(seat, corrected).flatMap((share) => [
        share.amountCents,
        share.withheldCents,
      ]);
      expect(owed.every((cents) => Number.isInteger(cents) && cents >= 0)).toBe(true);
      expect(sum(owed)).toBeLessThanOrEqual(seat.fundedCents);
    }),
  );
});

test('every cent that a correction takes off is withheld, and promised on at most once', () => {
  fc.assert(
    fc.property(seats, corrections, (seat, corrected) => {
      const recorded = divideSeat(seat, new Map());
      for (const [at, share] of divideSeat(seat, corrected).entries()) {
        expect(share.withheldCents).toBe(Math.max(0, recorded[at].amountCents - share.amountCents));
        expect(sum(Object.values(share.heirs))).toBeLessThanOrEqual(share.withheldCents);
      }
    }),
  );
});

test('a corrected time never overlaps a recorded one', () => {
  fc.assert(
    fc.property(seats, span, (seat, correction) => {
      const [first, ...others] = divideSeat(seat, new Map([['0', correction]]));
      expect(others.filter((other) => other.span && overlaps(first.span, other.span))).toEqual([]);
    }),
  );
});
