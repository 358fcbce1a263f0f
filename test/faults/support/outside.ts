import { EventEmitter, once } from 'node:events';
import { mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { toInstant } from '@cordon/contract/time';

import { fakeProcessor } from '../../../dev/processor/fakeProcessor';
import { startMailCatcher } from '../../../dev/server/mailCatcher';
import { START } from '../../support/testClock';

/** What outlives a killed server: the time, the mail, the pushes and the processor's records. */
export async function startOutside() {
  const folder = mkdtempSync(join(tmpdir(), 'cordon-faults-'));
  const clockFile = join(folder, 'offset');
  let offset;
  const clock = {
    now: () => toInstant(Date.now() + offset),
    set(instant) {
      offset = Date.parse(instant) - Date.now();
      writeFileSync(`${clockFile}.next`, String(offset));
      renameSync(`${clockFile}.next`, clockFile);
    },
  };
  clock.set(START);

  const mail = await startMailCatcher();
  const pushes = [];
  const services = {
    processor: fakeProcessor(),
    push: { send: (deviceToken, message) => pushes.push({ deviceToken, message }) },
  };
  const answers = new EventEmitter();
  const http = createServer((request, response) =>
    json(request).then(
      async ({ input, method, service }) => {
        const outcome = await services[service][method](...input);
        const answer = () => response.end(JSON.stringify(outcome));
        return answers.emit(method, answer) || answer();
      },
      () => response.destroy(),
    ),
  );
  await once(http.listen(0, '127.0.0.1'), 'listening');

  return {
    clock,
    environment: { CLOCK_FILE: clockFile, OUTSIDE_URL: `http://127.0.0.1:${http.address().port}` },
    /** Resolves when the processor has next done this, to a function that lets its answer go. */
    holdAnswer: async (method) => (await once(answers, method))[0],
    mail,
    processor: services.processor,
    pushes,
    async stop() {
      http.close().closeAllConnections();
      await mail.stop();
      rmSync(folder, { recursive: true });
    },
  };
}
