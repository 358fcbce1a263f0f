import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { z } from 'zod';

import { sharedCordon } from '../support/startCordon';
import { readAnswer, rows, send } from './requests';
import { setScene } from './scene';

const SEED = 20_270_312;
// Every value that a schema lets through is sent. Those that it stops all end alike, so a few do.
const STOPPED_VALUES_A_FIELD = 4;
const STRAY_IDS_A_FIELD = 3;

const HOSTILE = [
  [undefined, null, true, [], [[]], [null], {}, { length: 1e9 }],
  [0, -1, 0.5, 5e-324, 2 ** 15, 2 ** 31, 2 ** 53, -1e308, '1e999', 'NaN'],
  ['', ' ', '\0', 'a\0bc', 'abc\uD800', '\uDC00abc', '\u202E😀\r\nBcc: x', 'x'.repeat(10_001)],
  ["'; drop table jobs; --", '%_\\', '{"a",NULL}', '\\u0000', '__proto__', 'constructor'],
].flat();

const DATES = [
  ['2027-02-30', '0000-01-01', '1970-01-01', '2199-12-31', '24:00', '2027-02-30T07:00:00Z'],
  ['1970-01-01T00:00:00+23:59', '2199-12-31T23:59:59.999999Z', '+275760-09-13T00:00:00Z'],
].flat();

const CURSORS = [-1, 2 ** 31, 1e308, '\0', [], ['\0', '\0']]
  .flatMap((key) => [key, [key, '00000000-0000-0000-0000-000000000000']])
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

const cordon = sharedCordon();
let other, own;
let draws = 0;

beforeAll(async () => {
  other = await setScene(cordon);
  own = await setScene(cordon);
});

function someOf(values, count) {
  const length = Math.min(count, values.length);
  const subsets = fc.subarray(values, { maxLength: length, minLength: length });
  return fc.sample(subsets, { numRuns: 1, seed: SEED + (draws += 1) })[0];
}

function idsIn(scene) {
  return [...Object.values(scene), ...Object.values(scene.people), ...scene.job.roles].flatMap(
    ({ id }) => id ?? [],
  );
}

/** Every place in a JSON Schema where a value can stand, optional ones too. */
function fieldsOf(schema, path) {
  const variants = [schema, ...(schema.anyOf ?? schema.oneOf ?? [])];
  const bounds = variants.flatMap(({ enum: choices = [], maximum, maxLength, minimum }) =>
    [...choices, minimum, maximum, maxLength && 'é'.repeat(maxLength)].filter(
      (bound) => bound !== undefined,
    ),
  );
  const inner = Object.assign(
    {},
    ...variants.map(({ items, properties }) => (items ? { 0: items } : properties)),
  );
  return [
    { bounds, path },
    ...Object.entries(inner).flatMap(([key, child]) => fieldsOf(child, [...path, key])),
  ];
}

function withValue(holder, [key, ...rest], value) {
  const inner = rest.length > 0 ? withValue(holder?.[key], rest, value) : value;
  return key === '0' ? [inner] : { ...holder, [key]: inner };
}

/** The good request, spoiled in one field at a time. `foreign` is its twin in the other firm. */
function spoil(call, part, good, foreign) {
  const schema = z.toJSONSchema(call[part], { io: 'input' });
  const asSent = (value) =>
    part === 'body' && !call.upload ? value : String(value).toWellFormed();
  return fieldsOf(schema, [part])
    .slice(1)
    .flatMap(({ bounds, path }) => {
      const name = path.join('.');
      const ids = () => [
        path.reduce((holder, key) => holder?.[key], foreign),
        ...someOf([own, other].flatMap(idsIn), STRAY_IDS_A_FIELD),
      ];
      const values = [
        ...(/(\.id|Ids?)(\.0)?$/.test(name) ? ids() : []),
        ...(name === 'query.cursor' ? CURSORS : []),
        ...(/(\.(at|from|to|start|end)|At|Day)$/.test(name) ? DATES : []),
        ...HOSTILE,
        ...bounds,
      ];
      const cases = values.map((value) => ({
        label: `${name} = ${JSON.stringify(value)?.slice(0, 60)}`,
        passes: call[part].safeParse(withValue(good, path, asSent(value))[part]).success,
        spoiled: (request) => withValue(request, path, asSent(value)),
      }));
      const stopped = cases.filter(({ passes }) => !passes);
      return [...someOf(stopped, STOPPED_VALUES_A_FIELD), ...cases.filter(({ passes }) => passes)];
    });
}

test('a body or a path that cannot be read is refused with a code, on every route', async () => {
  const nested = `${'{"a":['.repeat(20_000)}${']}'.repeat(20_000)}`;
  const bodies = [
    '{',
    '[]',
    '7',
    '"\\ud800"',
    '{"__proto__":{"a":1}}',
    `[${nested}]`,
    Buffer.from([0xff, 0]),
  ];
  for (const { allowed, build, call, name } of rows.filter((row) => row.call.body)) {
    const request = await build(own, cordon);
    for (const raw of bodies) {
      const { code } = await send(cordon, own.people[allowed[0] ?? 'guard'], call, {
        ...request,
        raw,
      });
      expect.soft(['invalid', 'unsupported_type'], `${name}: ${raw.slice(0, 30)}`).toContain(code);
    }
  }
  for (const path of [
    '/jobs/%',
    '/jobs/%ED%A0%80',
    '/%00',
    `/jobs/${'a'.repeat(5000)}`,
    '/jobs?limit=1&limit=2',
  ]) {
    const { code } = await readAnswer(await own.people.owner.send('GET', path));
    expect.soft(['invalid', 'not_found'], path.slice(0, 30)).toContain(code);
  }
});

test.each(rows.filter(({ call }) => call.body ?? call.params ?? call.query))(
  '$name',
  async ({ allowed, build, call }) => {
    const caller = own.people[allowed[0] ?? 'guard'];
    const foreign = await build(other, cordon);
    let good = await build(own, cordon);
    const cases = ['params', 'query', 'body'].flatMap((part) =>
      call[part] ? spoil(call, part, good, foreign) : [],
    );

    for (const { label, passes, spoiled } of cases) {
      const { code, status, text } = await send(cordon, caller, call, spoiled(good));
      const fine = (status === 200 && passes) || (code !== undefined && status < 500);
      expect.soft(fine, `${label} gave ${status} ${text.slice(0, 100)}`).toBe(true);
      expect
        .soft(text.includes(other.secret('')), `${label} showed another firm’s data`)
        .toBe(false);
      // After a success the same request would be a mere repeat, and reach less of the server.
      good = status === 200 ? await build(own, cordon) : good;
    }

    const { rows: meddling } = await cordon.context.pool.query(
      `select event.type from audit_events event join jobs on jobs.id = trail_id
     where org_id = $1 and actor_id = $2 and event.type not like 'application.%'`,
      [other.job.orgId, caller.id],
    );
    expect(meddling).toEqual([]);
  },
);
