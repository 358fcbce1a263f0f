import { readFileSync } from 'node:fs';
import { toInstant } from '@cordon/contract/time';

import { serve } from '../../../server/src/serve';

// The shipped server, with a clock, a processor and a push service that the test keeps.

function remote(service, methods) {
  const call =
    (method) =>
    async (...input) => {
      const body = JSON.stringify({ input, method, service });
      return (await fetch(process.env.OUTSIDE_URL, { body, method: 'POST' })).json();
    };
  return Object.fromEntries(methods.map((method) => [method, call(method)]));
}

// A test run that is itself killed must leave no server behind.
process.on('disconnect', () => process.exit(1));

await serve({
  clock: { now: () => toInstant(Date.now() + Number(readFileSync(process.env.CLOCK_FILE))) },
  processor: remote('processor', [
    'charge',
    'connectedMethod',
    'lookUp',
    'openAccount',
    'refund',
    'transfer',
  ]),
  push: remote('push', ['send']),
});
