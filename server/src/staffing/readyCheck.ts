import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Change } from '../database/change';

import { holdsPlace } from '@cordon/contract/staffing/assignment';
import { HOUR, plus } from '@cordon/contract/time';
import { formatMoment } from '@cordon/contract/wording';

import { notify } from '../notifications/notify';
import { Refusal } from '../Refusal';
import { lockOwnAssignment } from './answerAssignment';
import { moveAssignment } from './moveAssignment';
import { AWAITED_STATUSES } from './rules';
import { teamSweep } from './teamSweep';

const READY_CHECK_LEAD = 3 * HOUR;

export const askIfReady = teamSweep({
  name: 'ask-if-ready',
  due: ({ db }, now) =>
    db
      .selectFrom('assignments')
      .select('jobId')
      .distinct()
      .where('readyAskedAt', 'is', null)
      .where('status', 'in', AWAITED_STATUSES)
      .where('startAt', '>', now)
      .where('startAt', '<=', plus(now, READY_CHECK_LEAD))
      .execute(),
  async settle(change, { assignments, job }) {
    const unasked = assignments.filter(
      ({ readyAskedAt, status }) => !readyAskedAt && AWAITED_STATUSES.includes(status),
    );
    if (unasked.length === 0) {
      return false;
    }
    await change.db
      .updateTable('assignments')
      .set({ readyAskedAt: change.now })
      .where(
        'id',
        'in',
        unasked.map(({ id }) => id),
      )
      .execute();
    change.audit(job, {
      detail: unasked.map(({ memberName }) => memberName).join(', '),
      summary: 'Ready check sent',
      type: 'job.ready_check',
    });
    await notify(
      change,
      unasked.map(({ memberId }) => memberId),
      {
        body: `It starts ${formatMoment(job.startAt, job.timeZone)}. Confirm with one tap.`,
        kind: 'ready_check',
        subject: { id: job.id, type: 'job' },
        title: `Ready for ${job.title}?`,
      },
    );
    return true;
  },
});

export async function confirmReady(
  change: Change,
  memberId: string,
  id: string,
): Promise<Assignment> {
  const { assignment: place, team } = await lockOwnAssignment(change, memberId, id);
  if (!holdsPlace(place)) {
    throw new Refusal('no_place');
  }
  if (place.readyAskedAt === null) {
    throw new Refusal('wrong_job_state', 'The ready check opens three hours before the start.');
  }
  return place.readyAt
    ? place
    : moveAssignment(
        change,
        team,
        place,
        { readyAt: change.now },
        { summary: `${place.memberName} is ready`, type: 'assignment.ready' },
      );
}
