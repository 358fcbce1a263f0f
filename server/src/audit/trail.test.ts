import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { everyPage } from '../../../test/support/everyPage';
import { activeJob } from '../../../test/support/jobs';
import { sharedCordon } from '../../../test/support/startCordon';

const cordon = sharedCordon();

test('the trail pages oldest first, and filters by topic', async () => {
  const { job, owner, primary } = await activeJob(cordon);
  const alert = await primary.post('/duress', { at: job.startAt, id: randomUUID(), jobId: job.id });
  await owner.patch(`/duress/${alert.id}`, { action: 'resolve' });

  const { items } = await owner.get(`/audit/${job.id}`);
  const paged = await everyPage(owner, `/audit/${job.id}?limit=4`);

  expect(paged).toEqual(items);
  expect(items.map(({ seq }) => seq)).toEqual(items.map((_, index) => index + 1));
  expect(items[0]).toMatchObject({ actorId: owner.id, jobId: job.id, type: 'job.created' });
  expect((await owner.get(`/audit/${job.id}?topic=alerts`)).items).toMatchObject([
    { actorName: primary.name, payload: { alertId: alert.id }, type: 'alert.raised' },
    { actorName: owner.name, payload: { alertId: alert.id }, type: 'alert.resolved' },
  ]);
});

test('the database refuses a rewrite, and one forced past it shows', async () => {
  const { job, owner } = await activeJob(cordon);
  const { pool } = cordon.context;
  const { eventCount } = await owner.get(`/audit/${job.id}/findings`);
  const drop = `delete from audit_events where trail_id = '${job.id}' and seq = ${eventCount}`;
  const reword = `update audit_events set summary = 'x' where trail_id = '${job.id}' and seq = 3`;

  for (const [statement, damage] of [
    [drop, `The record stops at event ${eventCount - 1}, which is not its stated end.`],
    [reword, 'Event 3 does not match its hash.'],
  ]) {
    await expect(pool.query(statement)).rejects.toThrow('append-only');
    await pool.query(`
      alter table audit_events disable trigger append_only;
      ${statement};
      alter table audit_events enable trigger append_only`);
    expect(await owner.get(`/audit/${job.id}/findings`)).toMatchObject({ damage });
  }
});
