import type { ReactElement } from 'react';
import type { MessageComponentProps } from 'react-native-flash-message';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';

import { radius, READING_WIDTH, space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Touchable } from '@/components/atoms';
import { Banner } from '@/components/molecules';

export function Flash(): ReactElement {
  return <FlashMessage animated={!useReducedMotion()} MessageComponent={Message} position="top" />;
}

function Message({ message: { message, type } }: MessageComponentProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityHint="Dismisses this message"
      onPress={() => hideMessage()}
      style={[styles.message, { backgroundColor: colors.card }]}
    >
      {type === 'success' ? (
        <Banner icon={CircleCheck} title={message} tone="good" />
      ) : (
        <Banner title={message} tone="bad" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  message: {
    alignSelf: 'center',
    borderRadius: radius.card,
    marginTop: space.sm,
    maxWidth: READING_WIDTH,
    width: '92%',
  },
});
