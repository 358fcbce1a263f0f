import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';

import { Text } from '../Text';

interface Props {
  value: number;
}

/** A number on the corner of an icon. The control around it says the number in its own name. */
export function Count({ value }: Props): null | ReactElement {
  const { colors } = useTheme();
  return value > 0 ? (
    <View aria-hidden style={[styles.count, { backgroundColor: colors.button }]}>
      <Text maxScale={1} numberOfLines={1} tone="onFill" variant="label">
        {capped(value)}
      </Text>
    </View>
  ) : null;
}

export function nameWithCount(name: string, value: number): string {
  return value > 0 ? `${name}, ${capped(value)} new` : name;
}

function capped(value: number): string {
  return value > 9 ? '9+' : String(value);
}

const styles = StyleSheet.create({
  count: {
    alignItems: 'center',
    borderRadius: radius.round,
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    position: 'absolute',
    right: -9,
    top: -5,
  },
});
