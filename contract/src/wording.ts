import type { Instant } from './time';

import { DateTime } from 'luxon';

import { DAY, elapsed, HOUR, MINUTE, SECOND } from './time';

export interface Shift {
  endAt: Instant;
  startAt: Instant;
  timeZone: string;
}

const LOCALE = 'en-US';
const numbers = new Intl.NumberFormat(LOCALE);
const zoneNames = new Map<string, string>();

/** `pattern` takes Luxon's tokens. */
export function formatInZone(instant: Instant, zone: string, pattern: string): string {
  const time = DateTime.fromISO(instant, { locale: LOCALE, zone });
  return time.toFormat(pattern.replace('ZZZZ', () => `'${zoneNameAt(time)}'`));
}

// Luxon builds a new formatter for each name, which takes longer than all the rest together.
function zoneNameAt(time: DateTime): string {
  const key = `${time.zoneName} ${time.year} ${time.offset}`;
  const name = zoneNames.get(key) ?? time.offsetNameShort ?? '';
  zoneNames.set(key, name);
  // Hermes on iOS cuts a zone's name at its punctuation, which would show "GMT+1" as "GMT".
  return time.offset !== 0 && name.startsWith('GMT') ? time.toFormat("'GMT'Z") : name;
}

/** "Fri, Jan 8, 9:00 PM PST" */
export function formatMoment(instant: Instant, zone: string): string {
  return formatInZone(instant, zone, 'ccc, LLL d, h:mm a ZZZZ');
}

/** "6:52 PM" */
export function formatClock(instant: Instant, zone: string): string {
  return formatInZone(instant, zone, 'h:mm a');
}

/** "Fri, Jan 8, 9:00 PM – 5:00 AM PST", naming both zones across a clock change. */
export function formatShift({ endAt, startAt, timeZone }: Shift): string {
  const sameOffset = formatInZone(startAt, timeZone, 'ZZ') === formatInZone(endAt, timeZone, 'ZZ');
  const start = sameOffset
    ? formatInZone(startAt, timeZone, 'ccc, LLL d, h:mm a')
    : formatMoment(startAt, timeZone);
  const end =
    elapsed(startAt, endAt) < DAY
      ? formatInZone(endAt, timeZone, 'h:mm a ZZZZ')
      : formatMoment(endAt, timeZone);
  return `${start} – ${end}`;
}

/** "Jun 16, 2027" from a calendar date, the same in every zone. */
export function formatCalendarDate(date: string): string {
  return formatInZone(date, 'utc', 'LLL d, yyyy');
}

/** "14 s", "48 min", "6 h 20 min" */
export function formatDuration(milliseconds: number): string {
  if (milliseconds < MINUTE) {
    return `${Math.max(0, Math.floor(milliseconds / SECOND))} s`;
  }
  const hours = Math.floor(milliseconds / HOUR);
  const minutes = Math.floor((milliseconds % HOUR) / MINUTE);
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** Like `formatDuration`, but in days once hours stop being useful. */
export function formatWait(milliseconds: number): string {
  return milliseconds < 2 * DAY
    ? formatDuration(milliseconds)
    : counted(Math.floor(milliseconds / DAY), 'day');
}

export function formatNumber(value: number): string {
  return numbers.format(value);
}

export function counted(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "14 m", or "2.4 km" */
export function formatDistance(meters: number): string {
  return meters < 1000
    ? `${Math.round(meters)} m`
    : `${formatNumber(Math.round(meters / 100) / 10)} km`;
}
