import type { DeploymentRecord } from '@cordon/contract/history/calls';
import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';
import type { JobRow } from '../jobs/tables';

import { TOP_RATING } from '@cordon/contract/history/calls';
import { sql } from 'kysely';

import { announceAccountChange, lockMember } from '../accounts/members';
import { defineTask } from '../background/task';
import { runChange, SERVER } from '../database/change';
import { found, Refusal } from '../Refusal';
import { readJob } from '../staffing/team';
import { recordsOf } from './readHistory';

const AHEAD_OF_MAIL = -1;

type Work = Pick<DeploymentRecord, 'memberId' | 'minutes' | 'roleName'>;

/** A task of its own, because a member may never be locked after a job. */
export const tallyRecord = defineTask(
  'tally-record',
  (context, { memberId }: { memberId: string }) =>
    runChange(context, SERVER, async (change) => {
      await lockMember(change, memberId);
      await sql`
      update members set (completed_deployments, rating) = (
        select count(*), round(avg(rating), 1) from deployment_records where member_id = members.id
      ) where id = ${memberId}`.execute(change.db);
      announceAccountChange(change, memberId);
    }),
);

export async function recordDeployments(
  change: Change,
  { id: jobId, orgId, startAt }: JobRow,
  worked: Work[],
): Promise<void> {
  for (const { memberId, minutes, roleName } of worked) {
    await change.db
      .insertInto('deploymentRecords')
      .values({ jobId, memberId, minutes, orgId, roleName, startAt })
      // Someone who left and was hired again has worked one deployment.
      .onConflict((conflict) =>
        conflict
          .columns(['memberId', 'jobId'])
          .doUpdateSet({ minutes: sql`deployment_records.minutes + ${minutes}` }),
      )
      .execute();
    change.queue(tallyRecord.with({ memberId }, AHEAD_OF_MAIL));
  }
}

export async function rateDeployment(
  change: Change,
  operator: MemberRow,
  id: string,
  rating: number,
): Promise<void> {
  const { db } = change;
  const { jobId, memberId, memberName } = found(
    await recordsOf(db, operator).where('deploymentRecords.id', '=', id).executeTakeFirst(),
  );
  const rated = await db
    .updateTable('deploymentRecords')
    .set({ rating })
    .where((where) => where.and({ id, rating: null }))
    .returning('id')
    .executeTakeFirst();
  if (!rated) {
    throw new Refusal('already_rated');
  }
  change.audit(await readJob(db, jobId), {
    payload: { memberId, rating },
    summary: `${memberName} rated ${rating} of ${TOP_RATING}`,
    type: 'job.rated',
  });
  change.queue(tallyRecord.with({ memberId }, AHEAD_OF_MAIL));
}
