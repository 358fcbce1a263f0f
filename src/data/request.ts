import type { Call, CallInput } from '@cordon/contract/call';
import type { Photo } from '@/device/photos';

import { pathOf } from '@cordon/contract/call';

/** A call with its input filled in, as plain data, so that it can wait in the outbox. */
export interface Request {
  body?: unknown;
  method: Call['method'];
  path: string;
  query?: unknown;
  upload?: { field: string; photo: Photo };
}

export function requestOf<Declared extends Call>(
  call: Declared,
  input: CallInput<Declared>,
  photo?: Photo,
): Request {
  const { body, params, query } = input as Partial<Request> & { params?: Record<string, string> };
  const upload = call.upload && photo ? { field: call.upload, photo } : undefined;
  return { body, method: call.method, path: pathOf(call, params), query, upload };
}
