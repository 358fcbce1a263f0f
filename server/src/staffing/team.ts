import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';
import type { Database } from '../database/tables';
import type { JobRow, RoleRow } from '../jobs/tables';

import { holdsPlace } from '@cordon/contract/staffing/assignment';

import { found } from '../Refusal';

/**
 * A job with everyone ever offered it. Under the job's lock it is the truth, and each move
 * updates it in place, so later steps of one change see the earlier ones.
 */
export interface Team {
  assignments: Assignment[];
  job: JobRow;
  roles: RoleRow[];
}

export async function readJob(db: Database, jobId: string): Promise<JobRow> {
  return found(await db.selectFrom('jobs').selectAll().where('id', '=', jobId).executeTakeFirst());
}

export async function readTeam(db: Database, jobId: string): Promise<Team> {
  return teamOf(db, await readJob(db, jobId));
}

export async function readOwnTeam(db: Database, operator: MemberRow, jobId: string): Promise<Team> {
  const team = await readTeam(db, jobId);
  return found(team.job.orgId === operator.orgId && team);
}

export async function lockTeam({ db }: Change, jobId: string): Promise<Team> {
  // "No key" lets rows that point at the job, such as an alert, be written meanwhile.
  const job = await db
    .selectFrom('jobs')
    .selectAll()
    .where('id', '=', jobId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return teamOf(db, found(job));
}

export async function lockOwnTeam(
  change: Change,
  operator: MemberRow,
  jobId: string,
): Promise<Team> {
  const team = await lockTeam(change, jobId);
  return found(team.job.orgId === operator.orgId && team);
}

export async function teamOf(db: Database, job: JobRow): Promise<Team> {
  const [team] = await teamsOf(db, [job]);
  return found(team);
}

/** Two queries, however many jobs. A reader that needs only some `statuses` can name them. */
export async function teamsOf(
  db: Database,
  jobs: JobRow[],
  statuses?: readonly Assignment['status'][],
): Promise<Team[]> {
  const teams = new Map(
    jobs.map((job): [string, Team] => [job.id, { assignments: [], job, roles: [] }]),
  );
  if (teams.size === 0) {
    return [];
  }
  const ids = [...teams.keys()];
  const [roles, assignments] = await Promise.all([
    db.selectFrom('roles').selectAll().where('jobId', 'in', ids).orderBy('position').execute(),
    db
      .selectFrom('assignments')
      .innerJoin('members', 'members.id', 'assignments.memberId')
      .selectAll('assignments')
      .select('members.name as memberName')
      .where('jobId', 'in', ids)
      .where((where) => (statuses ? where('assignments.status', 'in', statuses) : where.lit(true)))
      .orderBy('serial')
      .execute(),
  ]);
  roles.forEach((role) => teams.get(role.jobId)?.roles.push(role));
  assignments.forEach((assignment) => teams.get(assignment.jobId)?.assignments.push(assignment));
  return [...teams.values()];
}

export async function jobIdOf(
  db: Database,
  table: 'applications' | 'assignments' | 'charges' | 'payments' | 'roles',
  id: string,
): Promise<string> {
  const row = await db.selectFrom(table).select('jobId').where('id', '=', id).executeTakeFirst();
  return found(row).jobId;
}

export function roleOf({ roles }: Team, roleId: string): RoleRow {
  return found(roles.find(({ id }) => id === roleId));
}

export function assignmentOf({ assignments }: Team, assignmentId: string): Assignment {
  return found(assignments.find(({ id }) => id === assignmentId));
}

export function placeHolders({ assignments }: Team): string[] {
  return assignments.filter(holdsPlace).map(({ memberId }) => memberId);
}

export function assignmentsIn({ assignments }: Team, roleId: string): Assignment[] {
  return assignments.filter((assignment) => assignment.roleId === roleId);
}
