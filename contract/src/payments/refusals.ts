import type { RefusalTable } from '../refusalTable';

export const paymentRefusals = {
  already_rated: [409, 'This person has already been rated for this job.'],
  no_processor: [409, 'Payments are not set up on this server, so no job can be funded.'],
} as const satisfies RefusalTable;
