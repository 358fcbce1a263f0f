import type { ChatEvents } from './chat/events';
import type { FieldEvents } from './field/events';
import type { Notification } from './notifications/notification';
import type { Assignment } from './staffing/assignment';

/** Everything that the server says on a socket. Clients say nothing: they act over HTTP. */
export interface ServerEvents extends ChatEvents, FieldEvents {
  'assignment:changed': Assignment;
  /** Something about the job changed, so whatever shows it should be read again. */
  'job:changed': { jobId: string };
  /** The member's own status, credentials or organization changed. */
  'me:changed': { memberId: string };
  'notification:new': Notification;
}

export type ServerListeners = {
  [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void;
};
