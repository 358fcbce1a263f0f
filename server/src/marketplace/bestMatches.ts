import type { MatchTerms } from '@cordon/contract/marketplace/calls';
import type { RawBuilder } from 'kysely';
import type { Database } from '../database/tables';
import type { JobRow, RoleRow } from '../jobs/tables';
import type { Candidate } from '../staffing/sendOffers';
import type { Condition, Needs } from './conditions';

import { skillKey } from '@cordon/contract/fields';
import { MAX_COUNT } from '@cordon/contract/marketplace/calls';
import { sql } from 'kysely';

import { roleTermsOf } from '../jobs/terms';
import { invalidField } from '../Refusal';
import {
  allOf,
  asksAtMost,
  chordOf,
  chordTo,
  eligibleFor,
  freeFor,
  livesWithin,
  skilledIn,
  trustedBy,
} from './conditions';

const MATCH_RADIUS_KM = 100;
const BAND_KM = 25;
const BAND_EDGES = Array.from({ length: MATCH_RADIUS_KM / BAND_KM }, (_, band) =>
  chordOf(band * BAND_KM),
);

/**
 * The best who have not yet been offered this job: nearest band, more skills, then nearer.
 * A firm's trusted people, like its picks, are spared the distance and rate conditions.
 */
export async function bestMatches(
  db: Database,
  { job }: { job: Needs & Pick<JobRow, 'id' | 'lat' | 'lng' | 'orgId' | 'reach'> },
  role: Pick<RoleRow, 'rateCents' | 'requiredTypes' | 'skills'>,
  limit: number,
): Promise<Candidate[]> {
  const { rateCents, requiredTypes, skills } = role;
  const matches: Candidate[] = [];

  /** Calendars cost most to check, so that is done last, and only until enough have passed. */
  async function addBest(conditions: Condition[], ...ranks: RawBuilder<unknown>[]): Promise<void> {
    const wanted = limit - matches.length;
    if (wanted === 0) {
      return;
    }
    const rank =
      ranks.length > 0 ? sql`array[${sql.join([...ranks, chordTo(job)])}]` : chordTo(job);
    const { rows } = await sql<Candidate>`
      select id, name from (
        select * from (
          select id, name, ${rank} as rank from directory
          where ${allOf([...conditions, eligibleFor(requiredTypes, job)])} order by rank offset 0
        ) as directory
        where id not in (select member_id from assignments where job_id = ${job.id} and not superseded)
          and ${freeFor(job)}
        order by rank fetch first ${sql.lit(wanted)} rows with ties
      ) as best order by rank, id`.execute(db);
    matches.push(...rows.slice(0, wanted));
  }

  const lacks = skills.map((skill) => sql`(${skillKey(skill)} <> all(skill_keys))::int`);
  const skillsLacking = sql.join([sql`0`, ...lacks], sql` + `);
  if (job.reach !== 'everyone') {
    await addBest([trustedBy(job.orgId)], skillsLacking);
    if (matches.length > 0 || job.reach === 'trusted_only') {
      return matches;
    }
  }
  const inReach = [asksAtMost(rateCents), livesWithin(MATCH_RADIUS_KM, job)];
  if (skills.length === 0) {
    // With no skills to weigh, bands change nothing, and one walk outwards does it.
    await addBest(inReach);
    return matches;
  }
  // Each step reads more people than the last, and in a city the first or the second is enough.
  const inFirstBand = [asksAtMost(rateCents), livesWithin(BAND_KM, job)];
  const band = sql`width_bucket(${chordTo(job)}, ${BAND_EDGES}::float8[])`;
  await addBest([skilledIn(skills), ...inFirstBand]);
  await addBest([...inFirstBand, sql`not ${skilledIn(skills)}`], skillsLacking);
  await addBest([...inReach, sql`${chordTo(job)} > ${chordOf(BAND_KM)}`], band, skillsLacking);
  return matches;
}

export async function countMatches(
  db: Database,
  orgId: string,
  terms: MatchTerms,
): Promise<number[]> {
  if (terms.endAt <= terms.startAt) {
    throw invalidField('endAt', 'The end must be after the start.');
  }
  const needs = { ...terms, jurisdiction: terms.jurisdiction ?? null };
  const counts = roleTermsOf(terms).map(({ rateCents, requiredTypes }) => {
    const pool =
      terms.reach === 'trusted_only'
        ? [trustedBy(orgId)]
        : [livesWithin(MATCH_RADIUS_KM, terms.geo), asksAtMost(rateCents)];
    const matching = allOf([...pool, eligibleFor(requiredTypes, needs), freeFor(needs)]);
    return sql`(select count(*)::int from (select from directory where ${matching} limit ${MAX_COUNT}) as matched)`;
  });
  const row = await db
    .selectNoFrom(sql<number[]>`array[${sql.join(counts)}]`.as('counts'))
    .executeTakeFirstOrThrow();
  return row.counts;
}
