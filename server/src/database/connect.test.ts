import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { sharedCordon } from '../../../test/support/startCordon';
import { connect } from './connect';

const cordon = sharedCordon();
let db;
beforeAll(() => void ({ db } = connect(cordon.context, 1)));
afterAll(() => db.destroy());

const first = async (query) => (await query.execute(db)).rows[0];

test('an instant comes back exactly as it went in', async () => {
  const instants = fc
    .tuple(fc.integer({ max: 7e9, min: 0 }), fc.constantFrom(0, 1, 20, 300, 999))
    .map(([seconds, milliseconds]) => new Date(seconds * 1000 + milliseconds).toISOString());
  await fc.assert(
    fc.asyncProperty(instants, async (at) => {
      expect(await first(sql`select ${at}::timestamptz as at`)).toEqual({ at });
    }),
    { seed: 1 },
  );
});

test('columns are camelCase, and stored JSON keeps its own keys', async () => {
  const value = sql`${{ not_camel: 1 }}::jsonb`;
  expect(await first(sql`select ${value} as ${sql.id('postRadiusM')}`)).toEqual({
    postRadiusM: { not_camel: 1 },
  });
});

test('a list matches its items exactly, and an empty one matches nothing', async () => {
  const emails = ['a,b', 'NULL', String.raw`{"c\}`];
  await db
    .insertInto('accounts')
    .values([...emails, 'a'].map((email) => ({ email })))
    .execute();
  const among = (list) => db.selectFrom('accounts').select('id').where('email', 'in', list);

  expect(await among(emails).execute()).toHaveLength(3);
  expect(await among([]).execute()).toEqual([]);
});

test('a connection prepares a bounded number of statements, and still runs the rest', async () => {
  for (let extra = 0; extra < 450; extra += 1) {
    expect(await first(sql`select ${1} + ${sql.lit(extra)} as sum`)).toEqual({ sum: extra + 1 });
  }
  expect(await first(sql`select count(*) from pg_prepared_statements`)).toEqual({ count: 400 });
});

test('a column that a newer release adds costs one failed query, not the connection’s every one', async () => {
  const { db: older } = connect(cordon.context, 1);
  const read = () => older.selectFrom('reviewers').selectAll().where('name', '=', '').execute();
  await read();
  await sql`alter table reviewers add column team text`.execute(db);

  await expect(read()).rejects.toThrow('cached plan');
  expect(await read()).toEqual([]);
  await older.destroy();
});

test('of reads that share a round trip, each gets its own answer, and one fails alone', async () => {
  const outcomes = await Promise.allSettled(
    [1, 0, 3].map((divisor) => first(sql`select 6 / ${divisor} as quotient`)),
  );
  expect(outcomes).toMatchObject([
    { value: { quotient: 6 } },
    { reason: { message: 'division by zero' } },
    { value: { quotient: 2 } },
  ]);
});
