import type { ReactElement } from 'react';

import { CODE_DIGITS } from '@cordon/contract/accounts/calls';
import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { inputBox, Text } from '@/components/atoms';

interface Props {
  onChange(digits: string): void;
  value: string;
}

export function CodeCells({ onChange, value }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <CodeField
      aria-label="Sign-in code"
      autoComplete="one-time-code"
      autoFocus
      cellCount={CODE_DIGITS}
      keyboardType="number-pad"
      // A pasted code comes with spaces, and must not be cut at six characters.
      maxLength={100}
      onChangeText={(typed) =>
        onChange(typed.normalize('NFKC').replaceAll(/\D/g, '').slice(0, CODE_DIGITS))
      }
      renderCell={({ index, isFocused, symbol }) => (
        <View
          aria-hidden
          key={index}
          style={[inputBox(colors), styles.cell, isFocused && { borderColor: colors.link }]}
        >
          <Text maxScale={1.4} variant="figure">
            {symbol}
          </Text>
        </View>
      )}
      rootStyle={styles.cells}
      value={value}
    />
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    minHeight: 60,
    paddingHorizontal: 0,
  },
  cells: { gap: space.sm, marginVertical: space.sm },
});
