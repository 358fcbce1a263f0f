import type { Tap } from '@cordon/contract/field/calls';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Instant } from '@cordon/contract/time';
import type { Change } from '../database/change';
import type { JobRow } from '../jobs/tables';
import type { HeldPlace } from '../staffing/recheckPlaces';

import { distanceKm } from '@cordon/contract/geo';
import { holdsSeat } from '@cordon/contract/staffing/assignment';
import { earliest, elapsed, latest, MINUTE } from '@cordon/contract/time';
import { formatDistance, formatMoment } from '@cordon/contract/wording';

import { lockActiveMember } from '../accounts/members';
import { found, Refusal } from '../Refusal';
import { lockTeam } from '../staffing/team';

const FLAGGED_DELAY = 5 * MINUTE;

interface ReadTap {
  /** The tap's time, kept between the given floor and its receipt. */
  countsAt: Instant;
  detail: string;
  distanceM: Assignment['checkInDistanceM'];
  payload: Record<string, unknown>;
}

/** A tap may have waited on the phone, so the trail keeps both of its times. */
export function readTap(
  { at, geo }: Tap,
  job: JobRow,
  floor: Instant | null,
  now: Instant,
): ReadTap {
  const tappedAt = at ?? now;
  const flagged = Math.abs(elapsed(tappedAt, now)) > FLAGGED_DELAY;
  const distanceM = geo ? Math.round(distanceKm(geo, job) * 1000) : null;
  const where = distanceM === null ? 'no location' : `${formatDistance(distanceM)} from the site`;
  return {
    countsAt: earliest(latest(tappedAt, floor), now),
    detail: flagged
      ? `${where} · time differs: tapped ${formatMoment(tappedAt, job.timeZone)}`
      : where,
    distanceM,
    payload: { distanceM, flagged, noLocation: distanceM === null, receivedAt: now, tappedAt },
  };
}

/** The seat that the member holds on the job, or else the last one that they held. */
export async function lockOwnSeat(
  change: Change,
  memberId: string,
  jobId: string,
): Promise<HeldPlace> {
  await lockActiveMember(change, memberId);
  const team = await lockTeam(change, jobId);
  const own = team.assignments.filter((assignment) => assignment.memberId === memberId);
  found(own.length > 0);
  const place = own.find(holdsSeat) ?? own.findLast(({ seat }) => seat !== null);
  if (!place) {
    throw new Refusal('not_on_duty', 'You do not hold a seat on this job.');
  }
  return { place, team };
}
