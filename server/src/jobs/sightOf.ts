import type { MemberRow } from '../accounts/tables';
import type { Database } from '../database/tables';
import type { Team } from '../staffing/team';
import type { JobRow } from './tables';

import { isOnTeam } from '@cordon/contract/staffing/assignment';

/** How much of a job someone may see. */
export type Sight = 'marketplace' | 'organization' | 'team';

/** The job's operators, and the viewers who were given it. */
export async function isInOrganization(
  db: Database,
  member: MemberRow,
  job: JobRow,
): Promise<boolean> {
  if (member.orgId !== job.orgId) {
    return false;
  }
  if (member.role === 'operator') {
    return true;
  }
  if (job.publishedAt === null) {
    return false;
  }
  const given = db
    .selectFrom('viewerJobs')
    .select('jobId')
    .where((where) => where.and({ jobId: job.id, memberId: member.id }));
  return member.seesAllJobs || (await given.executeTakeFirst()) !== undefined;
}

/** Undefined when the job is not the member's to know of. */
export async function sightOf(
  db: Database,
  member: MemberRow,
  { assignments, job }: Team,
): Promise<Sight | undefined> {
  if (await isInOrganization(db, member, job)) {
    return 'organization';
  }
  const own = assignments.filter(({ memberId }) => memberId === member.id);
  if (own.some((assignment) => isOnTeam(assignment, job))) {
    return 'team';
  }
  const listed = member.role !== 'viewer' && job.publishedAt !== null && job.reach === 'everyone';
  return listed || own.length > 0 ? 'marketplace' : undefined;
}
