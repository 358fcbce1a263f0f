import type { RefusalBody, RefusalCode } from '@cordon/contract/refusals';

import { refusals } from '@cordon/contract/refusals';

/** A "no" that the caller is meant to read. Throwing one rolls back the change under way. */
export class Refusal extends Error {
  readonly body: RefusalBody;
  readonly status: number;

  constructor(code: RefusalCode, message?: string, fields?: Record<string, string>) {
    const [status, usualMessage] = refusals[code];
    super(message ?? usualMessage);
    this.body = { code, fields, message: this.message };
    this.status = status;
  }
}

export function invalidField(field: string, message: string): Refusal {
  return new Refusal('invalid', message, { [field]: message });
}

/** What is absent and what is not the caller's to know of get the same answer. */
export function found<Value>(value: false | null | undefined | Value): Value {
  if (value === undefined || value === null || value === false) {
    throw new Refusal('not_found');
  }
  return value;
}
