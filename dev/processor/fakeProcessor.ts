import type {
  Movement,
  Outcome,
  PaymentProcessor,
} from '../../server/src/payments/PaymentProcessor';

import { sum } from '@cordon/contract/payments/quote';

/** `loses_answer` takes the next movement, then fails as a timeout would, once. */
export type Behavior = 'declines' | 'loses_answer' | 'pays';

type Book = 'charges' | 'refunds' | 'transfers';
type Entry = { ref: string; target: string } & Movement;

export interface ProcessorState extends Record<Book, Entry[]> {
  methods: Record<string, { behavior: Behavior; label: string }>;
  outcomes: Record<string, Outcome>;
}

export interface FakeProcessor extends PaymentProcessor {
  connect(account: string, behavior?: Behavior, lastDigits?: string): void;
  state: ProcessorState;
}

interface Options {
  /** Called after each change to `state`, before anyone is answered. */
  onChange?(state: ProcessorState): void;
  pagesUrl?: string;
  state?: ProcessorState;
}

export function isPayer(account: string): boolean {
  return account.startsWith('payer_');
}

export function fakeProcessor({
  onChange,
  pagesUrl = 'https://processor.test',
  state = { charges: [], methods: {}, outcomes: {}, refunds: [], transfers: [] },
}: Options = {}): FakeProcessor {
  function move(book: Book, target: string, movement: Movement, refusal?: string): Outcome {
    const known = state.outcomes[movement.key];
    if (known) {
      return known;
    }
    const ref = `${book.slice(0, 2)}_${state[book].length + 1}`;
    const outcome: Outcome = refusal
      ? { message: refusal, status: 'declined' }
      : { ref, status: 'succeeded' };
    state.outcomes[movement.key] = outcome;
    if (!refusal) {
      state[book].push({ ...movement, ref, target });
    }
    const method = state.methods[target];
    const losesAnswer = method?.behavior === 'loses_answer';
    if (losesAnswer) {
      method.behavior = 'pays';
    }
    onChange?.(state);
    if (losesAnswer) {
      throw new Error('The request timed out.');
    }
    return outcome;
  }

  function refusalFor(account: string, noun: string): string | undefined {
    const method = state.methods[account];
    if (!method) {
      return `No ${noun} is on file. Add one and try again.`;
    }
    return method.behavior === 'declines' ? `The ${noun} was declined.` : undefined;
  }

  return {
    charge: async (account, movement) =>
      move('charges', account, movement, refusalFor(account, 'card')),
    connect(account, behavior = 'pays', lastDigits = '4242') {
      state.methods[account] = {
        behavior,
        label: `${isPayer(account) ? 'Card' : 'Bank account'} ending ${lastDigits}`,
      };
      onChange?.(state);
    },
    connectedMethod: async (account) => state.methods[account]?.label ?? null,
    lookUp: async (key) => state.outcomes[key] ?? null,
    openAccount: async (key, kind) => `${kind}_${key}`,
    async refund(chargeRef, movement) {
      const charged = state.charges.find(({ ref }) => ref === chargeRef)?.amountCents ?? 0;
      const refunded = sum(
        state.refunds
          .filter(({ target }) => target === chargeRef)
          .map(({ amountCents }) => amountCents),
      );
      const tooMuch = refunded + movement.amountCents > charged;
      return move(
        'refunds',
        chargeRef,
        movement,
        tooMuch ? 'That is more than was charged.' : undefined,
      );
    },
    setupPage: async (account) => `${pagesUrl}/processor/setup/${account}`,
    state,
    transfer: async (account, movement) =>
      move('transfers', account, movement, refusalFor(account, 'bank account')),
  };
}
