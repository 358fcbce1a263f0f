import type { Change } from '../database/change';
import type { RoleRow } from '../jobs/tables';
import type { Team } from './team';

import { notifyOperators } from '../notifications/notify';
import { gapNotice } from './notices';

export async function flagGap(
  change: Change,
  { job }: Team,
  role: RoleRow,
  seat: number,
  cause: string,
): Promise<void> {
  await setLostSeats(change, role, [...role.lostSeats, seat]);
  change.audit(job, {
    detail: 'No eligible backup, so nobody was assigned',
    payload: { roleId: role.id, seat },
    summary: `Gap in ${role.name}`,
    type: 'role.gap',
  });
  await notifyOperators(change, job.orgId, gapNotice(job, role, cause));
}

/** Does nothing for a seat that was never lost. */
export async function clearGap(
  change: Change,
  { job }: Team,
  role: RoleRow,
  seat: number,
): Promise<void> {
  if (role.lostSeats.includes(seat)) {
    await setLostSeats(
      change,
      role,
      role.lostSeats.filter((lost) => lost !== seat),
    );
    change.audit(job, {
      payload: { roleId: role.id, seat },
      summary: `Gap in ${role.name} covered`,
      type: 'role.covered',
    });
  }
}

async function setLostSeats({ db }: Change, role: RoleRow, lostSeats: number[]): Promise<void> {
  await db.updateTable('roles').set({ lostSeats }).where('id', '=', role.id).execute();
  role.lostSeats = lostSeats;
}
