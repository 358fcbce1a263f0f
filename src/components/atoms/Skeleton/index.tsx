import type { ReactElement } from 'react';

import { MotiView } from 'moti';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { radius, space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';

import { Card } from '../Card';

const LINE_WIDTHS = ['55%', '85%', '70%'] as const;

interface Props {
  cards?: number;
}

export function Skeleton({ cards = 3 }: Props): ReactElement {
  const { colors } = useTheme();
  const still = useReducedMotion();
  return (
    <MotiView
      animate={{ opacity: 1 }}
      aria-label="Loading"
      from={{ opacity: 0.45 }}
      role="progressbar"
      style={styles.cards}
      transition={{ duration: 800, loop: !still, type: 'timing' }}
    >
      {Array.from({ length: cards }, (_, index) => (
        <Card gap="md" key={index}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { backgroundColor: colors.line, width }]} />
          ))}
        </Card>
      ))}
    </MotiView>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  line: { borderRadius: radius.field, height: 14 },
});
