import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@cordon/contract/time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { clientOf } from '../../../test/support/client';
import { activeJob } from '../../../test/support/jobs';
import { codeMailedTo, signIn } from '../../../test/support/people';
import { signedInReviewer } from '../../../test/support/review';
import { sharedCordon } from '../../../test/support/startCordon';
import { createLog } from '../log';

const SPOT = { accuracyM: 5, lat: 34.051234, lng: -118.258765 };

const lines = [];
const cordon = sharedCordon({
  parts: { log: createLog('debug', { write: (line) => lines.push(JSON.parse(line)) }) },
});

function fix({ id }) {
  return { ...SPOT, at: cordon.clock.now(), id: randomUUID(), jobId: id };
}

test('the metrics hold each alert’s delivery time and each sweep’s lateness', async () => {
  const { job, primary } = await activeJob(cordon);
  cordon.context.metrics.registry.resetMetrics();
  await primary.post('/duress', fix(job));
  await cordon.advance(MINUTE);

  const metrics = await cordon.context.metrics.registry.metrics();
  expect(metrics).toMatch(/^cordon_duress_delivery_seconds_count 1$/m);
  expect(metrics).toMatch(/^cordon_sweep_lateness_seconds_count{sweep="replace-no-shows"} [1-9]/m);
  expect(metrics).not.toContain(job.id);
});

test('the log has each call’s id, and no secret or position even when a call fails', async () => {
  const { job, owner, primary } = await activeJob(cordon);
  const anyone = clientOf(cordon.url);
  const { email } = primary;
  const code = await codeMailedTo(cordon, email, () => anyone.post('/auth/code', { email }));
  const { token } = await anyone.post('/auth/verify', { code, email });
  await clientOf(cordon.url, token).post('/pings', fix(job));
  await primary.post('/duress', fix(job));
  await primary.post(`/chats/${job.id}/messages`, {
    id: randomUUID(),
    location: SPOT,
    text: 'Gate word: heron',
  });
  await owner.get(`/directory?lat=${SPOT.lat}&lng=${SPOT.lng}&withinKm=10`);

  // PostgreSQL's complaint quotes the whole row.
  await sql`alter table pings add constraint broken check (false) not valid`.execute(cordon.db);
  const failed = await primary.send('POST', '/pings', fix(job));
  await sql`alter table pings drop constraint broken`.execute(cordon.db);

  await expect
    .poll(() => lines.filter(({ reqId }) => reqId === failed.headers.get('x-request-id')))
    .toMatchObject([
      { err: { message: expect.stringContaining('broken') } },
      { route: 'POST /pings', status: 500 },
    ]);
  const log = JSON.stringify(lines.map((line) => ({ ...line, hostname: null, pid: null })));
  for (const secret of [token, primary.token, email, 'heron', SPOT.lat, SPOT.lng]) {
    expect(log).not.toContain(String(secret));
  }
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test('codes are deleted after an hour, tokens once they lapse, and pings after 90 days', async () => {
  const { job, primary } = await activeJob(cordon);
  await primary.post('/pings', fix(job));
  const { email } = await signIn(cordon, 'passing@example.test');
  await signedInReviewer(cordon);

  async function keptAfter(wait) {
    await cordon.advance(wait);
    const { rows } = await sql`
      select 'code' as kind from sign_in_codes where email = ${email} union all
      select 'ping' from pings where job_id = ${job.id} union all
      select 'reviewer’s token' from reviewer_sessions union all
      select 'token' from sessions join accounts on id = account_id where email = ${email}
      order by kind`.execute(cordon.db);
    return rows.map(({ kind }) => kind);
  }

  expect(await keptAfter(15 * MINUTE)).toEqual(['code', 'ping', 'reviewer’s token', 'token']);
  expect(await keptAfter(HOUR)).not.toContain('code');
  expect(await keptAfter(29 * DAY)).toEqual(['ping', 'token']);
  expect(await keptAfter(60 * DAY)).toEqual(['ping']);
  expect(await keptAfter(DAY)).toEqual([]);
});
