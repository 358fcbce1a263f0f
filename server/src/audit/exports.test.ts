import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { activeJob } from '../../../test/support/jobs';
import { operator } from '../../../test/support/people';
import { sharedCordon } from '../../../test/support/startCordon';
import { runChange, SERVER } from '../database/change';
import { checkExport } from './checkExport';

const cordon = sharedCordon();
let download, short, long;

beforeAll(async () => {
  const owner = await operator(cordon, { name: '=HYPERLINK("x","Zoë, Иван")' });
  const { job } = await activeJob(cordon, { owner });
  download = (format) => owner.send('GET', `/audit/${job.id}/export?format=${format}`);
  short = await (await download('json')).json();
  await runChange(cordon.context, SERVER, async (change) => {
    for (let index = 0; index < 250; index += 1) {
      const payload = { index, list: [0.1, 1e21, null], snake_case: { b: 'é\n"', a: undefined } };
      change.audit(job, {
        detail: '-1\nsecond line',
        payload,
        summary: '@note',
        type: 'job.noted',
      });
    }
  });
  long = await (await download('json')).json();
});

test('the CSV is marked as UTF-8, is in site time, and keeps formulas as text', async () => {
  const answer = await download('csv');
  const rows = Buffer.from(await answer.arrayBuffer())
    .toString()
    .split('\r\n');

  expect(answer.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(rows).toHaveLength(long.eventCount + 2);
  expect(rows[0]).toMatch(/^\uFEFF"Number","Time \(America\/Los_Angeles\)"/);
  expect(rows[1]).toMatch(/^1,"2027-03-01 09:00:00","Job created"/);
  expect(rows[1]).toContain(`,"'=HYPERLINK(""x"",""Zoë, Иван"")",`);
  expect(rows.at(-2)).toContain(`,"'@note","'-1\nsecond line","Cordon",`);
  expect(rows.at(-2)).toContain(long.lastHash);
});

test('changing any field of any event fails the check, as does adding one', () => {
  expect(checkExport(short)).toContain('Intact');
  for (const [index, event] of short.events.entries()) {
    for (const [field, value] of Object.entries({ ...event, added: '' })) {
      const other =
        { payload: { ...event.payload, more: 1 }, seq: event.seq + 1 }[field] ?? `${value}0`;
      const events = short.events.with(index, { ...event, [field]: other });
      expect(() => checkExport({ ...short, events }), `${field} of ${index}`).toThrow();
    }
  }
});

test('removing or moving any event fails the check', () => {
  for (const [index, event] of short.events.entries()) {
    const without = short.events.toSpliced(index, 1);
    const moved = without.toSpliced(index === 0 ? 1 : index - 1, 0, event);
    const renumbered = moved.map((each, place) => ({ ...each, seq: place + 1 }));
    for (const events of [without, moved, renumbered]) {
      expect(() => checkExport({ ...short, events })).toThrow(/event \d+/i);
    }
  }
});

test('a kept hash vouches for a later export, and exposes one cut short and restated', () => {
  expect(checkExport(long, ` ${short.lastHash.toUpperCase()}\n`)).toContain(
    `events 1 to ${short.eventCount}.`,
  );
  expect(() => checkExport(short, long.lastHash)).toThrow('No event has the hash');
});

test('the command passes a whole file and fails a broken one', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'cordon-export-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  async function verify(file) {
    await writeFile(join(folder, 'trail.json'), JSON.stringify(file, null, 2));
    const command = ['--import', 'tsx', 'server/src/commands/verifyExport.ts', 'trail.json'];
    return promisify(execFile)(process.execPath, command, { env: { INIT_CWD: folder } });
  }

  expect((await verify(long)).stdout).toContain(
    `${long.eventCount} events, ending in ${long.lastHash}`,
  );
  await expect(verify({ ...long, events: long.events.slice(0, -1) })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('not its stated end'),
  });
});
