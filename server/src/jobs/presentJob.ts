import type { Job, Role } from '@cordon/contract/jobs/job';
import type { MemberRow } from '../accounts/tables';
import type { Database } from '../database/tables';
import type { Team } from '../staffing/team';
import type { Sight } from './sightOf';

import { holdsPlace } from '@cordon/contract/staffing/assignment';
import { backupsInOrder } from '@cordon/contract/staffing/coverage';

import { found } from '../Refusal';
import { openSeats } from '../staffing/rules';
import { assignmentsIn, roleOf } from '../staffing/team';
import { presentListing, readerOf } from './presentListing';
import { sightOf } from './sightOf';

/** The job as this member may see it. */
export async function presentJob(db: Database, member: MemberRow, team: Team): Promise<Job> {
  const [job] = await presentJobs(db, member, [team]);
  return found(job);
}

/** A few queries, however many jobs. Pass `knownSight` where the jobs' own query decided it. */
export async function presentJobs(
  db: Database,
  member: MemberRow,
  teams: Team[],
  knownSight?: Sight,
): Promise<Job[]> {
  if (teams.length === 0) {
    return [];
  }
  const orgIds = teams.map(({ job }) => job.orgId);
  const [reader, firms, applied] = await Promise.all([
    readerOf(db, member),
    db.selectFrom('organizations').select(['id', 'name']).where('id', 'in', orgIds).execute(),
    applicationsOf(db, member, teams),
  ]);
  const firmNames = new Map(firms.map(({ id, name }) => [id, name]));

  const jobs: Job[] = [];
  for (const team of teams) {
    const sight = knownSight ?? found(await sightOf(db, member, team));
    const source = {
      organizationName: found(firmNames.get(team.job.orgId)),
      roles: team.roles,
      ...team.job,
    };
    const listing = presentListing(source, reader, sight !== 'marketplace');
    const own = team.assignments.filter(({ memberId }) => memberId === member.id);
    jobs.push({
      ownAssignment: own.find(holdsPlace) ?? own.at(-1),
      ...listing,
      roles: listing.roles.map((role) => ({
        application: applied.get(role.id),
        ...role,
        ...staffingOf(team, role.id, sight),
      })),
    });
  }
  return jobs;
}

function staffingOf(
  team: Team,
  roleId: string,
  sight: Sight,
): Pick<Role, 'assignments' | 'backupsLeft' | 'gap' | 'seatsLeft' | 'team'> {
  const role = roleOf(team, roleId);
  const assignments = assignmentsIn(team, roleId);
  return {
    backupsLeft: role.backupLimit - backupsInOrder(assignments).length,
    seatsLeft: openSeats(role, assignments).length,
    ...(sight === 'organization' && { assignments, gap: role.lostSeats.length > 0 }),
    ...(sight === 'team' && { team: assignments.filter(holdsPlace) }),
  };
}

async function applicationsOf(
  db: Database,
  member: MemberRow,
  teams: Team[],
): Promise<Map<string, Role['application']>> {
  if (member.role !== 'contractor') {
    return new Map();
  }
  const roleIds = teams.flatMap(({ roles }) => roles.map(({ id }) => id));
  const applications = await db
    .selectFrom('applications')
    .select(['roleId', 'status'])
    .where('memberId', '=', member.id)
    .where('roleId', 'in', roleIds)
    .execute();
  return new Map(applications.map(({ roleId, status }) => [roleId, status]));
}
