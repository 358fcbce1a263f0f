import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { FieldProps } from '../FieldProps';

import { useController } from 'react-hook-form';

import { Input } from '@/components/atoms';
import { Field } from '@/components/molecules';

export function TextField<Typed extends FieldValues, Parsed>({
  control,
  hint,
  label,
  name,
  ...input
}: FieldProps<Typed, Parsed> & TextInputProps): ReactElement {
  const {
    field: { onBlur, onChange, ref, value },
    fieldState: { error, invalid },
  } = useController({ control, name });
  return (
    <Field error={error?.message} hint={hint} label={label}>
      <Input
        {...input}
        aria-label={label}
        invalid={invalid}
        onBlur={onBlur}
        onChangeText={onChange}
        ref={ref}
        value={value ?? ''}
      />
    </Field>
  );
}
