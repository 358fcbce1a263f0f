import { DAY, MINUTE } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { clientOf } from '../../../test/support/client';
import { codeMailedTo, contractor, signIn } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';

const cordon = sharedCordon();
const wrongCode = { code: 'wrong_code', status: 400 };
const signedOut = { code: 'signed_out', status: 401 };

const ask = (email) => clientOf(cordon.url).post('/auth/code', { email });
const codeFor = (email) => codeMailedTo(cordon, email, () => ask(email));
const verify = (email, code) => clientOf(cordon.url).post('/auth/verify', { code, email });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const atOnce = (count, attempt) => Promise.allSettled(Array.from({ length: count }, attempt));
const passed = (results) => results.filter(({ status }) => status === 'fulfilled').length;

test('an address in any case and a code pasted with spaces reach one account', async () => {
  const first = await signIn(cordon, 'ines.varga@example.test');
  const member = await first.post('/onboarding', {
    name: 'Inês Varga',
    organizationName: 'Varga Protective',
    region: 'Lisbon',
    role: 'operator',
    timeZone: 'Europe/Lisbon',
  });

  const typed = ' Ines.Varga@Example.TEST ';
  const code = await codeFor(typed);
  const second = await verify(typed, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expect(second.member).toEqual(member);
});

test('known and unknown addresses get the same answer, and a new one has no member', async () => {
  const known = await contractor(cordon);
  expect(await ask(known.email)).toEqual(await ask('stranger@example.test'));

  const email = 'new@example.test';
  expect((await verify(email, await codeFor(email))).member).toBeNull();
});

test('a code works once, for its own address, even when sent many times at once', async () => {
  const email = 'once@example.test';
  const code = await codeFor(email);

  await expect(verify('other@example.test', code)).rejects.toMatchObject(wrongCode);
  expect(passed(await atOnce(8, () => verify(email, code)))).toBe(1);
});

test.each([
  [4, 1],
  [5, 0],
])('after %i wrong tries, the right code passes %i times', async (tries, passes) => {
  const email = `tries${tries}@example.test`;
  const code = await codeFor(email);

  expect(passed(await atOnce(tries, () => verify(email, otherThan(code))))).toBe(0);
  expect(passed(await atOnce(1, () => verify(email, code)))).toBe(passes);
});

test('only the newest code counts, and only for ten minutes', async () => {
  const email = 'newest@example.test';
  const [older, newer] = [await codeFor(email), await codeFor(email)];
  await cordon.advance(10 * MINUTE - 1);
  expect(await verify(email, newer)).toHaveProperty('token');
  await expect(verify(email, older)).rejects.toMatchObject(wrongCode);

  const late = await codeFor(email);
  await cordon.advance(10 * MINUTE);
  await expect(verify(email, late)).rejects.toMatchObject(wrongCode);
});

test('an address gets five codes in fifteen minutes', async () => {
  const email = 'eager@example.test';
  expect(passed(await atOnce(8, () => ask(email)))).toBe(5);
  await expect(ask(email.toUpperCase())).rejects.toMatchObject({
    message: expect.stringContaining('5 codes in 15 minutes'),
    status: 429,
  });

  await cordon.advance(15 * MINUTE);
  expect(await ask(email)).toEqual({});
});

test('a network address gets 300, whatever it claims to be forwarding', async () => {
  await cordon.advance(15 * MINUTE);
  const earlier = Array.from({ length: 299 }, (_, index) => ({
    audience: 'member',
    email: `crowd${index}@example.test`,
    networkAddress: '127.0.0.1',
    requestedAt: cordon.clock.now(),
    triesLeft: 5,
  }));
  await cordon.db.insertInto('signInCodes').values(earlier).execute();
  await ask('last@example.test');

  const refused = await fetch(`${cordon.url}/auth/code`, {
    body: JSON.stringify({ email: 'over@example.test' }),
    headers: { 'content-type': 'application/json', 'x-forwarded-for': '203.0.113.9' },
    method: 'POST',
  });

  expect([refused.status, (await refused.json()).message]).toEqual([
    429,
    expect.stringContaining('300'),
  ]);
  await cordon.advance(15 * MINUTE);
});

test('neither a code nor a token is stored readable', async () => {
  const email = 'secret@example.test';
  const code = await codeFor(email);
  const { token } = await verify(email, code);

  const { rows } = await cordon.context.pool.query(
    'select code_hash as stored from sign_in_codes where email = $1 union select token_hash from sessions',
    [email],
  );
  expect(rows.length).toBeGreaterThan(1);
  expect(rows.filter(({ stored }) => stored.includes(code) || stored.includes(token))).toEqual([]);
});

test('a token lives while it is used, and lapses after thirty idle days', async () => {
  const person = await signIn(cordon, 'idle@example.test');
  for (const wait of [29 * DAY, 29 * DAY]) {
    await cordon.advance(wait);
    expect((await person.get('/me')).email).toBe(person.email);
  }
  await cordon.advance(30 * DAY);
  await expect(person.get('/me')).rejects.toMatchObject(signedOut);
});

test('signing out ends that token and its socket, and no other', async () => {
  const tablet = await contractor(cordon);
  const phone = await signIn(cordon, tablet.email);
  const [onTablet, onPhone] = [await tablet.listen(), await phone.listen()];

  await phone.post('/auth/sign-out');

  await expect(phone.get('/me')).rejects.toMatchObject(signedOut);
  await expect.poll(() => onPhone.socket.connected).toBe(false);
  expect((await tablet.get('/me')).member.id).toBe(tablet.id);
  expect(onTablet.socket.connected).toBe(true);
});

test.each(['', 'no-at-sign', 'a@b.test, c@d.test', 'a@b.test\nBcc: c@d.test', 'a\0@b.test', 7])(
  'the address %j is refused beside its field',
  async (email) => {
    await expect(ask(email)).rejects.toMatchObject({
      fields: { email: expect.any(String) },
      status: 400,
    });
  },
);
