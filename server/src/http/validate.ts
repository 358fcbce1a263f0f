import type { z } from 'zod';

import { Refusal } from '../Refusal';

const MAX_REPORTED_FIELDS = 30;

export function validate<Value>(schema: z.ZodType<Value>, data: unknown): Value {
  const { data: value, error } = schema.safeParse(data ?? {});
  if (!error) {
    return value;
  }
  const fields: Record<string, string> = {};
  for (const { message, path } of error.issues.slice(0, MAX_REPORTED_FIELDS)) {
    fields[path.join('.')] ??= message;
  }
  const [first] = error.issues;
  const field = first?.path.findLast((step) => typeof step === 'string');
  throw new Refusal(
    'invalid',
    field ? `${labelOf(field)}: ${first?.message}` : first?.message,
    fields,
  );
}

/** "rateCents" reads as "Rate", and "otherLabel" as "Other label". */
function labelOf(field: string): string {
  const words = field.replace(/(At|Cents|Id)$/, '').replaceAll(/([A-Z])/g, ' $1');
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}
