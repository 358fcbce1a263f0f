import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { DatabaseError, FieldDef, Pool, PoolClient } from 'pg';

// Bounds what a connection keeps in PostgreSQL's memory. The rest run unprepared.
const MAX_STATEMENTS = 400;
const MAX_PARAMETERS = 200;
// What a prepared `select *` fails with once a newer release has added a column.
const COLUMNS_CHANGED = '0A000';

type RowReader = (values: unknown[]) => Record<string, unknown>;

interface Statement {
  name?: string;
  read?: RowReader;
}

/** The pool as Kysely uses it: a connection parses each statement once, and rows are camelCase. */
export function preparing(pool: Pool): PostgresPool {
  const known = new WeakMap<PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      const client = await pool.connect();
      const connection = known.get(client) ?? preparingClient(client);
      known.set(client, connection);
      return connection;
    },
    end: () => pool.end(),
  };
}

function preparingClient(client: PoolClient): PostgresPoolClient {
  const prepared = new Map<string, Statement>();
  let outdated = false;

  async function query(text: string, values: unknown[]): Promise<unknown> {
    const statement = prepared.get(text) ?? {};
    // Text without parameters can be a whole script, which cannot be prepared and has no rows.
    const preparable = values.length > 0 && values.length <= MAX_PARAMETERS;
    if (!statement.name && preparable && prepared.size < MAX_STATEMENTS) {
      statement.name = `statement-${prepared.size}`;
      prepared.set(text, statement);
    }
    try {
      const result = await client.query({ name: statement.name, rowMode: 'array', text, values });
      const { command, fields = [], rowCount, rows = [] } = result;
      return { command, rowCount, rows: rows.map((statement.read ??= readerOf(fields))) };
    } catch (error) {
      outdated ||= (error as DatabaseError).code === COLUMNS_CHANGED;
      throw error;
    }
  }

  return {
    query: query as PostgresPoolClient['query'],
    release: (discard) => client.release(discard || outdated),
  };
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
