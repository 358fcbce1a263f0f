import type { Geo } from '@cordon/contract/geo';
import type { Instant } from '@cordon/contract/time';

import { MAX_COUNT } from '@cordon/contract/marketplace/calls';
import { elapsed, HOUR } from '@cordon/contract/time';
import { formatWait } from '@cordon/contract/wording';

/** Drops the minutes once there are many hours. */
export function formatBriefly(milliseconds: number): string {
  return formatWait(
    milliseconds > 3 * HOUR ? Math.round(milliseconds / HOUR) * HOUR : milliseconds,
  );
}

export function formatAge(instant: Instant, now: Instant): string {
  return `${formatBriefly(elapsed(instant, now))} ago`;
}

export function formatGeo({ lat, lng }: Geo): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** The server stops counting at a limit, which then shows as "100+". */
export function formatCount(count: number): string {
  return count < MAX_COUNT ? String(count) : `${MAX_COUNT}+`;
}
