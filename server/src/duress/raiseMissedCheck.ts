import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Change } from '../database/change';
import type { JobRow } from '../jobs/tables';

import { randomUUID } from 'node:crypto';
import { alertNames, alertSchema } from '@cordon/contract/duress/alert';

import { newestFixes } from '../field/positions';
import { audienceOf, entryAbout, newAlert } from './alerts';

export async function raiseMissedCheck(
  change: Change,
  job: JobRow,
  { memberId, memberName }: Assignment,
): Promise<void> {
  const { db, now } = change;
  const [lastPing = null] = await newestFixes(db, job.id, [memberId]);
  const alert = newAlert({
    at: now,
    id: randomUUID(),
    jobId: job.id,
    jobTitle: job.title,
    kind: 'missed_check',
    lastPing,
    memberId,
    memberName,
    orgId: job.orgId,
    receivedAt: now,
  });
  await db.insertInto('alerts').values(alert).execute();
  change.audit(
    job,
    entryAbout(alert, {
      detail: memberName,
      payload: { raisedAt: now, receivedAt: now },
      summary: alertNames.missed_check,
      type: 'alert.raised',
    }),
  );
  change.emit(audienceOf(alert), 'duress:new', alertSchema.parse(alert));
}
