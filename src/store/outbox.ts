import type { Instant } from '@cordon/contract/time';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Request } from '@/data/request';
import type { Account } from './account';

import { createSlice } from '@reduxjs/toolkit';

export interface OutboxItem {
  at: Instant;
  authorId: string;
  id: string;
  kind: 'alert' | 'check_in' | 'check_out' | 'incident' | 'message' | 'welfare';
  /** Items of one lane go in order, and wait for no other lane. */
  lane: string;
  /** Why the server turned it down for good. It then stays until retried or discarded. */
  refusal?: string;
  request: Request;
  /** The job or chat that it belongs to. */
  subjectId: string;
}

const initialState: { items: OutboxItem[] } = { items: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemQueued: ({ items }, { payload }: PayloadAction<OutboxItem>) => ({
      items: [...items.filter(({ id }) => id !== payload.id), payload],
    }),
    itemRefused({ items }, { payload }: PayloadAction<Pick<OutboxItem, 'id' | 'refusal'>>) {
      Object.assign(items.find(({ id }) => id === payload.id) ?? {}, payload);
    },
    itemRemoved: ({ items }, { payload }: PayloadAction<string>) => ({
      items: items.filter(({ id }) => id !== payload),
    }),
  },
});

/** The signed-in member's items. Anyone else's wait, unseen and unsent, for their author. */
export function ownItems(state: {
  account: { current: Account | null };
  outbox: typeof initialState;
}): OutboxItem[] {
  return state.outbox.items.filter(
    ({ authorId }) => authorId === state.account.current?.member?.id,
  );
}

export const { itemQueued, itemRefused, itemRemoved } = outboxSlice.actions;
