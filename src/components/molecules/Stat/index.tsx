import type { ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import { Card, Text } from '@/components/atoms';

interface Props {
  label: string;
  onPress?(): void;
  value: string;
}

/** One figure on a card. Two share a wrapping row. */
export function Stat({ label, onPress, value }: Props): ReactElement {
  return (
    <Card onPress={onPress} style={styles.stat}>
      <Text variant="caption">{label}</Text>
      <Text variant="title">{value}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, maxWidth: '100%', minWidth: '45%' } });
