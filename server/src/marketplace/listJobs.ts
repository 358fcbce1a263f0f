import type { JobType, Listing } from '@cordon/contract/jobs/job';
import type { JobFilters, JobSearch } from '@cordon/contract/marketplace/calls';
import type { Page } from '@cordon/contract/paging';
import type { Instant } from '@cordon/contract/time';
import type { SelectQueryBuilder } from 'kysely';
import type { MemberRow } from '../accounts/tables';
import type { Database, Tables } from '../database/tables';
import type { Condition } from './conditions';

import { EARTH_RADIUS_KM, KM_PER_DEGREE, toRadians } from '@cordon/contract/geo';
import { jobType } from '@cordon/contract/jobs/job';
import { MAX_JOB_LENGTH } from '@cordon/contract/jobs/posting';
import { MAX_COUNT } from '@cordon/contract/marketplace/calls';
import { latest, plus } from '@cordon/contract/time';
import { fromWallClock } from '@cordon/contract/wallClock';
import { sql } from 'kysely';

import { homeOf } from '../accounts/members';
import { pageByTime } from '../database/paging';
import { presentListing, readerOf } from '../jobs/presentListing';
import { invalidField } from '../Refusal';
import { allOf } from './conditions';

// A firm's drafts, private and confirmed jobs are not kept ready, so their cards are made as needed.
const WITH_UNLISTED = sql<Tables['listings']>`(
  select *, true as shared from listings union all select *, false from listing_source
)`;

export async function listJobs(
  db: Database,
  member: MemberRow,
  search: JobSearch,
  now: Instant,
): Promise<Page<Listing>> {
  const query = matching(db, member, search, now).select('card');
  const [page, reader] = await Promise.all([
    pageByTime(query, { by: ['startAt', 'id'] }, search),
    readerOf(db, member),
  ]);
  return {
    ...page,
    items: page.items.map(({ card }) => presentListing(card, reader, card.orgId === member.orgId)),
  };
}

export function countJobs(
  db: Database,
  member: MemberRow,
  filters: JobFilters,
  now: Instant,
): Promise<Record<JobType, number>> {
  const counts = jobType.options.map((type) => {
    const first = matching(db, member, { ...filters, type }, now).limit(sql.lit(MAX_COUNT));
    return sql<number>`(select count(*) from ${first} as matched)`.as(type);
  });
  return db.selectNoFrom(counts).executeTakeFirstOrThrow();
}

function matching(
  db: Database,
  member: MemberRow,
  { from, license, to, type, withinKm }: { type?: JobType } & JobFilters,
  now: Instant,
): SelectQueryBuilder<Tables, 'listings', object> {
  const instantOf = (dayOrInstant: string, time: string): Instant =>
    dayOrInstant.includes('T')
      ? dayOrInstant
      : fromWallClock(`${dayOrInstant}T${time}`, member.timeZone);
  const runsAfter = latest(now, from ? instantOf(from, '00:00') : null);
  const source = member.orgId ? WITH_UNLISTED : sql<Tables['listings']>`listings`;
  return db
    .selectFrom(source.as('listings'))
    .where(
      allOf([
        member.orgId !== null &&
          sql`(shared or org_id = ${member.orgId} and not listed and finished_at is null)`,
        sql`end_at > ${runsAfter} and start_at > ${plus(runsAfter, -MAX_JOB_LENGTH)}`,
        to !== undefined && sql`start_at <= ${instantOf(to, '23:59:59.999')}`,
        type && sql`type = ${type}`,
        withinKm !== undefined && nearHome(member, withinKm),
        license && sql`licenses ? ${sql.lit(license)}`,
      ]),
    );
}

/** Measures to the snapped site, so that no filter can be used to find the exact one. */
function nearHome(member: MemberRow, km: number): Condition {
  const home = homeOf(member);
  if (!home) {
    throw invalidField('withinKm', 'Drop a home pin on your profile to filter by distance.');
  }
  const { lat, lng } = home;
  const height = km / KM_PER_DEGREE;
  const reach = height / Math.cos(toRadians(Math.min(Math.abs(lat) + height, 90)));
  // A box that would cross the date line or a pole goes all the way round.
  const width = Math.abs(lng) + reach > 180 ? 360 : reach;
  const [sine, cosine] = [Math.sin(toRadians(lat)), Math.cos(toRadians(lat))];
  return sql`grid_lat between ${lat - height} and ${lat + height}
    and grid_lng between ${lng - width} and ${lng + width}
    and sind(grid_lat) * ${sine} + cosd(grid_lat) * ${cosine} * cosd(grid_lng - ${lng})
      >= ${Math.cos(Math.min(km / EARTH_RADIUS_KM, Math.PI))}`;
}
