import type { Control, FieldPath, FieldValues } from 'react-hook-form';

export interface FieldProps<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  hint?: string;
  label: string;
  name: FieldPath<Typed>;
}
