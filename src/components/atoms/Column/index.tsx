import type { ReactElement, Ref } from 'react';
import type { FlexAlignType, ViewProps } from 'react-native';

import { StyleSheet, View } from 'react-native';

import { space } from '@/assets/theme';

export interface Props extends ViewProps {
  align?: FlexAlignType;
  gap?: 'none' | keyof typeof space;
  grow?: boolean;
  ref?: Ref<View>;
}

export function Column({ align, gap = 'md', grow, style, ...rest }: Props): ReactElement {
  const layout = { alignItems: align, gap: gap === 'none' ? 0 : space[gap] };
  return <View {...rest} style={[layout, grow && styles.grow, style]} />;
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
