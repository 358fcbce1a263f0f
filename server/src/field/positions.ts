import type { Position } from '@cordon/contract/field/position';
import type { Database } from '../database/tables';

import { sql } from 'kysely';

/** Each member's newest believable fixes, by the time of the fix and not of its arrival. */
export async function newestFixes(
  db: Database,
  jobId: string,
  memberIds: string[],
  each = 1,
): Promise<Position[]> {
  const { rows } = await sql<Position>`
    select fix.* from unnest(${memberIds}::uuid[]) as member, lateral (
      select member_id, lat, lng, accuracy_m, at from pings
      where member_id = member and job_id = ${jobId} and believable
      order by at desc limit ${each}
    ) as fix`.execute(db);
  return rows;
}
