import type { Geo } from '@cordon/contract/geo';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../FieldProps';

import { useController } from 'react-hook-form';

import { Field } from '@/components/molecules';
import { PinMap } from '@/components/organisms/PinMap';

interface Props<Typed extends FieldValues, Parsed> extends FieldProps<Typed, Parsed> {
  near?: Geo;
  onDropped?(pin: Geo): void;
}

export function PinField<Typed extends FieldValues, Parsed>({
  control,
  hint,
  label,
  name,
  near,
  onDropped,
}: Props<Typed, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error && 'Tap the map to drop the pin.'} hint={hint} label={label}>
      <PinMap
        invalid={fieldState.invalid}
        label={label}
        near={near}
        onChange={(pin) => {
          field.onChange(pin);
          onDropped?.(pin);
        }}
        pin={field.value}
      />
    </Field>
  );
}
