import type { Posting } from '@cordon/contract/jobs/posting';
import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';
import type { Team } from '../staffing/team';

import { formatShift } from '@cordon/contract/wording';

import { organizationOf } from '../accounts/members';
import { teamOf } from '../staffing/team';
import { publishJob } from './lifecycle';
import { requireNotOver, roleTermsOf, termsOf } from './terms';
import { firstWarningFor } from './warnUnconfirmed';

export async function postJob(
  change: Change,
  operator: MemberRow,
  posting: Posting,
  detailId?: string,
): Promise<Team> {
  const { db, now } = change;
  const { description, requestId, title } = posting;
  const orgId = organizationOf(operator);
  requireNotOver(posting, now);

  const job = await db
    .insertInto('jobs')
    .values({
      ...termsOf(posting),
      createdAt: now,
      createdBy: operator.id,
      description,
      detailId,
      orgId,
      requestId,
      status: 'draft',
      title,
      unconfirmedWarningAt: firstWarningFor(posting),
    })
    .onConflict((conflict) => conflict.columns(['orgId', 'requestId']).doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!job) {
    const earlier = db
      .selectFrom('jobs')
      .selectAll()
      .where((where) => where.and({ orgId, requestId }));
    return teamOf(db, await earlier.executeTakeFirstOrThrow());
  }

  const roles = await db
    .insertInto('roles')
    .values(roleTermsOf(posting).map((role) => ({ ...role, jobId: job.id })))
    .returningAll()
    .execute();
  await db.insertInto('chats').values({ id: job.id, lastAt: now, orgId }).execute();
  change.audit(job, {
    detail: `${title} · ${formatShift(job)}`,
    payload: { detailId, endAt: job.endAt, startAt: job.startAt },
    summary: 'Job created',
    type: 'job.created',
  });

  const team = { assignments: [], job, roles };
  if (posting.status === 'open') {
    await publishJob(change, team);
  }
  return team;
}
