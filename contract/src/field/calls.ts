import { z } from 'zod';

import { defineCall } from '../call';
import { alertSchema } from '../duress/alert';
import { byId, geo, id, instant, nothing, stamp } from '../fields';
import { assignmentSchema } from '../staffing/assignment';
import { accuracyM, positionSchema } from './position';

const tapSchema = z.object({
  at: instant.nullish().describe('When it was tapped'),
  geo: geo.nullish(),
});
export type Tap = z.output<typeof tapSchema>;

const tapCall = {
  method: 'POST',
  access: ['contractor'],
  params: byId,
  body: tapSchema,
  response: assignmentSchema,
} as const;

export const checkIn = defineCall({ ...tapCall, summary: 'Check in', path: '/jobs/:id/check-in' });
export const checkOut = defineCall({
  ...tapCall,
  summary: 'Check out',
  path: '/jobs/:id/check-out',
});
export const confirmWelfare = defineCall({
  ...tapCall,
  summary: 'Say “I’m OK”',
  path: '/jobs/:id/welfare',
});

export const markPresent = defineCall({
  summary: 'Check someone in on their behalf',
  method: 'POST',
  path: '/assignments/:id/present',
  access: ['operator'],
  params: byId,
  response: assignmentSchema,
});

const pingSchema = geo.extend({ jobId: id, accuracyM, at: instant });
export type Ping = z.output<typeof pingSchema>;

export const sendPing = defineCall({
  summary: 'Report a position. Answered once it is stored',
  method: 'POST',
  path: '/pings',
  access: ['contractor'],
  body: pingSchema,
  response: nothing,
});

const liveSchema = z.object({ positions: z.array(positionSchema), alerts: z.array(alertSchema) });
export type LiveView = z.output<typeof liveSchema>;

export const getLive = defineCall({
  summary: 'Each seat holder’s newest position, and the unresolved alerts',
  method: 'GET',
  path: '/jobs/:id/live',
  params: byId,
  response: liveSchema,
});

const licenseWarningSchema = z.object({
  id: z.string(),
  memberName: z.string(),
  name: z.string(),
  lapsesAt: stamp,
});
export type LicenseWarning = z.output<typeof licenseWarningSchema>;

export const listLicenseWarnings = defineCall({
  summary: 'The team’s credentials that expire within 30 days',
  method: 'GET',
  path: '/jobs/:id/license-warnings',
  access: ['operator', 'viewer'],
  params: byId,
  response: z.object({ warnings: z.array(licenseWarningSchema) }),
});
