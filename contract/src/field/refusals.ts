import type { RefusalTable } from '../refusalTable';

export const fieldRefusals = {
  check_in_not_open: [409, 'Check-in opens 60 minutes before the start.'],
  not_checked_in: [409, 'You have not checked in.'],
  too_many_alerts: [429, 'You have 50 unresolved alerts. Call the emergency number.'],
  not_on_duty: [409, 'You do not hold a seat on a job that is under way.'],
} as const satisfies RefusalTable;
