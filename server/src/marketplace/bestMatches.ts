import type { Database } from '../database/tables';
import type { RoleRow } from '../jobs/tables';
import type { Candidate } from '../staffing/sendOffers';
import type { Team } from '../staffing/team';

import { skillKey } from '@cordon/contract/fields';
import { distanceKm } from '@cordon/contract/geo';

import { homeOf } from '../accounts/members';
import { isBookedElsewhere, vet } from '../staffing/vet';

const MATCH_RADIUS_KM = 100;
const BAND_KM = 25;

/** The best who have not yet been offered this job: nearest band, more skills, then nearer. */
export async function bestMatches(
  db: Database,
  { assignments, job }: Team,
  role: RoleRow,
  limit: number,
): Promise<Candidate[]> {
  const contractors = await db
    .selectFrom('members')
    .selectAll()
    .where((where) => where.and({ role: 'contractor', status: 'active' }))
    .where('hourlyRate', '<=', role.rateCents)
    .execute();
  const wanted = new Set(role.skills.map(skillKey));
  const matches = [];
  for (const member of contractors) {
    const home = homeOf(member);
    const km = home ? distanceKm(home, job) : Infinity;
    if (
      km <= MATCH_RADIUS_KM &&
      assignments.every(({ memberId }) => memberId !== member.id) &&
      (await vet(db, member.id, job, role)).ok &&
      !(await isBookedElsewhere(db, member.id, job))
    ) {
      const shared = member.skills.filter((skill) => wanted.has(skillKey(skill))).length;
      matches.push({ ...member, band: Math.floor(km / BAND_KM), km, shared });
    }
  }
  return matches
    .sort((a, b) => a.band - b.band || b.shared - a.shared || a.km - b.km)
    .slice(0, limit);
}
