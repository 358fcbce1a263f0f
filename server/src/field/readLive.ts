import type { LiveView } from '@cordon/contract/field/calls';
import type { MemberRow } from '../accounts/tables';
import type { Database } from '../database/tables';

import { alertsFor } from '../duress/alerts';
import { overseenJob } from '../jobs/sightOf';
import { found } from '../Refusal';
import { newestFixes } from './positions';

export async function readLive(db: Database, member: MemberRow, jobId: string): Promise<LiveView> {
  const seats = await db
    .selectFrom('assignments')
    .select('memberId')
    .where((where) => where.and({ endedAt: null, jobId }))
    .where('seat', 'is not', null)
    .execute();
  const holders = seats.map(({ memberId }) => memberId);
  found(holders.includes(member.id) || (await overseenJob(db, member, jobId)));
  const [positions, alerts] = await Promise.all([
    newestFixes(db, jobId, holders),
    alertsFor(db, member).where('jobId', '=', jobId).execute(),
  ]);
  return { alerts, positions };
}
