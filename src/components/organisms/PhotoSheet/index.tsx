import type { ReactElement } from 'react';
import type { Photo, Shutter } from '@/device/photos';

import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/assets/theme';
import { Button } from '@/components/atoms';
import { Banner } from '@/components/molecules';
import { usePermission } from '@/hooks/usePermission';
import { useDevice } from '@/hooks/useRuntime';

import { PermissionPrimer } from '../PermissionPrimer';
import { Sheet } from '../Sheet';

interface Props {
  onClose(): void;
  onPick(photo: Photo): void;
  title: string;
}

export function PhotoSheet({ onClose, onPick, title }: Props): ReactElement {
  const { pick, Viewfinder } = useDevice().photos;
  const permission = usePermission('camera');
  const shutter = useRef<Shutter>(null);
  const [usingCamera, setUsingCamera] = useState(false);
  const [problem, setProblem] = useState<Error>();

  const take = useMutation({
    mutationFn: async () => (usingCamera ? shutter.current?.capture() : pick()),
    onError: showProblem,
    onSuccess(photo) {
      if (photo) {
        onPick(photo);
        onClose();
      }
    },
  });

  function showProblem(error: Error): void {
    setProblem(error);
    setUsingCamera(false);
  }

  return (
    <Sheet onClose={onClose} title={title}>
      {!usingCamera && (
        <>
          {problem && (
            <Banner text={problem.message} title="That did not give a photo" tone="bad" />
          )}
          <Button icon={Camera} label="Use the camera" onPress={() => setUsingCamera(true)} />
          <Button
            busy={take.isPending}
            icon={Images}
            label="Choose from the gallery"
            onPress={take.mutate}
            variant="outline"
          />
        </>
      )}
      {usingCamera && permission.state === 'granted' && (
        <>
          <View style={styles.viewfinder}>
            <Viewfinder onError={showProblem} ref={shutter} />
          </View>
          <Button busy={take.isPending} icon={Camera} label="Take photo" onPress={take.mutate} />
        </>
      )}
      {usingCamera && permission.state !== 'granted' && (
        <PermissionPrimer
          icon={Camera}
          onSkip={() => setUsingCamera(false)}
          permission={permission}
          reason="Cordon uses the camera only while you take a photo of a license, or for a message or a report."
          skipLabel="Not now"
          title="Allow the camera"
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    alignSelf: 'center',
    aspectRatio: 3 / 4,
    borderRadius: radius.card,
    height: 380,
    overflow: 'hidden',
  },
});
