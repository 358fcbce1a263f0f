import { z } from 'zod';

import { defineCall } from '../call';
import { byId, id, stamp } from '../fields';
import { jobStatus } from '../jobs/job';
import { MAX_ROLES, postedRole, postingFields } from '../jobs/posting';
import { chargeResultSchema } from '../payments/payment';
import { assignmentKind } from '../staffing/assignment';
import { answerAssignment } from '../staffing/calls';
import { MAX_SHIFTS, MAX_SHIFTS_A_DAY, patternSchema } from './pattern';

const detailRole = postedRole.safeExtend({
  slots: z
    .array(z.int().min(0).lt(MAX_SHIFTS_A_DAY))
    .min(1, 'Choose at least one shift.')
    .max(MAX_SHIFTS_A_DAY)
    .optional()
    .describe('Which of the day’s shifts need this role, from 0. All of them if left out'),
});

export const detailPostingSchema = postingFields
  .omit({ startAt: true, endAt: true, status: true })
  .extend({ pattern: patternSchema, roles: z.array(detailRole).min(1).max(MAX_ROLES) });
export type DetailPosting = z.output<typeof detailPostingSchema>;

export function rolesInSlot<Role extends { slots?: number[] }>(
  roles: Role[],
  slot: number,
): Role[] {
  return roles.filter(({ slots }) => slots?.includes(slot) ?? true);
}

const rosterShift = z.object({
  id: z.string().describe('The shift’s job'),
  startAt: stamp,
  endAt: stamp,
  timeZone: z.string(),
  status: jobStatus,
  costCents: z.number(),
  roles: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      count: z.number(),
      holders: z.array(z.string()),
      backups: z.array(z.string()),
      offers: z.number(),
      shortfall: z.string().nullable(),
    }),
  ),
});
export type RosterShift = z.output<typeof rosterShift>;

const rosterSchema = z.object({ id: z.string(), title: z.string(), shifts: z.array(rosterShift) });
export type Roster = z.output<typeof rosterSchema>;

export function isConfirmable({ roles, status }: RosterShift): boolean {
  return status === 'open' && roles.every(({ shortfall }) => shortfall === null);
}

export const postDetail = defineCall({
  summary: 'Publish a pattern of shifts as linked jobs',
  method: 'POST',
  path: '/details',
  access: ['operator'],
  body: detailPostingSchema,
  response: rosterSchema,
});

export const getRoster = defineCall({
  summary: 'A detail’s shifts by roles, with the gaps',
  method: 'GET',
  path: '/details/:id',
  access: ['operator'],
  params: byId,
  response: rosterSchema,
});

const ids = z.array(id).min(1, 'Choose at least one shift.').max(MAX_SHIFTS);

const outcomesSchema = z.object({
  done: z.number(),
  refused: z.array(z.object({ id: z.string(), code: z.string(), message: z.string() })),
});
export type Outcomes = z.output<typeof outcomesSchema>;

const shiftsOffer = z.object({ memberId: id, kind: assignmentKind, roleIds: ids });
export type ShiftsOffer = z.output<typeof shiftsOffer>;

export const offerShifts = defineCall({
  summary: 'Offer one person several shifts. Each succeeds or is refused by itself',
  method: 'POST',
  path: '/shift-offers',
  access: ['operator'],
  body: shiftsOffer,
  response: outcomesSchema,
});

const shiftsAnswer = answerAssignment.body.extend({ assignmentIds: ids });
export type ShiftsAnswer = z.output<typeof shiftsAnswer>;

export const answerShifts = defineCall({
  summary: 'Answer several offers together. Each succeeds or is refused by itself',
  method: 'PATCH',
  path: '/shift-offers',
  access: ['contractor'],
  body: shiftsAnswer,
  response: outcomesSchema,
});

const fundedSchema = chargeResultSchema.extend({ confirmed: z.number() });
export type DetailFunding = z.output<typeof fundedSchema>;

export const fundDetail = defineCall({
  summary: 'Confirm the named shifts in order, stopping at the first charge that fails',
  method: 'POST',
  path: '/details/:id/fund',
  access: ['operator'],
  params: byId,
  body: z.object({ jobIds: ids }),
  response: fundedSchema,
});
