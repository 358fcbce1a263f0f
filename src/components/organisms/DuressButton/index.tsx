import type { ReactElement } from 'react';

import { SECOND } from '@cordon/contract/time';
import Siren from 'lucide-react-native/icons/siren';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  AppState,
  Easing,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  Vibration,
  View,
} from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';

import { radius } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Icon, Ripple, Text } from '@/components/atoms';
import { raiseAlert } from '@/data/field/raiseAlert';
import { useRuntime } from '@/hooks/useRuntime';

const HOLD = 2 * SECOND;
const RING = 6;

interface Props {
  /** The small one that floats over other screens. */
  compact?: boolean;
  jobId: string;
}

export function DuressButton({ compact, jobId }: Props): ReactElement {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const [holding, setHolding] = useState(false);
  const size = compact ? 76 : Math.min(156, Math.max(112, height / 5.5));
  const disc = size - 3.5 * RING;

  function raise(): void {
    raiseAlert(runtime, jobId);
    setHolding(false);
    Vibration.vibrate();
  }

  const raiseAfterHold = useEffectEvent(raise);
  useEffect(() => {
    if (!holding) {
      return;
    }
    const timer = setTimeout(raiseAfterHold, HOLD);
    // An incoming call takes the screen without ever lifting the finger.
    const interruption = AppState.addEventListener('change', () => setHolding(false));
    return () => {
      clearTimeout(timer);
      interruption.remove();
    };
  }, [holding]);

  return (
    <Pressable
      // A screen reader cannot hold, and its double tap is already deliberate.
      accessibilityActions={[{ label: 'Send the alert', name: 'activate' }]}
      accessibilityHint="Alerts your team and the operator at once"
      aria-label="Duress. Hold 2 s"
      cancelable={false}
      onAccessibilityAction={raise}
      onPressIn={() => setHolding(true)}
      onPressOut={() => setHolding(false)}
      // A shaking thumb slides, and must not cancel.
      pressRetentionOffset={size}
      role="button"
      style={[styles.centered, { height: size, width: size }]}
    >
      {compact && <Ripple size={disc} />}
      <AnimatedCircularProgress
        backgroundColor={compact ? undefined : colors.line}
        duration={holding ? HOLD : 0}
        easing={Easing.linear}
        fill={holding ? 100 : 0}
        rotation={0}
        size={size}
        style={StyleSheet.absoluteFill}
        tintColor={colors.text}
        width={RING}
      />
      <View
        style={[styles.centered, { backgroundColor: colors.duress, height: disc, width: disc }]}
      >
        <Icon icon={Siren} size={28} tone="onFill" />
        {!compact && (
          <>
            <Text maxScale={1} tone="onFill" variant="title">
              DURESS
            </Text>
            <Text maxScale={1} tone="onFill" variant="label">
              {holding ? 'Hold on' : 'Hold 2 s'}
            </Text>
          </>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  centered: {
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: radius.round,
    justifyContent: 'center',
    userSelect: 'none',
  },
});
