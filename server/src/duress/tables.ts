import type { Alert } from '@cordon/contract/duress/alert';
import type { Instant } from '@cordon/contract/time';

export type AlertRow = Alert & { announcedAt: Instant | null; orgId: string };

export interface DuressTables {
  alerts: AlertRow;
}
