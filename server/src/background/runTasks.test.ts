import { expect, onTestFinished, test, vi } from 'vitest';

import { startCordon } from '../../../test/support/startCordon';
import { sendMail, sendPush } from '../notifications/deliveries';
import { queueTasks } from './task';

test('a push does not wait behind a silent mail server', async () => {
  let endSilence;
  const silence = new Promise((resolve) => (endSilence = resolve));
  const send = vi.fn(() => silence);
  const { db, pushes, stop } = await startCordon({ parts: { mailer: { send } } });
  onTestFinished(() => {
    endSilence();
    return stop();
  });

  await queueTasks(db, Array(20).fill(sendMail.with({ to: 'noor@example.test' })));
  await expect.poll(() => send.mock.calls.length).toBeGreaterThanOrEqual(4);
  await queueTasks(db, [sendPush.with({ deviceToken: 'phone' })]);

  await expect.poll(() => pushes).toMatchObject([{ deviceToken: 'phone' }]);
});
