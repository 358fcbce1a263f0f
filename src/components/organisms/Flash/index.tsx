import type { ReactElement } from 'react';
import type { MessageComponentProps } from 'react-native-flash-message';

import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';

import { radius, READING_WIDTH, space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Banner } from '@/components/molecules';

const NEWS = { icon: Bell, tone: 'link' } as const;
const LOOKS = {
  danger: { icon: CircleAlert, tone: 'bad' },
  success: { icon: CircleCheck, tone: 'good' },
} as const;

/** Taps pass through it, so it never stands between a thumb and the screen. */
export function Flash(): ReactElement {
  return (
    <View style={styles.layer}>
      <FlashMessage animated={!useReducedMotion()} MessageComponent={Message} position="top" />
    </View>
  );
}

function Message({ message: { message, type } }: MessageComponentProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.message, { backgroundColor: colors.card }]}>
      <Banner {...(type === 'danger' || type === 'success' ? LOOKS[type] : NEWS)} title={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { inset: 0, overflow: 'hidden', pointerEvents: 'none', position: 'absolute' },
  message: {
    alignSelf: 'center',
    borderRadius: radius.card,
    marginTop: space.sm,
    maxWidth: READING_WIDTH,
    width: '94%',
  },
});
