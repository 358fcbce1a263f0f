import type { Message } from '@cordon/contract/chat/chat';
import type { Alert } from '@cordon/contract/duress/alert';
import type { LiveView } from '@cordon/contract/field/calls';
import type { Position } from '@cordon/contract/field/position';
import type { Job } from '@cordon/contract/jobs/job';
import type { Page } from '@cordon/contract/paging';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Core } from '@/data/Core';
import type { LiveSocket } from './connection';

import { keys } from '@/data/keys';

/** Puts what arrives whole, by socket or as the outbox's answer, straight into the cache. */
export function applyEvents(socket: LiveSocket, { device, outbox, queries, session }: Core): void {
  for (const name of ['duress:new', 'duress:ack', 'duress:changed'] as const) {
    socket.on(name, (alert) => applyAlert(queries, alert));
  }
  socket.on('ping', ({ jobId, ...position }) => applyPosition(queries, jobId, position));
  socket.on('chat:message', (message) => applyMessage(queries, message));

  outbox.onDelivered(({ authorId, kind, request, subjectId }, answer) => {
    if (request.upload) {
      device.photos.discard(request.upload.photo).catch(device.crashes.report);
    }
    if (authorId !== session.memberId()) {
      return;
    }
    if (kind === 'alert') {
      return applyAlert(queries, answer as Alert);
    }
    if (kind === 'message') {
      return applyMessage(queries, answer as Message);
    }
    if (kind !== 'incident') {
      queries.setQueryData<Job>(
        keys.job(subjectId),
        (job) => job && { ...job, ownAssignment: answer as Assignment },
      );
    }
    void queries.invalidateQueries({ queryKey: keys.job(subjectId) });
  });
}

/** A resolved alert stays in the cache, so that an older copy arriving late cannot reopen it. */
export function applyAlert(queries: QueryClient, alert: Alert): void {
  patch<{ alerts: Alert[] }>(queries, keys.live('alerts'), ({ alerts } = { alerts: [] }) => ({
    alerts: alerts.some(({ id }) => id === alert.id)
      ? alerts.map((known) =>
          known.id === alert.id && known.revision < alert.revision ? alert : known,
        )
      : [...alerts, alert],
  }));
}

function applyPosition(queries: QueryClient, jobId: string, position: Position): void {
  patch<LiveView>(queries, keys.job(jobId, 'live'), (live) => {
    const known = live?.positions.find(({ memberId }) => memberId === position.memberId);
    if (!live || (known && known.at > position.at)) {
      return live;
    }
    const positions = known
      ? live.positions.map((other) => (other === known ? position : other))
      : [...live.positions, position];
    return { ...live, positions };
  });
}

function applyMessage(queries: QueryClient, message: Message): void {
  patch<InfiniteData<Page<Message>>>(queries, keys.live('messages', message.chatId), (history) => {
    const [newest, ...older] = history?.pages ?? [];
    if (
      !history ||
      !newest ||
      history.pages.some(({ items }) => items.some(({ id }) => id === message.id))
    ) {
      return history;
    }
    const items = [message, ...newest.items].sort((a, b) => b.seq - a.seq);
    return { ...history, pages: [{ ...newest, items }, ...older] };
  });
  void queries.invalidateQueries({ queryKey: keys.work('chats') });
}

function patch<Value>(
  queries: QueryClient,
  queryKey: QueryKey,
  update: (value?: Value) => undefined | Value,
): void {
  queries.setQueryData<Value>(queryKey, update);
  // A read that began before this event overwrites it with an older answer, so it is applied again.
  const query = queries.getQueryCache().find({ queryKey });
  if (query?.state.fetchStatus === 'fetching') {
    query.promise?.then(
      () => queries.setQueryData<Value>(queryKey, update),
      () => undefined,
    );
  }
}
