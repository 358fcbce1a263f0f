import { z } from 'zod';

import { stamp } from '../fields';

/** The first word of an event's type, as in `assignment.accepted`. */
export type AuditTopic =
  | 'alert'
  | 'application'
  | 'assignment'
  | 'briefing'
  | 'credential'
  | 'field'
  | 'incident'
  | 'job'
  | 'member'
  | 'payment'
  | 'role';

export type AuditType = `${AuditTopic}.${string}`;

export const auditEventSchema = z.object({
  id: z.string(),
  jobId: z.string(),
  seq: z.number(),
  at: stamp,
  actorId: z.string().nullable().describe('Null when the server itself acted'),
  actorName: z.string(),
  type: z.string(),
  summary: z.string(),
  detail: z.string(),
  payload: z.record(z.string(), z.unknown()),
  hash: z.string(),
});
export type AuditEvent = z.output<typeof auditEventSchema>;
