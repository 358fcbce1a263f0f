import type { Geo } from '@cordon/contract/geo';
import type { Listing } from '@cordon/contract/jobs/job';
import type { License } from '@cordon/contract/staffing/eligibility';
import type { MemberRow } from '../accounts/tables';
import type { Database } from '../database/tables';
import type { JobRow } from './tables';

import { distanceKm } from '@cordon/contract/geo';
import { judgeEligibility } from '@cordon/contract/staffing/eligibility';

import { homeOf } from '../accounts/members';

/** What of the caller shapes how a job reads. Only a contractor has `licenses`. */
export interface Reader {
  home: Geo | null;
  licenses?: License[];
}

export type ListingSource = Omit<Listing, 'distanceKm' | 'geo'> &
  Pick<JobRow, 'gridLat' | 'gridLng' | 'lat' | 'lng'>;

export async function readerOf(db: Database, member: MemberRow): Promise<Reader> {
  const licenses = db
    .selectFrom('credentials')
    .select(['type', 'status', 'jurisdiction', 'lapsesAt'])
    .where('memberId', '=', member.id);
  return {
    home: homeOf(member),
    licenses: member.role === 'contractor' ? await licenses.execute() : undefined,
  };
}

export function presentListing(
  job: ListingSource,
  { home, licenses }: Reader,
  exactSite: boolean,
): Listing {
  const geo = exactSite ? { lat: job.lat, lng: job.lng } : { lat: job.gridLat, lng: job.gridLng };
  // New keys go first: adding one after a leading spread takes V8 seven times as long.
  return {
    distanceKm: home && Math.round(distanceKm(home, geo)),
    geo,
    ...job,
    address: exactSite ? job.address : null,
    roles: job.roles.map((role) => ({
      eligibility: licenses && judgeEligibility(licenses, role.requiredTypes, job),
      ...role,
    })),
  };
}
