import { toInstant } from '@cordon/contract/time';

/** A Monday, 09:00 in Los Angeles. */
export const START = '2027-03-01T17:00:00.000Z';

/** Stands still between moves, unless it is `ticking`, as an app in a browser needs. */
export function testClock({ start = START, ticking = false } = {}) {
  let setTo = Date.parse(start);
  let setAt = Date.now();
  return {
    now: () => toInstant(setTo + (ticking ? Date.now() - setAt : 0)),
    set(instant) {
      setTo = Date.parse(instant);
      setAt = Date.now();
    },
  };
}
