import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { StyleSheet, View } from 'react-native';

import { radius } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';

import { Text } from '../Text';

interface Props {
  name: string;
  ring?: Tone;
  size?: number;
}

export function Avatar({ name, ring, size = 40 }: Props): ReactElement {
  const { colors } = useTheme();
  const look = {
    backgroundColor: colors.line,
    borderColor: colors[ring ?? 'line'],
    height: size,
    width: size,
  };
  return (
    <View aria-hidden style={[styles.avatar, look]}>
      <Text maxScale={1} style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }} variant="figure">
        {initialsOf(name)}
      </Text>
    </View>
  );
}

function initialsOf(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).map((word) => [...word][0]);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    borderRadius: radius.round,
    borderWidth: 2.5,
    justifyContent: 'center',
  },
});
