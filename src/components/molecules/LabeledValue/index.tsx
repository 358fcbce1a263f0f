import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components/atoms';

interface Props {
  label: string;
  tone?: Tone;
  /** For the sum under a list of figures. */
  total?: boolean;
  value: string;
}

export function LabeledValue({ label, tone, total, value }: Props): ReactElement {
  return (
    <Row wrap>
      <Text style={styles.label} variant="caption">
        {label}
      </Text>
      <Text tone={tone} variant={total ? 'title' : 'strong'}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexBasis: '35%', flexGrow: 1 } });
