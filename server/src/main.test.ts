import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import pg from 'pg';
import { afterAll, beforeAll, expect, inject, onTestFinished, test, vi } from 'vitest';

import { createDatabase, dropDatabase, urlOf } from '../../dev/server/databases';
import { startMailCatcher } from '../../dev/server/mailCatcher';
import { signIn } from '../../test/support/people';

const run = promisify(execFile);
const database = `${inject('templateDatabase')}_shipped`;
let mail;

beforeAll(async () => {
  mail = await startMailCatcher();
  await Promise.all([
    run('npm', ['run', 'build']),
    createDatabase(database, inject('templateDatabase')),
  ]);
});
afterAll(() => Promise.all([mail.stop(), dropDatabase(database)]));

/** Every setting is given, if only as a blank, so that a developer's .env has no say. */
function environment(settings) {
  const optional = [
    'HOST',
    'LOG_LEVEL',
    'METRICS_HOST',
    'METRICS_PORT',
    'REDIS_URL',
    'TRUSTED_PROXIES',
  ];
  return {
    ...process.env,
    ...Object.fromEntries(optional.map((name) => [name, ''])),
    DATABASE_URL: urlOf(database),
    MAIL_FROM: 'Cordon <no-reply@cordon.test>',
    PORT: '0',
    SMTP_URL: mail.url,
    ...settings,
  };
}

async function complaintAbout(settings) {
  const { code, stderr } = await run('npm', ['start', '--silent'], {
    env: environment(settings),
  }).catch((error) => error);
  expect(code).toBe(1);
  return stderr
    .replaceAll(/^\.env not found.*/gm, '')
    .trim()
    .split('\n');
}

/** A port whose listener hangs up on everyone. */
async function deafPort() {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  return String(listener.address().port);
}

test('the built server signs people in, keeps its metrics apart, and stops when told', async () => {
  const npm = spawn('npm', ['start', '--silent'], { env: environment({ METRICS_PORT: '0' }) });
  onTestFinished(() => void npm.kill());
  let log = '';
  npm.stdout.on('data', (lines) => (log += lines));
  const logged = (pattern) => vi.waitUntil(() => pattern.exec(log)?.[1], { timeout: 30_000 });
  const url = await logged(/listening at ([^"]+)/);
  const metricsUrl = await logged(/Metrics at (http:\/\/127\.0\.0\.1[^"]+)/);

  const dana = await signIn({ mail, url }, 'dana@example.test');
  expect(await dana.get('/health')).toEqual({ status: 'ok' });
  expect(await dana.get('/me')).toMatchObject({ member: null });
  expect((await fetch(`${url}/review/sign-in`)).status).toBe(200);
  await expect(dana.get('/metrics')).rejects.toMatchObject({ status: 404 });
  expect(await (await fetch(metricsUrl)).text()).toContain(
    'cordon_request_seconds_count{route="GET /me",status="200"} 1',
  );

  npm.kill('SIGTERM');
  expect(await once(npm, 'close')).toEqual([0, null]);
  expect(log).toContain('stopping');
});

test('each wrong setting is named, and its value is not shown', async () => {
  expect(
    await complaintAbout({ DATABASE_URL: '', PORT: '70000', SMTP_URL: 'user:hunter2@mail' }),
  ).toEqual([
    'Cordon cannot start: check these settings against .env.example.',
    '  DATABASE_URL: Set it to PostgreSQL’s address.',
    '  SMTP_URL: Use an address such as smtps://user:password@host:465.',
    '  PORT: Use a port number, up to 65535.',
  ]);
});

test('a database that cannot be reached, or a port that is taken, gets one sentence', async () => {
  const port = await deafPort();
  const [unreachable, taken] = await Promise.all([
    complaintAbout({ DATABASE_URL: `postgres://cordon:hunter2@127.0.0.1:${port}/cordon` }),
    complaintAbout({ PORT: port }),
  ]);
  expect(unreachable).toEqual([
    expect.stringContaining('the database at DATABASE_URL cannot be reached'),
  ]);
  expect(unreachable[0]).not.toContain('hunter2');
  expect(taken).toEqual([expect.stringContaining(`address already in use 127.0.0.1:${port}`)]);
});

test('a database that a newer release has upgraded gets one sentence', async () => {
  const client = new pg.Client(urlOf(database));
  await client.connect();
  await client.query(`insert into kysely_migration values ('999-later', '2199-01-01T00:00:00Z')`);
  onTestFinished(() =>
    client.query(`delete from kysely_migration where name = '999-later'`).then(() => client.end()),
  );

  expect(await complaintAbout({})).toEqual([
    'Cordon cannot start: a newer release has upgraded this database, so run that release or a later one.',
  ]);
});
