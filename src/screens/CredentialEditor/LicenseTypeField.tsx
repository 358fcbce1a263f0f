import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/fields/FieldProps';

import { licenseNames } from '@cordon/contract/credentials/licenses';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { radius, space, typography } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Icon, inputBox, Text } from '@/components/atoms';
import { Field } from '@/components/molecules';

const OPTIONS = Object.entries(licenseNames).map(([value, label]) => ({ label, value }));

export function LicenseTypeField<Typed extends FieldValues, Parsed>({
  control,
  label,
  name,
}: FieldProps<Typed, Parsed>): ReactElement {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message} label={label}>
      <Dropdown
        accessibilityLabel={label}
        activeColor={colors.line}
        autoScroll={false}
        containerStyle={[styles.list, { backgroundColor: colors.card, borderColor: colors.line }]}
        data={OPTIONS}
        labelField="label"
        onChange={({ value }: (typeof OPTIONS)[number]) => field.onChange(value)}
        placeholder="Choose"
        placeholderStyle={[typography.body, { color: colors.quiet }]}
        renderItem={(option: (typeof OPTIONS)[number]) => (
          <Text style={styles.option}>{option.label}</Text>
        )}
        renderRightIcon={() => <Icon icon={ChevronDown} size={18} tone="quiet" />}
        selectedTextStyle={[typography.body, { color: colors.text }]}
        style={[inputBox(colors, fieldState.invalid), styles.box]}
        value={field.value}
        valueField="value"
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: 0 },
  list: { borderRadius: radius.field, overflow: 'hidden' },
  option: { padding: space.md },
});
