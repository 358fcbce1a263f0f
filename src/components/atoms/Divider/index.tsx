import type { ReactElement } from 'react';

import { View } from 'react-native';

import { useTheme } from '@/assets/theme/useTheme';

export function Divider(): ReactElement {
  return <View style={{ backgroundColor: useTheme().colors.line, height: 1 }} />;
}
