import type { DatabaseError, FieldDef, PoolClient } from 'pg';

// Bounds what a connection keeps in PostgreSQL's memory. The rest run unprepared.
const MAX_STATEMENTS = 400;
const MAX_PARAMETERS = 200;
// What a prepared `select *` fails with once a newer release has added a column.
const COLUMNS_CHANGED = '0A000';

type RowReader = (values: unknown[]) => unknown;

interface Statement {
  name?: string;
  read?: RowReader;
}

export interface Outcome<Row = unknown> {
  command: string;
  rowCount: null | number;
  rows: Row[];
}

const preparedOn = new WeakMap<PoolClient, Map<string, Statement>>();
let named = 0;

/** A connection parses each statement only once. Rows come back with camelCase keys. */
export async function runPrepared(
  client: PoolClient,
  text: string,
  values: unknown[],
): Promise<Outcome> {
  const prepared = preparedOn.get(client) ?? new Map<string, Statement>();
  const statement = prepared.get(text) ?? {};
  // Text without parameters can be a whole script, which cannot be prepared and has no rows.
  const preparable = values.length > 0 && values.length <= MAX_PARAMETERS;
  if (!statement.name && preparable && prepared.size < MAX_STATEMENTS) {
    statement.name = `statement-${(named += 1)}`;
    preparedOn.set(client, prepared.set(text, statement));
  }
  try {
    const result = await client.query({ name: statement.name, rowMode: 'array', text, values });
    const { command, fields = [], rowCount, rows = [] } = result;
    return { command, rowCount, rows: rows.map((statement.read ??= readerOf(fields))) };
  } catch (error) {
    if ((error as DatabaseError).code === COLUMNS_CHANGED) {
      prepared.clear();
    }
    throw error;
  }
}

function readerOf(fields: FieldDef[]): RowReader {
  const keys = fields.map(({ name }) =>
    name.replaceAll(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
  );
  // Copies of one object share its layout, where one grown key by key becomes a slow dictionary.
  const blank = Object.fromEntries<unknown>(keys.map((key) => [key, null]));
  return (values) => {
    const row = { ...blank };
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  };
}
