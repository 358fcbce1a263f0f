import type { ReactElement } from 'react';

import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { space } from '@/assets/theme';
import { useStored } from '@/hooks/useRuntime';

import { DuressButton } from '../DuressButton';

/** Over every screen for as long as field mode lasts. */
export function FloatingAlarm(): null | ReactElement {
  const jobId = useStored(({ fieldMode }) => fieldMode.jobId);
  return useIsFocused() && jobId ? (
    <View style={styles.corner}>
      <DuressButton compact jobId={jobId} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  corner: { bottom: space.sm, position: 'absolute', right: space.sm },
});
