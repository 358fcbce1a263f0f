import type { SelectQueryBuilder } from 'kysely';
import type { MemberRow } from '../accounts/tables';
import type { AuditEntry } from '../audit/sealEvent';
import type { Change } from '../database/change';
import type { Database, Tables } from '../database/tables';
import type { AlertRow } from './tables';

import { alertSchema } from '@cordon/contract/duress/alert';

import { overseenBy } from '../jobs/sightOf';
import { audiences, rooms } from '../live/rooms';
import { teamPlaces } from '../staffing/teamPlaces';

type Alerts = SelectQueryBuilder<Tables, 'alerts', AlertRow>;

type Origin = Pick<
  AlertRow,
  'at' | 'id' | 'jobId' | 'jobTitle' | 'kind' | 'memberId' | 'memberName' | 'orgId' | 'receivedAt'
>;

export function newAlert(origin: Origin & Partial<AlertRow>): AlertRow {
  return {
    accuracyM: null,
    ackAt: null,
    ackBy: null,
    ackByName: null,
    announcedAt: null,
    falseAlarmAt: null,
    fixAt: null,
    lastPing: null,
    lat: null,
    lng: null,
    note: null,
    receivedBy: {},
    resolvedAt: null,
    revision: 0,
    status: 'open',
    ...origin,
  };
}

function unresolvedAlerts(db: Database): Alerts {
  return db
    .selectFrom('alerts')
    .selectAll()
    .where('status', '<>', 'resolved')
    .orderBy('receivedAt')
    .orderBy('id');
}

/** A contractor always sees their own, whatever has become of their place or their account. */
export function alertsFor(db: Database, member: MemberRow): Alerts {
  const unresolved = unresolvedAlerts(db);
  if (member.status !== 'active') {
    return unresolved.where('memberId', '=', member.id);
  }
  if (member.role === 'contractor') {
    const ownJobs = teamPlaces(db).where('memberId', '=', member.id).select('assignments.jobId');
    return unresolved.where((where) =>
      where('memberId', '=', member.id).or('jobId', 'in', ownJobs),
    );
  }
  const overseen = db.selectFrom('jobs').select('jobs.id').where(overseenBy(member));
  return unresolved.where('orgId', '=', member.orgId).where('jobId', 'in', overseen);
}

export function audienceOf({ jobId, memberId, orgId }: AlertRow): string[] {
  return [...audiences.insiders({ id: jobId, orgId }), rooms.member(memberId)];
}

/** Positions stay out of the trail, which can never be erased. */
export function entryAbout({ id, kind, memberId }: AlertRow, entry: AuditEntry): AuditEntry {
  return { ...entry, payload: { alertId: id, kind, memberId, ...entry.payload } };
}

/** The only way that a stored alert changes. It must be locked. A receipt has no `entry`. */
export async function updateAlert(
  change: Change,
  alert: AlertRow,
  values: Partial<AlertRow>,
  entry?: AuditEntry,
): Promise<AlertRow> {
  const updated = await change.db
    .updateTable('alerts')
    .set({ ...values, revision: alert.revision + 1 })
    .where('id', '=', alert.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (entry) {
    change.audit({ id: alert.jobId, orgId: alert.orgId }, entryAbout(alert, entry));
  }
  change.emit(
    audienceOf(alert),
    values.status ? 'duress:ack' : 'duress:changed',
    alertSchema.parse(updated),
  );
  return updated;
}
