import type { ReactElement } from 'react';

import { MotiView } from 'moti';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { radius } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';

interface Props {
  size: number;
}

/** Waves behind the center of its parent. With reduced motion it is a still halo. */
export function Ripple({ size }: Props): ReactElement {
  const { colors } = useTheme();
  const look = [styles.wave, { backgroundColor: colors.duress, height: size, width: size }];
  return useReducedMotion() ? (
    <View style={[look, styles.still]} />
  ) : (
    <MotiView
      animate={{ opacity: 0, scale: 1.5 }}
      from={{ opacity: 0.5, scale: 1 }}
      style={look}
      transition={{ duration: 1600, loop: true, repeatReverse: false, type: 'timing' }}
    />
  );
}

const styles = StyleSheet.create({
  still: { opacity: 0.25, transform: [{ scale: 1.3 }] },
  wave: { borderRadius: radius.round, pointerEvents: 'none', position: 'absolute' },
});
