import { expect, test } from 'vitest';

import { everyPage } from '../../../test/support/everyPage';
import { hire, posting } from '../../../test/support/jobs';
import { contractor, operator } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';

const cordon = sharedCordon();

async function vacancy(terms = {}) {
  const owner = await operator(cordon);
  const job = await owner.post('/jobs', posting(cordon, terms));
  const guard = await contractor(cordon, { home: null });
  return { guard, job, owner, path: `/roles/${job.roles[0].id}/applications` };
}

test('an application reaches the operator, who shortlists it', async () => {
  const { guard, job, owner, path } = await vacancy();
  const { id } = await guard.post(path, { note: ' Five years on doors. ' });
  await expect(guard.post(path, {})).rejects.toMatchObject({ code: 'already_applied' });
  await cordon.advance(1);
  await (await contractor(cordon, { home: null, name: 'Ana Ruiz' })).post(path, {});

  expect(await everyPage(owner, `${path}?limit=1`)).toMatchObject([
    { id, note: 'Five years on doors.', profile: { id: guard.id }, status: 'pending' },
    { profile: { name: 'Ana Ruiz' } },
  ]);
  await owner.patch(`/applications/${id}`, { status: 'shortlisted' });
  expect((await guard.get('/applications')).items).toMatchObject([
    { id, job: { id: job.id, roles: [{ application: 'shortlisted' }] } },
  ]);

  const rival = await operator(cordon);
  await expect(rival.get(path)).rejects.toMatchObject({ status: 404 });
  await expect(rival.patch(`/applications/${id}`, { status: 'rejected' })).rejects.toMatchObject({
    status: 404,
  });
});

test('only its author withdraws an application, and a rejection stands', async () => {
  const { guard, owner, path } = await vacancy();
  const first = await guard.post(path, {});
  const other = await contractor(cordon, { home: null });
  await expect(other.delete(`/applications/${first.id}`)).rejects.toMatchObject({ status: 404 });
  await guard.delete(`/applications/${first.id}`);

  const second = await guard.post(path, {});
  await owner.patch(`/applications/${second.id}`, { status: 'rejected' });
  await expect(guard.delete(`/applications/${second.id}`)).rejects.toMatchObject({ status: 404 });
});

test('applying is refused with the reason', async () => {
  const { guard, job, owner, path } = await vacancy();
  const expiring = await contractor(cordon, {
    licenses: [{ expiresAt: '2027-03-02', type: 'unarmed' }],
  });
  await expect(expiring.post(path, {})).rejects.toMatchObject({
    message: expect.stringContaining('expires before job end'),
    status: 409,
  });
  await hire(owner, job.roles[0].id, guard);
  await expect(guard.post(path, {})).rejects.toMatchObject({ code: 'already_placed' });
  await owner.post(`/jobs/${job.id}/cancel`);
  await expect(guard.post(path, {})).rejects.toMatchObject({ code: 'wrong_job_state' });
});

test.each([{ status: 'draft' }, { reach: 'trusted_only' }])(
  'a job with %j is unknown to an applicant',
  async (terms) => {
    const { guard, path } = await vacancy(terms);
    await expect(guard.post(path, {})).rejects.toMatchObject({ status: 404 });
  },
);
