import type { AssignmentStatus } from '@cordon/contract/staffing/assignment';

import { elapsed, MINUTE } from '@cordon/contract/time';

import { losePlace } from './losePlace';
import { isStaffable } from './rules';
import { teamSweep } from './teamSweep';

const AWAITED: AssignmentStatus[] = ['accepted', 'activated_backup'];
const GRACE_AFTER_OUTAGE = 2 * MINUTE;

export const replaceNoShows = teamSweep({
  name: 'replace-no-shows',
  due: ({ db, uptime }, now) =>
    db
      .selectFrom('assignments')
      .select('jobId')
      .distinct()
      .where('status', 'in', AWAITED)
      .where('checkInDueAt', '<=', now)
      .where('endAt', '>', now)
      // Whoever held a seat while the server was away may have a check-in queued on their phone.
      .$if(elapsed(uptime.since, now) < GRACE_AFTER_OUTAGE, (query) =>
        query.where('seatGainedAt', '>', uptime.since),
      )
      .execute(),
  async settle(change, team) {
    const absent = team.assignments.filter(
      ({ checkInDueAt, status }) =>
        isStaffable(team.job, change.now) &&
        AWAITED.includes(status) &&
        checkInDueAt !== null &&
        checkInDueAt <= change.now,
    );
    for (const place of absent) {
      await losePlace(change, team, place, 'no_show');
    }
    return absent.length > 0;
  },
});
