import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, plus, SECOND } from '@cordon/contract/time';
import { extractText } from 'unpdf';
import { beforeAll, expect, test } from 'vitest';

import { connectPayments, hire, posting, role, SITE } from '../../../test/support/jobs';
import { contractor, operator } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';

const NAMES = ['Nguyễn Thị Hương', 'Дмитрий Ёлкин', 'Zoë O’Łącka', 'Ken 山田'];

const cordon = sharedCordon();
let guards, job, owner;

async function textOf(reader, path) {
  const answer = await reader.send('GET', path);
  expect(answer.headers.get('content-type')).toBe('application/pdf');
  const bytes = new Uint8Array(await answer.arrayBuffer());
  const { text } = await extractText(bytes, { mergePages: true });
  return text.replaceAll(/\s+/g, ' ');
}

// One shift of a detail, 08:00 to 16:00 and then an hour more, on which everything happens.
beforeAll(async () => {
  owner = await operator(cordon);
  const { shifts } = await owner.post('/details', {
    ...posting(cordon, { reach: 'trusted_only', roles: [role({ count: 2 })] }),
    pattern: {
      firstDay: '2027-03-02',
      lastDay: '2027-03-04',
      shifts: [{ start: '08:00', end: '16:00' }],
    },
    postRadiusM: 150,
    standbyCents: 4000,
    welfareCheckMinutes: 240,
  });
  job = shifts[1];
  guards = [];
  for (const [index, name] of NAMES.entries()) {
    const guard = await contractor(cordon, { name, skills: ['Access control', 'Spanish'] });
    guards.push({
      ...guard,
      place: await hire(owner, job.roles[0].id, guard, Math.max(0, index - 1)),
    });
  }
  const [huong, dmitri, zoe, ken] = guards;
  const at = (minutes) => cordon.moveTo(plus(job.startAt, minutes * MINUTE));
  const on = (path) => `/jobs/${job.id}/${path}`;
  const stamped = () => ({ at: cordon.clock.now(), id: randomUUID(), jobId: job.id });

  await connectPayments(cordon, owner);
  await owner.post('/payments/fund', { jobId: job.id });
  await owner.put(on('briefing'), { contacts: '', dress: '', orders: 'North door', version: 0 });
  await at(-170);
  await huong.post(`/assignments/${huong.place.id}/ready`);
  await huong.post(on('briefing/read'), { version: 1 });
  await at(-8);
  await huong.post(on('check-in'), { geo: SITE });
  await dmitri.post(on('check-in'));
  await at(130);
  await dmitri.post(on('check-out'));
  await at(175);
  await zoe.post(on('check-in'), { geo: SITE });
  await huong.post(on('welfare'));
  const alert = await huong.post('/duress', stamped());
  await cordon.advance(16 * SECOND);
  await owner.patch(`/duress/${alert.id}`, { action: 'acknowledge' });
  await at(189);
  await owner.patch(`/duress/${alert.id}`, {
    action: 'resolve',
    note: 'Guest escorted out (no injury)',
  });
  await huong.post(on('incidents'), {
    ...stamped(),
    kind: 'assault',
    text: 'A guest pushed past.',
  });
  for (const [minutes, north] of [
    [299, 0.01],
    [300, 0.01],
    [319, 0],
    [320, 0],
  ]) {
    await at(minutes);
    await huong.post('/pings', { ...stamped(), ...SITE, accuracyM: 5, lat: SITE.lat + north });
  }
  const endAt = plus(job.endAt, HOUR);
  await owner.post(on('extension'), { endAt });
  for (const guard of [huong, zoe, ken]) {
    await guard.post(`/assignments/${guard.place.id}/extension`, { agree: true, endAt });
  }
  await huong.post(on('welfare'));
  await at(420);
  await at(540);
  await huong.post(on('check-out'));
  await owner.post(on('complete'));
  await cordon.drain();
});

test('the deployment report tells the whole shift', async () => {
  const text = await textOf(owner, `/audit/${job.id}/export?format=pdf`);
  const { lastHash } = await owner.get(`/audit/${job.id}/findings`);

  for (const words of [
    '93.9% Seat time covered',
    'Everyone on post was licensed throughout.',
    'Gala arrival detail, shift 2 of 3',
    'Only the firm’s trusted contractors',
    '8 h 40 min covered · 20 min uncovered',
    '8 h 15 min covered · 45 min uncovered',
    `Nguyễn Thị Hương Unarmed guard No. ${guards[0].credentials[0].number} California BSIS`,
    'Дмитрий Ёлкин checked out early Zoë O’Łącka Backup 1',
    'After 16 s Noor Haddad After 14 min Noor Haddad Guest escorted out (no injury)',
    'Missed welfare check Zoë O’Łącka Mar 3, 3:00:00 PM Not yet Not yet',
    'A guest pushed past.',
    'Ready Mar 3, 5:10 AM Read version 1 of 1 Mar 3, 5:10 AM 2 answered 0 missed 1 time',
    'Job extended until Wed, Mar 3, 5:00 PM PST',
    'Ken [U+5C71][U+7530] is owed $40.00',
    'printed as its Unicode number',
    lastHash,
  ]) {
    expect.soft(text).toContain(words);
  }
});

test('a draft has a report too, which claims nothing', async () => {
  const draft = await owner.post('/jobs', posting(cordon, { status: 'draft' }));
  const text = await textOf(owner, `/audit/${draft.id}/export?format=pdf`);

  expect(text).toContain('Nobody has been on post.');
  expect(text).not.toMatch(/Unicode|Readiness|Standby|%/);
});

test('a contractor’s record lists their work and licenses, and no site', async () => {
  const [huong] = guards;
  const { items } = await huong.get('/history');
  await owner.post(`/history/${items[0].id}/rating`, { rating: 5 });
  await expect(owner.post(`/history/${items[0].id}/rating`, { rating: 1 })).rejects.toMatchObject({
    code: 'already_rated',
  });

  const text = await textOf(huong, '/history/export');

  expect(text).toContain('Nguyễn Thị Hương Verified contractor');
  expect(text).toContain(
    'Mar 3, 2027 Gala arrival detail Meridian Risk · Los Angeles Door 9 h 5 of 5',
  );
  expect(text).toContain(huong.credentials[0].number);
  expect(text).not.toContain('Wilshire');
  expect(await textOf(guards[3], '/history/export')).toContain('No deployment has been completed');
});
