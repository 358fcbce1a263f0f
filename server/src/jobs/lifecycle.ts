import type { JobStatus } from '@cordon/contract/jobs/job';
import type { Change } from '../database/change';
import type { Team } from '../staffing/team';
import type { JobRow } from './tables';

import { holdsPlace } from '@cordon/contract/staffing/assignment';
import { coverageGap } from '@cordon/contract/staffing/coverage';
import { formatShift } from '@cordon/contract/wording';

import { roomsOfPlace } from '../live/roomsOf';
import { notify } from '../notifications/notify';
import { sendMatchedOffers } from '../staffing/matchOffers';
import { moveAssignment } from '../staffing/moveAssignment';
import { checkInDeadline } from '../staffing/rules';
import { closeOffer } from '../staffing/sendOffers';
import { assignmentsIn, placeHolders } from '../staffing/team';

export async function publishJob(change: Change, team: Team): Promise<void> {
  await moveJob(change, team, { publishedAt: change.now, status: 'open' }, 'Job published');
  await offerEveryRole(change, team);
}

export async function offerEveryRole(change: Change, team: Team): Promise<void> {
  for (const role of team.roles) {
    await sendMatchedOffers(change, team, role);
  }
}

/** What keeps the team from being confirmed, a sentence for each role. */
export function coverageGaps(team: Team): string[] {
  return team.roles.flatMap((role) => coverageGap(role, assignmentsIn(team, role.id)) ?? []);
}

/** For an open job with no coverage gaps, whose money is held. */
export async function confirmJob(change: Change, team: Team): Promise<void> {
  const { job } = team;
  const places = team.assignments.filter(holdsPlace);
  await moveJob(change, team, { confirmedAt: change.now, status: 'staffed' }, 'Team confirmed');
  for (const place of places) {
    change.afterCommit((live) => live.reseat(place.memberId, [], roomsOfPlace(place, job)));
    await moveAssignment(
      change,
      team,
      place,
      { checkInDueAt: place.seatGainedAt && checkInDeadline(job, place.kind, place.seatGainedAt) },
      { summary: `${place.memberName} confirmed`, type: 'assignment.confirmed' },
    );
  }
  await notify(change, placeHolders(team), {
    body: `The job is funded and your place is confirmed, ${formatShift(job)}.`,
    email: true,
    kind: 'job_confirmed',
    subject: { id: job.id, type: 'job' },
    title: `Confirmed: ${job.title}`,
  });
}

/** At the first check-in or at the start. Resolves to whether the job had been waiting. */
export async function startJob(change: Change, team: Team): Promise<boolean> {
  const waiting = team.job.status === 'staffed';
  if (waiting) {
    await moveJob(change, team, { status: 'active' }, 'Deployment began');
  }
  return waiting;
}

/** Frees every calendar and closes every offer. The money is the caller's to settle. */
export async function closeJob(
  change: Change,
  team: Team,
  status: 'cancelled' | 'completed',
): Promise<void> {
  const reason = `job_${status}` as const;
  for (const assignment of team.assignments) {
    if (assignment.status === 'offered') {
      await closeOffer(change, team, assignment, reason);
    } else if (holdsPlace(assignment)) {
      await moveAssignment(
        change,
        team,
        assignment,
        { endedAt: change.now, endReason: reason, status: 'released' },
        { detail: `job ${status}`, summary: `${assignment.memberName} released` },
      );
    }
  }
  await moveJob(change, team, { finishedAt: change.now, status }, `Job ${status}`);
}

async function moveJob(
  change: Change,
  { job }: Team,
  move: Partial<JobRow> & { status: JobStatus },
  summary: string,
): Promise<void> {
  const payload = { from: job.status, status: move.status };
  await change.db.updateTable('jobs').set(move).where('id', '=', job.id).execute();
  Object.assign(job, move);
  change.audit(job, { payload, summary, type: `job.${move.status}` });
}
