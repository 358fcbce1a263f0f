import type { Image } from 'react-native-nitro-image';
import type { Photo } from '../photos';

import { DocumentDirectoryPath, mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import uuid from 'react-native-uuid';

import { PHOTO_EDGE_PIXELS } from '../photos';
import { photoFolderIn } from './photoFolder';

export const JPEG_QUALITY = 0.8;

/** Saves the picture as a JPEG that fits the limit, and frees its memory. */
export async function keepImage(image: Image): Promise<Photo> {
  const scale = Math.min(1, PHOTO_EDGE_PIXELS / Math.max(image.width, image.height));
  const height = Math.round(image.height * scale);
  const width = Math.round(image.width * scale);
  const scaled = await image.resizeAsync(width, height);
  try {
    const path = await newPhotoPath();
    await scaled.saveToFileAsync(path, 'jpg', JPEG_QUALITY * 100);
    return { height, uri: `file://${path}`, width };
  } finally {
    scaled.dispose();
    image.dispose();
  }
}

/** Moves a JPEG out of the cache, which the system may empty while the photo waits to be sent. */
export async function keepJpeg(cached: Photo): Promise<Photo> {
  const path = await newPhotoPath();
  await moveFile(cached.uri, path);
  return { ...cached, uri: `file://${path}` };
}

async function newPhotoPath(): Promise<string> {
  const folder = photoFolderIn(DocumentDirectoryPath);
  await mkdir(folder, { NSURLIsExcludedFromBackupKey: true });
  return `${folder}/${uuid.v4()}.jpg`;
}
