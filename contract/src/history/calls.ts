import { z } from 'zod';

import { defineCall } from '../call';
import { byId, id, nothing, stamp } from '../fields';
import { pageOf, pageQuery } from '../paging';

export const TOP_RATING = 5;

const recordSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  jobId: z.string(),
  jobTitle: z.string(),
  organizationName: z.string(),
  city: z.string(),
  roleName: z.string(),
  startAt: stamp,
  endAt: stamp,
  timeZone: z.string(),
  minutes: z.number(),
  rating: z.number().nullable(),
});
export type DeploymentRecord = z.output<typeof recordSchema>;

export const listHistory = defineCall({
  summary: 'A contractor’s past deployments, or everyone’s for an operator’s firm, latest first',
  method: 'GET',
  path: '/history',
  access: ['contractor', 'operator'],
  query: pageQuery.extend({ jobId: id.optional() }),
  response: pageOf(recordSchema),
});

const totalsSchema = z.object({
  deployments: z.number(),
  minutes: z.number(),
  rating: z.number().nullable(),
});
export type HistoryTotals = z.output<typeof totalsSchema>;

export const getHistoryTotals = defineCall({
  summary: 'The totals of that history',
  method: 'GET',
  path: '/history/totals',
  access: ['contractor', 'operator'],
  response: totalsSchema,
});

export const exportHistory = defineCall({
  summary: 'A contractor’s professional record, as a PDF',
  method: 'GET',
  path: '/history/export',
  access: ['contractor'],
});

export const rateDeployment = defineCall({
  summary: 'Rate someone who worked, once',
  method: 'POST',
  path: '/history/:id/rating',
  access: ['operator'],
  params: byId,
  body: z.object({ rating: z.int().min(1).max(TOP_RATING) }),
  response: nothing,
});
