import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { StyleSheet, View } from 'react-native';

import { Count, nameWithCount } from '../Count';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface Props {
  /** How many things wait behind the button. */
  count?: number;
  disabled?: boolean;
  icon: LucideIcon;
  label: string;
  onPress(): void;
  tone?: Tone;
}

export function IconButton({
  count = 0,
  disabled,
  icon,
  label,
  onPress,
  tone,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={nameWithCount(label, count)}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled]}
    >
      <View>
        <Icon icon={icon} size={24} tone={tone} />
        <Count value={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' }, disabled: { opacity: 0.35 } });
