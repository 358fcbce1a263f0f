import type { RefusalTable } from '../refusalTable';

export const fieldRefusals = {
  not_on_duty: [409, 'You do not hold a seat on a job that is under way.'],
} as const satisfies RefusalTable;
