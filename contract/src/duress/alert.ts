import { z } from 'zod';

import { positionSchema } from '../field/position';
import { stamp } from '../fields';

export const alertSchema = z.object({
  id: z.string(),
  revision: z.number().describe('Grows with each change, so that the newer of two copies is known'),
  kind: z.enum(['duress', 'missed_check']),
  jobId: z.string(),
  jobTitle: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  fixAt: stamp.nullable().describe('When the coordinates were taken'),
  lastPing: positionSchema.nullable().describe('For an alert that came without coordinates'),
  at: stamp.describe('When it was raised'),
  receivedAt: stamp,
  status: z.enum(['open', 'acknowledged', 'resolved']),
  ackBy: z.string().nullable(),
  ackByName: z.string().nullable(),
  ackAt: stamp.nullable(),
  resolvedAt: stamp.nullable(),
  falseAlarmAt: stamp.nullable(),
  note: z.string().nullable(),
  receivedBy: z
    .record(z.string(), z.string())
    .describe('Whose phones have shown it: names, by member id'),
});
export type Alert = z.output<typeof alertSchema>;

export const alertNames: Record<Alert['kind'], string> = {
  duress: 'Duress',
  missed_check: 'Missed welfare check',
};
