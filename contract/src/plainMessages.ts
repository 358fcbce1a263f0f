import type { z } from 'zod';

import { counted, formatNumber } from './wording';

const REQUIRED = 'This is required.';

/** Zod's own messages are written for programmers; ours are shown beside a field. */
export function plainMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return REQUIRED;
  }
  switch (issue.code) {
    case 'invalid_value':
      return `Choose one of: ${issue.values.join(', ')}.`;
    case 'too_big':
      return `Use at most ${quantity(issue.origin, Number(issue.maximum))}.`;
    case 'too_small':
      return `Use at least ${quantity(issue.origin, Number(issue.minimum))}.`;
    default:
      return 'This is not a valid value.';
  }
}

function quantity(origin: string, bound: number): string {
  if (origin === 'string') {
    return counted(bound, 'character');
  }
  return origin === 'array' ? counted(bound, 'item') : formatNumber(bound);
}
