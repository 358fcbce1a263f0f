import type { Core } from './data/Core';
import type { Device } from './device/Device';
import type { LiveSocket } from './sockets/connection';

import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { openCache } from './data/cache';
import { createClock } from './data/clock';
import { runFieldMode } from './data/field/runFieldMode';
import { createHttp } from './data/http';
import { createOutbox } from './data/outbox';
import { createSession } from './data/session';
import { applyEvents } from './sockets/applyEvents';
import { keepConnected } from './sockets/connection';
import { refreshOnEvents } from './sockets/refreshOnEvents';
import { vibrateOnUrgent } from './sockets/vibrateOnUrgent';
import { openStore } from './store';

/** The app below its screens. It runs on, and keeps sending, whatever happens to them. */
export interface Runtime extends Core {
  socket: LiveSocket;
  stop(): void;
}

export async function startRuntime(device: Device): Promise<Runtime> {
  const cache = openCache(device.storage);
  const [{ persistor, store }] = await Promise.all([openStore(device.storage), cache.restored]);
  const session = createSession(device.keychain, store, cache.forget);
  // The keychain outlives a reinstall and the store does not, so this drops a leftover token.
  if (!store.getState().account.current) {
    await session.end();
  }

  const clock = createClock(store, cache.client);
  const http = createHttp(device, session, clock);
  const outbox = createOutbox(store, persistor.flush, session, http);
  const core = { clock, device, http, outbox, queries: cache.client, session, store };
  const { socket, stop: disconnect } = keepConnected(device, store, session);
  refreshOnEvents(socket, cache.client);
  applyEvents(socket, core);
  vibrateOnUrgent(socket, session);

  outbox.flush();
  socket.on('connect', outbox.flush);
  const foreground = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    outbox.flush();
  });

  const stops = [
    runFieldMode(core),
    () => foreground.remove(),
    disconnect,
    outbox.stop,
    cache.stop,
    persistor.pause,
  ];
  return { ...core, socket, stop: () => stops.forEach((stop) => stop()) };
}
