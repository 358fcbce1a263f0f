import { DAY, HOUR, plus } from '@cordon/contract/time';
import { describe, expect, test } from 'vitest';

import { clientOf } from '../../../test/support/client';
import { coveredJob, hire, posting } from '../../../test/support/jobs';
import { contractor, giveLicense, operator, viewer } from '../../../test/support/people';
import { submitLicense } from '../../../test/support/photos';
import { sharedCordon } from '../../../test/support/startCordon';
import { runChange, SERVER } from '../database/change';
import { lockCredential } from './changeCredential';
import { rejectCredential, verifyCredential } from './reviewCredential';

const cordon = sharedCordon();

const decide = (operation, { id }, input?) =>
  runChange(cordon.context, SERVER, async (change) =>
    operation(change, await lockCredential(change, id), input),
  );
const inDays = (days) => plus(cordon.clock.now(), days * DAY).slice(0, 10);
const statusesOf = async (holder) =>
  (await holder.get('/me')).credentials.map(({ status }) => status);

async function placesOn({ job, owner }) {
  const { roles } = await owner.get(`/jobs/${job.id}`);
  return roles[0].assignments.filter(({ acceptedAt }) => acceptedAt).map(({ status }) => status);
}

async function mailsAbout(words, { email }) {
  await cordon.drain();
  return cordon.mail.inbox(email).filter(({ subject }) => subject.includes(words)).length;
}

describe('submitting', () => {
  test.each([
    ['Asia/Kolkata', '2029-06-16', '2029-06-16T18:30:00.000Z'],
    ['America/Los_Angeles', '2029-03-11', '2029-03-12T07:00:00.000Z'],
    ['America/Havana', '2029-03-10', '2029-03-11T05:00:00.000Z'],
  ])(
    'in %s, a license to %s lapses at the next midnight',
    async (timeZone, expiresAt, lapsesAt) => {
      const holder = await contractor(cordon, { licenses: [], timeZone });

      const credential = await submitLicense(holder, { expiresAt, status: 'verified' });

      expect(credential).toMatchObject({ expiresAt, lapsesAt, status: 'submitted' });
      expect((await holder.get('/me')).credentials).toEqual([credential]);
    },
  );

  test.each([
    ['otherLabel', { type: 'other' }],
    ['otherLabel', { otherLabel: '  ', type: 'other' }],
    ['type', { type: 'ninja' }],
    ['expiresAt', { expiresAt: '2029-02-30' }],
    ['expiresAt', { expiresAt: '06/07/2029' }],
    ['expiresAt', { expiresAt: '2020-01-01' }],
    ['jurisdiction', { jurisdiction: 'California' }],
    ['authority', { authority: 'x'.repeat(20_000) }],
  ])('a bad %s is refused beside its field', async (field, typed) => {
    await expect(submitLicense(await contractor(cordon), typed)).rejects.toMatchObject({
      fields: { [field]: expect.not.stringContaining('not a valid value') },
      status: 400,
    });
  });

  test('an upload that a suspension overtakes is not stored', async () => {
    const holder = await contractor(cordon, { licenses: [] });
    const waitsForLock = `select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;

    const { upload } = await cordon.db.transaction().execute(async (db) => {
      await db
        .updateTable('members')
        .set({ status: 'suspended' })
        .where('id', '=', holder.id)
        .execute();
      const sent = submitLicense(holder).catch((error) => error);
      await expect
        .poll(async () => (await cordon.context.pool.query(waitsForLock)).rowCount)
        .toBe(1);
      return { upload: sent };
    });

    expect(await upload).toMatchObject({ code: 'suspended' });
  });

  test('the same form sent again is the same credential', async () => {
    const holder = await contractor(cordon, { licenses: [] });
    const typed = { jurisdiction: '', otherLabel: 'Bâton', type: 'other' };

    const sent = await Promise.all([submitLicense(holder, typed), submitLicense(holder, typed)]);

    expect(sent[0]).toMatchObject({ id: sent[1].id, jurisdiction: null, otherLabel: 'Bâton' });
    expect((await submitLicense(holder, { jurisdiction: ' us ca' })).jurisdiction).toBe('US-CA');
    expect(await statusesOf(holder)).toHaveLength(2);
  });
});

test('the photo is its holder’s alone, and the number also the hiring firm’s', async () => {
  const { backup, owner, primary } = await coveredJob(cordon);
  const { docUrl, number } = await submitLicense(primary);
  const otherClient = await viewer(cordon, owner, []);

  const sight = [];
  for (const reader of [
    primary,
    owner,
    backup,
    otherClient,
    await operator(cordon),
    clientOf(cordon.url),
  ]) {
    const profile = await (await reader.send('GET', `/members/${primary.id}`)).text();
    sight.push({ number: profile.includes(number), photo: (await reader.send('GET', docUrl)).ok });
  }

  expect(sight).toEqual([
    { number: true, photo: true },
    { number: true, photo: false },
    ...Array(4).fill({ number: false, photo: false }),
  ]);
});

describe('a decision', () => {
  test('to reject activates the backup, and the reason reaches only the holder', async () => {
    const team = await coveredJob(cordon);

    await decide(rejectCredential, team.primary.credentials[0], 'Revoked by the state');

    expect(await placesOn(team)).toEqual(['unavailable', 'activated_backup']);
    expect((await team.primary.get('/me')).credentials).toMatchObject([
      { rejectionReason: 'Revoked by the state', status: 'rejected' },
    ]);
    const trail = await cordon.db
      .selectFrom('auditEvents')
      .selectAll()
      .where('trailId', '=', team.job.id)
      .execute();
    const profile = await team.owner.get(`/members/${team.primary.id}`);
    expect(trail.map(({ type }) => type)).toContain('credential.rejected');
    expect(JSON.stringify([trail, profile])).not.toContain('Revoked');
  });

  test('to shorten a license costs the place, unless a verified renewal covers it', async () => {
    const team = await coveredJob(cordon);
    await submitLicense(team.primary);
    await decide(verifyCredential, await submitLicense(team.backup));

    await decide(verifyCredential, team.backup.credentials[0], inDays(1));
    await decide(verifyCredential, team.primary.credentials[0], inDays(1));

    expect(await placesOn(team)).toEqual(['unavailable', 'activated_backup']);
  });
});

describe('the nightly check', () => {
  test('warns the holder and their firm once, thirty days ahead, then expires it', async () => {
    const licenses = [{ expiresAt: inDays(40), type: 'unarmed' }];
    const holder = await contractor(cordon, { home: null, licenses });
    const [{ lapsesAt }] = holder.credentials;
    const [owner, bystander] = [await operator(cordon), await operator(cordon)];
    const job = await owner.post('/jobs', posting(cordon, { startAt: plus(lapsesAt, -2 * DAY) }));
    await hire(owner, job.roles[0].id, holder);
    const warned = () =>
      Promise.all([holder, owner, bystander].map((to) => mailsAbout('credential expir', to)));

    await cordon.moveTo(plus(lapsesAt, -30 * DAY - HOUR));
    expect(await warned()).toEqual([0, 0, 0]);
    await cordon.advance(HOUR);
    expect(await warned()).toEqual([1, 1, 0]);
    await cordon.moveTo(plus(lapsesAt, -1));
    expect([await warned(), await statusesOf(holder)]).toEqual([[1, 1, 0], ['verified']]);
    await cordon.advance(1);
    expect([await warned(), await statusesOf(holder)]).toEqual([[2, 1, 0], ['expired']]);
  });

  test('makes up the nights that it missed, and spares someone who has renewed', async () => {
    const licenses = [{ expiresAt: inDays(40), type: 'armed' }];
    const lapsing = await contractor(cordon, { licenses });
    const renewed = await contractor(cordon, { licenses });
    await giveLicense(cordon, renewed.id, 'armed');
    await giveLicense(cordon, lapsing.id, { otherLabel: 'Armed', type: 'other' });

    await cordon.advance(60 * DAY);

    expect(await statusesOf(lapsing)).toEqual(['verified', 'expired']);
    expect(await statusesOf(renewed)).toEqual(['verified', 'expired']);
    expect([await mailsAbout('expir', lapsing), await mailsAbout('expir', renewed)]).toEqual([
      1, 0,
    ]);
  });

  test('an applicant whose only credential ran out in the queue is missing one again', async () => {
    const holder = await contractor(cordon, { licenses: [], status: 'pending_review' });
    await submitLicense(holder, { expiresAt: inDays(1) });

    await cordon.advance(3 * DAY);

    expect((await holder.get('/me')).missing).toEqual(['credential']);
  });
});
