import type { Notification } from '@cordon/contract/notifications/notification';
import type { PagedRead } from '../useRead';
import type { WriteOf } from '../useWrite';

import { keys } from '@/data/keys';
import * as service from '@/data/services/notifications';

import { usePagedRead, useRead } from '../useRead';
import { useWrite } from '../useWrite';

export function useNotifications(): PagedRead<Notification> {
  return usePagedRead(keys.notifications('list'), service.fetchNotifications);
}

export function useBellCount(): number {
  return useRead(keys.notifications('unread'), service.countUnread).data?.count ?? 0;
}

export function useMarkRead(): WriteOf<typeof service.markRead> {
  return useWrite(service.markRead, { refresh: [keys.notifications()] });
}
