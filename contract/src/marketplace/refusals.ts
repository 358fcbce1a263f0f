import type { RefusalTable } from '../refusalTable';

export const marketplaceRefusals = {
  already_applied: [409, 'You have already applied for this role.'],
} as const satisfies RefusalTable;
