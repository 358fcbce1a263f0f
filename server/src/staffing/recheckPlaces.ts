import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';
import type { Team } from './team';

import { holdsPlace, PLACE_STATUSES } from '@cordon/contract/staffing/assignment';

import { credentialsOf } from '../credentials/credentialsOf';
import { losePlace } from './losePlace';
import { isStaffable } from './rules';
import { teamsOf } from './team';
import { judgePlace } from './vet';

export interface HeldPlace {
  place: Assignment;
  team: Team;
}

/** The member must be locked first, so that they gain no place meanwhile. */
export async function lockPlacesOf({ db }: Change, memberId: string): Promise<HeldPlace[]> {
  const jobs = await db
    .selectFrom('jobs')
    .selectAll()
    .where('id', 'in', (query) =>
      query
        .selectFrom('assignments')
        .select('jobId')
        .where('memberId', '=', memberId)
        .where('assignments.status', 'in', PLACE_STATUSES),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const teams = await teamsOf(db, jobs);
  return teams.flatMap((team) =>
    team.assignments
      .filter((place) => place.memberId === memberId && holdsPlace(place))
      .map((place) => ({ place, team })),
  );
}

/** Follows any change to a member's standing or credentials, in the same transaction. */
export async function recheckPlaces(
  change: Change,
  member: MemberRow,
  held: HeldPlace[],
): Promise<void> {
  const credentials = await credentialsOf(change.db, member.id);
  for (const { place, team } of held.filter(({ team }) => isStaffable(team.job, change.now))) {
    if (member.status !== 'active') {
      await losePlace(change, team, place, 'suspended');
    } else if (!judgePlace(credentials, team, place).ok) {
      await losePlace(change, team, place, 'ineligible');
    }
  }
}
