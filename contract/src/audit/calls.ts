import { z } from 'zod';

import { defineCall } from '../call';
import { id } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { auditEventSchema } from './event';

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
