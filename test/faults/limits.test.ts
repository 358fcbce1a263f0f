import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import sharp from 'sharp';
import { test as base, expect } from 'vitest';

import { activeJob, posting, role } from '../support/jobs';
import { submitLicense } from '../support/photos';
import { startCluster } from './support/cluster';
import { eventually } from './support/eventually';

const KB = 1024;
const MB = KB * KB;

const test = base.extend({
  /** A team at work on a server with capped memory, which must come through in good health. */
  async team({ onTestFinished }, use) {
    const cluster = await startCluster({ onTestFinished }, { count: 1 });
    const team = await activeJob(cluster);
    await use({ ...team, cluster });
    await team.primary.post('/duress', {
      at: cluster.clock.now(),
      id: randomUUID(),
      jobId: team.job.id,
    });
  },
});

function refusal(status, limit) {
  return { code: expect.any(String), message: expect.stringContaining(limit), status };
}

/** Sends `opening` and then 2 GB, of no stated length, until it is answered. */
async function flood({ url }, { token }, path, type, opening) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': type };
  const call = request(url + path, { headers, method: 'POST' });
  Readable.from([opening, ...Array(32 * KB).fill(Buffer.alloc(64 * KB, 'a'))]).pipe(call);
  const [response] = await once(call, 'response');
  call.on('error', () => undefined);
  const answer = { ...(await json(response)), status: response.statusCode };
  call.destroy();
  return answer;
}

function picture(width, height) {
  return sharp({
    create: { background: 'gray', channels: 3, height, width },
    limitInputPixels: false,
  });
}

test('text and lists', async ({ team: { cluster, job, owner, primary } }) => {
  const numbered = (count) => Array.from({ length: count }, (_, index) => `Post ${index}`);
  const postJob = (terms) => owner.post('/jobs', posting(cluster, terms));
  for (const [limit, send] of [
    [
      4000,
      (size) =>
        primary.post(`/chats/${job.id}/messages`, { id: randomUUID(), text: 'é'.repeat(size) }),
    ],
    [10_000, (size) => postJob({ description: 'é'.repeat(size) })],
    [20, (size) => postJob({ roles: numbered(size).map((name) => role({ name })) })],
    [30, (size) => primary.patch('/me', { skills: numbered(size) })],
  ]) {
    await send(limit);
    for (const size of [limit + 1, limit * 12]) {
      await expect(send(size)).rejects.toMatchObject(refusal(400, limit.toLocaleString('en-US')));
    }
  }
});

test('a JSON body and a socket message', async ({ team: { cluster, primary } }) => {
  const ask = (size) =>
    primary.post('/auth/code', { email: primary.email, padding: 'a'.repeat(size) });
  await ask(255 * KB);
  await expect(ask(256 * KB)).rejects.toMatchObject(refusal(413, '256 KB'));
  expect(
    await flood(cluster, primary, '/auth/code', 'application/json', '{"email":"'),
  ).toMatchObject(refusal(413, '256 KB'));

  const { socket } = await primary.listen();
  const closed = new Promise((resolve) => socket.on('disconnect', resolve));
  socket.emit('ping', 'a'.repeat(255 * KB));
  for (const size of [257 * KB, 50 * MB]) {
    const { socket: other } = await primary.listen();
    other.emit('ping', 'a'.repeat(size));
    await eventually(() => expect(other.connected).toBe(false));
  }
  expect(await Promise.race([closed, 'still open'])).toBe('still open');
});

test('a photo’s bytes', async ({ team: { cluster, primary } }) => {
  const small = await picture(800, 600).jpeg().toBuffer();
  const submit = (size) => submitLicense(primary, { photo: Buffer.concat([small], size) });
  await submit(25 * MB - 1);
  for (const size of [25 * MB + 1, 100 * MB]) {
    await expect(submit(size)).rejects.toMatchObject(refusal(413, '25 MB'));
  }
  const opening =
    '--cut\r\ncontent-disposition: form-data; name="document"; filename="a.jpg"\r\n\r\n';
  expect(
    await flood(cluster, primary, '/credentials', 'multipart/form-data; boundary=cut', opening),
  ).toMatchObject(refusal(413, '25 MB'));

  const crowd = await Promise.allSettled(Array.from({ length: 10 }, () => submit(24 * MB)));
  expect(crowd.filter(({ value }) => value)).not.toEqual([]);
  expect(crowd.filter(({ reason }) => reason && reason.code !== 'try_again')).toEqual([]);
});

test('a photo’s pixels', async ({ team: { primary } }) => {
  const submit = async (photo) => submitLicense(primary, { photo: await photo.toBuffer() });
  const plain = { optimizeCoding: false };
  const progressive = { compressionLevel: 1, progressive: true };

  await submit(picture(12_000, 9160).jpeg(plain));
  await submit(picture(6000, 4160).jpeg(progressive));
  await submit(picture(6000, 4160).png(progressive));
  await expect(submit(picture(20_000, 20_000).jpeg(plain))).rejects.toMatchObject(
    refusal(413, '110 megapixels'),
  );
  await expect(submit(picture(10_000, 7500).jpeg(progressive))).rejects.toMatchObject(
    refusal(413, '25 megapixels'),
  );
  await expect(submit(picture(10_000, 7500).png(progressive))).rejects.toMatchObject(
    refusal(413, '25 megapixels'),
  );
});
