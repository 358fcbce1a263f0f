import { randomUUID } from 'node:crypto';
import { plus } from '@cordon/contract/time';

import { fakeProcessor } from '../../dev/processor/fakeProcessor';
import { allowBrowser } from '../../dev/server/allowBrowser';
import { createDatabase, dropDatabase } from '../../dev/server/databases';
import { startMailCatcher } from '../../dev/server/mailCatcher';
import { untilQueueIsIdle } from '../../dev/server/untilQueueIsIdle';
import { createLog } from '../../server/src/log';
import { smtpMailer } from '../../server/src/notifications/smtpMailer';
import { assembleServer } from '../../server/src/start';
import { testClock } from './testClock';

/** The real server on a database of its own, with real SMTP and a clock that the test moves. */
export async function openCordon({ parts = {}, template = undefined, ...clockOptions } = {}) {
  const database = `${template ?? 'cordon_test'}_${randomUUID().slice(0, 8)}`;
  const clock = testClock(clockOptions);
  const mail = await startMailCatcher();
  const pushes = [];
  const processor = fakeProcessor();
  const server = await assembleServer({
    clock,
    databaseUrl: await createDatabase(database, template),
    log: createLog('error'),
    mailer: smtpMailer(mail.url, 'Cordon <no-reply@cordon.test>'),
    processor,
    push: { send: async (deviceToken, message) => void pushes.push({ deviceToken, message }) },
    ...parts,
  });
  await allowBrowser(server.http);
  const url = await server.listen('127.0.0.1', 0);

  async function moveTo(instant) {
    clock.set(instant);
    await server.sweep();
  }

  return {
    advance: (milliseconds) => moveTo(plus(clock.now(), milliseconds)),
    clock,
    context: server.context,
    db: server.context.db,
    /** Waits until the queued mail, pushes and payouts have each been tried. */
    drain: () => untilQueueIsIdle(server.context.pool),
    mail,
    moveTo,
    processor,
    pushes,
    reviewer: { id: randomUUID(), name: 'Priya Raman' },
    server,
    async stop() {
      await server.stop();
      await mail.stop();
      await dropDatabase(database);
    },
    url,
  };
}
