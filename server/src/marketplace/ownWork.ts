import type { Job } from '@cordon/contract/jobs/job';
import type { OwnApplication } from '@cordon/contract/marketplace/applications';
import type { Offer } from '@cordon/contract/marketplace/calls';
import type { Page, PageQuery } from '@cordon/contract/paging';
import type { Instant } from '@cordon/contract/time';
import type { MemberRow } from '../accounts/tables';
import type { Database } from '../database/tables';

import { PLACE_STATUSES } from '@cordon/contract/staffing/assignment';

import { pageByTime } from '../database/paging';
import { presentJobs } from '../jobs/presentJob';
import { found } from '../Refusal';
import { teamsOf } from '../staffing/team';

export async function listOffers(
  db: Database,
  member: MemberRow,
  paging: PageQuery,
  now: Instant,
): Promise<Page<Offer>> {
  const offers = db
    .selectFrom('assignments')
    .selectAll()
    .select(({ val }) => val(member.name).as('memberName'))
    .where((where) => where.and({ memberId: member.id, status: 'offered' }))
    .where('offerExpiresAt', '>', now);
  return withJobs(db, member, await pageByTime(offers, { by: ['offerExpiresAt', 'id'] }, paging));
}

export async function listPlaces(
  db: Database,
  member: MemberRow,
  paging: PageQuery,
): Promise<Page<Job>> {
  const places = db
    .selectFrom('assignments')
    .select('jobId')
    .where('memberId', '=', member.id)
    .where('status', 'in', PLACE_STATUSES);
  const page = await withJobs(
    db,
    member,
    await pageByTime(places, { by: ['startAt', 'id'] }, paging),
  );
  return { ...page, items: page.items.map(({ job }) => job) };
}

export async function listOwnApplications(
  db: Database,
  member: MemberRow,
  paging: PageQuery,
): Promise<Page<OwnApplication>> {
  const applications = db
    .selectFrom('applications')
    .innerJoin('jobs', 'jobs.id', 'applications.jobId')
    .selectAll('applications')
    .where((where) => where.and({ 'jobs.status': 'open', memberId: member.id }))
    .where('reach', '<>', 'trusted_only');
  return withJobs(
    db,
    member,
    await pageByTime(applications, { by: ['startAt', 'applications.id'] }, paging),
  );
}

async function withJobs<Row extends { jobId: string }>(
  db: Database,
  member: MemberRow,
  { items, nextCursor }: Page<Row>,
): Promise<Page<{ job: Job } & Row>> {
  const ids = items.map(({ jobId }) => jobId);
  const rows =
    ids.length > 0 ? await db.selectFrom('jobs').selectAll().where('id', 'in', ids).execute() : [];
  const jobs = await presentJobs(db, member, await teamsOf(db, rows));
  const byId = new Map(jobs.map((job) => [job.id, job]));
  return {
    items: items.map((item) => ({ ...item, job: found(byId.get(item.jobId)) })),
    nextCursor,
  };
}
