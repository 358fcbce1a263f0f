import type { Instant } from '@cordon/contract/time';
import type { SavedState } from './savedState';

import { toInstant } from '@cordon/contract/time';

interface MovableClock {
  /** Stands at the instant while `catchUp` works, so that a slow one does not overshoot it. */
  moveTo(instant: Instant, catchUp: () => Promise<void>): Promise<void>;
  now(): Instant;
}

export function movableClock({ save, state }: Omit<SavedState, 'close'>): MovableClock {
  let heldAt: Instant | undefined;

  function runFrom(instant: Instant): Promise<void> {
    state.clockOffset = Date.parse(instant) - Date.now();
    return save();
  }

  return {
    async moveTo(instant, catchUp) {
      heldAt = instant;
      try {
        await runFrom(instant);
        await catchUp();
      } finally {
        // Unless a later move has taken over.
        if (heldAt === instant) {
          heldAt = undefined;
          await runFrom(instant);
        }
      }
    },
    now: () => heldAt ?? toInstant(Date.now() + state.clockOffset),
  };
}
