import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { MemberRow } from '../accounts/tables';
import type { Database } from '../database/tables';
import type { JobRow } from '../jobs/tables';

import { holdsSeat, isOnTeam, PLACE_STATUSES } from '@cordon/contract/staffing/assignment';

import { rooms } from './rooms';

type Listener = Pick<MemberRow, 'id' | 'orgId' | 'role' | 'seesAllJobs' | 'status'>;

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
export async function roomsOfMember(db: Database, member: Listener): Promise<string[]> {
  return (await roomsOfMembers(db, [member])).get(member.id) ?? [];
}

/** The same by member id, in at most two queries. One who is not active has no entry. */
export async function roomsOfMembers(
  db: Database,
  members: Listener[],
): Promise<Map<string, string[]>> {
  const active = members.filter(({ status }) => status === 'active');
  const granted = new Map(active.map((member) => [member.id, roomsInOrganization(member)]));

  const contractors = active.filter(({ role }) => role === 'contractor');
  if (contractors.length > 0) {
    const places = await db
      .selectFrom('assignments as place')
      .innerJoin('jobs', 'jobs.id', 'place.jobId')
      .select([
        'memberId',
        'jobId',
        'place.kind',
        'place.source',
        'place.status',
        'jobs.confirmedAt',
      ])
      .where('memberId', 'in', idsOf(contractors))
      .where('place.status', 'in', PLACE_STATUSES)
      .execute();
    places.forEach((place) => granted.get(place.memberId)?.push(...roomsOfPlace(place, place)));
  }

  const viewers = active.filter(
    ({ orgId, role, seesAllJobs }) => orgId && role === 'viewer' && !seesAllJobs,
  );
  if (viewers.length > 0) {
    const given = await db
      .selectFrom('viewerJobs')
      .select(['jobId', 'memberId'])
      .where('memberId', 'in', idsOf(viewers))
      .execute();
    given.forEach(({ jobId, memberId }) => granted.get(memberId)?.push(rooms.jobViewers(jobId)));
  }
  return granted;
}

function roomsInOrganization({ orgId, role, seesAllJobs }: Listener): string[] {
  if (orgId && role === 'operator') {
    return [rooms.operators(orgId)];
  }
  return orgId && seesAllJobs ? [rooms.allJobViewers(orgId)] : [];
}

function idsOf(members: Listener[]): string[] {
  return members.map(({ id }) => id);
}
