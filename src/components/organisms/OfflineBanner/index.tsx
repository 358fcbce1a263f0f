import type { ReactElement } from 'react';

import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';

import { space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Icon, Row, Text } from '@/components/atoms';
import { useOffline } from '@/hooks/useRuntime';

export function OfflineBanner(): null | ReactElement {
  const { tint } = useTheme();
  return useOffline() ? (
    <Row role="status" style={[styles.banner, tint('warning')]}>
      <Icon icon={WifiOff} size={14} tone="warning" />
      <Text tone="warning" variant="label">
        Offline. Reconnecting…
      </Text>
    </Row>
  ) : null;
}

const styles = StyleSheet.create({ banner: { justifyContent: 'center', padding: space.sm } });
