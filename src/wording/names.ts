import type { MemberRole } from '@cordon/contract/accounts/member';
import type { RequirableType } from '@cordon/contract/credentials/licenses';

import { licenseNames, requirableType } from '@cordon/contract/credentials/licenses';

export const ROLE_NAMES: Record<MemberRole, string> = {
  contractor: 'Contractor',
  operator: 'Operator',
  viewer: 'Viewer',
};

export const DISTANCE_LABELS = Object.fromEntries(
  [10, 25, 50, 100, 250].map((km) => [km, `Within ${km} km`]),
);

export const REQUIRABLE_NAMES = Object.fromEntries(
  requirableType.options.map((type) => [type, licenseNames[type]]),
) as Record<RequirableType, string>;
