import type { ReactElement, ReactNode } from 'react';

import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet } from 'react-native';

import { READING_WIDTH, space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { IconButton, Row, Text } from '@/components/atoms';

interface Props {
  action?: ReactNode;
  /** Without it this is a tab's large title. */
  onBack?(): void;
  title: string;
}

export function TitleBar({ action, onBack, title }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      gap="xs"
      style={[styles.bar, onBack ? [styles.stacked, { borderColor: colors.line }] : styles.large]}
    >
      {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />}
      <Text grow numberOfLines={2} role="heading" variant={onBack ? 'title' : 'display'}>
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingRight: space.md, paddingVertical: space.xs },
  large: {
    alignSelf: 'center',
    maxWidth: READING_WIDTH,
    paddingLeft: space.lg,
    paddingTop: space.md,
    width: '100%',
  },
  stacked: { borderBottomWidth: 1, paddingLeft: space.xs },
});
