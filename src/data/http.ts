import type { Call, CallInput, CallOutput } from '@cordon/contract/call';
import type { Device } from '@/device/Device';
import type { Photo } from '@/device/photos';
import type { Clock } from './clock';
import type { Request } from './request';
import type { Session } from './session';

import { SERVER_TIME_HEADER } from '@cordon/contract/call';
import { refusalSchema } from '@cordon/contract/refusals';
import { SECOND } from '@cordon/contract/time';
import axios, { isAxiosError } from 'axios';

import { ApiError } from './ApiError';
import { requestOf } from './request';

const TIMEOUT = 15 * SECOND;
// A photo on a weak signal needs longer, and shows its progress meanwhile.
const UPLOAD_TIMEOUT = 120 * SECOND;

const UNREACHABLE = {
  code: 'unreachable',
  message: 'Cordon cannot be reached. Check your connection.',
};
const TIMED_OUT = { code: 'timeout', message: 'Cordon took too long to answer. Try again.' };

interface SendOptions {
  /** Sends only under this member's sign-in. */
  authorId?: string;
  onProgress?(fraction: number): void;
}

export interface Http {
  call<Declared extends Call>(
    call: Declared,
    input: CallInput<Declared>,
    options?: { photo?: Photo } & SendOptions,
  ): Promise<CallOutput<Declared>>;
  /** The address and headers with which an image or a download reaches the server by itself. */
  locate(
    request: Pick<Request, 'path' | 'query'>,
  ): Promise<{ headers: Record<string, string>; url: string }>;
  send(request: Request, options?: SendOptions): Promise<unknown>;
}

export function createHttp({ photos, serverUrl }: Device, session: Session, clock: Clock): Http {
  const client = axios.create({
    baseURL: serverUrl,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  async function contentOf({ body = {}, method, upload }: Request): Promise<unknown> {
    if (!upload) {
      return method === 'GET' ? undefined : body;
    }
    const form = new FormData();
    axios.toFormData(body ?? {}, form);
    await photos.attach(form, upload.field, upload.photo).catch(() => {
      throw new ApiError(
        { code: 'unreadable_photo', message: 'This photo is no longer on the phone.' },
        415,
      );
    });
    return form;
  }

  async function send(
    request: Request,
    { authorId, onProgress }: SendOptions = {},
  ): Promise<unknown> {
    const token = await session.token();
    if (authorId !== undefined && authorId !== session.memberId()) {
      throw new ApiError({ code: 'other_author', message: 'Sign in again to send this.' });
    }
    const askedAt = Date.now();
    const { data, headers, status } = await client
      .request<unknown>({
        data: await contentOf(request),
        headers: authorization(token),
        method: request.method,
        onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
        params: request.query,
        timeout: request.upload ? UPLOAD_TIMEOUT : TIMEOUT,
        url: request.path,
      })
      .catch((error: unknown) => {
        throw new ApiError(
          isAxiosError(error) && error.code === 'ETIMEDOUT' ? TIMED_OUT : UNREACHABLE,
        );
      });

    const serverTime: unknown = headers[SERVER_TIME_HEADER];
    // A hotel's sign-in page or a proxy also answers, and its "200" delivers nothing.
    if (typeof serverTime !== 'string') {
      throw new ApiError(UNREACHABLE);
    }
    clock.observe(serverTime, askedAt);
    if (status >= 400) {
      const refusal = refusalSchema.catch(UNREACHABLE).parse(data);
      session.refused(token, refusal.code);
      throw new ApiError(refusal, status);
    }
    return data;
  }

  return {
    call: (call, input, options) =>
      send(requestOf(call, input, options?.photo), options) as Promise<CallOutput<typeof call>>,
    locate: async ({ path, query }) => ({
      headers: authorization(await session.token()),
      url: client.getUri({ params: query, url: path }),
    }),
    send,
  };
}

function authorization(token: null | string): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}
