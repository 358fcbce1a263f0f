import type { IncidentReport } from '@cordon/contract/incidents/calls';
import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';
import type { PreparedPhoto } from '../photos/preparePhoto';

import { hash } from 'node:crypto';
import { incidentNames } from '@cordon/contract/incidents/calls';
import { MINUTE, plus } from '@cordon/contract/time';

import { notifyOperators } from '../notifications/notify';
import { storePhoto } from '../photos/storedPhotos';
import { found, invalidField, Refusal } from '../Refusal';
import { readJob } from '../staffing/team';
import { readIncident, reportableJob } from './readIncidents';

const CLOCK_TOLERANCE = 5 * MINUTE;

export async function fileIncident(
  change: Change,
  author: MemberRow,
  jobId: string,
  report: IncidentReport,
): Promise<void> {
  const { db, now } = change;
  const { amendsId, at, id, kind, text } = report;
  const job = await reportableJob(db, author, jobId);
  if (at > plus(now, CLOCK_TOLERANCE)) {
    throw invalidField('at', 'This time is in the future.');
  }
  if (amendsId) {
    const amended = await readIncident(db, author, amendsId);
    found(amended.id === amendsId && amended.jobId === jobId);
  }

  const filed = await db
    .insertInto('incidents')
    .values({ ...report, authorId: author.id, authorName: author.name, jobId, receivedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!filed) {
    await lockOwnEntry(change, id);
    return;
  }

  const verb = amendsId ? 'amended' : 'reported';
  const summary = `Incident ${verb}: ${incidentNames[kind]}`;
  change.audit(job, {
    detail: [author.name, report.place].filter(Boolean).join(' · '),
    payload: { amendsId, happenedAt: at, incidentId: id, kind, textDigest: hash('sha256', text) },
    summary,
    type: `incident.${verb}`,
  });
  await notifyOperators(change, job.orgId, {
    body: `By ${author.name}, on ${job.title}.`,
    kind: 'incident',
    subject: { id: amendsId ?? id, type: 'incident' },
    title: summary,
  });
}

export async function addIncidentPhoto(
  change: Change,
  incidentId: string,
  id: string,
  photo: PreparedPhoto,
): Promise<void> {
  const { db } = change;
  const { authorId, jobId, photoCount } = await lockOwnEntry(change, incidentId);
  const sent = await db
    .selectFrom('incidentPhotos')
    .selectAll()
    .where((where) => where.or({ id, incidentId }))
    .execute();
  const repeat = sent.find((other) => other.id === id);
  if (repeat) {
    found(repeat.incidentId === incidentId);
    return;
  }
  if (sent.length >= photoCount) {
    throw new Refusal('invalid', 'This report has all its photos. Amend it to add more.');
  }
  await db
    .insertInto('incidentPhotos')
    .values({ id, incidentId, photoId: await storePhoto(change, authorId, photo) })
    .execute();
  change.audit(await readJob(db, jobId), {
    payload: { incidentId, photoDigest: photo.digest.toString('hex') },
    summary: 'Incident photo received',
    type: 'incident.photo_added',
  });
}

async function lockOwnEntry(
  { actor, db }: Change,
  id: string,
): Promise<{ authorId: string; jobId: string; photoCount: number }> {
  const own = db
    .selectFrom('incidents')
    .select(['authorId', 'jobId', 'photoCount'])
    .where('id', '=', id)
    .where('authorId', '=', actor.id);
  return found(await own.forNoKeyUpdate().executeTakeFirst());
}
