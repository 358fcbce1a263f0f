import type { FastifyReply } from 'fastify';
import type { Change } from '../database/change';
import type { Database } from '../database/tables';
import type { PreparedPhoto } from './preparePhoto';

import { found } from '../Refusal';

export async function storePhoto(
  { db }: Change,
  ownerId: string,
  photo: PreparedPhoto,
): Promise<string> {
  const { id } = await db
    .insertInto('photos')
    .values({ ...photo, ownerId })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** The caller has already decided that this person may see it. */
export async function replyWithPhoto(
  db: Database,
  reply: FastifyReply,
  photoId: null | string | undefined,
): Promise<FastifyReply> {
  const photo = await db
    .selectFrom('photos')
    .select('jpeg')
    .where('id', '=', found(photoId))
    .executeTakeFirst();
  const { jpeg } = found(photo);
  return reply.type('image/jpeg').header('x-content-type-options', 'nosniff').send(jpeg);
}
