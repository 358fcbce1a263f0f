import type { DefaultValues, FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { ApiError, messageOf } from '@/data/ApiError';
import { draftChanged } from '@/store/drafts';

import { useRuntime } from './useRuntime';

export interface SchemaForm<Typed extends FieldValues, Parsed> extends UseFormReturn<
  Typed,
  unknown,
  Parsed
> {
  dropDraft(): void;
  /** Validates, then saves. A refusal lands beside its fields and in `errors.root`; the text stays. */
  submit(save: (values: Parsed) => Promise<unknown>): () => Promise<void>;
}

/** With a `draftName`, what is typed is kept on the phone until it is sent or discarded. */
export function useSchemaForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaults: DefaultValues<Typed>,
  draftName?: string,
): SchemaForm<Typed, Parsed> {
  const { store } = useRuntime();
  const form = useForm<Typed, unknown, Parsed>({
    defaultValues: defaults,
    resolver: zodResolver(schema),
  });
  const [draft] = useState(() => draftName && store.getState().drafts[draftName]);
  const [untouched] = useState(() => JSON.stringify(defaults));
  const { reset, subscribe } = form;

  useEffect(() => {
    if (!draftName) {
      return;
    }
    if (draft) {
      reset((current) => ({ ...current, ...(JSON.parse(draft) as Typed) }), {
        keepDefaultValues: true,
      });
    }
    let last = draft;
    return subscribe({
      callback({ values }) {
        const content = JSON.stringify(values);
        if (content !== last) {
          last = content;
          store.dispatch(
            draftChanged({ content: content === untouched ? undefined : content, name: draftName }),
          );
        }
      },
      formState: { values: true },
    });
  }, [draft, draftName, reset, store, subscribe, untouched]);

  function dropDraft(): void {
    if (draftName) {
      store.dispatch(draftChanged({ name: draftName }));
    }
  }

  function showRefusal(error: unknown): void {
    for (const [name, message] of Object.entries(error instanceof ApiError ? error.fields : {})) {
      form.setError(name as Path<Typed>, { message });
    }
    form.setError('root', { message: messageOf(error) });
  }

  return {
    ...form,
    dropDraft,
    submit: (save) => form.handleSubmit((values) => save(values).then(dropDraft, showRefusal)),
  };
}
