import type { OutboxItem } from '@/store/outbox';

import { shallowEqual } from 'react-redux';

import { ownItems } from '@/store/outbox';

import { useStored } from './useRuntime';

/** The signed-in member's own unsent or refused items of some kinds, oldest first. */
export function useQueued(kinds: OutboxItem['kind'][], subjectId?: string): OutboxItem[] {
  return useStored(
    (state) =>
      ownItems(state).filter(
        (item) =>
          kinds.includes(item.kind) && (subjectId === undefined || item.subjectId === subjectId),
      ),
    shallowEqual,
  );
}
