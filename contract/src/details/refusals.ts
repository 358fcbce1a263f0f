import type { RefusalTable } from '../refusalTable';

export const detailRefusals = {
  too_many_shifts: [400, 'A detail has at most 60 shifts.'],
} as const satisfies RefusalTable;
