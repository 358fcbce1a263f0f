import type { QueryKey } from '@tanstack/react-query';

/** Every query is filed under what makes it stale, so that an event refreshes a whole scope. */
export const keys = {
  /** The member's own account, credentials and organization. */
  account: (...rest: unknown[]): QueryKey => ['account', ...rest],

  /** Anything about one job. */
  job: (jobId: string, ...rest: unknown[]): QueryKey => ['job', jobId, ...rest],
  /** Alerts and messages, kept current by the socket's own messages. */
  live: (...rest: unknown[]): QueryKey => ['live', ...rest],
  /** Read when asked for, and changed by no event. */
  lookup: (...rest: unknown[]): QueryKey => ['lookup', ...rest],
  notifications: (...rest: unknown[]): QueryKey => ['notifications', ...rest],
  /** Lists and totals across jobs. */
  work: (...rest: unknown[]): QueryKey => ['work', ...rest],
};
