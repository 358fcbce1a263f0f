import type { ReactElement } from 'react';
import type { Props as ColumnProps } from '../Column';

import { StyleSheet } from 'react-native';

import { Column } from '../Column';

interface Props extends ColumnProps {
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({
  align = 'center',
  gap = 'sm',
  spread,
  style,
  wrap,
  ...rest
}: Props): ReactElement {
  return (
    <Column
      {...rest}
      align={align}
      gap={gap}
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
