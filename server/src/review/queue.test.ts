import { MINUTE, plus, SECOND } from '@cordon/contract/time';
import { beforeAll, expect, test } from 'vitest';

import { contractor, giveLicense, operator } from '../../../test/support/people';
import { signedInReviewer } from '../../../test/support/review';
import { sharedCordon } from '../../../test/support/startCordon';

// Each test searches for a surname of its own, and so has a queue of its own.
const cordon = sharedCordon();
let desk;
beforeAll(async () => void (desk = await signedInReviewer(cordon)));

function aSecondLater(make) {
  cordon.clock.set(plus(cordon.clock.now(), SECOND));
  return make();
}

const applicant = (name) =>
  aSecondLater(() => contractor(cordon, { licenses: [], name, status: 'pending_review' }));
const submitted = ({ id }, license = {}) =>
  aSecondLater(() => giveLicense(cordon, id, { status: 'submitted', type: 'unarmed', ...license }));
const idsIn = (html) =>
  [...html.matchAll(/class="row" href="[^"]*?([\da-f-]{36})/g)].map(([, id]) => id);
const listed = async (path) => idsIn((await desk.open(path)).html);
const idsOf = (...rows) => rows.map(({ id }) => id);

test('the queue is oldest first, and narrows by tray and license', async () => {
  const person = await applicant('Ana Order');
  const armed = await submitted(person, { type: 'armed' });
  const firm = await aSecondLater(() =>
    operator(cordon, { name: 'Bo Order', status: 'pending_review' }),
  );
  const unarmed = await submitted(person);

  expect(await listed('?search=order')).toEqual(idsOf(armed, firm, unarmed));
  expect(await listed('?search=order&tray=members')).toEqual(idsOf(firm));
  expect(await listed('?search=order&tray=unready')).toEqual(idsOf(person));
  expect(await listed('?search=order&license=armed')).toEqual(idsOf(armed));
});

test('a search finds a name, address, firm or number as people type them', async () => {
  const person = await applicant('Inês O’Búsqueda');
  await submitted(person, { number: 'PPO-120 455' });
  const firm = await operator(cordon, { organizationName: 'Harborline 100%' });
  const find = (search, more = '') => listed(`/members?${new URLSearchParams({ search })}${more}`);

  for (const typed of [" INES o'bus", person.email.toUpperCase(), 'ppo120455']) {
    expect(await find(typed), typed).toEqual([person.id]);
  }
  expect(await find('%')).toEqual([firm.id]);
  expect(await find('harborline', '&role=operator&status=suspended')).toEqual([]);
});

test('each decision leads on: the rest of that applicant, then the next oldest', async () => {
  const [first, second] = [await applicant('Ana Flow'), await applicant('Bo Flow')];
  const waiting = [await submitted(first), await submitted(second), await submitted(first)];
  const walked = [];

  let { to } = await desk.send('/next?search=flow');
  while (to !== '/review?search=flow') {
    const [, path, kind, id] = /^\/review(\/(\w+)\/([^?]+).*)/.exec(to);
    const decision = kind === 'members' ? 'approve' : 'verify';
    ({ to } = await desk.submit(path, { decision, expiresAt: '2030-12-31' }));
    walked.push(id);
  }

  expect(walked).toEqual(idsOf(waiting[0], waiting[2], first, waiting[1], second));
});

test('next passes what was skipped, and for a while what a colleague has open', async () => {
  const person = await applicant('Ana Pass');
  const [one, two, three] = [
    await submitted(person),
    await submitted(person),
    await submitted(person),
  ];
  const next = async (more = '') => (await desk.send(`/next?search=pass${more}`)).to;
  await (await signedInReviewer(cordon, 'Omar Diallo')).open(`/credentials/${one.id}`);

  expect((await desk.open('?search=pass')).html).toContain('With Omar Diallo');
  expect(await next()).toContain(`/credentials/${two.id}`);
  await cordon.advance(5 * MINUTE);
  expect(await next()).toContain(`/credentials/${one.id}`);
  expect(await next(`&skipped=${two.id}`)).toContain(`/credentials/${three.id}`);
});

test('an applicant with a note leaves the queue until they change something', async () => {
  const firm = await operator(cordon, { name: 'N. Noted', status: 'pending_review' });

  await desk.submit(`/members/${firm.id}`, { decision: 'note', note: 'Give your full name.' });
  expect(await listed('?search=noted')).toEqual([]);
  await firm.patch('/me', { name: 'Noor Noted' });
  expect(await listed('?search=noted')).toEqual([firm.id]);
});

test('a long queue pages with nothing lost or repeated', async () => {
  const person = await applicant('Ana Many');
  const waiting = [];
  while (waiting.length < 53) {
    waiting.push(await submitted(person));
  }

  const { html } = await desk.open('?search=many');
  const rest = /href="\/review([^"]+)">Next page/.exec(html)[1].replaceAll('&amp;', '&');

  expect([...idsIn(html), ...(await listed(rest))]).toEqual(idsOf(...waiting));
});
