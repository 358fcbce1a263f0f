import { z } from 'zod';

import { stamp } from '../fields';
import { sum } from '../payments/quote';
import { assignmentSchema } from '../staffing/assignment';
import { elapsed, MINUTE } from '../time';
import { formatDuration } from '../wording';
import { licenseProofSchema } from './licenseProof';

const presence = z.enum(['on_post', 'away', 'awaited', 'finished', 'empty']);
export type Presence = z.output<typeof presence>;

export const presenceNames: Record<Presence, string> = {
  on_post: 'On post',
  away: 'Away from post',
  awaited: 'Not checked in',
  finished: 'Shift over',
  empty: 'Empty',
};

const stretchSchema = z.object({ from: stamp, to: stamp, presence });
export type Stretch = z.output<typeof stretchSchema>;

const holderSchema = assignmentSchema
  .pick({
    memberId: true,
    memberName: true,
    kind: true,
    rank: true,
    checkedInAt: true,
    checkInMethod: true,
  })
  .extend({ licenses: z.array(licenseProofSchema) });
export type SeatHolder = z.output<typeof holderSchema>;

export const checkInNames: Record<NonNullable<SeatHolder['checkInMethod']>, string> = {
  located: 'Checked in',
  no_location: 'Checked in with no location',
  marked_present: 'Marked present',
};

const seatSchema = z.object({
  roleId: z.string(),
  seat: z.number(),
  name: z.string().describe('The role’s name, with the seat’s number if it has several'),
  presence,
  holder: holderSchema.nullable(),
  stretches: z.array(stretchSchema).describe('The whole shift, as far as it has run'),
});
export type SeatAtMoment = z.output<typeof seatSchema>;

export const onPostSchema = z.object({
  at: stamp,
  startAt: stamp,
  endAt: stamp,
  timeZone: z.string(),
  seats: z.array(seatSchema),
});
export type OnPost = z.output<typeof onPostSchema>;

export function isCovered({ presence }: { presence: Presence }): boolean {
  return presence === 'on_post';
}

export function lengthOf(stretches: Stretch[]): number {
  return sum(stretches.map(({ from, to }) => elapsed(from, to)));
}

/** "7 h 15 min covered · 45 min uncovered", each to the nearest minute so that they add up. */
export function coverageTotals(stretches: Stretch[]): string {
  const covered = lengthOf(stretches.filter(isCovered));
  const totals = Object.entries({ covered, uncovered: lengthOf(stretches) - covered })
    .filter(([, length]) => length > 0)
    .map(
      ([name, length]) =>
        `${formatDuration(length < MINUTE ? length : length + MINUTE / 2)} ${name}`,
    );
  return totals.join(' · ') || 'The shift has not run';
}
