import type { Posting } from '@cordon/contract/jobs/posting';
import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';
import type { Team } from '../staffing/team';

import { snapToGrid } from '@cordon/contract/geo';
import { formatShift } from '@cordon/contract/wording';
import zoneAt from '@photostructure/tz-lookup';

import { organizationOf } from '../accounts/members';
import { invalidField } from '../Refusal';
import { teamOf } from '../staffing/team';
import { publishJob } from './lifecycle';

export async function postJob(
  change: Change,
  operator: MemberRow,
  posting: Posting,
): Promise<Team> {
  const { db, now } = change;
  const { geo, roles, status, ...terms } = posting;
  const orgId = organizationOf(operator);
  if (status === 'open' && posting.endAt <= now) {
    throw invalidField('endAt', 'This job would already be over. Choose a later end.');
  }

  const grid = snapToGrid(geo);
  const job = await db
    .insertInto('jobs')
    .values({
      ...terms,
      ...geo,
      createdAt: now,
      createdBy: operator.id,
      gridLat: grid.lat,
      gridLng: grid.lng,
      orgId,
      standbyCents: terms.standbyCents ?? 0,
      status: 'draft',
      timeZone: terms.timeZone ?? zoneAt(geo.lat, geo.lng),
    })
    .onConflict((conflict) => conflict.columns(['orgId', 'requestId']).doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!job) {
    const earlier = await db
      .selectFrom('jobs')
      .selectAll()
      .where((where) => where.and({ orgId, requestId: posting.requestId }))
      .executeTakeFirstOrThrow();
    return teamOf(db, earlier);
  }

  const team: Team = {
    assignments: [],
    job,
    roles: await db
      .insertInto('roles')
      .values(
        roles.map((role, position) => ({
          ...role,
          jobId: job.id,
          position,
          rateCents: role.rateCents ?? job.rateCents,
        })),
      )
      .returningAll()
      .execute(),
  };
  change.audit(job, {
    detail: `${job.title} · ${formatShift(job)}`,
    payload: { endAt: job.endAt, startAt: job.startAt },
    summary: 'Job created',
    type: 'job.created',
  });
  if (status === 'open') {
    await publishJob(change, team);
  }
  return team;
}
