import type { Photo } from '../photos';

import { unlink } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';

import { PHOTO_EDGE_PIXELS } from '../photos';
import { JPEG_QUALITY, keepImage, keepJpeg } from './keepPhoto';

const LEFT_UNCONVERTED = /\.(gif|png)$/i;

export async function pickPhoto(): Promise<null | Photo> {
  const { assets, didCancel } = await launchImageLibrary({
    assetRepresentationMode: 'compatible',
    maxHeight: PHOTO_EDGE_PIXELS,
    maxWidth: PHOTO_EDGE_PIXELS,
    mediaType: 'photo',
    // Below 1, the picker encodes anew. At 1 it can return HEIC bytes under a `.jpg` name.
    quality: JPEG_QUALITY,
  });
  if (didCancel) {
    return null;
  }
  const { height = 0, uri, width = 0 } = assets?.[0] ?? {};
  if (!uri || height <= 0 || width <= 0) {
    throw new Error('This picture cannot be read. Choose another, or use the camera.');
  }
  // A JPEG is not decoded again: on Android that would drop its orientation.
  return LEFT_UNCONVERTED.test(uri)
    ? Images.loadFromFileAsync(uri)
        .then(keepImage)
        .finally(() => unlink(uri))
    : keepJpeg({ height, uri, width });
}
