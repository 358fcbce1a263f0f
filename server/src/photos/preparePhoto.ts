import type { Metadata } from 'sharp';

import { hash } from 'node:crypto';
import pLimit from 'p-limit';
import sharp from 'sharp';

import { Refusal } from '../Refusal';

const MAX_MEGAPIXELS = 110;
// These cannot be decoded a few rows at a time, so each pixel costs memory.
const MAX_PROGRESSIVE_MEGAPIXELS = 25;
const STORED_EDGE_PIXELS = 2560;

const READABLE = /^(?:\xFF\xD8|\x89PNG|RIFF.{4}WEBP|.{4}ftypavif)/s;
const UNREADABLE: [mark: RegExp, advice: string][] = [
  [/^$/, 'This file is empty. Take the photo again.'],
  [/^%PDF-/, 'This is a PDF. Send a photo or a screenshot of the page.'],
  [/^.{4}ftyp(?:he[iv]|m[is]f1)/s, 'This photo is in the HEIC format. Send it as a JPEG or PNG.'],
];

export interface PreparedPhoto {
  digest: Buffer;
  height: number;
  jpeg: Buffer;
  width: number;
}

sharp.cache(false);
const oneAtATime = pLimit(1);

/** Judges a file by its bytes, and gives it back upright, scaled down and without metadata. */
export async function preparePhoto(file: Buffer): Promise<PreparedPhoto> {
  requireKnownFormat(file);
  const picture = sharp(file, { failOn: 'truncated', limitInputPixels: false });
  requireWithinLimit(await picture.metadata().catch(refuseAsDamaged));

  const { data: jpeg, info } = await oneAtATime(() =>
    picture
      .autoOrient()
      .resize(STORED_EDGE_PIXELS, STORED_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer({ resolveWithObject: true }),
  ).catch(refuseAsDamaged);
  return { digest: hash('sha256', jpeg, 'buffer'), height: info.height, jpeg, width: info.width };
}

/** By the first bytes, so that a stranger's file never reaches sharp's SVG or TIFF parser. */
function requireKnownFormat(file: Buffer): void {
  const opening = file.toString('latin1', 0, 12);
  if (!READABLE.test(opening)) {
    throw new Refusal('unreadable_photo', UNREADABLE.find(([mark]) => mark.test(opening))?.[1]);
  }
}

function refuseAsDamaged(): never {
  throw new Refusal('unreadable_photo', 'This photo is cut off or damaged. Take it again.');
}

function requireWithinLimit({ format, height, isProgressive, width }: Metadata): void {
  const decodedWhole = isProgressive || format === 'heif' || format === 'webp';
  const limit = decodedWhole ? MAX_PROGRESSIVE_MEGAPIXELS : MAX_MEGAPIXELS;
  if (width * height > limit * 1e6) {
    const kind = decodedWhole ? 'a progressive, interlaced, WebP or AVIF photo' : 'a photo';
    throw new Refusal(
      'photo_too_large',
      `This is over the limit of ${limit} megapixels for ${kind}.`,
    );
  }
}
