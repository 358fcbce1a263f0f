import type { Instant } from '@cordon/contract/time';

import { formatInZone } from '@cordon/contract/wording';

export const ROLE_NAMES = { contractor: 'Contractor', operator: 'Operator', viewer: 'Viewer' };

export const STANDING_NAMES = {
  pending_review: 'Pending',
  active: 'Active',
  suspended: 'Suspended',
};

export const STATUS_NAMES = {
  ...STANDING_NAMES,
  submitted: 'Submitted',
  verified: 'Verified',
  rejected: 'Rejected',
  expired: 'Expired',
};

/** With its year, since a member's record runs over many. */
export function formatDated(instant: Instant, { timeZone }: { timeZone: string }): string {
  return formatInZone(instant, timeZone, 'LLL d, yyyy, h:mm a ZZZZ');
}
