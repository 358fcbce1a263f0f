import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';

import { Touchable } from '../Touchable';

interface Props {
  children: ReactNode;
  gap?: keyof typeof space;
  /** Makes the whole card one button, which must then hold no others. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, gap = 'sm', onPress, style }: Props): ReactElement {
  const { colors } = useTheme();
  const look = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.line, gap: space[gap] },
    style,
  ];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, padding: space.lg },
});
