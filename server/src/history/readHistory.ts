import type { DeploymentRecord, HistoryTotals } from '@cordon/contract/history/calls';
import type { Page, PageQuery } from '@cordon/contract/paging';
import type { RawBuilder, SelectQueryBuilder } from 'kysely';
import type { MemberRow } from '../accounts/tables';
import type { Database, Tables } from '../database/tables';

import { sql } from 'kysely';

import { pageByTime } from '../database/paging';

type Records = SelectQueryBuilder<
  Tables,
  'deploymentRecords' | 'jobs' | 'members' | 'organizations',
  DeploymentRecord
>;

/** A contractor's own records, or all those of an operator's organization. */
function belongsTo({ id, orgId }: MemberRow): RawBuilder<boolean> {
  return orgId ? sql`deployment_records.org_id = ${orgId}` : sql`member_id = ${id}`;
}

export function recordsOf(db: Database, member: MemberRow): Records {
  return db
    .selectFrom('deploymentRecords')
    .innerJoin('jobs', 'jobs.id', 'deploymentRecords.jobId')
    .innerJoin('members', 'members.id', 'deploymentRecords.memberId')
    .innerJoin('organizations', 'organizations.id', 'jobs.orgId')
    .selectAll('deploymentRecords')
    .select(['jobs.title as jobTitle', 'city', 'endAt', 'jobs.timeZone'])
    .select(['members.name as memberName', 'organizations.name as organizationName'])
    .where(belongsTo(member));
}

export function listHistory(
  db: Database,
  member: MemberRow,
  { jobId, ...paging }: { jobId?: string } & PageQuery,
): Promise<Page<DeploymentRecord>> {
  const records = recordsOf(db, member).where((where) => where.and({ jobId }));
  return pageByTime(
    records,
    { by: ['deploymentRecords.startAt', 'deploymentRecords.id'], newestFirst: true },
    paging,
  );
}

export function readHistoryTotals(db: Database, member: MemberRow): Promise<HistoryTotals> {
  return db
    .selectFrom('deploymentRecords')
    .where(belongsTo(member))
    .select([
      sql<number>`count(distinct job_id)`.as('deployments'),
      sql<number>`coalesce(sum(minutes), 0)`.as('minutes'),
      sql<null | number>`round(avg(rating), 1)::float8`.as('rating'),
    ])
    .executeTakeFirstOrThrow();
}
