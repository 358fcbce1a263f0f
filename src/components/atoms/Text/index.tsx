import type { ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import type { Tone } from '@/assets/theme';

import { createContext, use } from 'react';
import { Text as PlainText, StyleSheet } from 'react-native';

import { typography } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';

// As both systems do, text that is already large grows less than the rest.
const LARGE_TEXT_SCALE = 1.7;
const PINNED_SCALE = 1.25;

const PinnedContext = createContext(false);

/** Around bars that stay on screen. Their text grows only a little, to leave room for the page. */
export function Pinned({ children }: { children: ReactNode }): ReactElement {
  return <PinnedContext value>{children}</PinnedContext>;
}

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
  const pinnedLimit = use(PinnedContext) ? PINNED_SCALE : undefined;
  const isLarge = typography[variant].fontSize >= typography.heading.fontSize;
  const limit = maxScale ?? pinnedLimit ?? (isLarge ? LARGE_TEXT_SCALE : undefined);
  const usualTone = variant === 'caption' || variant === 'overline' ? 'quiet' : 'text';
  return (
    <PlainText
      {...rest}
      maxFontSizeMultiplier={limit}
      style={[
        styles.text,
        typography[variant],
        { color: colors[tone ?? usualTone] },
        centered && styles.centered,
        grow && styles.grow,
        style,
      ]}
      testID={limit ? `max-scale-${limit}` : undefined}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  grow: { flex: 1 },
  text: { flexShrink: 1, maxWidth: '100%', minWidth: 0 },
});
