import type { Alert } from '../duress/alert';
import type { Position } from './position';

export interface FieldEvents {
  /** Acknowledged, or resolved. */
  'duress:ack': Alert;
  /** It gained coordinates or a receipt, or was marked as a false alarm. */
  'duress:changed': Alert;
  /** Sent again every 30 seconds until acknowledged. */
  'duress:new': Alert;
  ping: { jobId: string } & Position;
}
