import type { ServerListeners } from '@cordon/contract/events';
import type { RefusalBody } from '@cordon/contract/refusals';
import type { Socket } from 'socket.io-client';
import type { Session } from '@/data/session';
import type { Device } from '@/device/Device';
import type { Store } from '@/store';

import { SECOND } from '@cordon/contract/time';
import { io } from 'socket.io-client';

import { offlineChanged } from '@/store/connection';

const LONGEST_BACKOFF = 10 * SECOND;
const RETRY_AFTER_REFUSAL = 2 * SECOND;

export type LiveSocket = Socket<ServerListeners, Record<string, never>>;

/** Keeps one socket open for as long as a member who may have one is signed in. */
export function keepConnected(
  { network, serverUrl }: Device,
  store: Store,
  session: Session,
): { socket: LiveSocket; stop(): void } {
  let memberId: string | undefined;
  let token: null | string = null;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const socket: LiveSocket = io(serverUrl, {
    auth: (answer) =>
      void session.token().then((current) => answer({ token: (token = current) }), retryLater),
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: SECOND / 2,
    reconnectionDelayMax: LONGEST_BACKOFF,
    timeout: LONGEST_BACKOFF,
    transports: ['websocket'],
  });

  function reconnect(): void {
    clearTimeout(retry);
    socket.disconnect();
    if (memberId) {
      socket.connect();
    }
  }

  function retryLater(): void {
    retry = setTimeout(reconnect, RETRY_AFTER_REFUSAL);
  }

  function followAccount(): void {
    const member = store.getState().account.current?.member;
    const wanted = member?.status === 'suspended' ? undefined : member?.id;
    if (wanted !== memberId) {
      memberId = wanted;
      store.dispatch(offlineChanged(false));
      reconnect();
    }
  }

  socket.on('connect', () => store.dispatch(offlineChanged(false)));
  socket.on('connect_error', ({ data: refusal }: { data?: RefusalBody } & Error) => {
    store.dispatch(offlineChanged(true));
    // Socket.IO retries a failed connection by itself, but not a refused one.
    if (refusal) {
      retryLater();
      session.refused(token, refusal.code);
    }
  });
  socket.on('disconnect', (reason) => {
    // The next handshake's refusal says why: a sign-out or a suspension.
    if (reason === 'io server disconnect') {
      reconnect();
    }
  });

  const subscriptions = [store.subscribe(followAccount), network.onChange(reconnect)];
  followAccount();
  return {
    socket,
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      memberId = undefined;
      reconnect();
    },
  };
}
