import type { RefusalTable } from '../refusalTable';

export const jobRefusals = {
  terms_locked: [
    409,
    'Someone has accepted these terms, so only the title and description can change.',
  ],
  wrong_job_state: [409, 'The job is no longer in a state that allows this.'],
} as const satisfies RefusalTable;
