import type { MemberRow } from '../accounts/tables';
import type { Context } from '../context';
import type { Movement, Outcome, PaymentProcessor } from './PaymentProcessor';

import { setTimeout } from 'node:timers/promises';
import { SECOND } from '@cordon/contract/time';

import { Refusal } from '../Refusal';

// Shorter than the app's own timeout, so that the operator is told why.
const PATIENCE = 10 * SECOND;

export interface Owner {
  id: string;
  kind: 'payee' | 'payer';
}

export function ownerFor({ id, orgId }: MemberRow): Owner {
  return orgId ? { id: orgId, kind: 'payer' } : { id, kind: 'payee' };
}

export function requireProcessor({ processor }: Context): PaymentProcessor {
  if (!processor) {
    throw new Refusal('no_processor');
  }
  return processor;
}

/** Never call this inside a change: no transaction may wait on the processor. */
export async function askProcessor<Answer>(
  context: Context,
  question: (processor: PaymentProcessor) => Promise<Answer>,
): Promise<Answer> {
  const processor = requireProcessor(context);
  const silence = setTimeout(PATIENCE, undefined, { ref: false }).then(() => {
    throw new Error('The request timed out.');
  });
  return Promise.race([silence, Promise.resolve(processor).then(question)]).catch(
    (error: unknown) => {
      context.log.warn({ err: error }, 'the payment processor did not answer');
      throw new Refusal(
        'try_again',
        'The payment processor has not answered. Try again: nothing is charged twice.',
      );
    },
  );
}

export async function accountOf(context: Context, { id: ownerId, kind }: Owner): Promise<string> {
  const { db } = context;
  const known = await db
    .selectFrom('processorAccounts')
    .select('ref')
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  if (known) {
    return known.ref;
  }
  const ref = await askProcessor(context, (processor) => processor.openAccount(ownerId, kind));
  await db
    .insertInto('processorAccounts')
    .values({ ownerId, ref })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return ref;
}

/** Looks first, since a processor forgets a key after a while, and a retry can come later. */
export async function moveMoney(
  context: Context,
  how: 'charge' | 'refund' | 'transfer',
  ref: string,
  movement: Movement,
): Promise<Outcome> {
  if (movement.amountCents === 0) {
    return { ref: '', status: 'succeeded' };
  }
  return askProcessor(
    context,
    async (processor) => (await processor.lookUp(movement.key)) ?? processor[how](ref, movement),
  );
}
