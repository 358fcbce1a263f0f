import type { Job, Role } from '@cordon/contract/jobs/job';
import type { License } from '@cordon/contract/staffing/eligibility';
import type { MemberRow } from '../accounts/tables';
import type { Database } from '../database/tables';
import type { Team } from '../staffing/team';
import type { Sight } from './sightOf';
import type { RoleRow } from './tables';

import { distanceKm } from '@cordon/contract/geo';
import { holdsPlace } from '@cordon/contract/staffing/assignment';
import { judgeEligibility } from '@cordon/contract/staffing/eligibility';

import { homeOf } from '../accounts/members';
import { credentialsOf } from '../credentials/credentialsOf';
import { found } from '../Refusal';
import { openSeats } from '../staffing/rules';
import { assignmentsIn } from '../staffing/team';
import { sightOf } from './sightOf';

/** The job as this member may see it. */
export async function presentJob(db: Database, member: MemberRow, team: Team): Promise<Job> {
  const { job } = team;
  const sight = found(await sightOf(db, member, team));
  const organization = await db
    .selectFrom('organizations')
    .select('name')
    .where('id', '=', job.orgId)
    .executeTakeFirstOrThrow();
  const licenses = member.role === 'contractor' ? await credentialsOf(db, member.id) : undefined;
  const own = team.assignments.filter(({ memberId }) => memberId === member.id);
  const exact = sight !== 'marketplace';
  const geo = exact ? { lat: job.lat, lng: job.lng } : { lat: job.gridLat, lng: job.gridLng };
  const home = homeOf(member);
  return {
    ...job,
    address: exact ? job.address : null,
    distanceKm: home && Math.round(distanceKm(home, geo)),
    geo,
    organizationName: organization.name,
    ownAssignment: own.find(holdsPlace) ?? own.at(-1),
    roles: team.roles.map((role) => presentRole(team, role, sight, licenses)),
  };
}

function presentRole(team: Team, role: RoleRow, sight: Sight, licenses?: License[]): Role {
  const assignments = assignmentsIn(team, role.id);
  return {
    ...role,
    eligibility: licenses && judgeEligibility(licenses, role.requiredTypes, team.job),
    seatsLeft: openSeats(role, assignments).length,
    ...(sight === 'organization' && { assignments, gap: role.lostSeats.length > 0 }),
    ...(sight === 'team' && { team: assignments.filter(holdsPlace) }),
  };
}
