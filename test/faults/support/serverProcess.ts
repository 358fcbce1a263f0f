import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { build } from 'esbuild';
import pg from 'pg';
import { afterAll, beforeAll } from 'vitest';

import { clientOf } from '../../support/client';
import { eventually } from './eventually';
import { startProxy } from './proxy';

export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379';

// Beside the server's own packages.
const BUILT = 'server/build';
const HEAP_MIB = 256;
const MEMORY_MIB = 1024;

beforeAll(() =>
  build({
    alias: { '@cordon/contract': './contract/src' },
    bundle: true,
    entryPoints: ['test/faults/support/entry.ts'],
    format: 'esm',
    jsx: 'automatic',
    outdir: BUILT,
    packages: 'external',
    platform: 'node',
  }).then(() => undefined),
);
afterAll(() => rm(BUILT, { recursive: true }));

/** A server's process, with its own proxy to each service. Its `url` outlasts a restart. */
export async function prepareServer(databaseUrl, outside, settings) {
  const { database, host, password, port, user } = new pg.Client(databaseUrl);
  let child;
  let ownPort;

  const proxies = {
    front: await startProxy(() => ({ host: '127.0.0.1', port: ownPort })),
    postgres: await startProxy(() =>
      host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
    ),
    redis: await startProxy(() => addressOf(REDIS_URL, 6379)),
    smtp: await startProxy(() => addressOf(outside.mail.url)),
  };
  const signIn = new URLSearchParams({ password: password ?? '', user });
  const env = {
    ...outside.environment,
    DATABASE_URL: `postgres://127.0.0.1:${proxies.postgres.port}/${database}?${signIn}`,
    MAIL_FROM: 'no-reply@cordon.test',
    PORT: '0',
    REDIS_URL: behind(proxies.redis, REDIS_URL),
    SMTP_URL: behind(proxies.smtp, outside.mail.url),
    ...settings,
  };
  const url = `http://127.0.0.1:${proxies.front.port}`;
  const log = [];

  const server = {
    ...proxies,
    /** The same person, calling this server. */
    as: (person) => ({ ...person, ...clientOf(url, person?.token) }),
    exit: undefined,
    /** Resolves to the exit code. */
    kill(signal = 'SIGKILL') {
      child?.kill(signal);
      return server.exit;
    },
    log,
    /** Waits until it has logged a message that begins so, and resolves to the latest. */
    logs: (opening) => eventually(() => log.findLast(({ msg }) => msg.startsWith(opening)).msg),
    async remove() {
      await server.kill();
      Object.values(proxies).forEach((proxy) => proxy.close());
    },
    start() {
      const node = [process.execPath, `--max-old-space-size=${HEAP_MIB}`, `${BUILT}/entry.js`];
      child = spawn('/bin/sh', ['-c', `ulimit -d ${MEMORY_MIB * 1024}; exec "$@"`, 'sh', ...node], {
        env,
        stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
      });
      const complaint = text(child.stderr);
      server.exit = once(child, 'close').then(([code]) => code);
      return new Promise((resolve, reject) => {
        server.exit.then(async (code) => {
          // Its port is free now, and may become someone else's.
          proxies.front.refuse();
          reject(new Error(`Exit code ${code}. ${await complaint}`));
        });
        createInterface(child.stdout).on('line', (line) => {
          log.push(JSON.parse(line));
          const listening = /Server listening at http:\/\/127\.0\.0\.1:(\d+)/.exec(line);
          if (listening) {
            ownPort = Number(listening[1]);
            proxies.front.mend();
            complaint.then((words) => process.stderr.write(words));
            resolve(server);
          }
        });
      });
    },
    url,
  };
  return server;
}

function addressOf(url, usualPort?) {
  const { hostname, port } = new URL(url);
  return { host: hostname, port: Number(port || usualPort) };
}

function behind({ port }, url) {
  return Object.assign(new URL(url), { host: `127.0.0.1:${port}` }).href;
}
