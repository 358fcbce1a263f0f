import type { Store } from '@/store';
import type { OutboxItem } from '@/store/outbox';
import type { Http } from './http';
import type { Session } from './session';

import { SECOND } from '@cordon/contract/time';

import { itemQueued, itemRefused, itemRemoved, ownItems } from '@/store/outbox';

import { isFinal, messageOf } from './ApiError';

const RETRY_INTERVAL = 10 * SECOND;

type DeliveryListener = (item: OutboxItem, answer: unknown) => void;

export interface Outbox {
  /** Saves the item on the phone, then sends it. The same id again replaces what is queued. */
  add(item: Omit<OutboxItem, 'authorId' | 'refusal'>): Promise<void>;
  discard(id: string): void;
  /** Tries everything that is waiting, now. */
  flush(): void;
  /** Hears the server's answer just before the item leaves the outbox. */
  onDelivered(listener: DeliveryListener): () => void;
  stop(): void;
}

export function createOutbox(
  store: Store,
  save: () => Promise<unknown>,
  session: Session,
  http: Http,
): Outbox {
  const listeners = new Set<DeliveryListener>();
  const busyLanes = new Set<string>();

  const waiting = (): OutboxItem[] => ownItems(store.getState()).filter(({ refusal }) => !refusal);

  /** Resolves to whether the item was settled, one way or the other. */
  async function send(item: OutboxItem): Promise<boolean> {
    try {
      const answer = await http.send(item.request, { authorId: item.authorId });
      listeners.forEach((listener) => listener(item, answer));
      // A newer version queued meanwhile, such as an alert that gained a position, must still go.
      if (waiting().includes(item)) {
        store.dispatch(itemRemoved(item.id));
      }
      return true;
    } catch (error) {
      if (isFinal(error) && waiting().includes(item)) {
        store.dispatch(itemRefused({ id: item.id, refusal: messageOf(error) }));
      }
      return isFinal(error);
    }
  }

  async function drain(lane: string): Promise<void> {
    const next = (): OutboxItem | undefined => waiting().find((item) => item.lane === lane);
    busyLanes.add(lane);
    let item = next();
    while (item && (await send(item))) {
      item = next();
    }
    busyLanes.delete(lane);
  }

  function flush(): void {
    const items = waiting();
    // An alert waits for nothing, not even for its own last attempt, which may be hanging.
    items.filter(({ kind }) => kind === 'alert').forEach((alert) => void send(alert));
    for (const { kind, lane } of items) {
      if (kind !== 'alert' && !busyLanes.has(lane)) {
        void drain(lane);
      }
    }
  }

  const timer = setInterval(flush, RETRY_INTERVAL);
  return {
    async add(item) {
      const authorId = session.memberId();
      if (authorId === undefined) {
        throw new Error('Nobody is signed in.');
      }
      store.dispatch(itemQueued({ ...item, authorId, refusal: undefined }));
      // Saving starts first, but a slow or full disk must not hold the sending back.
      const saved = save();
      flush();
      await saved;
    },
    discard: (id) => void store.dispatch(itemRemoved(id)),
    flush,
    onDelivered(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    stop: () => clearInterval(timer),
  };
}
