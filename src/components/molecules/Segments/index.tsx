import type { ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import { radius, space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Row, Text, Touchable } from '@/components/atoms';

interface Props<Value extends string> {
  /** Each value with its label, in order. */
  labels: Record<Value, string>;
  onChange(value: NoInfer<Value>): void;
  value: Value;
}

export function Segments<Value extends string>({
  labels,
  onChange,
  value,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      gap="none"
      role="tablist"
      style={[styles.track, { backgroundColor: colors.card, borderColor: colors.line }]}
      wrap
    >
      {(Object.keys(labels) as Value[]).map((option) => (
        <Touchable
          aria-selected={option === value}
          key={option}
          onPress={() => onChange(option)}
          role="tab"
          style={[styles.segment, option === value && { backgroundColor: colors.button }]}
        >
          <Text centered tone={option === value ? 'onFill' : 'quiet'} variant="strong">
            {labels[option]}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { borderRadius: radius.field, flexGrow: 1, paddingHorizontal: space.sm },
  track: { borderRadius: radius.field + 3, borderWidth: 1, padding: 2 },
});
