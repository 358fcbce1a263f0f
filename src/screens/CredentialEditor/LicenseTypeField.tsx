import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { IDropdownRef } from 'react-native-element-dropdown';
import type { FieldProps } from '@/components/fields/FieldProps';

import { licenseNames } from '@cordon/contract/credentials/licenses';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { radius, space } from '@/assets/theme';
import { useTheme } from '@/assets/theme/useTheme';
import { Text } from '@/components/atoms';
import { PickerBox } from '@/components/fields/PickerBox';

const OPTIONS = Object.entries(licenseNames).map(([value, label]) => ({ label, value }));

export function LicenseTypeField<Typed extends FieldValues, Parsed>({
  control,
  label,
  name,
}: FieldProps<Typed, Parsed>): ReactElement {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const list = useRef<IDropdownRef>(null);
  return (
    <View>
      <PickerBox
        error={fieldState.error?.message}
        icon={ChevronDown}
        label={label}
        onPress={() => list.current?.open()}
        shown={OPTIONS.find(({ value }) => value === field.value)?.label}
      />
      {/* The library's own box tells a screen reader no role or value, so it only anchors the list. */}
      <View aria-hidden style={styles.anchor}>
        <Dropdown
          activeColor={colors.line}
          autoScroll={false}
          containerStyle={[styles.list, { backgroundColor: colors.card, borderColor: colors.line }]}
          data={OPTIONS}
          labelField="label"
          onChange={({ value }: (typeof OPTIONS)[number]) => field.onChange(value)}
          ref={list}
          renderItem={(option: (typeof OPTIONS)[number], selected) => (
            <Text aria-checked={selected} role="radio" style={styles.option}>
              {option.label}
            </Text>
          )}
          value={field.value}
          valueField="value"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { bottom: 0, opacity: 0, pointerEvents: 'none', position: 'absolute', width: '100%' },
  list: { borderRadius: radius.field, overflow: 'hidden' },
  option: { padding: space.md },
});
