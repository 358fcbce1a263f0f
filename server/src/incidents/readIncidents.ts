import type { Incident, IncidentEntry } from '@cordon/contract/incidents/calls';
import type { Page, PageQuery } from '@cordon/contract/paging';
import type { SelectQueryBuilder } from 'kysely';
import type { MemberRow } from '../accounts/tables';
import type { Database, Tables } from '../database/tables';
import type { JobRow } from '../jobs/tables';

import { sql } from 'kysely';

import { pageByTime } from '../database/paging';
import { overseenJob } from '../jobs/sightOf';
import { found } from '../Refusal';
import { readJob } from '../staffing/team';

type Entry = { amendsId: null | string } & IncidentEntry;

/** The organization reports on a job, and so does anyone who ever held one of its seats. */
export async function reportableJob(
  db: Database,
  member: MemberRow,
  jobId: string,
): Promise<JobRow> {
  if (member.role !== 'contractor') {
    return found(await overseenJob(db, member, jobId));
  }
  const seats = db
    .selectFrom('assignments')
    .select('id')
    .where((where) => where.and({ jobId, memberId: member.id }))
    .where('seat', 'is not', null);
  found(await seats.executeTakeFirst());
  return readJob(db, jobId);
}

export async function listIncidents(
  db: Database,
  member: MemberRow,
  jobId: string,
  paging: PageQuery,
): Promise<Page<Incident>> {
  const job = await reportableJob(db, member, jobId);
  const authorId = member.role === 'contractor' ? member.id : undefined;
  const reports = entries(db).where((where) => where.and({ amendsId: null, authorId, jobId }));
  const { items, nextCursor } = await pageByTime(
    reports,
    { by: ['at', 'id'], newestFirst: true },
    paging,
  );
  return { items: await withAmendments(db, job, items), nextCursor };
}

/** An amendment's id gives the report that it belongs to. */
export async function readIncident(db: Database, member: MemberRow, id: string): Promise<Incident> {
  const entry = found(await entries(db).where('id', '=', id).executeTakeFirst());
  if (entry.amendsId) {
    return readIncident(db, member, entry.amendsId);
  }
  found(member.role !== 'contractor' || entry.authorId === member.id);
  const [incident] = await withAmendments(db, await reportableJob(db, member, entry.jobId), [
    entry,
  ]);
  return found(incident);
}

function entries(db: Database): SelectQueryBuilder<Tables, 'incidents', Entry> {
  const photoUrls = sql<string[]>`array(
    select '/incident-photos/' || id from incident_photos where incident_id = incidents.id order by serial
  )`;
  return db.selectFrom('incidents').selectAll().select(photoUrls.as('photoUrls'));
}

async function withAmendments(
  db: Database,
  { timeZone }: JobRow,
  reports: Entry[],
): Promise<Incident[]> {
  const amendments = await entries(db)
    .where(sql<boolean>`amends_id = any(${reports.map(({ id }) => id)})`)
    .orderBy('serial')
    .execute();
  return reports.map((report) => ({
    ...report,
    amendments: amendments.filter(({ amendsId }) => amendsId === report.id),
    timeZone,
  }));
}
