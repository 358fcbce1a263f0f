import type { ReactElement } from 'react';

import { reason } from '@cordon/contract/fields';
import { z } from 'zod';

import { Button, Text } from '@/components/atoms';
import { TextField } from '@/components/fields';
import { Problem } from '@/components/molecules';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { Sheet } from '../Sheet';

interface Props {
  confirmLabel: string;
  explanation: string;
  label: string;
  onClose(): void;
  onSend(note: string): Promise<unknown>;
  /** The contract's rule for the text. A required reason, when left out. */
  rule?: z.ZodType<null | string | undefined, null | string | undefined>;
  title: string;
}

/** Asks for a few words before an action, and keeps them if the action is refused. */
export function NoteSheet({
  confirmLabel,
  explanation,
  label,
  onClose,
  onSend,
  rule = reason,
  title,
}: Props): ReactElement {
  const form = useSchemaForm(z.object({ note: rule }), { note: '' });
  const { errors, isSubmitting } = form.formState;
  return (
    <Sheet firm onClose={onClose} title={title}>
      <Text tone="quiet">{explanation}</Text>
      <TextField control={form.control} label={label} multiline name="note" />
      <Problem message={errors.root?.message} />
      <Button
        busy={isSubmitting}
        label={confirmLabel}
        onPress={form.submit(({ note }) => onSend(note ?? '').then(onClose))}
      />
    </Sheet>
  );
}
