import type { License } from '../staffing/eligibility';
import type { Instant } from '../time';
import type { Credential } from './credential';

import { DateTime } from 'luxon';

import { DAY, elapsed, toInstant } from '../time';
import { counted } from '../wording';
import { licenseNames } from './licenses';

export const EXPIRY_WARNING = 30 * DAY;

type Named = Pick<Credential, 'otherLabel' | 'type'>;

export function credentialName({ otherLabel, type }: Named): string {
  return otherLabel ?? licenseNames[type];
}

/** A license is good through its last day, in its holder's zone. */
export function lapseOf(expiresAt: string, zone: string): Instant {
  return toInstant(
    DateTime.fromISO(expiresAt, { zone }).plus({ days: 1 }).startOf('day').toMillis(),
  );
}

/** Verified credentials near their end, for which no verified renewal stands ready. */
export function expiringCredentials<Held extends License & Named>(
  held: Held[],
  now: Instant,
): Held[] {
  const verified = held.filter(({ status }) => status === 'verified');
  return verified.filter(
    (credential) =>
      elapsed(now, credential.lapsesAt) <= EXPIRY_WARNING &&
      !verified.some((other) => renews(other, credential)),
  );
}

export function renews(newer: License & Named, older: License & Named): boolean {
  return (
    newer.type === older.type &&
    newer.otherLabel?.toLowerCase() === older.otherLabel?.toLowerCase() &&
    (older.jurisdiction === null || newer.jurisdiction === older.jurisdiction) &&
    newer.lapsesAt > older.lapsesAt
  );
}

/** "expires in 19 days", or "expires today" */
export function expiryPhrase(lapsesAt: Instant, now: Instant): string {
  const days = Math.ceil(elapsed(now, lapsesAt) / DAY) - 1;
  return days > 0 ? `expires in ${counted(days, 'day')}` : 'expires today';
}
