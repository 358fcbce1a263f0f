import { z } from 'zod';

import { stamp } from '../fields';
import { assignmentSchema } from '../staffing/assignment';
import { counted } from '../wording';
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

export const findingsSchema = z.object({
  title: z.string(),
  timeZone: z.string(),
  eventCount: z.number(),
  lastHash: z.string(),
  damage: z.string().nullable().describe('Where the hash chain breaks. Null while it is intact'),
  wentOnPost: z.number().describe('How many people have been on post'),
  licenseDoubts: z.array(z.string()).describe('Empty when all of them were licensed throughout'),
  licenseFreeRoles: z.array(z.string()).describe('Roles that require no license'),
});
export type Findings = z.output<typeof findingsSchema>;

/** The findings in words, the same on the screen as in the report. */
export function verdictOf(findings: Findings): {
  text: string;
  title: string;
  tone: 'bad' | 'good' | 'warning';
} {
  const { damage, eventCount, licenseDoubts, licenseFreeRoles, wentOnPost } = findings;
  if (damage) {
    return { text: `${damage} Do not rely on this record.`, title: 'Record altered', tone: 'bad' };
  }
  const title = `Record intact · ${counted(eventCount, 'event')}`;
  if (licenseDoubts.length > 0) {
    return { text: licenseDoubts.join(' '), title, tone: 'warning' };
  }
  const licensed =
    licenseFreeRoles.length > 0
      ? `Every required license was held throughout. None was required for ${licenseFreeRoles.join(', ')}.`
      : 'Everyone on post was licensed throughout.';
  return { text: wentOnPost > 0 ? licensed : 'Nobody has been on post.', title, tone: 'good' };
}
