import type { QueryClient } from '@tanstack/react-query';
import type { Clock } from './data/clock';
import type { Http } from './data/http';
import type { Outbox } from './data/outbox';
import type { Session } from './data/session';
import type { Device } from './device/Device';
import type { LiveSocket } from './sockets/connection';
import type { Store } from './store';

import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { openCache } from './data/cache';
import { createClock } from './data/clock';
import { createHttp } from './data/http';
import { createOutbox } from './data/outbox';
import { createSession } from './data/session';
import { keepConnected } from './sockets/connection';
import { refreshOnEvents } from './sockets/refreshOnEvents';
import { openStore } from './store';

/** The app below its screens. It runs on, and keeps sending, whatever happens to them. */
export interface Runtime {
  clock: Clock;
  device: Device;
  http: Http;
  outbox: Outbox;
  queries: QueryClient;
  session: Session;
  socket: LiveSocket;
  stop(): void;
  store: Store;
}

export async function startRuntime(device: Device): Promise<Runtime> {
  const cache = openCache(device.storage);
  const [{ persistor, store }] = await Promise.all([openStore(device.storage), cache.restored]);
  const session = createSession(device.keychain, store, cache.forget);
  // The keychain outlives a reinstall and the store does not, so this drops a leftover token.
  if (!store.getState().account.current) {
    await session.end();
  }

  const clock = createClock(store);
  const http = createHttp(device, session, clock);
  const outbox = createOutbox(store, persistor.flush, session, http);
  const { socket, stop: disconnect } = keepConnected(device, store, session);
  refreshOnEvents(socket, cache.client);

  outbox.flush();
  socket.on('connect', outbox.flush);
  const foreground = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    outbox.flush();
  });

  return {
    clock,
    device,
    http,
    outbox,
    queries: cache.client,
    session,
    socket,
    stop() {
      foreground.remove();
      disconnect();
      outbox.stop();
      cache.stop();
      persistor.pause();
    },
    store,
  };
}
