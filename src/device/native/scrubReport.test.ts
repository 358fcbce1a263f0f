import type { ErrorEvent } from '@sentry/react-native';

import { expect, test } from '@jest/globals';

import { scrubReport } from './scrubReport';

const stacktrace = { frames: [{ colno: 81_234, filename: 'app:///main.jsbundle', lineno: 1 }] };

const event: ErrorEvent = {
  breadcrumbs: [{ category: 'xhr', data: { url: '/directory?lat=34.0522' } }],
  contexts: {
    device: { model: 'iPhone17,1', name: 'Dana’s iPhone' },
    state: { state: { type: 'redux', value: { draft: 'Meet at the north gate' } } },
  },
  debug_meta: { images: [{ code_file: 'app:///main.jsbundle', debug_id: 'd', type: 'sourcemap' }] },
  exception: {
    values: [
      {
        mechanism: { data: { url: '/directory?lat=34.0522' }, handled: false, type: 'onerror' },
        stacktrace,
        type: 'ApiError',
        value: 'Dana is already booked.',
      },
    ],
  },
  extra: { __serialized__: { lat: 34.0522 } },
  message: 'Meet at the north gate',
  release: 'com.cordonnetwork.app@1.0.0+1',
  request: { headers: { Authorization: 'Bearer s3cret' }, query_string: 'lat=34.0522' },
  tags: { email: 'dana@example.com' },
  type: undefined,
  user: { email: 'dana@example.com', ip_address: '203.0.113.9' },
};

test.each(['s3cret', '34.0522', 'north gate', 'Dana', 'dana@example.com', '203.0.113.9'])(
  'a report never holds %s',
  (secret) => {
    expect(JSON.stringify(event)).toContain(secret);
    expect(JSON.stringify(scrubReport(event))).not.toContain(secret);
  },
);

test('a report keeps what is needed to find the fault', () => {
  expect(scrubReport(event)).toMatchObject({
    contexts: { device: { model: 'iPhone17,1' } },
    debug_meta: event.debug_meta,
    exception: { values: [{ mechanism: { handled: false }, stacktrace, type: 'ApiError' }] },
    release: event.release,
  });
});
