import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../FieldProps';

import { useController } from 'react-hook-form';

import { Row } from '@/components/atoms';
import { Chip, Field, toggled } from '@/components/molecules';

interface Props<Typed extends FieldValues, Parsed> extends FieldProps<Typed, Parsed> {
  /** Each value with its label, in order. */
  labels: Record<string, string>;
  onChosen?(value: string): void;
}

/** A few choices as chips. Any number can be on when the field holds an array, otherwise one. */
export function ChoiceField<Typed extends FieldValues, Parsed>({
  control,
  hint,
  label,
  labels,
  name,
  onChosen,
}: Props<Typed, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const several = Array.isArray(field.value);
  const chosen: string[] = [field.value].flat();

  function choose(value: string): void {
    field.onChange(several ? toggled(chosen, value) : value);
    onChosen?.(value);
  }

  return (
    <Field error={fieldState.error?.message} hint={hint} label={label}>
      <Row aria-label={label} role={several ? 'group' : 'radiogroup'} wrap>
        {Object.entries(labels).map(([value, text]) => (
          <Chip
            key={value}
            label={text}
            onPress={() => choose(value)}
            role={several ? 'checkbox' : 'radio'}
            selected={chosen.includes(value)}
          />
        ))}
      </Row>
    </Field>
  );
}
