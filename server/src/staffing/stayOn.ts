import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Instant } from '@cordon/contract/time';
import type { AuditEntry } from '../audit/sealEvent';
import type { Change } from '../database/change';
import type { Team } from './team';

import { holdsPlace } from '@cordon/contract/staffing/assignment';
import { latest, MINUTE, plus } from '@cordon/contract/time';
import { formatMoment } from '@cordon/contract/wording';

import { notify, notifyOperators } from '../notifications/notify';
import { Refusal } from '../Refusal';
import { lockOwnAssignment } from './answerAssignment';
import { fillLostSeat } from './losePlace';
import { moveAssignment } from './moveAssignment';
import { answerNotice } from './notices';
import { requireStaffable } from './rules';
import { roleOf } from './team';
import { obstacleTo, vet } from './vet';

/** The least time to answer, for a job extended in its last minutes or just after them. */
const TIME_TO_ANSWER = 15 * MINUTE;

export async function askToStay(change: Change, team: Team, place: Assignment): Promise<void> {
  const { job } = team;
  const obstacle = await obstacleTo(change.db, team, place);
  if (obstacle) {
    await record(change, team, place, { extension: 'unable' }, { detail: obstacle.message });
    return;
  }
  await moveAssignment(
    change,
    team,
    place,
    { extension: 'asked', offerExpiresAt: latest(place.endAt, plus(change.now, TIME_TO_ANSWER)) },
    { summary: `${place.memberName} asked to stay on`, type: 'assignment.extension_asked' },
  );
  await notify(change, [place.memberId], {
    body: `Can you stay until ${formatMoment(job.endAt, job.timeZone)}? Unless you agree, your shift ends as planned.`,
    kind: 'extension',
    subject: { id: job.id, type: 'job' },
    title: `Running late: ${job.title}`,
    urgent: true,
  });
}

export async function answerLaterEnd(
  change: Change,
  memberId: string,
  id: string,
  { agree, endAt }: { agree: boolean; endAt: Instant },
): Promise<Assignment> {
  const { assignment: place, team } = await lockOwnAssignment(change, memberId, id);
  if (!holdsPlace(place)) {
    throw new Refusal('no_place');
  }
  if (place.extension === null || endAt !== team.job.endAt) {
    throw new Refusal('wrong_job_state', 'That is not this job’s new end. Look at it again.');
  }
  if (place.extension === (agree ? 'agreed' : 'declined')) {
    return place;
  }
  if (place.extension === 'agreed') {
    throw new Refusal('offer_closed', 'You have already agreed to stay.');
  }
  requireStaffable(team.job, change.now);
  await (agree
    ? stay(change, team, place)
    : record(change, team, place, { extension: 'declined' }));
  return place;
}

async function stay(change: Change, team: Team, place: Assignment): Promise<void> {
  const obstacle = await obstacleTo(change.db, team, place);
  if (obstacle) {
    throw obstacle;
  }
  const role = roleOf(team, place.roleId);
  const { credentials } = await vet(change.db, place.memberId, team.job, role);
  // A welfare check that fell after the old end was never asked, so it must not be overdue now.
  const welfareDueAt = place.welfareDueAt && latest(place.welfareDueAt, change.now);
  const move = { endAt: team.job.endAt, extension: 'agreed', welfareDueAt } as const;
  await record(change, team, place, move, { payload: { credentials } });
  await fillLostSeat(change, team, role);
}

async function record(
  change: Change,
  team: Team,
  place: Assignment,
  move: { extension: 'agreed' | 'declined' | 'unable' } & Partial<Assignment>,
  account?: Pick<AuditEntry, 'detail' | 'payload'>,
): Promise<void> {
  const { job } = team;
  const { extension } = move;
  const summary = `${place.memberName} ${extension === 'unable' ? 'is unable' : extension} to stay on`;
  await moveAssignment(change, team, place, move, {
    ...account,
    summary,
    type: `assignment.extension_${extension}`,
  });
  await notifyOperators(change, job.orgId, answerNotice(job, roleOf(team, place.roleId), summary));
}
