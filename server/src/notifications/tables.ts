import type { Notification } from '@cordon/contract/notifications/notification';
import type { Generated } from 'kysely';

export interface NotificationTables {
  notifications: Omit<Notification, 'id'> & {
    id: Generated<string>;
    memberId: string;
    serial: Generated<number>;
  };
}
