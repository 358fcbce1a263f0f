/** A moment as UTC ISO 8601 with milliseconds. In this one form, text order is time order. */
export type Instant = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function toInstant(time: Date | number | string): Instant {
  return new Date(time).toISOString();
}

export function plus(instant: Instant, milliseconds: number): Instant {
  return toInstant(Date.parse(instant) + milliseconds);
}

export function elapsed(from: Instant, to: Instant): number {
  return Date.parse(to) - Date.parse(from);
}

export function earliest(first: Instant, ...others: (Instant | null)[]): Instant {
  return others.reduce<Instant>((best, other) => (other && other < best ? other : best), first);
}

export function latest(first: Instant, ...others: (Instant | null)[]): Instant {
  return others.reduce<Instant>((best, other) => (other && other > best ? other : best), first);
}
