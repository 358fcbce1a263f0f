import type { Metadata } from 'sharp';

import { hash } from 'node:crypto';
import pLimit from 'p-limit';
import sharp from 'sharp';

import { Refusal } from '../Refusal';

const MAX_MEGAPIXELS = 110;
// These cannot be decoded a few rows at a time, so each pixel costs memory.
const MAX_PROGRESSIVE_MEGAPIXELS = 25;
const STORED_EDGE_PIXELS = 2560;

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
  if (file.length === 0) {
    throw new Refusal('unreadable_photo', 'This file is empty. Take the photo again.');
  }
  if (file.subarray(0, 5).toString() === '%PDF-') {
    throw new Refusal(
      'unreadable_photo',
      'This is a PDF. Send a photo or a screenshot of the page.',
    );
  }
  const picture = sharp(file, { failOn: 'truncated', limitInputPixels: false });
  requireDecodable(await picture.metadata().catch(() => undefined));

  const { data: jpeg, info } = await oneAtATime(() =>
    picture
      .autoOrient()
      .resize(STORED_EDGE_PIXELS, STORED_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer({ resolveWithObject: true }),
  ).catch(() => {
    throw new Refusal('unreadable_photo', 'This photo is cut off or damaged. Take it again.');
  });
  return { digest: hash('sha256', jpeg, 'buffer'), height: info.height, jpeg, width: info.width };
}

function requireDecodable(metadata: Metadata | undefined): void {
  if (!metadata || !['heif', 'jpeg', 'png', 'webp'].includes(metadata.format)) {
    throw new Refusal('unreadable_photo');
  }
  const { compression, format, height, isProgressive, width } = metadata;
  if (compression === 'hevc') {
    throw new Refusal(
      'unreadable_photo',
      'This photo is in the HEIC format. Send it as a JPEG or PNG.',
    );
  }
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
