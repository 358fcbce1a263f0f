import { z } from 'zod';

import { defineCall } from '../call';
import { id, instant } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { onPostSchema } from './coverage';
import { auditEventSchema } from './event';
import { findingsSchema } from './findings';

const ofTrail = {
  method: 'GET',
  access: ['operator', 'viewer'],
  params: z.object({ jobId: id }),
} as const;

const trailFilter = z.enum(['team', 'field', 'alerts', 'credentials', 'money']);
export type TrailFilter = z.output<typeof trailFilter>;

export const listEvents = defineCall({
  ...ofTrail,
  summary: 'A job’s audit trail, oldest first',
  path: '/audit/:jobId',
  query: pageQuery.extend({ topic: trailFilter.optional() }),
  response: pageOf(auditEventSchema),
});

export const getFindings = defineCall({
  ...ofTrail,
  summary: 'Whether the trail is intact, and everyone on post was licensed',
  path: '/audit/:jobId/findings',
  response: findingsSchema,
});

export const getOnPost = defineCall({
  ...ofTrail,
  summary: 'Who held each seat at a moment, and under which licenses, as things stood then',
  path: '/audit/:jobId/on-post',
  query: z.object({
    at: instant
      .optional()
      .describe('The shift’s latest moment if left out. One still to come is read as now'),
  }),
  response: onPostSchema,
});

const exportFormat = z.enum(['csv', 'json', 'pdf']);
export type ExportFormat = z.output<typeof exportFormat>;

export const mediaTypes: Record<ExportFormat, string> = {
  csv: 'text/csv',
  json: 'application/json',
  pdf: 'application/pdf',
};

export const exportTrail = defineCall({
  ...ofTrail,
  summary: 'The trail as CSV or JSON, or the deployment report as a PDF',
  path: '/audit/:jobId/export',
  query: z.object({ format: exportFormat }),
});
