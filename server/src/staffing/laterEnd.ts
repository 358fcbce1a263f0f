import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Instant } from '@cordon/contract/time';
import type { Change } from '../database/change';
import type { Team } from './team';

import { holdsPlace, holdsSeat, standsBy } from '@cordon/contract/staffing/assignment';
import { formatMoment } from '@cordon/contract/wording';

import { notify, notifyOperators } from '../notifications/notify';
import { Refusal } from '../Refusal';
import { lockOwnAssignment } from './answerAssignment';
import { coverFor } from './losePlace';
import { moveAssignment } from './moveAssignment';
import { answerNotice } from './notices';
import { closeOffer } from './sendOffers';
import { roleOf } from './team';
import { teamSweep } from './teamSweep';
import { isBookedElsewhere, vet } from './vet';

/** The job's end moves at once. Each person's own moves only if they can, and agree to, stay. */
export async function moveEnd(change: Change, team: Team, endAt: Instant): Promise<void> {
  const { job } = team;
  const until = `until ${formatMoment(endAt, job.timeZone)}`;
  change.audit(job, {
    payload: { endAt, formerEndAt: job.endAt },
    summary: `Job extended ${until}`,
    type: 'job.extended',
  });
  await change.db.updateTable('jobs').set({ endAt }).where('id', '=', job.id).execute();
  job.endAt = endAt;

  for (const offer of team.assignments.filter(({ status }) => status === 'offered')) {
    await closeOffer(change, team, offer, 'terms_changed');
  }
  for (const place of team.assignments.filter(holdsPlace)) {
    const obstacle = await obstacleToStaying(change, team, place);
    if (obstacle) {
      await answer(change, team, place, 'unable', obstacle.message);
      continue;
    }
    await moveAssignment(
      change,
      team,
      place,
      { extension: 'asked' },
      { summary: `${place.memberName} asked to stay on`, type: 'assignment.extension_asked' },
    );
    await notify(change, [place.memberId], {
      body: `Can you stay ${until}? Unless you agree, your shift ends as planned.`,
      kind: 'extension',
      subject: { id: job.id, type: 'job' },
      title: `Running late: ${job.title}`,
      urgent: true,
    });
  }
  // Whoever already checked out at the old end leaves a seat that now needs someone.
  for (const gone of team.assignments.filter(({ endReason }) => endReason === 'checked_out')) {
    await endShift(change, team, gone);
  }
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
  const extension = agree ? 'agreed' : 'declined';
  if (place.extension === extension) {
    return place;
  }
  if (place.extension === 'agreed') {
    throw new Refusal('offer_closed', 'You have already agreed to stay.');
  }
  const obstacle = agree && (await obstacleToStaying(change, team, place));
  if (obstacle) {
    throw obstacle;
  }
  return answer(change, team, place, extension);
}

export const endUnextendedShifts = teamSweep({
  name: 'end-unextended-shifts',
  due: ({ db }, now) =>
    db
      .selectFrom('assignments')
      .select('jobId')
      .distinct()
      .where('extension', '<>', 'agreed')
      .where('endedAt', 'is', null)
      .where('endAt', '<=', now)
      .execute(),
  async settle(change, team) {
    const over = team.assignments.filter(
      ({ endAt }) => endAt <= change.now && endAt < team.job.endAt,
    );
    const ending = [...over.filter(standsBy), ...over.filter(holdsSeat)];
    for (const place of ending) {
      await endShift(change, team, place);
      await notify(change, [place.memberId], {
        body: 'The job runs on, but your own shift ended as planned.',
        kind: 'shift_ended',
        subject: { id: team.job.id, type: 'job' },
        title: `Your shift is over: ${team.job.title}`,
      });
    }
    return ending.length > 0;
  },
});

async function endShift(change: Change, team: Team, place: Assignment): Promise<void> {
  const summary = `${place.memberName}’s shift ended as first planned`;
  await moveAssignment(
    change,
    team,
    place,
    { endedAt: place.endedAt ?? change.now, endReason: 'shift_ended', status: 'released' },
    { summary },
  );
  await coverFor(change, team, place, summary);
}

async function obstacleToStaying(
  { db }: Change,
  team: Team,
  place: Assignment,
): Promise<Refusal | undefined> {
  const { message, ok } = await vet(db, place.memberId, team.job, roleOf(team, place.roleId));
  if (!ok) {
    return new Refusal('not_eligible', message);
  }
  return (await isBookedElsewhere(db, place.memberId, team.job))
    ? new Refusal('overlap', 'Another job begins before the new end.')
    : undefined;
}

async function answer(
  change: Change,
  team: Team,
  place: Assignment,
  extension: 'agreed' | 'declined' | 'unable',
  detail?: string,
): Promise<Assignment> {
  const { job } = team;
  const role = roleOf(team, place.roleId);
  const summary = `${place.memberName} ${extension === 'unable' ? 'is unable' : extension} to stay on`;
  const agreed = extension === 'agreed';
  const payload = agreed
    ? { credentials: (await vet(change.db, place.memberId, job, role)).credentials }
    : {};
  await notifyOperators(change, job.orgId, answerNotice(job, role, summary));
  return moveAssignment(
    change,
    team,
    place,
    { endAt: agreed ? job.endAt : place.endAt, extension },
    { detail, payload, summary, type: `assignment.extension_${extension}` },
  );
}
