import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { MemberRow } from '../accounts/tables';
import type { Database, Tables } from '../database/tables';
import type { Team } from '../staffing/team';
import type { JobRow } from './tables';

import { isOnTeam } from '@cordon/contract/staffing/assignment';

/** How much of a job someone may see. */
export type Sight = 'marketplace' | 'organization' | 'team';

/** The jobs whose organization the member is part of: an operator's all, a viewer's given ones. */
export function overseenBy(
  member: MemberRow,
): (where: ExpressionBuilder<Tables, 'jobs'>) => Expression<SqlBool> {
  return (where) => {
    const firms = where('jobs.orgId', '=', member.orgId);
    if (member.role !== 'viewer') {
      return firms;
    }
    const published = firms.and('jobs.publishedAt', 'is not', null);
    const named = where
      .selectFrom('viewerJobs')
      .select('viewerJobs.jobId')
      .where('viewerJobs.memberId', '=', member.id);
    return member.seesAllJobs ? published : published.and('jobs.id', 'in', named);
  };
}

export async function overseenJob(
  db: Database,
  member: MemberRow,
  jobId: string,
): Promise<JobRow | undefined> {
  return member.orgId === null
    ? undefined
    : db
        .selectFrom('jobs')
        .selectAll()
        .where('id', '=', jobId)
        .where(overseenBy(member))
        .executeTakeFirst();
}

/** Undefined when the job is not the member's to know of. */
export async function sightOf(
  db: Database,
  member: MemberRow,
  { assignments, job }: Team,
): Promise<Sight | undefined> {
  if (member.role === 'viewer') {
    return (await overseenJob(db, member, job.id)) && 'organization';
  }
  if (member.orgId === job.orgId) {
    return 'organization';
  }
  const own = assignments.filter(({ memberId }) => memberId === member.id);
  if (own.some((assignment) => isOnTeam(assignment, job))) {
    return 'team';
  }
  const listed = job.publishedAt !== null && job.reach !== 'trusted_only';
  return listed || own.length > 0 ? 'marketplace' : undefined;
}
