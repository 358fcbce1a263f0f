import type { RefusalTable } from '../refusalTable';

export const briefingRefusals = {
  briefing_changed: [409, 'The briefing has changed since you opened it.'],
} as const satisfies RefusalTable;
