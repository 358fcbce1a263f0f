import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { Pill, Touchable } from '@/components/atoms';

interface Props {
  icon?: LucideIcon;
  label: string;
  /** What a screen reader says, where the label alone does not tell what a tap does. */
  name?: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio';
  selected?: boolean;
}

export function Chip({
  icon,
  label,
  name,
  onPress,
  role = 'button',
  selected = false,
}: Props): ReactElement {
  return (
    <Touchable
      aria-checked={role === 'button' ? undefined : selected}
      aria-label={name ?? label}
      onPress={() => onPress()}
      role={role}
      style={styles.chip}
    >
      <Pill
        icon={icon ?? (selected ? Check : undefined)}
        label={label}
        roomy
        tone={selected ? 'link' : 'quiet'}
      />
    </Touchable>
  );
}

// The target is taller than the pill, which would otherwise set wrapped rows too far apart.
const styles = StyleSheet.create({
  chip: { marginVertical: -4, maxWidth: '100%', paddingVertical: 4 },
});
