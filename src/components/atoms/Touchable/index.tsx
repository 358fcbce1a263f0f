import type { ReactElement } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { Pressable, StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/assets/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Under everything that can be tapped: a role, a thumb-sized target and a pressed look. */
export function Touchable({ role = 'button', style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      {...rest}
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  target: { justifyContent: 'center', minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
});
