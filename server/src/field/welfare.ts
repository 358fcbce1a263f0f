import type { Tap } from '@cordon/contract/field/calls';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Instant } from '@cordon/contract/time';
import type { Change } from '../database/change';
import type { JobRow } from '../jobs/tables';
import type { HeldPlace } from '../staffing/recheckPlaces';

import { WELFARE_GRACE } from '@cordon/contract/field/limits';
import { latest, MINUTE, plus } from '@cordon/contract/time';

import { raiseMissedCheck } from '../duress/raiseMissedCheck';
import { notify } from '../notifications/notify';
import { found, Refusal } from '../Refusal';
import { moveAssignment } from '../staffing/moveAssignment';
import { teamSweep } from '../staffing/teamSweep';
import { readTap } from './taps';

/** Never already past: a tap that waited long on the phone leaves its sender the usual grace. */
export function nextWelfareCheck(
  { welfareCheckMinutes }: JobRow,
  from: Instant,
  now: Instant,
): Partial<Assignment> {
  return welfareCheckMinutes
    ? { welfare: 'waiting', welfareDueAt: latest(plus(from, welfareCheckMinutes * MINUTE), now) }
    : {};
}

export async function confirmWelfare(
  change: Change,
  { place, team }: HeldPlace,
  tap: Tap,
): Promise<Assignment> {
  if (place.welfareDueAt === null) {
    throw new Refusal('not_on_duty', 'No welfare check is running for you on this job.');
  }
  const { countsAt, payload } = readTap(tap, team.job, place.checkedInAt, change.now);
  // An old tap that is sent again must not put off an alert.
  const lastHeardAt = plus(place.welfareDueAt, -found(team.job.welfareCheckMinutes) * MINUTE);
  return place.status === 'on_duty' && countsAt > lastHeardAt
    ? moveAssignment(change, team, place, nextWelfareCheck(team.job, countsAt, change.now), {
        payload,
        summary: `${place.memberName} is OK`,
        type: 'field.welfare_ok',
      })
    : place;
}

export const checkWelfare = teamSweep({
  name: 'check-welfare',
  due: ({ db }, now) =>
    db
      .selectFrom('assignments')
      .select('jobId')
      .distinct()
      .where('status', '=', 'on_duty')
      .whereRef('welfareDueAt', '<', 'endAt')
      .where((where) =>
        where.or([
          where('welfare', '=', 'waiting').and('welfareDueAt', '<=', now),
          where('welfare', '=', 'asked').and('welfareDueAt', '<=', plus(now, -WELFARE_GRACE)),
        ]),
      )
      .execute(),
  async settle(change, team) {
    const moved = team.assignments.filter((place) => stageOf(place, change.now) !== place.welfare);
    for (const place of moved) {
      const welfare = stageOf(place, change.now);
      await change.db
        .updateTable('assignments')
        .set({ welfare })
        .where('id', '=', place.id)
        .execute();
      await (welfare === 'missed'
        ? raiseMissedCheck(change, team.job, place)
        : notify(change, [place.memberId], {
            body: `Tap “I’m OK” within ${WELFARE_GRACE / MINUTE} minutes, or an alert opens.`,
            kind: 'welfare_check',
            subject: { id: team.job.id, type: 'deployment' },
            title: 'Welfare check: are you OK?',
            urgent: true,
          }));
    }
    return moved.length > 0;
  },
});

function stageOf(
  { endAt, status, welfare, welfareDueAt: dueAt }: Assignment,
  now: Instant,
): Assignment['welfare'] {
  if (
    status !== 'on_duty' ||
    welfare === 'missed' ||
    dueAt === null ||
    dueAt >= endAt ||
    dueAt > now
  ) {
    return welfare;
  }
  return plus(dueAt, WELFARE_GRACE) <= now ? 'missed' : 'asked';
}
