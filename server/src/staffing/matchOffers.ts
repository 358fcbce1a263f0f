import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Change } from '../database/change';
import type { RoleRow } from '../jobs/tables';
import type { Team } from './team';

import { coverageGap } from '@cordon/contract/staffing/coverage';

import { bestMatches } from '../marketplace/bestMatches';
import { isStaffable, offerExpiry } from './rules';
import { sendOffers } from './sendOffers';
import { assignmentsIn } from './team';

const OFFERS_IN_A_WAVE = 10;

/** `window` overrides the job's own offer window. */
export async function sendMatchedOffers(
  change: Change,
  team: Team,
  role: RoleRow,
  window?: number,
): Promise<Assignment[]> {
  const candidates = await bestMatches(change.db, team, role, OFFERS_IN_A_WAVE);
  return sendOffers(change, team, role, candidates, {
    kind: 'primary',
    offerExpiresAt: offerExpiry(team.job, change.now, window),
    rank: 0,
    source: 'matched',
  });
}

/** Follows a matched offer's decline or expiry. */
export async function sendNextWave(change: Change, team: Team, role: RoleRow): Promise<void> {
  const inRole = assignmentsIn(team, role.id);
  const waveIsOver = !inRole.some(
    ({ source, status }) => source === 'matched' && status === 'offered',
  );
  const stillHiring = team.job.status === 'open' && isStaffable(team.job, change.now);
  if (waveIsOver && stillHiring && role.lostSeats.length === 0 && coverageGap(role, inRole)) {
    await sendMatchedOffers(change, team, role);
  }
}
