import type { RefusalBody, RefusalCode } from '@cordon/contract/refusals';

/** A call that did not succeed, with a message fit to show. `status` is 0 if the server never said. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly status: number;

  constructor({ code, fields = {}, message }: RefusalBody, status = 0) {
    super(message);
    this.code = code;
    this.fields = fields;
    this.status = status;
  }
}

export function isRefusal(error: unknown, code: RefusalCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whether the server turned this down in a way that sending it again cannot change. */
export function isFinal(error: unknown): boolean {
  return error instanceof ApiError && [400, 403, 404, 409, 413, 415].includes(error.status);
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}
