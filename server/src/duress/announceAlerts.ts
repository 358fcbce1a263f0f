import type { Instant } from '@cordon/contract/time';
import type { RawBuilder } from 'kysely';
import type { Sweep } from '../background/sweep';
import type { Change } from '../database/change';
import type { Notice } from '../notifications/notify';

import { alertNames, alertSchema } from '@cordon/contract/duress/alert';
import { plus, SECOND } from '@cordon/contract/time';
import { sql } from 'kysely';

import { settleEach } from '../background/settleEach';
import { deliver, notify } from '../notifications/notify';
import { teamAndOperators } from '../staffing/teamPlaces';
import { audienceOf } from './alerts';

const REPEAT_INTERVAL = 30 * SECOND;
// Kept small, so that a new alert never waits behind a long round of repeats.
const ALERTS_IN_A_PASS = 50;

/** Sends each new alert's notices, and repeats them until it is acknowledged. */
export const announceAlerts: Sweep = {
  every: SECOND / 5,
  name: 'announce-alerts',
  async run(context) {
    const lane = { ...context, ...context.alertLane };
    const due = await lane.db
      .selectFrom('alerts')
      .select('id')
      .where(isDue(context.clock.now()))
      .orderBy('announcedAt', (order) => order.nullsFirst())
      .limit(ALERTS_IN_A_PASS)
      .execute();
    // One at a time, which leaves the lane's other connections free for alerts coming in.
    return settleEach(lane, due, announce, 1);
  },
};

function isDue(now: Instant): RawBuilder<boolean> {
  return sql`(announced_at is null or status = 'open' and announced_at <= ${plus(now, -REPEAT_INTERVAL)})`;
}

async function announce(change: Change, id: string): Promise<boolean> {
  const { db, now } = change;
  const alert = await db
    .selectFrom('alerts')
    .selectAll()
    .where('id', '=', id)
    .where(isDue(now))
    .forUpdate()
    .executeTakeFirst();
  if (!alert) {
    return false;
  }
  await db.updateTable('alerts').set({ announcedAt: now }).where('id', '=', id).execute();

  const { operators, team } = await teamAndOperators(db, { id: alert.jobId, orgId: alert.orgId });
  // The sender's own phone stays silent: whoever threatens them may be watching it.
  const teammates = team.filter(
    (memberId) => memberId !== alert.memberId || alert.kind === 'missed_check',
  );
  const notice: Notice = {
    body: `${alert.memberName} ${alert.kind === 'duress' ? 'needs help' : 'has not answered'} on ${alert.jobTitle}.`,
    kind: 'alert',
    subject: { id: alert.jobId, type: 'deployment' },
    title: `${alertNames[alert.kind]}: ${alert.memberName}`,
    urgent: true,
  };
  if (alert.announcedAt === null) {
    await notify(change, operators, { ...notice, email: true });
    await notify(change, teammates, notice);
  } else {
    change.emit(audienceOf(alert), 'duress:new', alertSchema.parse(alert));
    await deliver(change, [...operators, ...teammates], notice);
  }
  return true;
}
