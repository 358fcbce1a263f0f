import type { ReactElement } from 'react';
import type { ViewfinderProps } from '../photos';

import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';

import { keepImage } from './keepPhoto';

// The library's own messages are native stack traces, and the screen shows what it is given.
const CAMERA_FAILED = 'The camera is not available. Try again, or choose from the gallery.';

export function Viewfinder({ onError, ref }: ViewfinderProps): ReactElement {
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    async capture() {
      const shot = await output.capturePhoto({}, {}).catch(() => {
        throw new Error(CAMERA_FAILED);
      });
      return keepImage(await shot.toImageAsync().finally(() => shot.dispose()));
    },
  }));

  return (
    <Camera
      device="back"
      enableNativeTapToFocusGesture
      // Android's default surface cannot be clipped by, or slide with, the sheet around it.
      implementationMode="compatible"
      isActive
      onError={() => onError(new Error(CAMERA_FAILED))}
      outputs={[output]}
      style={StyleSheet.absoluteFill}
    />
  );
}
