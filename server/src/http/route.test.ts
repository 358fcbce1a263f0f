import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { clientOf } from '../../../test/support/client';
import { activeJob, posting } from '../../../test/support/jobs';
import { contractor, operator } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';
import { giveWay } from './giveWay';

const cordon = sharedCordon();

test('a caller who may not make a call hears that before what else is wrong with it', async () => {
  const callers = [clientOf(cordon.url), await contractor(cordon), await operator(cordon)];
  const answers = await Promise.all(callers.map((caller) => caller.send('POST', '/jobs', {})));
  expect(answers.map(({ status }) => status)).toEqual([401, 403, 400]);
});

test('a call that names JSON and sends nothing is read as empty', async () => {
  const owner = await operator(cordon);
  const job = await owner.post('/jobs', posting(cordon));
  const answer = await fetch(`${cordon.url}/jobs/${job.id}/cancel`, {
    headers: { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' },
    method: 'POST',
  });
  expect(await answer.json()).toMatchObject({ status: 'cancelled' });
});

test('with a long queue for every connection, calls are shed and an alert still goes', async () => {
  const { job, owner, primary } = await activeJob(cordon);
  let letGo;
  const held = new Promise((resolve) => (letGo = resolve));
  const queue = Array.from({ length: 600 }, async () => {
    const client = await cordon.context.pool.connect();
    await held;
    client.release();
  });

  const alert = { at: cordon.clock.now(), id: randomUUID(), jobId: job.id };
  const answers = await Promise.all([
    owner.send('GET', '/me'),
    primary.send('POST', '/duress', alert),
  ]);
  letGo();
  await Promise.allSettled(queue);

  expect(answers.map(({ status }) => status)).toEqual([503, 200]);
  expect(await owner.get('/duress')).toMatchObject({ alerts: [alert] });
});

test('work that gives way keeps its order, and lets other work in between', async () => {
  const order = [];
  const turns = Array.from({ length: 300 }, (_, turn) => turn);
  const done = turns.map((turn) => giveWay().then(() => order.push(turn)));
  setImmediate(() => order.push('alert'));
  await Promise.all(done);

  expect(order.filter((turn) => turn !== 'alert')).toEqual(turns);
  expect(order.slice(0, 100)).toContain('alert');
});
