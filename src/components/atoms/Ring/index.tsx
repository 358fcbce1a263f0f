import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '@/assets/theme';

import { CircularProgress } from 'react-native-circular-progress';

import { useTheme } from '@/assets/theme/useTheme';

interface Props {
  children?: ReactNode;
  /** From 0 to 1. */
  fraction: number;
  size?: number;
  tone?: Tone;
}

export function Ring({ children, fraction, size = 60, tone = 'link' }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <CircularProgress
      backgroundColor={colors.line}
      fill={fraction * 100}
      lineCap="round"
      rotation={0}
      size={size}
      tintColor={colors[tone]}
      width={5}
    >
      {() => <>{children}</>}
    </CircularProgress>
  );
}
