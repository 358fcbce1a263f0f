import { randomUUID } from 'node:crypto';
import { DAY } from '@cordon/contract/time';
import { expect, test } from 'vitest';

import { posting } from '../../../test/support/jobs';
import { contractor, operator, signIn, viewer } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';

const cordon = sharedCordon();
const absent = { status: 404 };

const newcomer = () => signIn(cordon, `${randomUUID()}@example.test`);
const postJob = (owner) => owner.post('/jobs', posting(cordon));
const invite = (owner, { email }, role = 'operator', jobIds = undefined) =>
  owner.post('/organization/invitations', { email, jobIds, role });
const onboard = (person, choice) =>
  person.post('/onboarding', { name: 'Vera', region: 'LA', timeZone: 'UTC', ...choice });
const take = (person, { id, role }) => onboard(person, { invitationId: id, role });

test('an invited viewer is mailed, joins by choice, and waits for review', async () => {
  const [owner, person] = [await operator(cordon), await newcomer()];
  const job = await postJob(owner);

  const invitation = await invite(owner, { email: ` ${person.email.toUpperCase()}` }, 'viewer', [
    job.id,
  ]);

  await cordon.drain();
  expect(cordon.mail.inbox(person.email)[0].subject).toBe('Meridian Risk invites you to Cordon');
  expect(await person.get('/me')).toMatchObject({ invitations: [invitation], member: null });
  const member = await take(person, invitation);
  expect(member).toMatchObject({ orgId: owner.orgId, role: 'viewer', status: 'pending_review' });
  await expect(person.get(`/jobs/${job.id}`)).rejects.toMatchObject({ status: 403 });
  expect(await owner.get('/organization')).toMatchObject({
    invitations: [],
    members: [{ id: owner.id }, { id: member.id, jobIds: [job.id] }],
  });
});

test('an invited person may found a firm of their own instead', async () => {
  const [owner, person] = [await operator(cordon), await newcomer()];
  await invite(owner, person);

  const member = await onboard(person, { organizationName: 'Own Firm', role: 'operator' });

  expect((await person.get('/me')).organization).toMatchObject({ ownerId: member.id });
});

test('an invitation is for one address and one role, until it is revoked or a week old', async () => {
  const [owner, person] = [await operator(cordon), await newcomer()];
  const revoked = await invite(owner, person, 'viewer', 'all');

  await expect(take(await newcomer(), revoked)).rejects.toMatchObject(absent);
  await expect(take(person, { ...revoked, role: 'operator' })).rejects.toHaveProperty(
    'fields.role',
  );
  await owner.delete(`/organization/invitations/${revoked.id}`);
  await expect(take(person, revoked)).rejects.toMatchObject(absent);

  const stale = await invite(owner, person);
  await cordon.advance(7 * DAY);
  await expect(take(person, stale)).rejects.toMatchObject({ code: 'invitation_spent' });
  expect(await person.get('/me')).toMatchObject({ invitations: [], member: null });
});

test('a removed colleague cannot return on their old invitation, only on a new one', async () => {
  const [owner, person] = [await operator(cordon), await newcomer()];
  const accept = ({ id }) => person.post(`/organization/invitations/${id}/accept`);
  const first = await invite(owner, person);
  const { id } = await take(person, first);
  await owner.delete(`/organization/members/${id}`);

  expect((await person.get('/me')).missing).toEqual(['organization']);
  await expect(accept(first)).rejects.toMatchObject({ code: 'invitation_spent' });
  expect(await accept(await invite(owner, person, 'viewer', 'all'))).toMatchObject({
    orgId: owner.orgId,
    role: 'viewer',
    status: 'pending_review',
  });
});

test('only the owner manages people, and only those of their own firm', async () => {
  const [owner, rival] = [await operator(cordon), await operator(cordon)];
  const colleague = await operator(cordon, { orgId: owner.orgId });
  const client = await viewer(cordon, owner, []);
  const { id: foreignJob } = await postJob(rival);
  const path = `/organization/members/${client.id}`;

  const attempts = await Promise.allSettled([
    invite(colleague, { email: 'friend@example.test' }),
    colleague.delete(path),
    owner.delete(`/organization/members/${owner.id}`),
    rival.delete(path),
    rival.put(`${path}/jobs`, { jobIds: 'all' }),
    owner.put(`${path}/jobs`, { jobIds: [foreignJob] }),
    invite(owner, { email: 'friend@example.test' }, 'viewer', [foreignJob]),
    invite(owner, colleague),
  ]);

  expect(attempts.map(({ reason }) => reason?.status)).toEqual([
    403, 403, 403, 404, 404, 404, 404, 409,
  ]);
});

test('a viewer sees the deployments that they are given, and no others', async () => {
  const owner = await operator(cordon);
  const [first, second] = [await postJob(owner), await postJob(owner)];
  const client = await viewer(cordon, owner, [first.id]);
  const give = (jobIds) => owner.put(`/organization/members/${client.id}/jobs`, { jobIds });
  const sight = () =>
    Promise.all(
      [first, second].map(async ({ id }) => (await client.send('GET', `/jobs/${id}`)).ok),
    );

  expect(await sight()).toEqual([true, false]);
  await give([second.id, second.id]);
  expect(await sight()).toEqual([false, true]);
  await give('all');
  expect(await sight()).toEqual([true, true]);
});

test('someone removed stops hearing the firm’s events on a socket already open', async () => {
  const owner = await operator(cordon);
  const colleague = await operator(cordon, { orgId: owner.orgId });
  const ear = await colleague.listen();
  const before = await postJob(owner);

  await owner.delete(`/organization/members/${colleague.id}`);
  const after = await postJob(owner);
  await colleague.patch('/me', { region: 'Elsewhere' });

  await expect.poll(() => ear.heard('me:changed')).toHaveLength(2);
  expect(ear.heard('job:changed')).toEqual([{ jobId: before.id }]);
  await expect(colleague.get(`/jobs/${after.id}`)).rejects.toMatchObject({ status: 403 });
});

test('a firm passes to another operator when its owner leaves, even one still pending', async () => {
  const owner = await operator(cordon);
  const heir = await operator(cordon, { orgId: owner.orgId, status: 'pending_review' });

  await owner.delete('/me');

  expect((await heir.get('/me')).organization.ownerId).toBe(heir.id);
});

test('nobody can join a firm whose last operator has left', async () => {
  const [owner, person] = [await operator(cordon), await newcomer()];
  const invitation = await invite(owner, person);

  await owner.delete('/me');

  await expect(take(person, invitation)).rejects.toMatchObject(absent);
});

test('a firm’s name adds no header to its invitation', async () => {
  const owner = await operator(cordon, { organizationName: 'Åkesson\r\nBcc: spy@example.test' });

  await invite(owner, { email: 'guest@example.test' });

  await cordon.drain();
  expect(cordon.mail.inbox('guest@example.test')[0].subject).toContain('Åkesson');
  expect(cordon.mail.inbox('spy@example.test')).toEqual([]);
});

test('a trusted list holds contractors, and is one firm’s own', async () => {
  const [owner, rival] = [await operator(cordon), await operator(cordon)];
  const { id } = await contractor(cordon);
  const isTrusted = async (reader) => (await reader.get(`/members/${id}`)).trusted;

  await owner.put(`/organization/trusted/${id}`, { trusted: true });
  expect([await isTrusted(owner), await isTrusted(rival)]).toEqual([true, false]);
  await owner.put(`/organization/trusted/${id}`, { trusted: false });
  expect(await isTrusted(owner)).toBe(false);
  await expect(
    owner.put(`/organization/trusted/${rival.id}`, { trusted: true }),
  ).rejects.toMatchObject(absent);
});
