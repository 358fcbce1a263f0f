import type { ReactElement } from 'react';
import type { Photo, Photos, ViewfinderProps } from '@/device/photos';

import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import { PHOTO_EDGE_PIXELS } from '@/device/photos';

export const browserPhotos: Photos = {
  async attach(form, field, { uri }) {
    const response = await fetch(uri);
    form.append(field, await response.blob(), 'photo.jpg');
  },
  // The photo is held in its `uri`, so nothing is left behind.
  discard: async () => undefined,
  async pick() {
    const input = Object.assign(document.createElement('input'), {
      accept: 'image/*',
      type: 'file',
    });
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    return file ? scaled(file) : null;
  },
  Viewfinder,
};

async function scaled(source: ImageBitmapSource): Promise<Photo> {
  const picture = await createImageBitmap(source).catch(() => {
    throw new Error('This file is not a picture that the browser can read. Use a JPEG or PNG.');
  });
  const scale = Math.min(1, PHOTO_EDGE_PIXELS / Math.max(picture.width, picture.height));
  const size = {
    height: Math.round(picture.height * scale),
    width: Math.round(picture.width * scale),
  };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(picture, 0, 0, size.width, size.height);
  return { ...size, uri: canvas.toDataURL('image/jpeg', 0.85) };
}

function Viewfinder({ onError, ref }: ViewfinderProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onError);
  useImperativeHandle(ref, () => ({ capture: () => scaled(video.current ?? new Blob()) }));
  useEffect(() => {
    const opening = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment' } })
      .then(
        (stream) => {
          Object.assign(video.current ?? {}, { srcObject: stream });
          return stream.getTracks();
        },
        (error: Error) => fail(error),
      );
    return () => void opening.then((tracks) => tracks?.forEach((track) => track.stop()));
  }, []);
  return (
    <video autoPlay muted playsInline ref={video} style={{ height: '100%', objectFit: 'cover' }} />
  );
}
