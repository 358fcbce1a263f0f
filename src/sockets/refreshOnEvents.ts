import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { LiveSocket } from './connection';

import { keys } from '@/data/keys';

// One change sends many events at once, and they should cost one read.
const GATHER_MILLISECONDS = 30;

export function refreshOnEvents(socket: LiveSocket, client: QueryClient): void {
  const stale = new Map<string, QueryKey>();

  async function refreshStale(): Promise<void> {
    const scopes = [...stale.values()];
    stale.clear();
    for (const queryKey of scopes) {
      // A first read still under way may predate the event, and invalidating alone would keep it.
      await client.cancelQueries({ queryKey, type: 'active' });
      void client.invalidateQueries({ queryKey });
    }
  }

  function refresh(...scopes: QueryKey[]): void {
    if (stale.size === 0) {
      setTimeout(refreshStale, GATHER_MILLISECONDS);
    }
    scopes.forEach((scope) => stale.set(scope.join('/'), scope));
  }

  const refreshJob = ({ jobId }: { jobId: string }): void => refresh(keys.job(jobId), keys.work());
  socket.on('connect', () => refresh([]));
  socket.on('assignment:changed', refreshJob);
  socket.on('job:changed', refreshJob);
  // Credentials decide what every job shows, and an organization which jobs show at all.
  socket.on('me:changed', () => refresh([]));
  socket.on('notification:new', ({ subject }) =>
    refresh(keys.notifications(), keys.work(), subject.id ? keys.job(subject.id) : keys.account()),
  );
}
