import { beforeAll, describe, expect, test } from 'vitest';

import { coveredJob } from '../../../test/support/jobs';
import { contractor, operator } from '../../../test/support/people';
import { licensePhoto, submitLicense } from '../../../test/support/photos';
import { loweredHours, reportedMessage, signedInReviewer } from '../../../test/support/review';
import { sharedCordon } from '../../../test/support/startCordon';

const cordon = sharedCordon();
const verify = { decision: 'verify', expiresAt: '2030-12-31' };
const reject = { decision: 'reject', reason: 'Blurred' };
const suspend = { decision: 'suspend', reason: 'Lent the account out' };

let priya, omar;
beforeAll(async () => {
  priya = await signedInReviewer(cordon, 'Priya Raman');
  omar = await signedInReviewer(cordon, 'Omar Diallo');
});

const applicant = (name = 'Dana Okafor') =>
  contractor(cordon, { home: null, licenses: [], name, status: 'pending_review' });
const decideOn = ({ id }, form) => priya.submit(`/members/${id}`, form);
const recordOf = async (person) => (await person.get('/me')).member;

/** Both open the page and then send at once. Gives the statuses of their answers. */
async function race(path, forms) {
  const pages = [await priya.open(path), await omar.open(path)];
  return Promise.all(pages.map(async (page, index) => (await page.submit(forms[index])).status));
}

describe('a credential', () => {
  test('is decided by only one of two reviewers', async () => {
    const holder = await applicant();
    const { id } = await submitLicense(holder);

    const statuses = await race(`/credentials/${id}`, [verify, reject]);

    expect(statuses.toSorted()).toEqual([303, 409]);
    expect((await holder.get('/me')).credentials).toMatchObject([
      { status: statuses[0] === 303 ? 'verified' : 'rejected' },
    ]);
  });

  test('is not verified under a name that changed while the page was open', async () => {
    const holder = await applicant();
    const page = await priya.open(`/credentials/${(await submitLicense(holder)).id}`);

    await holder.patch('/me', { name: 'Someone Else' });

    expect(await page.submit(verify)).toMatchObject({
      html: expect.stringContaining('Someone Else'),
      status: 409,
    });
  });

  test('can be redated once verified, and an overtaken colleague is shown the new date', async () => {
    const holder = await applicant();
    const path = `/credentials/${(await submitLicense(holder)).id}`;
    const older = await omar.open(path);
    await priya.submit(path, verify);

    const { to } = await priya.submit(path, { ...verify, expiresAt: '2029-06-16' });

    expect(to).toBe(`/review${path}`);
    expect((await older.submit(verify)).html).toContain('value="2029-06-16"');
    expect((await holder.get('/me')).credentials).toMatchObject([{ expiresAt: '2029-06-16' }]);
  });

  test('shows who else has its type and number, or its photo', async () => {
    const photo = await licensePhoto('AB-778 899');
    const holder = await applicant();
    const { id } = await submitLicense(holder, { number: 'AB-778 899', photo });
    await submitLicense(holder, { expiresAt: '2031-01-01', number: 'AB-778 899', photo });
    await submitLicense(await applicant('Same Number'), { number: 'ab７78899' });
    await submitLicense(await applicant('Same Photo'), { number: 'X1', photo, type: 'armed' });
    await submitLicense(await applicant('Other Type'), { number: 'AB778899', type: 'driver' });

    for (const path of [`/credentials/${id}`, `/members/${holder.id}`]) {
      const { html } = await priya.open(path);
      const warnings = html.matchAll(/Same ([a-z ]+) as <a [^>]+>([^<]+)/g);
      expect([...warnings].map((match) => match.slice(1)).sort()).toEqual([
        ['number', 'Same Number'],
        ['photo', 'Same Photo'],
      ]);
    }
  });
});

describe('a member', () => {
  test('gets a note, needs a verified credential, and then hears of their approval', async () => {
    const person = await applicant();
    await decideOn(person, { decision: 'note', note: 'Add your guard card.' });
    expect((await decideOn(person, { decision: 'approve' })).status).toBe(409);
    expect(await recordOf(person)).toMatchObject({
      reviewNote: 'Add your guard card.',
      status: 'pending_review',
    });
    await priya.submit(`/credentials/${(await submitLicense(person)).id}`, verify);
    const ear = await person.listen();

    await decideOn(person, { decision: 'approve' });

    expect(await recordOf(person)).toMatchObject({ reviewNote: null, status: 'active' });
    await expect.poll(() => ear.heard('me:changed')).toHaveLength(1);
    await cordon.drain();
    expect(cordon.mail.inbox(person.email).map(({ subject }) => subject)).toContain(
      'Your account is approved',
    );
  });

  test('loses calls, sockets and seat on suspension, and it is all in their history', async () => {
    const { job, owner, primary } = await coveredJob(cordon);
    const { socket } = await primary.listen();

    await decideOn(primary, suspend);

    await expect(primary.get('/jobs')).rejects.toMatchObject({ code: 'suspended', status: 403 });
    await expect.poll(() => socket.connected).toBe(false);
    expect((await owner.get(`/jobs/${job.id}`)).roles[0].assignments).toMatchObject([
      { status: 'unavailable' },
      { status: 'activated_backup' },
    ]);
    await omar.submit(`/members/${primary.id}`, { decision: 'reinstate' });
    expect((await recordOf(primary)).status).toBe('active');
    expect((await priya.open(`/members/${primary.id}`)).html).toMatch(
      /reinstated.*Omar Diallo.*suspended.*Lent the account out.*Priya Raman/,
    );
  });

  test('who was never approved goes back to waiting when reinstated', async () => {
    const person = await applicant();
    await decideOn(person, suspend);
    await decideOn(person, { decision: 'reinstate' });
    expect((await recordOf(person)).status).toBe('pending_review');
  });

  test('has their name corrected by one reviewer at a time', async () => {
    const person = await operator(cordon);
    const forms = ['Zoë O’Neill', '伊藤 芽衣'].map((name) => ({ decision: 'rename', name }));

    const statuses = await race(`/members/${person.id}`, forms);

    expect(statuses.toSorted()).toEqual([303, 409]);
    expect((await recordOf(person)).name).toBe(forms[statuses.indexOf(303)].name);
  });

  test('who deleted their account cannot be brought back', async () => {
    const person = await operator(cordon);
    await person.delete('/me');
    expect((await decideOn(person, { decision: 'reinstate', revision: 1 })).status).toBe(409);
  });
});

describe('a reported message', () => {
  async function report(text?) {
    const people = {
      author: await contractor(cordon, { home: null }),
      reporter: await operator(cordon),
    };
    return { ...people, path: `/reports/${await reportedMessage(cordon, { ...people, text })}` };
  }

  test('is closed once, and its reporter told', async () => {
    const { author, path, reporter } = await report('My cousin can cover.');
    expect((await priya.open('?tray=reports')).html).toContain(path);
    expect((await priya.open(path)).html).toContain('My cousin can cover.');

    const statuses = await race(path, Array(2).fill({ decision: 'close' }));

    expect(statuses.toSorted()).toEqual([303, 409]);
    const { items } = await reporter.get('/notifications');
    expect(items.filter(({ kind }) => kind === 'review')).toHaveLength(1);
    expect((await recordOf(author)).status).toBe('active');
    expect((await priya.open('?tray=reports')).html).not.toContain(path);
  });

  test('shows its photo, and can suspend its author', async () => {
    const { author, path } = await report();
    expect((await priya.send(`${path}/photo`)).headers.get('content-type')).toBe('image/jpeg');

    await priya.submit(path, suspend);

    await expect(author.get('/me')).rejects.toMatchObject({ code: 'suspended' });
  });
});

test('lowered hours are settled only on an objection, once, and within what is held', async () => {
  const { id, object, owner } = await loweredHours(cordon);
  const path = `/objections/${id}`;
  const award = (awardedCents) => ({ awardedCents, reason: 'The dock is part of the site.' });
  const form = { ...(await priya.open('')).carried, ...award('60') };
  expect((await priya.send(path, { form })).status).toBe(404);
  await object();
  expect((await priya.open('?tray=objections')).html).toContain(path);

  for (const typed of ['60.01', '-5', 'half']) {
    expect(await priya.submit(path, award(typed))).toMatchObject({
      html: expect.stringMatching(/awardedCents-error.*The dock is part of the site/),
      status: 400,
    });
  }
  expect((await race(path, [award('$45.5'), award(' 45,50')])).toSorted()).toEqual([303, 404]);

  const { items } = await owner.get('/payments');
  expect(items.map(({ amountCents, kind }) => `${kind} ${amountCents}`).sort()).toEqual([
    'pay 18000',
    'pay 4550',
    'refund 1450',
  ]);
});
