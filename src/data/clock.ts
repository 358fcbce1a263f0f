import type { Instant } from '@cordon/contract/time';
import type { QueryClient } from '@tanstack/react-query';
import type { Store } from '@/store';

import { SECOND, toInstant } from '@cordon/contract/time';

import { clockCorrected } from '@/store/preferences';

const TOLERANCE = SECOND;

/** The server's time, as last known. A phone's own clock may be wrong by any amount. */
export interface Clock {
  fromPhoneTime(milliseconds: number): Instant;
  now(): Instant;
  /** The server read `serverTime` at some moment between `askedAt`, by the phone, and now. */
  observe(serverTime: Instant, askedAt: number): void;
}

export function createClock(store: Store, queries: QueryClient): Clock {
  const offset = (): number => store.getState().preferences.clockOffset;
  return {
    fromPhoneTime: (milliseconds) => toInstant(milliseconds + offset()),
    now: () => toInstant(Date.now() + offset()),
    observe(serverTime, askedAt) {
      const least = Date.parse(serverTime) - Date.now();
      const most = Date.parse(serverTime) - askedAt;
      if (offset() < least - TOLERANCE || offset() > most + TOLERANCE) {
        const corrected = Math.round((least + most) / 2);
        restamp(queries, offset() - corrected);
        store.dispatch(clockCorrected(corrected));
      }
    },
  };
}

/** Answers are stamped by the phone's clock, and must go on naming the same moment of the server's. */
function restamp(queries: QueryClient, shift: number): void {
  for (const query of queries.getQueryCache().getAll()) {
    if (query.state.data !== undefined) {
      query.setState({ dataUpdatedAt: query.state.dataUpdatedAt + shift, isInvalidated: true });
    }
  }
}
