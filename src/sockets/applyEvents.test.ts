import { EventEmitter } from 'node:events';
import { QueryClient } from '@tanstack/react-query';

import { keys } from '@/data/keys';

import { applyEvents } from './applyEvents';

test('a ping heard during a read outlasts that read’s older answer', async () => {
  const socket = new EventEmitter();
  const queries = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  applyEvents(socket, { outbox: { onDelivered: () => undefined }, queries });
  const queryKey = keys.job('gala', 'live');
  const fix = { accuracyM: 8, at: '2027-03-01T17:00:00.000Z', lat: 34, lng: -118 };
  const [theo, lena] = ['theo', 'lena'].map((memberId) => ({ ...fix, memberId }));

  const reading = queries.fetchQuery({ queryFn: async () => ({ positions: [theo] }), queryKey });
  socket.emit('ping', { ...lena, jobId: 'gala' });
  await reading;

  expect(queries.getQueryData(queryKey)).toEqual({ positions: [theo, lena] });
});
