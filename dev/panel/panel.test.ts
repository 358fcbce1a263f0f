import { randomUUID } from 'node:crypto';
import { DAY, plus } from '@cordon/contract/time';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { clientOf } from '../../test/support/client';
import { signIn } from '../../test/support/people';
import { emailOf } from '../sample/cast';
import { createDatabase, dropDatabase, urlOf } from '../server/databases';
import { startPanel } from './startPanel';

const database = `cordon_panel_${randomUUID().slice(0, 8)}`;
let running;
let panel;

async function start() {
  running = await startPanel({ databaseUrl: urlOf(database), host: '127.0.0.1', port: 0 }, 0);
  panel = clientOf(running.url);
}

const as = async (name) => signIn(await running.current(), emailOf(name));

beforeAll(() => createDatabase(database).then(start));
afterAll(() => running.stop().finally(() => dropDatabase(database)));

test('it reviews members and credentials, and shows the mail that follows', async () => {
  const ines = await as('Inés Carrillo');
  const { email } = ines;
  await panel.post('/review/member', { decision: 'approve', email });
  await expect
    .poll(async () => (await panel.get(`/mail?to=${email}`)).items[0].subject)
    .not.toContain('code');

  await panel.post('/review/member', { decision: 'suspend', email });
  await expect(ines.get('/jobs')).rejects.toMatchObject({ status: 403 });
  await panel.post('/review/member', { decision: 'reinstate', email });
  const [{ id }] = (await ines.get('/me')).credentials;
  await panel.post('/review/credential', { decision: 'verify', expiresAt: '2040-06-16', id });

  expect(await ines.get('/me')).toMatchObject({
    credentials: [{ expiresAt: '2040-06-16', status: 'verified' }],
    member: { status: 'active' },
  });
});

test('the clock and the processor’s records outlast a restart, until a reset', async () => {
  const sample = await panel.get('/processor');
  const noor = await as('Noor Haddad');
  const { items } = await noor.get('/jobs?limit=200');
  const [{ id: jobId }] = items
    .filter(({ title }) => title === 'Delegation visit')
    .sort((one, other) => one.startAt.localeCompare(other.startAt));
  for (const [behavior, status] of Object.entries({ declines: 'failed', pays: 'held' })) {
    await panel.post('/processor/card', { behavior, email: noor.email });
    expect(await noor.post('/payments/fund', { jobId })).toMatchObject({ status });
  }
  const { now } = await panel.get('/clock');
  const to = plus(now, 13 * DAY);
  await panel.post('/clock', { to });
  expect(await noor.get(`/jobs/${jobId}`)).toMatchObject({ status: 'completed' });

  await running.stop();
  await start();

  expect(Date.parse((await panel.get('/clock')).now)).toBeGreaterThanOrEqual(Date.parse(to));
  expect((await panel.get('/processor')).charges).toMatchObject([...sample.charges, { jobId }]);
  await expect(panel.post('/clock', { to: now })).rejects.toMatchObject({ status: 400 });

  await panel.post('/reset');

  expect(Date.parse((await panel.get('/clock')).now)).toBeLessThanOrEqual(Date.now());
  expect((await panel.get('/processor')).charges).toHaveLength(sample.charges.length);
}, 120_000);

test('another site’s page cannot read the sign-in codes', async () => {
  const { status } = await fetch(`${running.url}/mail`, {
    headers: { origin: 'https://example.test' },
  });
  expect(status).toBe(403);
});
