import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { View } from 'react-native';

import { useTheme } from '@/assets/theme/useTheme';

interface Props {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

export function Icon({ icon: Glyph, size = 20, tone = 'text' }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[tone]} size={size} strokeWidth={1.8} />
    </View>
  );
}
