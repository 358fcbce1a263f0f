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
  /** How far the system's text size may enlarge it, for text inside a shape of fixed size. */
  maxScale?: number;
  tone?: Tone;
  variant?: keyof typeof typography;
}

export function Text({
  centered,
  grow,
  maxScale,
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
      maxFontSizeMultiplier={maxScale}
      style={[
        styles.text,
        typography[variant],
        { color: colors[tone ?? usualTone] },
        centered && styles.centered,
        grow && styles.grow,
        style,
      ]}
      testID={maxScale ? `max-scale-${maxScale}` : undefined}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  grow: { flex: 1 },
  text: { flexShrink: 1, maxWidth: '100%' },
});
