import type { RefusalTable } from '../refusalTable';

export const paymentRefusals = {
  no_processor: [409, 'Payments are not set up on this server, so no job can be funded.'],
} as const satisfies RefusalTable;
