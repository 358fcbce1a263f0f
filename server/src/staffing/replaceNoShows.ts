import { elapsed, MINUTE } from '@cordon/contract/time';

import { PROBE_INTERVAL } from '../upkeep/watchUptime';
import { losePlace } from './losePlace';
import { AWAITED_STATUSES, isStaffable } from './rules';
import { teamSweep } from './teamSweep';

// Whoever held a seat while the server was away may have a check-in queued on their phone.
const GRACE_AFTER_OUTAGE = 2 * MINUTE;

export const replaceNoShows = teamSweep({
  every: PROBE_INTERVAL,
  name: 'replace-no-shows',
  due: async ({ db, uptime }, now) =>
    elapsed(uptime.since, now) < GRACE_AFTER_OUTAGE
      ? []
      : db
          .selectFrom('assignments')
          .select('jobId')
          .distinct()
          .where('status', 'in', AWAITED_STATUSES)
          .where('checkInDueAt', '<=', now)
          .where('endAt', '>', now)
          .execute(),
  async settle(change, team) {
    const absent = team.assignments.filter(
      ({ checkInDueAt, status }) =>
        isStaffable(team.job, change.now) &&
        AWAITED_STATUSES.includes(status) &&
        checkInDueAt !== null &&
        checkInDueAt <= change.now,
    );
    for (const place of absent) {
      await losePlace(change, team, place, 'no_show');
    }
    return absent.length > 0;
  },
});
