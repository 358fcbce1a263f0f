import { z } from 'zod';

import { defineCall } from '../call';
import { byId, id } from '../fields';
import { assignmentKind, assignmentSchema, MAX_BACKUPS } from './assignment';

const pickSchema = z
  .object({ roleId: id, memberId: id, kind: assignmentKind, rank: z.int().min(0).max(MAX_BACKUPS) })
  .refine(({ kind, rank }) => (kind === 'primary') === (rank === 0), {
    error: `A primary has rank 0, and a backup 1 to ${MAX_BACKUPS}.`,
    path: ['rank'],
  });
export type MemberPick = z.output<typeof pickSchema>;

export const pickMember = defineCall({
  summary: 'Offer a seat or a backup position to one contractor',
  method: 'POST',
  path: '/assignments',
  access: ['operator'],
  body: pickSchema,
  response: assignmentSchema,
});

const answerSchema = z.object({
  action: z.enum(['accept', 'decline', 'withdraw']),
  as: z.literal('backup').optional(),
});
export type Answer = z.output<typeof answerSchema>;

export const answerAssignment = defineCall({
  summary: 'Accept or decline an offer, or withdraw from a place',
  method: 'PATCH',
  path: '/assignments/:id',
  access: ['contractor'],
  params: byId,
  body: answerSchema,
  response: assignmentSchema,
});
