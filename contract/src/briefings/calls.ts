import { z } from 'zod';

import { defineCall } from '../call';
import { byId, nothing, stamp, text } from '../fields';

const version = z.int32().min(0);

const briefingSchema = z.object({
  version: z.number().describe('0 until a briefing is written'),
  orders: z.string(),
  contacts: z.string(),
  dress: z.string(),
  updatedAt: stamp.nullable(),
  readers: z.array(z.object({ memberId: z.string(), name: z.string(), hasRead: z.boolean() })),
});
export type Briefing = z.output<typeof briefingSchema>;

export const getBriefing = defineCall({
  summary: 'A job’s briefing, and who has read this version. For its operators and team',
  method: 'GET',
  path: '/jobs/:id/briefing',
  access: ['contractor', 'operator'],
  params: byId,
  response: briefingSchema,
});

const briefingEdit = z.object({
  version: version.describe('The version that was edited'),
  orders: text(1, 10_000),
  contacts: text(0, 2000),
  dress: text(0, 1000),
});
export type BriefingEdit = z.output<typeof briefingEdit>;

export const writeBriefing = defineCall({
  summary: 'Write a new version of the briefing',
  method: 'PUT',
  path: '/jobs/:id/briefing',
  access: ['operator'],
  params: byId,
  body: briefingEdit,
  response: nothing,
});

export const markBriefingRead = defineCall({
  summary: 'Say that one has read this version',
  method: 'POST',
  path: '/jobs/:id/briefing/read',
  access: ['contractor'],
  params: byId,
  body: z.object({ version }),
  response: nothing,
});
