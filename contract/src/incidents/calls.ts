import { z } from 'zod';

import { defineCall } from '../call';
import { byId, geo, id, instant, nothing, stamp, text } from '../fields';
import { pageOf, pageQuery } from '../paging';

export const MAX_INCIDENT_PHOTOS = 6;

const incidentKind = z.enum([
  'intrusion',
  'assault',
  'theft',
  'medical',
  'damage',
  'suspicious',
  'other',
]);

export const incidentNames: Record<z.output<typeof incidentKind>, string> = {
  intrusion: 'Intrusion',
  assault: 'Assault or threat',
  theft: 'Theft',
  medical: 'Medical',
  damage: 'Damage or hazard',
  suspicious: 'Suspicious activity',
  other: 'Other',
};

const entrySchema = z.object({
  id: z.string(),
  jobId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  kind: incidentKind,
  at: stamp,
  text: z.string(),
  place: z.string(),
  geo: geo.nullable(),
  photoUrls: z.array(z.string()),
  receivedAt: stamp,
});
export type IncidentEntry = z.output<typeof entrySchema>;

const incidentSchema = entrySchema.extend({
  timeZone: z.string(),
  amendments: z.array(entrySchema),
});
export type Incident = z.output<typeof incidentSchema>;

export const reportSchema = z.object({
  id,
  amendsId: id.optional().describe('The report that this one adds to'),
  kind: incidentKind,
  at: instant,
  text: text(1, 10_000),
  place: text(0, 200).default(''),
  geo: geo.nullish(),
  photoCount: z
    .int()
    .min(0)
    .max(MAX_INCIDENT_PHOTOS)
    .default(0)
    .describe('How many photos will follow'),
});
export type IncidentReport = z.output<typeof reportSchema>;

export const fileIncident = defineCall({
  summary: 'File or amend an incident report. The same id again is the same report',
  method: 'POST',
  path: '/jobs/:id/incidents',
  access: ['contractor', 'operator'],
  params: byId,
  body: reportSchema,
  response: nothing,
});

export const addIncidentPhoto = defineCall({
  summary: 'Send one of the photos that a report announced',
  method: 'POST',
  path: '/incidents/:id/photos',
  access: ['contractor', 'operator'],
  params: byId,
  upload: 'photo',
  body: byId,
  response: nothing,
});

export const listIncidents = defineCall({
  summary: 'A job’s reports for its organization, or a contractor’s own, latest first',
  method: 'GET',
  path: '/jobs/:id/incidents',
  params: byId,
  query: pageQuery,
  response: pageOf(incidentSchema),
});

export const getIncident = defineCall({
  summary: 'One report with its amendments',
  method: 'GET',
  path: '/incidents/:id',
  params: byId,
  response: incidentSchema,
});

export const getIncidentPhoto = defineCall({
  summary: 'A report’s photo, as a JPEG',
  method: 'GET',
  path: '/incident-photos/:id',
  params: byId,
});
