import type { DirectorySearch } from '@cordon/contract/marketplace/calls';
import type { DirectoryEntry } from '@cordon/contract/marketplace/profile';
import type { Page } from '@cordon/contract/paging';
import type { Instant } from '@cordon/contract/time';
import type { RawBuilder } from 'kysely';
import type { MemberRow } from '../accounts/tables';
import type { Database } from '../database/tables';
import type { Condition } from './conditions';
import type { MarketplaceTables } from './tables';

import { licenseType } from '@cordon/contract/credentials/licenses';
import { id, skillKey } from '@cordon/contract/fields';
import { sql } from 'kysely';

import { readCursor, toPage } from '../database/paging';
import { jobIdOf, readOwnTeam, roleOf } from '../staffing/team';
import {
  allOf,
  asksAtMost,
  chordTo,
  eligibleFor,
  freeFor,
  kmOf,
  licensedPast,
  livesWithin,
  skilledIn,
  trustedBy,
} from './conditions';

const DISTANCE_STEP_KM = 5;
const FEW = sql.lit(500);

type Row = MarketplaceTables['directory'] & { chord: null | number; trusted: boolean };

export async function searchDirectory(
  db: Database,
  operator: MemberRow,
  { cursor, lat, license, limit, lng, maxRate, skill, trusted, withinKm }: DirectorySearch,
  now: Instant,
  narrowedBy: Condition[] = [],
): Promise<Page<DirectoryEntry>> {
  const point = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const order: RawBuilder<unknown> = point ? chordTo(point) : sql`name`;
  // The cursor is only an id: an exact distance in it would give the home pin away.
  const lastId = readCursor(id, cursor);
  const matching = allOf([
    maxRate !== undefined && asksAtMost(maxRate),
    skill !== undefined && (await holdersOf(db, skill)),
    license && licensedPast(now, license),
    ...narrowedBy,
    trusted && trustedBy(operator.orgId),
    point && withinKm !== undefined && livesWithin(withinKm, point),
    lastId !== undefined &&
      sql`(${order}, id) > (select ${order}, id from (
        select id, name, home_point(home_lat, home_lng, id) as home from members where id = ${lastId}
      ) as last)`,
  ]);

  // An index gives the order by distance but cannot break its ties, so the outer query does.
  const { rows } = await sql<Row>`
    select id, name, region, skills, hourly_rate, rating, completed_deployments, lapses,
      ${point ? sql`rank` : sql`null`} as chord, ${trustedBy(operator.orgId)} as trusted
    from (
      select *, ${order} as rank from directory where ${matching}
      order by rank fetch first ${sql.lit(limit + 1)} rows with ties
    ) as directory
    order by rank, id limit ${sql.lit(limit + 1)}`.execute(db);
  const page = toPage(rows, limit, (row) => row.id);
  return { ...page, items: page.items.map((row) => presentEntry(row, now)) };
}

export async function listCandidates(
  db: Database,
  operator: MemberRow,
  roleId: string,
  search: DirectorySearch,
  now: Instant,
): Promise<Page<DirectoryEntry>> {
  const team = await readOwnTeam(db, operator, await jobIdOf(db, 'roles', roleId));
  return searchDirectory(db, operator, search, now, [
    eligibleFor(roleOf(team, roleId).requiredTypes, team.job),
    freeFor(team.job),
  ]);
}

/** The few who have a rare skill are named, since a walk would pass everyone else to find them. */
async function holdersOf(db: Database, skill: string): Promise<Condition> {
  const { rows } = await sql<{ ids: null | string[] }>`
    select array_agg(id) as ids
    from (select id from directory_skills where key = ${skillKey(skill)} order by id limit ${FEW}) as first
    having count(*) < ${FEW}`.execute(db);
  const [few] = rows;
  if (!few) {
    return skilledIn([skill]);
  }
  return few.ids ? sql`id = any(${few.ids})` : sql`false`;
}

function presentEntry(row: Row, now: Instant): DirectoryEntry {
  const time = Date.parse(now);
  const km = kmOf(row.chord);
  const steps = km === null ? null : Math.max(1, Math.ceil(km / DISTANCE_STEP_KM));
  return Object.assign(row, {
    distanceKm: steps && steps * DISTANCE_STEP_KM,
    licenses: licenseType.options.filter((type) => (row.lapses[type] ?? 0) > time),
  });
}
