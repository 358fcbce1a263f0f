import type { ReactElement, ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { space } from '@/assets/theme';
import { Column, Text } from '@/components/atoms';

interface Props {
  children?: ReactNode;
  title: string;
}

export function Section({ children, title }: Props): ReactElement {
  return (
    <Column style={styles.section}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: space.xs } });
