import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text } from '@/components/atoms';

interface Props {
  icon: LucideIcon;
  text: string;
  tone?: Tone;
}

export function Fact({ icon, text, tone }: Props): ReactElement {
  return (
    <Row align="flex-start">
      <View style={styles.icon}>
        <Icon icon={icon} size={16} tone={tone ?? 'quiet'} />
      </View>
      <Text grow tone={tone}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { paddingTop: 2 } });
