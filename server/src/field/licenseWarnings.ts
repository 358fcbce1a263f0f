import type { LicenseWarning } from '@cordon/contract/field/calls';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Instant } from '@cordon/contract/time';
import type { Database } from '../database/tables';

import { credentialName, expiringCredentials } from '@cordon/contract/credentials/expiry';
import { holdsPlace } from '@cordon/contract/staffing/assignment';

import { credentialsByMember } from '../credentials/credentialsOf';

/** The place holders' credentials that are about to expire. */
export async function licenseWarnings(
  db: Database,
  assignments: Assignment[],
  now: Instant,
): Promise<({ memberId: string } & LicenseWarning)[]> {
  const names = new Map(
    assignments.filter(holdsPlace).map(({ memberId, memberName }) => [memberId, memberName]),
  );
  const heldBy = await credentialsByMember(db, [...names.keys()]);
  return [...names].flatMap(([memberId, memberName]) =>
    expiringCredentials(heldBy(memberId), now).map((credential) => ({
      ...credential,
      memberName,
      name: credentialName(credential),
    })),
  );
}
