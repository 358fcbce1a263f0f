import type { JobType, Listing } from '@cordon/contract/jobs/job';
import type { JobFilters, JobSearch } from '@cordon/contract/marketplace/calls';
import type { Page } from '@cordon/contract/paging';
import type { Instant } from '@cordon/contract/time';
import type { MemberRow } from '../accounts/tables';
import type { Database } from '../database/tables';
import type { Condition } from './conditions';

import { EARTH_RADIUS_KM, KM_PER_DEGREE } from '@cordon/contract/geo';
import { jobType } from '@cordon/contract/jobs/job';
import { MAX_COUNT } from '@cordon/contract/marketplace/calls';
import { latest } from '@cordon/contract/time';
import { fromWallClock } from '@cordon/contract/wallClock';
import { sql } from 'kysely';

import { homeOf } from '../accounts/members';
import { pageByTime } from '../database/paging';
import { presentListing, readerOf } from '../jobs/presentListing';
import { invalidField } from '../Refusal';
import { allOf } from './conditions';

const ROLES = sql<Listing['roles']>`(
  select json_agg(json_build_object(
    'id', id, 'jobId', job_id, 'name', name, 'detailType', detail_type, 'count', count,
    'requiredTypes', required_types, 'skills', skills, 'rateCents', rate_cents
  ) order by position) from roles where job_id = jobs.id
)`;

export async function listJobs(
  db: Database,
  member: MemberRow,
  search: JobSearch,
  now: Instant,
): Promise<Page<Listing>> {
  const query = db
    .selectFrom('jobs')
    .selectAll()
    .select([
      ROLES.as('roles'),
      sql<string>`(select name from organizations where id = org_id)`.as('organizationName'),
    ])
    .where(matching(member, search, now));
  const [page, reader] = await Promise.all([
    pageByTime(query, { by: ['startAt', 'id'] }, search),
    readerOf(db, member),
  ]);
  return {
    ...page,
    items: page.items.map((job) => presentListing(job, reader, job.orgId === member.orgId)),
  };
}

export function countJobs(
  db: Database,
  member: MemberRow,
  filters: JobFilters,
  now: Instant,
): Promise<Record<JobType, number>> {
  const counts = jobType.options.map((type) =>
    sql<number>`(select count(*) from (
      select from jobs where ${matching(member, { ...filters, type }, now)} limit ${MAX_COUNT}
    ) as matched)`.as(type),
  );
  return db.selectNoFrom(counts).executeTakeFirstOrThrow();
}

function matching(
  member: MemberRow,
  { from, license, to, type, withinKm }: { type?: JobType } & JobFilters,
  now: Instant,
): Condition {
  const instantOf = (dayOrInstant: string, time: string): Instant =>
    dayOrInstant.includes('T')
      ? dayOrInstant
      : fromWallClock(`${dayOrInstant}T${time}`, member.timeZone);
  const listed: Condition = sql`status = 'open' and reach <> 'trusted_only'`;
  return allOf([
    member.orgId ? sql`(${listed} or org_id = ${member.orgId} and finished_at is null)` : listed,
    sql`end_at > ${latest(now, from ? instantOf(from, '00:00') : null)}`,
    to !== undefined && sql`start_at <= ${instantOf(to, '23:59:59.999')}`,
    type && sql`type = ${type}`,
    withinKm !== undefined && nearHome(member, withinKm),
    license &&
      sql`exists (select from roles where job_id = jobs.id and ${license} = any(required_types))`,
  ]);
}

/** Measures to the snapped site, so that no filter can be used to find the exact one. */
function nearHome(member: MemberRow, km: number): Condition {
  const home = homeOf(member);
  if (!home) {
    throw invalidField('withinKm', 'Drop a home pin on your profile to filter by distance.');
  }
  const degrees = km / KM_PER_DEGREE;
  return sql`grid_lat between ${home.lat - degrees} and ${home.lat + degrees}
    and sind(grid_lat) * sind(${home.lat}) + cosd(grid_lat) * cosd(${home.lat}) * cosd(grid_lng - ${home.lng})
      >= ${Math.cos(Math.min(km / EARTH_RADIUS_KM, Math.PI))}`;
}
