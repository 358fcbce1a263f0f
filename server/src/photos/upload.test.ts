import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';

import { contractor } from '../../../test/support/people';
import { licensePhoto, submitLicense } from '../../../test/support/photos';
import { sharedCordon } from '../../../test/support/startCordon';

const MEGABYTE = 1024 * 1024;
const cordon = sharedCordon();
let holder;
beforeAll(async () => void (holder = await contractor(cordon)));

const blank = (width, height) =>
  sharp({ create: { background: '#0000', channels: 4, height, width } });

async function stored(photo) {
  const { docUrl } = await submitLicense(holder, { photo });
  return sharp(await (await holder.send('GET', docUrl)).arrayBuffer());
}

/** A small PNG whose header claims this size, since the limit must hold before decoding. */
async function claiming(edge, progressive) {
  const png = await blank(8, 8).png({ progressive }).toBuffer();
  png.writeUInt32BE(edge, 16);
  png.writeUInt32BE(edge, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

async function cutOff(format) {
  const whole = await sharp(await licensePhoto())
    .toFormat(format)
    .toBuffer();
  return whole.subarray(0, whole.length * 0.8);
}

test('a photo is turned upright, scaled down and stripped of its metadata', async () => {
  const sideways = await blank(3200, 1600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '34/1 3/1 0/1', GPSLatitudeRef: 'N' } })
    .jpeg()
    .toBuffer();

  const { exif, format, height, icc, width } = await (await stored(sideways)).metadata();

  expect({ exif, format, height, icc, width }).toEqual({
    format: 'jpeg',
    height: 2560,
    width: 1280,
  });
});

test.each(['png', 'webp', 'avif'])('a clear %s named .jpg is read, on white', async (format) => {
  const picture = await stored(await blank(40, 30).toFormat(format).toBuffer());

  expect(await picture.metadata()).toMatchObject({ format: 'jpeg', height: 30, width: 40 });
  expect((await picture.stats()).channels[0].min).toBe(255);
});

test.each([
  ['an empty file', 415, 'empty', () => ''],
  ['a PDF', 415, 'PDF', () => '%PDF-1.7\n'],
  ['a HEIC', 415, 'HEIC', () => '\0\0\0\u0018ftypheic\0\0\0\0mif1heic'],
  [
    'a drawing',
    415,
    'not a photo',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ],
  ['a cut-off JPEG', 415, 'cut off', () => cutOff('jpeg')],
  ['a cut-off PNG', 415, 'cut off', () => cutOff('png')],
  ['a cut-off WebP', 415, 'cut off', () => cutOff('webp')],
  ['a JPEG’s first bytes', 415, 'cut off', async () => (await licensePhoto()).subarray(0, 40)],
  ['one byte too many', 413, '25 MB', () => Buffer.alloc(25 * MEGABYTE + 1)],
  ['a far larger file', 413, '25 MB', () => Buffer.alloc(30 * MEGABYTE)],
  ['too many pixels', 413, '110 megapixels', () => claiming(10_500, false)],
  ['too many interlaced pixels', 413, '25 megapixels', () => claiming(5001, true)],
])('%s is refused with the cause named', async (_name, status, cause, bytes) => {
  await expect(submitLicense(holder, { photo: await bytes() })).rejects.toMatchObject({
    message: expect.stringContaining(cause),
    status,
  });
});

test('a form with no file, with two, or not multipart at all is refused', async () => {
  const twice = new FormData();
  twice.append('document', new Blob(['a']));
  twice.append('document', new Blob(['b']));

  await expect(submitLicense(holder, { photo: null })).rejects.toHaveProperty('fields.document');
  await expect(holder.post('/credentials', twice)).rejects.toMatchObject({ status: 400 });
  await expect(holder.post('/credentials', {})).rejects.toMatchObject({ status: 415 });
});

test.each([
  ['ends inside its file', '; boundary=x'],
  ['names no boundary', ''],
])('a form that %s is refused', async (_name, boundary) => {
  const response = await fetch(`${cordon.url}/credentials`, {
    body: '--x\r\nContent-Disposition: form-data; name="document"; filename="a.jpg"\r\n\r\nabc',
    headers: {
      authorization: `Bearer ${holder.token}`,
      'content-type': `multipart/form-data${boundary}`,
    },
    method: 'POST',
  });

  expect(await response.json()).toMatchObject({ code: 'invalid' });
});
