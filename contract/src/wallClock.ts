import type { Instant } from './time';

import { DateTime } from 'luxon';

import { toInstant } from './time';
import { formatInZone } from './wording';

/** What a clock on the wall in `zone` shows at that instant, as `2027-03-13T22:00`. */
export function toWallClock(instant: Instant, zone: string): string {
  return formatInZone(instant, zone, "yyyy-LL-dd'T'HH:mm");
}

/** A time that comes twice means the first. One that a clock change skips moves past the gap. */
export function fromWallClock(wallClock: string, zone: string): Instant {
  const readings = DateTime.fromISO(wallClock, { zone }).getPossibleOffsets();
  return toInstant(Math.min(...readings.map((reading) => reading.toMillis())));
}

/** The day in `zone` at that instant, as `2027-03-13`. */
export function toCalendarDate(instant: Instant, zone: string): string {
  return formatInZone(instant, zone, 'yyyy-LL-dd');
}
