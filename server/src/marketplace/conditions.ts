import type { LicenseType, RequirableType } from '@cordon/contract/credentials/licenses';
import type { Geo } from '@cordon/contract/geo';
import type { Instant } from '@cordon/contract/time';
import type { RawBuilder } from 'kysely';
import type { JobRow } from '../jobs/tables';

import { skillKey } from '@cordon/contract/fields';
import { EARTH_RADIUS_KM } from '@cordon/contract/geo';
import { PLACE_STATUSES } from '@cordon/contract/staffing/assignment';
import { TRAVELLING_TYPES } from '@cordon/contract/staffing/eligibility';
import { sql } from 'kysely';

// What searches and matching ask of a row of `directory`.

const PLACES = sql.join(PLACE_STATUSES.map((status) => sql.lit(status)));

export type Condition = RawBuilder<boolean>;
export type Needs = Pick<JobRow, 'endAt' | 'jurisdiction' | 'startAt'>;

// As a subquery it is worked out once, and not for each row.
function onGlobe({ lat, lng }: Geo): RawBuilder<unknown> {
  return sql`(select globe_point(${lat}, ${lng}))`;
}

/** The straight line through the unit sphere, which is what the index measures. */
export function chordTo(point: Geo): RawBuilder<number> {
  return sql`(home <-> ${onGlobe(point)})`;
}

export function chordOf(km: number): number {
  return 2 * Math.sin(Math.min(km / EARTH_RADIUS_KM, Math.PI) / 2);
}

/** Null for a line longer than the sphere is wide, which leads to someone with no home pin. */
export function kmOf(chord: null | number): null | number {
  return chord === null || chord > 2 ? null : 2 * EARTH_RADIUS_KM * Math.asin(chord / 2);
}

export function livesWithin(km: number, point: Geo): Condition {
  const chord = chordOf(km);
  return sql`home <@ cube_enlarge(${onGlobe(point)}, ${chord}, 3)
    and ${chordTo(point)} <= ${chord}`;
}

export function licensedPast(
  instant: Instant,
  type: LicenseType,
  jurisdiction?: null | string,
): Condition {
  const key = jurisdiction ? `${type}:${jurisdiction}` : type;
  // The first test adds nothing but the choice of that license's own index.
  return sql`lapses ? ${sql.lit(type)} and lapses -> ${key}::text > ${String(Date.parse(instant))}::jsonb`;
}

export function eligibleFor(
  requiredTypes: RequirableType[],
  { endAt, jurisdiction }: Needs,
): Condition {
  return allOf(
    requiredTypes.map((type) =>
      licensedPast(endAt, type, TRAVELLING_TYPES.includes(type) ? null : jurisdiction),
    ),
  );
}

/** The offset keeps this a look-up for each person, never a join with everyone booked at that time. */
export function freeFor({ endAt, startAt }: Needs): Condition {
  return sql`not exists (
    select from assignments
    where member_id = directory.id and status in (${PLACES})
      and tstzrange(start_at, end_at) && tstzrange(${startAt}, ${endAt})
    offset 0
  )`;
}

export function skilledIn(skills: string[]): Condition {
  return sql`skill_keys @> ${skills.map(skillKey)}`;
}

export function trustedBy(orgId: null | string): Condition {
  return sql`directory.id in (select member_id from trusted_contractors where org_id = ${orgId})`;
}

export function allOf(conditions: (Condition | false | undefined)[]): Condition {
  return sql`${sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `)}`;
}

export function asksAtMost(rateCents: number): Condition {
  return sql`hourly_rate <= ${rateCents}`;
}
