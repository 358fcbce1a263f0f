import type { Sandbox } from './Sandbox';

import { createLog } from '../../server/src/log';
import { smtpMailer } from '../../server/src/notifications/smtpMailer';
import { createReviewer } from '../../server/src/review/reviewers';
import { assembleServer } from '../../server/src/start';
import { fakeProcessor } from '../processor/fakeProcessor';
import { addSampleData } from '../sample/addSampleData';
import { REVIEWER } from '../sample/cast';
import { walkSampleGuards } from '../sample/walkSampleGuards';
import { allowBrowser } from './allowBrowser';
import { localPush } from './localPush';
import { startMailCatcher } from './mailCatcher';
import { movableClock } from './movableClock';
import { openSavedState } from './savedState';

export interface Place {
  databaseUrl: string;
  host: string;
  /** Where the fake processor's card and payout pages are served. */
  pagesUrl?: string;
  port: number;
}

export interface RunningSandbox extends Sandbox {
  /** Has the next start begin again from nothing. */
  discard(): Promise<void>;
  stop(): Promise<void>;
  url: string;
}

export async function startSandbox({
  databaseUrl,
  host,
  pagesUrl,
  port,
}: Place): Promise<RunningSandbox> {
  const { close, save, state } = await openSavedState(databaseUrl);
  const mail = await startMailCatcher();
  const mailer = smtpMailer(mail.url, 'Cordon <no-reply@cordon.test>');
  const push = localPush();
  const processor = fakeProcessor({ pagesUrl, state: state.processor });
  state.processor = processor.state;
  const clock = movableClock({ save, state });
  let sampleIsIn = false;

  const server = await assembleServer({
    clock,
    databaseUrl,
    log: createLog(process.env.LOG_LEVEL ?? 'warn'),
    // Weeks of sample history would bury the inbox.
    mailer: { ...mailer, send: async (message) => (sampleIsIn ? mailer.send(message) : undefined) },
    processor: {
      ...processor,
      charge: (...movement) => processor.charge(...movement).finally(save),
      refund: (...movement) => processor.refund(...movement).finally(save),
      transfer: (...movement) => processor.transfer(...movement).finally(save),
    },
    push,
    redisUrl: process.env.REDIS_URL,
  });
  const { db, live } = server.context;
  push.attach(live);
  await allowBrowser(server.http);

  const sandbox: Sandbox = {
    mail,
    processor,
    reviewer: await createReviewer(db, REVIEWER),
    save,
    server,
    setClock: (instant) => clock.moveTo(instant, server.sweep),
  };
  if (!(await db.selectFrom('accounts').select('id').limit(1).executeTakeFirst())) {
    await addSampleData(sandbox);
  }
  sampleIsIn = true;
  state.disposable = false;
  await save();

  const url = await server.listen(host, port);
  const stopWalking = await walkSampleGuards(sandbox);
  return {
    ...sandbox,
    discard() {
      state.disposable = true;
      return save();
    },
    async stop() {
      stopWalking();
      await server.stop();
      await Promise.all([mail.stop(), close()]);
    },
    url,
  };
}
