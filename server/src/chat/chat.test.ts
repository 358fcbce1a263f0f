import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { everyPage } from '../../../test/support/everyPage';
import { coveredJob, SITE, staffedJob } from '../../../test/support/jobs';
import { contractor, operator, viewer } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';
import {
  allHeard,
  answer,
  decisionsOn,
  outcomeOf,
  photoForm,
  pick,
} from '../../../test/support/steps';

const cordon = sharedCordon();

const say = (author, chat, text, fields?) =>
  author.post(`/chats/${chat.id}/messages`, { id: randomUUID(), text, ...fields });
const open = (member, other) => member.post('/chats', { memberId: other.id });
const texts = (messages) => messages.map(({ text }) => text);

async function directChat() {
  const [owner, guard] = [await operator(cordon), await contractor(cordon, { home: null })];
  return { chat: await open(owner, guard), guard, owner };
}

test('team chat reaches the operators and the team, and stops with a lost place', async () => {
  const { backup, job, owner, primary } = await staffedJob(cordon);
  const people = [owner, backup, primary, await viewer(cordon, owner)];
  const sockets = await Promise.all(people.map((person) => person.listen()));

  await say(primary, job, 'North door');
  await answer(primary, 'withdraw');
  await say(owner, job, 'South door');

  const heard = people.map((person, at) => allHeard(cordon, person, sockets[at], 'chat:message'));
  const both = ['North door', 'South door'];
  expect((await Promise.all(heard)).map(texts)).toEqual([both, both, ['North door'], []]);
  expect(await outcomeOf(primary.get(`/chats/${job.id}/messages`))).toBe('not_found');
  expect(await outcomeOf(say(primary, job, 'Hello?'))).toBe('not_found');
});

test('messages sent at once, and twice, are each kept once and page without a hole', async () => {
  const { chat, guard, owner } = await directChat();
  const ids = Array.from({ length: 5 }, () => randomUUID());
  const unread = async (person) => (await person.get('/chats')).items[0].unread;

  await Promise.all([...ids, ...ids].map((id) => say(owner, chat, 'Free on Friday?', { id })));

  const history = await everyPage(guard, `/chats/${chat.id}/messages?limit=2`);
  expect(history.map(({ seq }) => seq)).toEqual([5, 4, 3, 2, 1]);
  expect([await unread(guard), await unread(owner)]).toEqual([5, 0]);
  for (const [seq, left] of [
    [3, 2],
    [1, 2],
    [99, 0],
  ]) {
    await guard.post(`/chats/${chat.id}/read`, { seq });
    expect(await unread(guard)).toBe(left);
  }
});

test('a message is text of up to 4,000 characters, a location or a photo', async () => {
  const { chat, guard, owner } = await directChat();
  const form = await photoForm();

  expect(await outcomeOf(say(guard, chat, 'é'.repeat(4000)))).toBe('ok');
  for (const text of [' ', 'é'.repeat(4001), 'a\0b']) {
    expect(await outcomeOf(say(guard, chat, text))).toBe('invalid');
  }
  expect((await say(guard, chat, '', { location: SITE })).location).toEqual(SITE);

  const photo = await guard.post(`/chats/${chat.id}/photos`, form);
  expect(await guard.post(`/chats/${chat.id}/photos`, form)).toEqual(photo);
  expect((await owner.send('GET', photo.photoUrl)).headers.get('content-type')).toBe('image/jpeg');
  const colleague = await operator(cordon, { orgId: owner.orgId });
  expect(await outcomeOf(colleague.get(photo.photoUrl))).toBe('not_found');
});

test('a contractor starts a chat only with a teammate, or a firm that they have dealt with', async () => {
  const { backup, owner, primary, roleId } = await coveredJob(cordon);
  const [applicant, offered] = [(await directChat()).guard, (await directChat()).guard];

  for (const pair of [
    [applicant, owner],
    [applicant, primary],
    [primary, primary],
    [owner, await operator(cordon)],
  ]) {
    expect(await outcomeOf(open(...pair))).toBe('forbidden');
  }
  await applicant.post(`/roles/${roleId}/applications`, { note: '' });
  await pick(owner, roleId, offered, 2);

  for (const [one, other] of [
    [applicant, owner],
    [offered, owner],
    [primary, backup],
  ]) {
    expect((await open(one, other)).id).toBe((await open(other, one)).id);
  }
  expect(await outcomeOf(open(offered, primary))).toBe('forbidden');
});

test('a block stops direct messages until whoever set it lifts it', async () => {
  const { chat, guard, owner } = await directChat();
  const block = (person, blocked) => person.put(`/chats/${chat.id}/block`, { blocked });

  await block(guard, true);
  await block(owner, false);
  expect(await outcomeOf(say(owner, chat, 'Hello?'))).toBe('chat_blocked');
  await block(guard, false);
  expect(await outcomeOf(say(owner, chat, 'Hello?'))).toBe('ok');
});

test('nothing is sent to a suspended member', async () => {
  const { chat, guard, owner } = await directChat();
  await decisionsOn(cordon).suspend(guard);
  expect(await outcomeOf(say(owner, chat, 'The client lands at nine.'))).toBe('chat_blocked');
});

test('a message is reported once, by someone who can read it', async () => {
  const { chat, guard, owner } = await directChat();
  const { id } = await say(owner, chat, 'I can pay cash.');
  const report = (person) => outcomeOf(person.post(`/messages/${id}/report`, { reason: 'Cash.' }));

  const outcomes = await Promise.all([guard, guard, await operator(cordon)].map(report));

  expect(outcomes).toEqual(['ok', 'ok', 'not_found']);
  expect(await cordon.db.selectFrom('messageReports').selectAll().execute()).toMatchObject([
    { messageId: id, reporterId: guard.id },
  ]);
});
