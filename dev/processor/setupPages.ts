import type { FastifyInstance } from 'fastify';
import type { Sandbox } from '../server/Sandbox';
import type { Behavior } from './fakeProcessor';

import formBody from '@fastify/formbody';
import { z } from 'zod';

import { validate } from '../../server/src/http/validate';
import { isPayer } from './fakeProcessor';

const PATH = '/processor/setup/:account';
const BEHAVIORS: Record<string, Behavior> = { '0002': 'declines', '0119': 'loses_answer' };

type OfAccount = { Params: { account: string } };

/** The fake processor's own site, where a card or a bank account is typed. */
export async function setupPages(
  scope: FastifyInstance,
  current: () => Promise<Pick<Sandbox, 'processor' | 'save'>>,
): Promise<void> {
  await scope.register(formBody);

  scope.get<OfAccount>(PATH, ({ params }, reply) =>
    reply.type('text/html').send(
      page(`<form method="post">
        <label>${isPayer(params.account) ? 'Card' : 'Bank account'} number
          <input name="number" value="4242 4242 4242 4242" pattern="[0-9 ]{4,}" required></label>
        <p>Type no real number. One ending 0002 is declined, and one ending 0119 loses its first answer.</p>
        <button>Save</button>
      </form>`),
    ),
  );

  scope.post<OfAccount>(PATH, async ({ body, params }, reply) => {
    const lastDigits = validate(z.object({ number: z.string() }), body)
      .number.replaceAll(/\D/g, '')
      .slice(-4);
    const { processor, save } = await current();
    processor.connect(params.account, BEHAVIORS[lastDigits], lastDigits);
    await save();
    return reply
      .type('text/html')
      .send(page('<p>Saved. Close this page and go back to Cordon.</p>'));
  });
}

function page(content: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width"><title>Fake processor</title>
    <link rel="icon" href="data:,"><style>
      body { font: 16px/1.5 system-ui; margin: 10vh auto; max-width: 24rem; padding: 1rem }
      input, button { box-sizing: border-box; font: inherit; padding: 0.7rem; width: 100% }
    </style><h1>Fake processor</h1>${content}`;
}
