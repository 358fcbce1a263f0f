import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/assets/theme/useTheme';
import { Emblem } from '@/components/atoms';

/** Continues the native splash screen while what was saved is read back. */
export function LaunchScreen(): ReactElement {
  return (
    <View style={[styles.screen, { backgroundColor: useTheme().colors.page }]}>
      <Emblem size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});
