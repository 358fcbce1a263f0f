import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { StyleSheet, View } from 'react-native';

import { radius } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';

import { Icon } from '../Icon';

interface Props {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

export function IconDisc({ icon, size = 36, tone = 'link' }: Props): ReactElement {
  const { tint } = useTheme();
  return (
    <View style={[styles.disc, tint(tone), { height: size, width: size }]}>
      <Icon icon={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    justifyContent: 'center',
  },
});
