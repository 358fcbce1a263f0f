import type { OutboxItem } from '@/store/outbox';

import { shallowEqual } from 'react-redux';

import { useStored } from './useRuntime';

/** The signed-in member's own unsent or refused items of some kinds, oldest first. */
export function useQueued(kinds: OutboxItem['kind'][], subjectId?: string): OutboxItem[] {
  return useStored(
    ({ account, outbox }) =>
      outbox.items.filter(
        (item) =>
          item.authorId === account.current?.member?.id &&
          kinds.includes(item.kind) &&
          (subjectId === undefined || item.subjectId === subjectId),
      ),
    shallowEqual,
  );
}
