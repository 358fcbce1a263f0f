import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { MemberRow } from '../accounts/tables';
import type { Database } from '../database/tables';
import type { JobRow } from '../jobs/tables';

import { holdsSeat, isOnTeam, PLACE_STATUSES } from '@cordon/contract/staffing/assignment';

import { rooms } from './rooms';

export function roomsOfPlace(
  place: Pick<Assignment, 'jobId' | 'kind' | 'source' | 'status'>,
  job: Pick<JobRow, 'confirmedAt'>,
): string[] {
  if (!isOnTeam(place, job)) {
    return [];
  }
  return holdsSeat(place)
    ? [rooms.team(place.jobId), rooms.seats(place.jobId)]
    : [rooms.team(place.jobId)];
}

/** The rooms that a member's places or organization give them. */
export async function roomsOfMember(db: Database, member: MemberRow): Promise<string[]> {
  if (member.status !== 'active') {
    return [];
  }
  if (member.role === 'contractor') {
    const places = await db
      .selectFrom('assignments as place')
      .innerJoin('jobs', 'jobs.id', 'place.jobId')
      .select(['place.jobId', 'place.kind', 'place.source', 'place.status', 'jobs.confirmedAt'])
      .where('place.memberId', '=', member.id)
      .where('place.status', 'in', PLACE_STATUSES)
      .execute();
    return places.flatMap((place) => roomsOfPlace(place, place));
  }
  if (member.orgId === null) {
    return [];
  }
  if (member.role === 'operator') {
    return [rooms.operators(member.orgId)];
  }
  if (member.seesAllJobs) {
    return [rooms.allJobViewers(member.orgId)];
  }
  const given = await db
    .selectFrom('viewerJobs')
    .select('jobId')
    .where('memberId', '=', member.id)
    .execute();
  return given.map(({ jobId }) => rooms.jobViewers(jobId));
}
