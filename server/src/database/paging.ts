import type { Page, PageQuery } from '@cordon/contract/paging';
import type { SelectQueryBuilder } from 'kysely';

import { id, instant } from '@cordon/contract/fields';
import { sql } from 'kysely';
import { z } from 'zod';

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

const timeAndId = z.tuple([instant, id]);

interface TimeOrder {
  /** The instant column, and the id column that breaks its ties. */
  by: [time: string, id: string];
  newestFirst?: boolean;
}

/** One page of any query, in order of time. */
export async function pageByTime<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { by, newestFirst = false }: TimeOrder,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const [time, tiebreak] = [sql.ref(by[0]), sql.ref(by[1])];
  const direction = newestFirst ? 'desc' : 'asc';
  const after = readCursor(timeAndId, cursor);
  const rest = after
    ? query.where(sql`(${time}, ${tiebreak})`, newestFirst ? '<' : '>', sql`(${sql.join(after)})`)
    : query;
  const rows = await rest
    .select([time.as('pageTime'), tiebreak.as('pageId')])
    .orderBy(time, direction)
    .orderBy(tiebreak, direction)
    .limit(limit + 1)
    .execute();
  return toPage(rows as ({ pageId: string; pageTime: string } & Row)[], limit, (row) => [
    row.pageTime,
    row.pageId,
  ]);
}
