import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../database/tables';
import type { JobKey } from '../live/rooms';

import { PLACE_STATUSES } from '@cordon/contract/staffing/assignment';

import { operatorsOf } from '../notifications/notify';

/** `isOnTeam` as a query, for looking across jobs. */
export function teamPlaces(
  db: Database,
): SelectQueryBuilder<Tables, 'assignments' | 'jobs', object> {
  return db
    .selectFrom('assignments')
    .innerJoin('jobs', 'jobs.id', 'assignments.jobId')
    .where('assignments.status', 'in', PLACE_STATUSES)
    .where((where) => where('source', '=', 'picked').or('confirmedAt', 'is not', null));
}

export async function teamAndOperators(
  db: Database,
  job: JobKey,
): Promise<{ operators: string[]; team: string[] }> {
  const places = await teamPlaces(db).select('memberId').where('jobId', '=', job.id).execute();
  return {
    operators: await operatorsOf(db, job.orgId),
    team: places.map(({ memberId }) => memberId),
  };
}
