import { DAY, HOUR, toInstant } from '@cordon/contract/time';

import { openStore } from '@/store';

import { testDevice } from '../../test/app/testDevice';
import { openCache } from './cache';
import { createClock } from './clock';
import { KEPT_OFFLINE } from './queries';

jest.useFakeTimers();

/** Reads each answer in turn, then launches again and leaves the app alone for an hour. */
async function relaunchedWith(answers) {
  const { disk, storage } = testDevice('');
  const before = openCache(storage);
  await before.restored;
  for (const [name, data] of answers) {
    await before.client.fetchQuery({ ...KEPT_OFFLINE, queryFn: () => data, queryKey: [name] });
  }
  await jest.advanceTimersByTimeAsync(HOUR);
  before.stop();
  const { client } = openCache(storage);
  await jest.advanceTimersByTimeAsync(HOUR);
  return { client, disk, storage };
}

test('a briefing outlasts a launch, however many long lists were read', async () => {
  const list = { pageParams: Array(10).fill(''), pages: Array(10).fill('警'.repeat(20_000)) };

  const { client, disk } = await relaunchedWith([
    ...Array.from({ length: 20 }, (_, index) => [index, list]),
    ['briefing', { orders: 'North door' }],
  ]);

  expect(client.getQueryData(['briefing'])).toEqual({ orders: 'North door' });
  expect(client.getQueryData([0]).pages).toHaveLength(3);
  expect(Buffer.byteLength(disk.get('cache'))).toBeLessThan(2_000_000);
});

test('correcting the clock does not make an old answer look new', async () => {
  const readAt = toInstant(Date.now());
  const { client, storage } = await relaunchedWith([['jobs', {}]]);
  const clock = createClock((await openStore(storage)).store, client);

  clock.observe(toInstant(Date.now() + DAY), Date.now());

  expect(clock.fromPhoneTime(client.getQueryState(['jobs']).dataUpdatedAt)).toBe(readAt);
});
