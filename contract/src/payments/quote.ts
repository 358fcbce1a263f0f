import type { Assignment } from '../staffing/assignment';
import type { Instant } from '../time';

import { shiftPay } from '../money';
import { standsBy } from '../staffing/assignment';

interface Priced {
  endAt: Instant;
  standbyCents: number;
  startAt: Instant;
}

interface Seats {
  count: number;
  rateCents: number;
}

export function sum(amounts: number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

/** Each seat is rounded by itself, so that what it was charged is what it can pay out. */
export function seatsCost(shift: Pick<Priced, 'endAt' | 'startAt'>, roles: Seats[]): number {
  return sum(roles.map(({ count, rateCents }) => count * shiftPay(rateCents, shift)));
}

export function standbyCost(job: Priced, assignments: Assignment[]): number {
  return job.standbyCents * assignments.filter(standsBy).length;
}

export function fundingCost(job: Priced, roles: Seats[], assignments: Assignment[]): number {
  return seatsCost(job, roles) + standbyCost(job, assignments);
}

export function extensionCost(job: Priced, roles: Seats[], endAt: Instant): number {
  return seatsCost({ endAt, startAt: job.startAt }, roles) - seatsCost(job, roles);
}
