import type { Alert } from '@cordon/contract/duress/alert';
import type { Geo } from '@cordon/contract/geo';
import type { Instant } from '@cordon/contract/time';

import { counted, formatDistance } from '@cordon/contract/wording';

import { formatAge, formatGeo } from './figures';

/** The alert's own coordinates, or else the sender's last ping. */
export function fixOf({
  accuracyM,
  at,
  fixAt,
  lastPing,
  lat,
  lng,
}: Alert): ({ accuracyM: null | number; at: Instant } & Geo) | null {
  return lat === null || lng === null ? lastPing : { accuracyM, at: fixAt ?? at, lat, lng };
}

export function whereaboutsOf(alert: Alert, now: Instant): string {
  const fix = fixOf(alert);
  if (!fix) {
    return 'No location';
  }
  const accuracy = fix.accuracyM === null ? '' : ` ±${formatDistance(fix.accuracyM)}`;
  return `${formatGeo(fix)}${accuracy}, ${fix === alert.lastPing ? 'last ping' : 'fix'} ${formatAge(fix.at, now)}`;
}

export function receiptsOf({ receivedBy }: Alert, named = 2): string {
  const names = Object.values(receivedBy);
  const others = names.length > named ? ` and ${counted(names.length - named, 'other')}` : '';
  return names.length > 0
    ? `Received by ${names.slice(0, named).join(', ')}${others}`
    : 'No phone has confirmed it yet';
}
