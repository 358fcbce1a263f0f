import { randomUUID } from 'node:crypto';
import { HOUR } from '@cordon/contract/time';
import { describe, expect, test } from 'vitest';

import { clientOf } from '../../../test/support/client';
import { codeMailedTo, contractor } from '../../../test/support/people';
import { submitLicense } from '../../../test/support/photos';
import { consoleClient, newReviewer, signedInReviewer } from '../../../test/support/review';
import { sharedCordon } from '../../../test/support/startCordon';
import { removeReviewer } from './reviewers';

const cordon = sharedCordon({ parts: { trustedProxies: 1 } });
const turnedAway = { html: '', status: 303, to: '/review/sign-in' };

describe('signing in', () => {
  test('a stranger gets a reviewer’s answer, and no mail', async () => {
    const addresses = [(await newReviewer(cordon)).email, 'stranger@example.test'];
    const answers = [];
    for (const email of addresses) {
      const client = consoleClient(cordon);
      const { status, to } = await client.submit('/sign-in', { email: ` ${email.toUpperCase()}` });
      const { carried, html } = await client.open('/code');
      answers.push({ html: html.replaceAll(email, '').replaceAll(carried._csrf, ''), status, to });
    }

    expect(answers[1]).toEqual({ ...answers[0], to: '/review/code' });
    await cordon.drain();
    expect(addresses.map((email) => cordon.mail.inbox(email).length)).toEqual([1, 0]);
  });

  test('the app’s code does not open the console, nor the console’s the app', async () => {
    const { email } = await newReviewer(cordon);
    const [app, client] = [clientOf(cordon.url), consoleClient(cordon)];
    const code = await client.codeFor(email);
    await expect(app.post('/auth/verify', { code, email })).rejects.toMatchObject({ status: 400 });

    const appCode = await codeMailedTo(cordon, email, () => app.post('/auth/code', { email }));

    expect((await client.submit('/code', { code: appCode })).html).toContain('code is wrong');
    expect((await client.submit('/code', { code: ` ${code} ` })).to).toBe('/review');
  });

  test.each([
    [
      'they sign out',
      async (desk) => desk.send('/sign-out', { form: (await desk.open('')).carried }),
    ],
    ['they are removed', (desk) => removeReviewer(cordon.db, desk.email)],
    ['twelve hours pass', () => cordon.advance(12 * HOUR)],
  ])('a kept cookie opens nothing once %s', async (_when, end) => {
    const desk = await signedInReviewer(cordon);
    const headers = { cookie: desk.jar.get('review_session') };
    expect((await desk.send('', { headers })).status).toBe(200);

    await end(desk);

    expect(await desk.send('', { headers })).toMatchObject(turnedAway);
  });
});

test('a member’s token opens no page, and a reviewer’s no call', async () => {
  const member = await contractor(cordon, { status: 'pending_review' });
  const { id } = await submitLicense(member);
  const client = consoleClient(cordon);
  const { carried } = await client.open('/sign-in');
  client.jar.set('review_session', `review_session=${member.token}`);
  const headers = { authorization: `Bearer ${member.token}` };
  const form = { ...carried, decision: 'approve', revision: '0' };
  const cases = [
    `/members/${member.id}`,
    `/credentials/${id}`,
    `/reports/${id}`,
    `/objections/${id}`,
  ];

  for (const path of [
    '',
    '/members',
    '/next',
    `/credentials/${id}/photo`,
    `/reports/${id}/photo`,
    ...cases,
  ]) {
    expect(await client.send(path, { headers }), path).toMatchObject(turnedAway);
  }
  for (const path of cases) {
    expect(await client.send(path, { form, headers }), path).toMatchObject(turnedAway);
  }

  expect((await member.get('/me')).member.status).toBe('pending_review');
  const [, token] = (await signedInReviewer(cordon)).jar.get('review_session').split('=');
  await expect(clientOf(cordon.url, token).get('/me')).rejects.toMatchObject({ status: 401 });
});

test('a forged form changes nothing', async () => {
  const desk = await signedInReviewer(cordon);
  const member = await contractor(cordon, { status: 'pending_review' });
  const page = await desk.open(`/members/${member.id}`);
  const forgers = (await consoleClient(cordon).open('/sign-in')).carried;
  const decision = 'approve';

  const answers = [
    await page.submit({ _csrf: '', decision }),
    await page.submit({ ...forgers, decision }),
    await page.submit({ decision }, { 'sec-fetch-site': 'same-site' }),
    await page.submit({ decision }, { 'content-type': 'text/plain' }),
  ];

  expect(answers.map(({ status }) => status)).toEqual([403, 403, 403, 415]);
  expect((await member.get('/me')).member.status).toBe('pending_review');
  expect((await page.submit({ decision })).status).toBe(303);
});

test('pages allow no script, frame or cache, and members’ text stays text', async () => {
  const desk = await signedInReviewer(cordon);
  const name = '"><script>alert(1)</script>';
  const member = await contractor(cordon, { name });
  const { id } = await submitLicense(member, { authority: name, otherLabel: name, type: 'other' });

  for (const path of [
    `?search=${encodeURIComponent(name)}`,
    `/members/${member.id}`,
    `/credentials/${id}`,
  ]) {
    const { headers, html } = await desk.send(path);
    expect(html).toContain('&lt;script&gt;');
    expect(html).not.toContain('<script');
    expect(headers.get('cache-control')).toBe('no-store');
    expect(headers.get('content-security-policy')).toMatch(
      /default-src 'none'.*frame-ancestors 'none'/,
    );
    expect(headers.get('content-security-policy')).not.toMatch(/script-src|unsafe/);
  }
});

test.each([
  ['/credentials/not-an-id', 404],
  [`/members/${randomUUID()}`, 404],
  ['/nowhere', 404],
  ['?cursor=broken', 400],
  ['?tray=other&search=%00&license=a&license=b', 200],
])('odd address %# gets a page', async (path, status) => {
  const desk = await signedInReviewer(cordon);
  expect(await desk.send(path)).toMatchObject({ html: expect.stringContaining('<h1>'), status });
});

test.each([
  ['http', /; Path=\/review; HttpOnly; SameSite=Lax$/],
  ['https', /; Path=\/review; HttpOnly; Secure; SameSite=Lax$/],
])('cookies over %s are kept as close as it allows', async (protocol, attributes) => {
  const client = consoleClient(cordon);
  const code = await client.codeFor((await newReviewer(cordon)).email);
  const page = await client.open('/code');

  const { headers } = await page.submit({ code }, { 'x-forwarded-proto': protocol });

  expect(headers.getSetCookie().find((set) => set.includes('session'))).toMatch(attributes);
});
