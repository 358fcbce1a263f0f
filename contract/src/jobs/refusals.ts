import type { RefusalTable } from '../refusalTable';

export const jobRefusals = {
  wrong_job_state: [409, 'The job is no longer in a state that allows this.'],
} as const satisfies RefusalTable;
