import { z } from 'zod';

import { defineCall } from '../call';
import { accuracyM } from '../field/position';
import { byId, id, instant, latitude, longitude, nothing, text } from '../fields';
import { alertSchema } from './alert';

const duressSchema = z.object({
  id,
  jobId: id,
  at: instant,
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  accuracyM: accuracyM.nullish(),
  fixAt: instant.nullish(),
});
export type Duress = z.output<typeof duressSchema>;

export const raiseDuress = defineCall({
  summary: 'Raise an alert. The same id again is the same alert, and may add its coordinates',
  method: 'POST',
  path: '/duress',
  access: 'session',
  body: duressSchema,
  response: alertSchema,
});

export const listAlerts = defineCall({
  summary: 'The unresolved alerts that concern the caller, their own included',
  method: 'GET',
  path: '/duress',
  access: 'session',
  response: z.object({ alerts: z.array(alertSchema) }),
});

const responseSchema = z.object({
  action: z.enum(['acknowledge', 'resolve']),
  note: text(0, 2000).nullish(),
});
export type AlertResponse = z.output<typeof responseSchema>;

export const respondToAlert = defineCall({
  summary: 'Acknowledge or resolve an alert',
  method: 'PATCH',
  path: '/duress/:id',
  access: ['operator'],
  params: byId,
  body: responseSchema,
  response: alertSchema,
});

export const markFalseAlarm = defineCall({
  summary: 'Mark one’s own alert as a false alarm. An operator must still close it',
  method: 'POST',
  path: '/duress/:id/false-alarm',
  access: 'session',
  params: byId,
  response: alertSchema,
});

export const confirmReceipt = defineCall({
  summary: 'Say that this phone has shown an alert',
  method: 'POST',
  path: '/duress/:id/receipt',
  access: ['contractor', 'operator'],
  params: byId,
  response: nothing,
});
