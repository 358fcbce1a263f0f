import type { MatchTerms } from '@cordon/contract/marketplace/calls';
import type { Database } from '../database/tables';
import type { RoleRow } from '../jobs/tables';
import type { Candidate } from '../staffing/sendOffers';
import type { Team } from '../staffing/team';
import type { Condition } from './conditions';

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
  eligibleAndFree,
  livesWithin,
  trustedBy,
} from './conditions';

const MATCH_RADIUS_KM = 100;
const BAND_KM = 25;

/**
 * The best who have not yet been offered this job: nearest band, more skills, then nearer.
 * A firm's trusted people, like its picks, are spared the distance and rate conditions.
 */
export async function bestMatches(
  db: Database,
  { job }: Team,
  role: RoleRow,
  limit: number,
): Promise<Candidate[]> {
  const skillsShared = role.skills.map((skill) => sql`(${skillKey(skill)} = any(skill_keys))::int`);

  function bestAmong(conditions: Condition[], count: number): Promise<Candidate[]> {
    return db
      .selectFrom('directory')
      .select(['id', 'name'])
      .where(allOf([...conditions, ...eligibleAndFree(role.requiredTypes, job)]))
      .where(
        sql<boolean>`id not in (select member_id from assignments where job_id = ${job.id} and not superseded)`,
      )
      .$if(skillsShared.length > 0, (query) =>
        query.orderBy(sql.join(skillsShared, sql` + `), 'desc'),
      )
      .orderBy(chordTo(job))
      .limit(count)
      .execute();
  }

  const matches = job.reach === 'everyone' ? [] : await bestAmong([trustedBy(job.orgId)], limit);
  if (matches.length > 0 || job.reach === 'trusted_only') {
    return matches;
  }
  // With no skills to weigh, bands change nothing, and one walk outwards does it.
  const step = skillsShared.length > 0 ? BAND_KM : MATCH_RADIUS_KM;
  for (let km = step; km <= MATCH_RADIUS_KM && matches.length < limit; km += step) {
    const band = [livesWithin(km, job), asksAtMost(role.rateCents)];
    if (km > step) {
      band.push(sql`${chordTo(job)} > ${chordOf(km - step)}`);
    }
    matches.push(...(await bestAmong(band, limit - matches.length)));
  }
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
    const matching = allOf([...pool, ...eligibleAndFree(requiredTypes, needs)]);
    return sql`(select count(*)::int from (select from directory where ${matching} limit ${MAX_COUNT}) as matched)`;
  });
  const row = await db
    .selectNoFrom(sql<number[]>`array[${sql.join(counts)}]`.as('counts'))
    .executeTakeFirstOrThrow();
  return row.counts;
}
