import type { ReactElement } from 'react';
import type { DatePickerProps } from '@/device/Device';

import { fonts, radius, space, themes } from '@/assets/theme';

export function DateInput({ dark, label, mode, onChange, value }: DatePickerProps): ReactElement {
  const scheme = dark ? 'dark' : 'light';
  const { colors } = themes[scheme];
  return (
    <input
      aria-label={label}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        background: colors.card,
        border: `1px solid ${colors.line}`,
        borderRadius: radius.field,
        color: colors.text,
        colorScheme: scheme,
        font: `18px ${fonts.medium}`,
        padding: space.lg,
      }}
      type={mode === 'datetime' ? 'datetime-local' : mode}
    />
  );
}
