import type { PaymentProcessor } from '../../server/src/payments/PaymentProcessor';

import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

interface Sandbox {
  /** Gives the account a test card or bank account, as its setup page would. */
  connect(account: string, behavior: 'declines' | 'pays'): Promise<void> | void;
  /** The amount of each charge, transfer and refund that the processor really made for a job. */
  movedFor(jobId: string): number[] | Promise<number[]>;
  processor: PaymentProcessor;
}

/** Declares the tests that any `PaymentProcessor` must pass. Call it from a test file. */
export function processorSuite({ connect, movedFor, processor }: Sandbox) {
  const movementOf = (amountCents) => ({
    amountCents,
    jobId: randomUUID(),
    key: `${randomUUID()}:0`,
  });

  async function accountOf(kind, behavior?) {
    const account = await processor.openAccount(randomUUID(), kind);
    if (behavior) {
      await connect(account, behavior);
    }
    return account;
  }

  async function heldCharge() {
    const outcome = await processor.charge(await accountOf('payer', 'pays'), movementOf(10_000));
    expect(outcome.status).toBe('succeeded');
    return outcome.ref;
  }

  const targets = {
    charge: () => accountOf('payer', 'pays'),
    refund: heldCharge,
    transfer: () => heldCharge().then(() => accountOf('payee', 'pays')),
  };

  test.each(['payer', 'payee'])('a %s has one account, set up on a secure page', async (kind) => {
    const key = randomUUID();
    const account = await processor.openAccount(key, kind);

    expect(await processor.openAccount(key, kind)).toBe(account);
    expect(await accountOf(kind)).not.toBe(account);
    expect(await processor.setupPage(account)).toMatch(/^https:\/\//);
    expect(await processor.connectedMethod(account)).toBeNull();

    await connect(account, 'pays');
    const label = await processor.connectedMethod(account);
    expect(label).toMatch(/\S/);
    expect(label).not.toMatch(/\d{5}/);
  });

  test.each(Object.keys(targets))('a %s moves its cents once for each key', async (how) => {
    const target = await targets[how]();
    const movement = movementOf(1234);
    expect(await processor.lookUp(movement.key)).toBeNull();

    const outcome = await processor[how](target, movement);
    expect(outcome).toEqual({ ref: expect.stringMatching(/\S/), status: 'succeeded' });
    expect(await processor[how](target, movement)).toEqual(outcome);
    expect(await processor.lookUp(movement.key)).toEqual(outcome);
    expect(await movedFor(movement.jobId)).toEqual([1234]);

    await processor[how](target, { ...movement, key: randomUUID() });
    expect(await movedFor(movement.jobId)).toEqual([1234, 1234]);
  });

  test.each(Object.keys(targets))(
    'one %s asked for five times at once is made once',
    async (how) => {
      const target = await targets[how]();
      const movement = movementOf(1234);

      const results = await Promise.allSettled(
        Array.from({ length: 5 }, () => processor[how](target, movement)),
      );

      // "Already in progress" is an unknown outcome. As a decline it would invite a second charge.
      expect(results.map(({ value }) => value?.status)).not.toContain('declined');
      expect(await movedFor(movement.jobId)).toEqual([1234]);
    },
  );

  test.each([
    ['charge', 'a declined card', () => accountOf('payer', 'declines')],
    ['charge', 'no card', () => accountOf('payer')],
    ['transfer', 'a declined account', () => accountOf('payee', 'declines')],
    ['refund', 'more than was charged', heldCharge],
  ])('a %s with %s is declined in words, and moves nothing', async (how, _cause, targetOf) => {
    const movement = movementOf(10_001);

    const outcome = await processor[how](await targetOf(), movement);

    expect(outcome).toEqual({ message: expect.stringMatching(/\S/), status: 'declined' });
    expect([outcome, null]).toContainEqual(await processor.lookUp(movement.key));
    expect(await movedFor(movement.jobId)).toEqual([]);
  });

  test('a declined key stays declined after the card is replaced', async () => {
    const account = await accountOf('payer', 'declines');
    const movement = movementOf(1234);
    await processor.charge(account, movement);
    await connect(account, 'pays');

    expect((await processor.charge(account, movement)).status).toBe('declined');
    expect((await processor.charge(account, movementOf(1234))).status).toBe('succeeded');
  });
}
