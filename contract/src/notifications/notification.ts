import { z } from 'zod';

import { stamp } from '../fields';

/** What a notification opens. Its `id` is a job's, except for `chat`, `detail` and `incident`. */
const subjectSchema = z.object({
  type: z.enum([
    'account',
    'briefing',
    'chat',
    'credentials',
    'deployment',
    'incident',
    'job',
    'offers',
    'organization',
    'payments',
    'team',
  ]),
  id: z.string().optional(),
});
export type Subject = z.output<typeof subjectSchema>;

export const notificationSchema = z.object({
  id: z.string(),
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  subject: subjectSchema,
  createdAt: stamp,
  readAt: stamp.nullable(),
});
export type Notification = z.output<typeof notificationSchema>;

export interface PushMessage extends Pick<Notification, 'body' | 'kind' | 'subject' | 'title'> {
  priority: 'high' | 'normal';
}
