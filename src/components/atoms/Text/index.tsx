import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import type { Tone } from '@/assets/theme';

import { Text as PlainText, StyleSheet } from 'react-native';

import { typography } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';

interface Props extends TextProps {
  centered?: boolean;
  /** Takes the rest of its row. */
  grow?: boolean;
  tone?: Tone;
  variant?: keyof typeof typography;
}

export function Text({
  centered,
  grow,
  style,
  tone,
  variant = 'body',
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  const usualTone = variant === 'caption' || variant === 'overline' ? 'quiet' : 'text';
  return (
    <PlainText
      {...rest}
      style={[
        styles.text,
        typography[variant],
        { color: colors[tone ?? usualTone] },
        centered && styles.centered,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  grow: { flex: 1 },
  text: { flexShrink: 1, maxWidth: '100%' },
});
