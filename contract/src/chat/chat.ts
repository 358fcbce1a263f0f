import { z } from 'zod';

import { geo, stamp } from '../fields';

export const messageSchema = z.object({
  id: z.string(),
  chatId: z.string(),
  seq: z.number(),
  authorId: z.string(),
  authorName: z.string(),
  text: z.string(),
  photoUrl: z.string().nullable(),
  location: geo.nullable(),
  at: stamp,
});
export type Message = z.output<typeof messageSchema>;

export const chatSchema = z.object({
  id: z.string().describe('A deployment’s chat has its job’s id'),
  title: z.string(),
  memberId: z.string().nullable().describe('The other person, in a direct chat'),
  blocked: z.boolean().describe('The caller has blocked the other person'),
  unread: z.number(),
  lastMessage: messageSchema.nullable(),
});
export type Chat = z.output<typeof chatSchema>;

export function previewOf({ location, photoUrl, text }: Message): string {
  return text || (photoUrl && 'Photo') || (location && 'Location') || 'Removed';
}
