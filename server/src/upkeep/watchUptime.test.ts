import { DAY, plus, SECOND } from '@cordon/contract/time';
import { expect, onTestFinished, test, vi } from 'vitest';

import { START, testClock } from '../../../test/support/testClock';
import { createLog } from '../log';
import { watchUptime } from './watchUptime';

const LATER = plus(START, DAY);

function watch() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const clock = testClock();
  const query = vi.fn(async () => undefined);
  return { clock, query, uptime: watchUptime({ query }, { clock, log: createLog('silent') }) };
}

test('moving the clock is not time away', async () => {
  const { clock, uptime } = watch();
  clock.set(LATER);
  await vi.advanceTimersByTimeAsync(60 * SECOND);
  expect(uptime.since).toBe(START);
});

test('a silence is time away before any error says so, and ends with the next answer', async () => {
  const { clock, query, uptime } = watch();
  query.mockReturnValue(new Promise(() => undefined));
  await vi.advanceTimersByTimeAsync(11 * SECOND);
  clock.set(LATER);
  expect(uptime.since).toBe(LATER);

  query.mockResolvedValue(undefined);
  clock.set(plus(LATER, DAY));
  await vi.advanceTimersByTimeAsync(SECOND);
  clock.set(plus(LATER, 2 * DAY));
  expect(uptime.since).toBe(plus(LATER, DAY));
});
