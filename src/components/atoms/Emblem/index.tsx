import type { ReactElement } from 'react';

import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/assets/theme/useTheme';

interface Props {
  size?: number;
}

/** A ring around someone, whose one gap is held by a backup. */
export function Emblem({ size = 72 }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden height={size} viewBox="0 0 96 96" width={size}>
      <Path
        d="M74 26.1A34 34 0 1 0 74 69.9"
        fill="none"
        stroke={colors.accent}
        strokeLinecap="round"
        strokeWidth={13}
      />
      <Circle cx={48} cy={48} fill={colors.text} r={11} />
      <Circle cx={82} cy={48} fill={colors.good} r={7.5} />
    </Svg>
  );
}
