import { z } from 'zod';

import { defineCall } from '../call';
import { byId, id, nothing, reason } from '../fields';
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

export const releaseAssignment = defineCall({
  summary: 'Release someone from their place, or take an offer back',
  method: 'POST',
  path: '/assignments/:id/release',
  access: ['operator'],
  params: byId,
  body: z.object({ reason }),
  response: assignmentSchema,
});

export const confirmReady = defineCall({
  summary: 'Answer the ready check',
  method: 'POST',
  path: '/assignments/:id/ready',
  access: ['contractor'],
  params: byId,
  response: assignmentSchema,
});

export const orderBackups = defineCall({
  summary: 'Put a role’s accepted backups in a new order',
  method: 'PUT',
  path: '/roles/:id/backups',
  access: ['operator'],
  params: byId,
  body: z.object({ assignmentIds: z.array(id).max(MAX_BACKUPS) }),
  response: nothing,
});

export const findCover = defineCall({
  summary: 'Send matched offers with the 2-hour window, for a role that is short',
  method: 'POST',
  path: '/roles/:id/cover',
  access: ['operator'],
  params: byId,
  response: z.object({ offered: z.number() }),
});
