import type { ReactElement } from 'react';

import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Icon } from '@/components/atoms';

export function SitePin(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pin, { backgroundColor: colors.button, borderColor: colors.onFill }]}>
      <Icon icon={MapPin} size={16} tone="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { borderRadius: radius.field, borderWidth: 2, padding: 5 },
});
