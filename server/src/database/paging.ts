import type { Page } from '@cordon/contract/paging';
import type { z } from 'zod';

import { invalidField } from '../Refusal';

/** The sort key of the last item that the caller has, or undefined on the first page. */
export function readCursor<Key>(key: z.ZodType<Key>, cursor: string | undefined): Key | undefined {
  try {
    return cursor ? key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString())) : undefined;
  } catch {
    throw invalidField('cursor', 'This cursor does not belong to this list. Start from the top.');
  }
}

/** `rows` is read with a limit of one more than the page, to learn whether another follows. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}
