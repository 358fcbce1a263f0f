import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import type { Theme, Tone } from '@/assets/theme';

import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Variant = 'danger' | 'dashed' | 'link' | 'onDuress' | 'outline' | 'primary';

interface Props {
  busy?: boolean;
  disabled?: boolean;
  /** Shares a wrapping row with other buttons, and takes a line of its own when it must. */
  grow?: boolean;
  icon?: LucideIcon;
  label: string;
  onPress(): void;
  variant?: Variant;
}

export function Button({
  busy,
  disabled,
  grow,
  icon,
  label,
  onPress,
  variant = 'primary',
}: Props): ReactElement {
  const theme = useTheme();
  const [tone, surface] = lookOf(theme, disabled && variant === 'primary' ? 'spent' : variant);
  const shownTone = disabled ? 'quiet' : tone;
  return (
    <Touchable
      aria-busy={busy}
      aria-label={label}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, surface, grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={theme.colors[shownTone]} />
      ) : (
        icon && <Icon icon={icon} size={18} tone={shownTone} />
      )}
      <Text
        centered
        tone={shownTone}
        variant={variant === 'link' || variant === 'dashed' ? 'strong' : 'heading'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function lookOf({ colors, tint }: Theme, variant: 'spent' | Variant): [Tone, ViewStyle] {
  const looks: Record<typeof variant, [Tone, ViewStyle]> = {
    danger: ['bad', tint('bad')],
    dashed: [
      'link',
      { borderColor: colors.link, borderRadius: radius.field, borderStyle: 'dashed' },
    ],
    link: ['link', {}],
    onDuress: ['duress', { backgroundColor: colors.onFill }],
    outline: ['text', { borderColor: colors.line }],
    primary: ['onFill', { backgroundColor: colors.button }],
    spent: ['quiet', { backgroundColor: colors.line }],
  };
  return looks[variant];
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: radius.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  grow: { flexGrow: 1, minWidth: '45%' },
});
