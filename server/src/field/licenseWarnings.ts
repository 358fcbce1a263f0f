import type { LicenseWarning } from '@cordon/contract/field/calls';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Instant } from '@cordon/contract/time';
import type { CredentialRow } from '../credentials/tables';
import type { Database } from '../database/tables';

import { credentialName, expiringCredentials } from '@cordon/contract/credentials/expiry';
import { holdsPlace } from '@cordon/contract/staffing/assignment';

/** The place holders' credentials that are about to expire. */
export async function licenseWarnings(
  db: Database,
  assignments: Assignment[],
  now: Instant,
): Promise<({ memberId: string } & LicenseWarning)[]> {
  const holders = new Map(
    assignments
      .filter(holdsPlace)
      .map(({ memberId, memberName }) => [memberId, { held: [] as CredentialRow[], memberName }]),
  );
  const credentials = await db
    .selectFrom('credentials')
    .selectAll()
    .where('memberId', 'in', [...holders.keys()])
    .execute();
  credentials.forEach((credential) => holders.get(credential.memberId)?.held.push(credential));
  return [...holders.values()].flatMap(({ held, memberName }) =>
    expiringCredentials(held, now).map((credential) => ({
      ...credential,
      memberName,
      name: credentialName(credential),
    })),
  );
}
