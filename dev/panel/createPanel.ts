import type { FastifyInstance } from 'fastify';
import type { Sandbox } from '../server/Sandbox';

import { fileURLToPath } from 'node:url';
import { calendarDate, email, id, instant } from '@cordon/contract/fields';
import { elapsed, latest, MINUTE } from '@cordon/contract/time';
import { build } from 'esbuild';
import Fastify from 'fastify';
import { z } from 'zod';

import { sendRefusal } from '../../server/src/http/sendRefusal';
import { validate } from '../../server/src/http/validate';
import { invalidField, Refusal } from '../../server/src/Refusal';
import { addressOf, LOOPBACK } from '../addresses';
import { setupPages } from '../processor/setupPages';
import { connectPayments, reviewCredential, reviewMember } from '../server/backstage';

interface Controls {
  current(): Promise<Sandbox>;
  reset(): Promise<void>;
}

export async function createPanel({ current, reset }: Controls): Promise<FastifyInstance> {
  const panel = Fastify({ forceCloseConnections: true });
  panel.setErrorHandler(sendRefusal);
  // The panel shows sign-in codes and drops the database, so no other site's page may reach it.
  panel.addHook('onRequest', async ({ headers: { origin }, host, hostname }) => {
    if (![LOOPBACK, 'localhost'].includes(hostname) || (origin && origin !== `http://${host}`)) {
      throw new Refusal('forbidden');
    }
  });

  function post<Body>(
    path: string,
    schema: z.ZodType<Body>,
    act: (sandbox: Sandbox, body: Body) => Promise<unknown>,
  ): void {
    panel.post(
      path,
      async ({ body }) => (await act(await current(), validate(schema, body))) ?? {},
    );
  }

  panel.get('/', async (_request, reply) => {
    await current();
    return reply.type('text/html').send(await pageHtml());
  });
  panel.get('/review', (_request, reply) => reply.redirect(`${addressOf('api')}/review`));
  panel.get('/mail', async ({ query }) => ({
    items: (await current()).mail.inbox(
      validate(z.object({ to: z.string().optional() }), query).to,
    ),
  }));
  panel.get('/clock', async () => ({ now: (await current()).server.context.clock.now() }));
  panel.get('/processor', async () => {
    const { charges, refunds, transfers } = (await current()).processor.state;
    return { charges, refunds, transfers };
  });

  post('/clock', z.object({ to: instant }), async ({ server, setClock }, { to }) => {
    const { clock } = server.context;
    // A time read from this clock a moment ago is already behind it, and is not a mistake.
    if (elapsed(to, clock.now()) > MINUTE) {
      throw invalidField('to', 'The clock only moves forward. Reset to go back.');
    }
    // What is due already belongs to the old time, and its follow-ups count from there.
    await setClock(clock.now());
    await setClock(latest(to, clock.now()));
    return { now: clock.now() };
  });
  post(
    '/review/member',
    z.object({ email, decision: z.enum(['approve', 'suspend', 'reinstate']) }),
    (sandbox, body) => reviewMember(sandbox, body.email, body.decision),
  );
  post(
    '/review/credential',
    z.object({ id, decision: z.enum(['verify', 'reject']), expiresAt: calendarDate.optional() }),
    (sandbox, body) => reviewCredential(sandbox, body.id, body.decision, body.expiresAt),
  );
  post(
    '/processor/card',
    z.object({ email, behavior: z.enum(['pays', 'declines', 'loses_answer']) }),
    (sandbox, body) => connectPayments(sandbox, body.email, body.behavior),
  );
  post('/processor/payout-account', z.object({ email }), (sandbox, body) =>
    connectPayments(sandbox, body.email),
  );
  post('/reset', z.object({}), reset);

  await panel.register((scope) => setupPages(scope, current));
  return panel;
}

async function pageHtml(): Promise<string> {
  const { outputFiles } = await build({
    bundle: true,
    entryPoints: [fileURLToPath(new URL('page/main.tsx', import.meta.url))],
    jsx: 'automatic',
    loader: { '.ttf': 'dataurl' },
    minify: true,
    outdir: 'panel',
    write: false,
  });
  const output = (ending: string): string | undefined =>
    outputFiles.find(({ path }) => path.endsWith(ending))?.text;
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Cordon dev panel</title>
    <link rel="icon" href="data:,"><style>${output('.css')}</style><main></main><script>${output('.js')}</script>`;
}
