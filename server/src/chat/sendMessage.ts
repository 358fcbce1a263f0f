import type { MessageDraft } from '@cordon/contract/chat/calls';
import type { Message } from '@cordon/contract/chat/chat';
import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';
import type { PreparedPhoto } from '../photos/preparePhoto';
import type { ChatRow } from './tables';

import { messageSchema, previewOf } from '@cordon/contract/chat/chat';

import { audiences, rooms } from '../live/rooms';
import { deliver } from '../notifications/notify';
import { storePhoto } from '../photos/storedPhotos';
import { found, Refusal } from '../Refusal';
import { teamAndOperators } from '../staffing/teamPlaces';
import { requireChat } from './chats';
import { markRead } from './ownSettings';
import { readMessages } from './readMessages';

const PREVIEW_CHARACTERS = 140;

export async function sendMessage(
  change: Change,
  author: MemberRow,
  chatId: string,
  { id, location, text }: MessageDraft,
  photo?: PreparedPhoto,
): Promise<Message> {
  const { db, now } = change;
  await requireChat(db, author, chatId);
  const chat = await db
    .selectFrom('chats')
    .selectAll()
    .where('id', '=', chatId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const stored = readMessages(db).where('messages.id', '=', id);
  const repeat = await stored.executeTakeFirst();
  if (repeat) {
    return found(repeat.authorId === author.id && repeat.chatId === chatId && repeat);
  }
  await requireOpen(change, chat);

  const seq = chat.lastSeq + 1;
  const photoId = photo && (await storePhoto(change, author.id, photo));
  await db
    .insertInto('messages')
    .values({ at: now, authorId: author.id, chatId, id, location, photoId, seq, text })
    .execute();
  await db
    .updateTable('chats')
    .set({ lastAt: now, lastSeq: seq })
    .where('id', '=', chatId)
    .execute();
  await markRead(db, author, { ...chat, lastSeq: seq }, seq);

  const message = messageSchema.parse(await stored.executeTakeFirst());
  await announce(change, chat, message);
  return message;
}

/** A direct chat is closed while either member blocks it, is suspended or has left. */
async function requireOpen({ db }: Change, { firstId, id, secondId }: ChatRow): Promise<void> {
  const blockers = db
    .selectFrom('chatMembers')
    .select('memberId')
    .where((where) => where.and({ blocking: true, chatId: id }));
  const closers = db
    .selectFrom('members')
    .select('id')
    .where('id', 'in', [firstId, secondId])
    .where((where) => where('status', '<>', 'active').or('id', 'in', blockers));
  if (firstId !== null && (await closers.executeTakeFirst())) {
    throw new Refusal('chat_blocked');
  }
}

async function announce(
  change: Change,
  { firstId, id, orgId, secondId }: ChatRow,
  message: Message,
): Promise<void> {
  const pair = [firstId, secondId].filter((memberId) => memberId !== null);
  change.emit(
    orgId ? audiences.chat({ id, orgId }) : pair.map(rooms.member),
    'chat:message',
    message,
  );
  if (!change.pushes) {
    return;
  }
  const everyone = orgId
    ? Object.values(await teamAndOperators(change.db, { id, orgId })).flat()
    : pair;
  await deliver(
    change,
    everyone.filter((memberId) => memberId !== message.authorId),
    {
      body: [...previewOf(message)].slice(0, PREVIEW_CHARACTERS).join(''),
      kind: 'message',
      subject: { id, type: 'chat' },
      title: message.authorName,
    },
  );
}
