import type { ReactElement, Ref } from 'react';
import type { TextInputProps, ViewStyle } from 'react-native';
import type { Colors } from '@/assets/theme';

import { StyleSheet, TextInput } from 'react-native';

import { fonts, radius, space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';

interface Props extends TextInputProps {
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ invalid, style, ...rest }: Props): ReactElement {
  const { colors, dark } = useTheme();
  return (
    <TextInput
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={colors.quiet}
      {...rest}
      style={[
        inputBox(colors, invalid),
        styles.text,
        { color: colors.text },
        rest.multiline && styles.tall,
        style,
      ]}
    />
  );
}

/** Shared with the fields that are tapped rather than typed in. */
export function inputBox(colors: Colors, invalid = false): ViewStyle {
  return {
    ...styles.box,
    backgroundColor: colors.card,
    borderColor: invalid ? colors.bad : colors.line,
  };
}

const styles = StyleSheet.create({
  box: {
    borderRadius: radius.field,
    borderWidth: 1,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  tall: { minHeight: 112, paddingVertical: space.md, textAlignVertical: 'top' },
  text: { fontFamily: fonts.medium, fontSize: 15 },
});
