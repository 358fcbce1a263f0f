import type { Tap } from '@cordon/contract/field/calls';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Change } from '../database/change';
import type { HeldPlace } from '../staffing/recheckPlaces';

import { CHECK_IN_OPENS } from '@cordon/contract/field/limits';
import { NOT_CONFIRMED } from '@cordon/contract/jobs/names';
import { holdsSeat } from '@cordon/contract/staffing/assignment';
import { plus } from '@cordon/contract/time';

import { startJob } from '../jobs/lifecycle';
import { notifyOperators } from '../notifications/notify';
import { found, Refusal } from '../Refusal';
import { clearGap } from '../staffing/lostSeats';
import { moveAssignment } from '../staffing/moveAssignment';
import { askToStay } from '../staffing/stayOn';
import { placeHolders, roleOf } from '../staffing/team';
import { isBookedElsewhere, vetPlace } from '../staffing/vet';
import { readTap } from './taps';
import { nextWelfareCheck } from './welfare';

type Method = NonNullable<Assignment['checkInMethod']>;

export async function checkIn(
  change: Change,
  held: HeldPlace,
  tap: Tap,
  method: Method = tap.geo ? 'located' : 'no_location',
): Promise<Assignment> {
  const { place, team } = held;
  const { job } = team;
  if (place.checkedInAt !== null) {
    return place;
  }
  requireOpen(change, held);

  const { credentials, message, ok } = await vetPlace(change.db, team, place);
  if (holdsSeat(place) && !ok) {
    throw new Refusal('not_eligible', message);
  }
  const tookSeatBack = !holdsSeat(place) && ok && (await canTakeSeatBack(change, held));
  const seated = holdsSeat(place) || tookSeatBack;
  if (!seated && place.checkInMethod !== null) {
    return place;
  }

  const { countsAt, detail, distanceM, payload } = readTap(
    tap,
    job,
    place.seatGainedAt,
    change.now,
  );
  const arrival = { checkInDistanceM: distanceM, checkInMethod: method };
  const late = place.checkInDueAt !== null && change.now >= place.checkInDueAt;
  const verb = late ? 'checked in late' : 'checked in';
  const summary = `${place.memberName} ${method === 'marked_present' ? 'marked present' : verb}`;
  const account = { detail, payload: { ...payload, credentials, late, method }, summary };

  if (seated) {
    await startJob(change, team);
    const onDuty = {
      checkedInAt: countsAt,
      endedAt: null,
      endReason: null,
      status: 'on_duty',
    } as const;
    await moveAssignment(
      change,
      team,
      place,
      { ...arrival, ...onDuty, ...nextWelfareCheck(job, countsAt, change.now) },
      account,
    );
    await clearGap(change, team, roleOf(team, place.roleId), found(place.seat));
    if (tookSeatBack && place.endAt < job.endAt) {
      await askToStay(change, team, place);
    }
  } else {
    await moveAssignment(change, team, place, arrival, {
      ...account,
      type: 'assignment.late_check_in',
    });
  }
  if (late && method !== 'marked_present') {
    await notifyOperators(change, job.orgId, {
      body: seated
        ? `They hold their seat on ${job.title}.`
        : `They no longer hold a seat on ${job.title}.`,
      email: true,
      kind: 'late_check_in',
      subject: { id: job.id, type: 'deployment' },
      title: summary,
    });
  }
  return place;
}

function requireOpen({ now }: Change, { place, team: { job } }: HeldPlace): void {
  if (job.finishedAt !== null) {
    throw new Refusal('wrong_job_state', 'This job is over.');
  }
  if (job.confirmedAt === null) {
    throw new Refusal('wrong_job_state', `${NOT_CONFIRMED}.`);
  }
  if (!holdsSeat(place) && place.endReason !== 'no_show') {
    throw new Refusal('no_place');
  }
  if (now < plus(job.startAt, -CHECK_IN_OPENS)) {
    throw new Refusal('check_in_not_open');
  }
}

async function canTakeSeatBack({ db }: Change, { place, team }: HeldPlace): Promise<boolean> {
  return (
    roleOf(team, place.roleId).lostSeats.includes(found(place.seat)) &&
    !placeHolders(team).includes(place.memberId) &&
    !(await isBookedElsewhere(db, place.memberId, { ...team.job, endAt: place.endAt }))
  );
}
