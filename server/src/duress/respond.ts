import type { AlertResponse } from '@cordon/contract/duress/calls';
import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';
import type { AlertRow } from './tables';

import { alertNames } from '@cordon/contract/duress/alert';
import { elapsed } from '@cordon/contract/time';
import { formatDuration } from '@cordon/contract/wording';

import { organizationOf } from '../accounts/members';
import { found } from '../Refusal';
import { alertsFor, updateAlert } from './alerts';

/** Whoever acknowledges first is the one named. Saying the same again changes nothing. */
export async function respondToAlert(
  change: Change,
  operator: MemberRow,
  id: string,
  { action, note }: AlertResponse,
): Promise<AlertRow> {
  const alert = await lockAlert(change, { id, orgId: organizationOf(operator) });
  const status = action === 'resolve' ? 'resolved' : 'acknowledged';
  if (alert.status === 'resolved' || alert.status === status) {
    return alert;
  }
  const waited = elapsed(alert.receivedAt, change.now);
  return updateAlert(
    change,
    alert,
    {
      ...(alert.ackBy === null && {
        ackAt: change.now,
        ackBy: operator.id,
        ackByName: operator.name,
      }),
      note: note || alert.note,
      resolvedAt: status === 'resolved' ? change.now : null,
      status,
    },
    {
      detail: [`${operator.name}, after ${formatDuration(waited)}`, note]
        .filter(Boolean)
        .join(' · '),
      payload: { afterMilliseconds: waited, note, status },
      summary: `${alertNames[alert.kind]} ${status}`,
      type: `alert.${status}`,
    },
  );
}

/** It stays open and goes on repeating, because a cancellation can be forced. */
export async function markFalseAlarm(
  change: Change,
  sender: MemberRow,
  id: string,
): Promise<AlertRow> {
  const alert = await lockAlert(change, { id, memberId: sender.id });
  return alert.falseAlarmAt || alert.status === 'resolved'
    ? alert
    : updateAlert(
        change,
        alert,
        { falseAlarmAt: change.now },
        { detail: sender.name, summary: 'Marked as a false alarm', type: 'alert.false_alarm' },
      );
}

export async function confirmReceipt(change: Change, member: MemberRow, id: string): Promise<void> {
  const alert = found(
    await alertsFor(change.db, member).where('id', '=', id).forUpdate().executeTakeFirst(),
  );
  if (alert.memberId !== member.id && !alert.receivedBy[member.id]) {
    await updateAlert(change, alert, {
      receivedBy: { ...alert.receivedBy, [member.id]: member.name },
    });
  }
}

async function lockAlert(
  { db }: Change,
  filter: Partial<Pick<AlertRow, 'id' | 'memberId' | 'orgId'>>,
): Promise<AlertRow> {
  return found(
    await db
      .selectFrom('alerts')
      .selectAll()
      .where((where) => where.and(filter))
      .forUpdate()
      .executeTakeFirst(),
  );
}
