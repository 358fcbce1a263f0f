import type { LicenseProof } from '@cordon/contract/audit/licenseProof';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Eligibility, LicenseTerms } from '@cordon/contract/staffing/eligibility';
import type { CredentialRow } from '../credentials/tables';
import type { Database } from '../database/tables';
import type { JobRow, RoleRow } from '../jobs/tables';
import type { Team } from './team';

import { licenseProofSchema } from '@cordon/contract/audit/licenseProof';
import { holdsPlace, PLACE_STATUSES } from '@cordon/contract/staffing/assignment';
import { judgeEligibility, qualifyingLicense } from '@cordon/contract/staffing/eligibility';

import { credentialsByMember, credentialsOf } from '../credentials/credentialsOf';
import { Refusal } from '../Refusal';
import { placeHolders, roleOf } from './team';

interface Vetting extends Eligibility {
  /** Which credentials satisfy the role, as they stand now, for the trail. */
  credentials: LicenseProof[];
}

export async function vetPlace(db: Database, team: Team, place: Assignment): Promise<Vetting> {
  return judgePlace(await credentialsOf(db, place.memberId), team, place);
}

/** A place is judged against the end that its holder agreed to. */
export function judgePlace(held: CredentialRow[], team: Team, place: Assignment): Vetting {
  return judge(held, { ...team.job, endAt: place.endAt }, roleOf(team, place.roleId));
}

export async function vet(
  db: Database,
  memberId: string,
  job: LicenseTerms,
  role: RoleRow,
): Promise<Vetting> {
  return judge(await credentialsOf(db, memberId), job, role);
}

function judge(held: CredentialRow[], job: LicenseTerms, { requiredTypes }: RoleRow): Vetting {
  return {
    ...judgeEligibility(held, requiredTypes, job),
    credentials: requiredTypes
      .flatMap((type) => qualifyingLicense(held, type, job) ?? [])
      .map((credential) => licenseProofSchema.parse(credential)),
  };
}

export async function requireEligible(...subject: Parameters<typeof vet>): Promise<LicenseProof[]> {
  const { credentials, message, ok } = await vet(...subject);
  if (!ok) {
    throw new Refusal('not_eligible', message);
  }
  return credentials;
}

/** Each credential change already judges its holder's places. This is the last look before money moves. */
export async function requireTeamEligible(db: Database, team: Team): Promise<void> {
  const heldBy = await credentialsByMember(db, placeHolders(team));
  for (const place of team.assignments.filter(holdsPlace)) {
    const { message, ok } = judgePlace(heldBy(place.memberId), team, place);
    if (!ok) {
      throw new Refusal('not_eligible', `${place.memberName} is not eligible. ${message}.`);
    }
  }
}

/** Why the member cannot serve in the role until the job's end, if anything stops them. */
export async function obstacleTo(
  db: Database,
  team: Team,
  { memberId, roleId }: Pick<Assignment, 'memberId' | 'roleId'>,
): Promise<Refusal | undefined> {
  const member = await db
    .selectFrom('members')
    .select('name')
    .where((where) => where.and({ id: memberId, role: 'contractor', status: 'active' }))
    .executeTakeFirst();
  if (!member) {
    return new Refusal('not_eligible', 'Only a verified contractor can hold a place.');
  }
  const { message, ok } = await vet(db, memberId, team.job, roleOf(team, roleId));
  if (!ok) {
    return new Refusal('not_eligible', message);
  }
  return (await isBookedElsewhere(db, memberId, team.job))
    ? new Refusal('overlap', `${member.name} is booked on another job at this time.`)
    : undefined;
}

/** Intervals are half-open: a shift may begin as another ends. */
export async function isBookedElsewhere(
  db: Database,
  memberId: string,
  job: Pick<JobRow, 'endAt' | 'id' | 'startAt'>,
): Promise<boolean> {
  const clash = await db
    .selectFrom('assignments')
    .select('id')
    .where('memberId', '=', memberId)
    .where('jobId', '<>', job.id)
    .where('status', 'in', PLACE_STATUSES)
    .where('startAt', '<', job.endAt)
    .where('endAt', '>', job.startAt)
    .executeTakeFirst();
  return clash !== undefined;
}
