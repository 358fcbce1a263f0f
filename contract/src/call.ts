import type { z } from 'zod';
import type { MemberRole } from './accounts/member';

/**
 * Who may make a call. A list names the roles of active members.
 * - `anyone`: no sign-in
 * - `session`: any valid token, a suspended member's too
 * - `account`: signed in, onboarded or not
 * - `member`: onboarded, approved or still pending
 */
export type Access = 'account' | 'anyone' | 'member' | 'session' | readonly MemberRole[];

/** One HTTP call, declared once for the server's route, the app's client and the OpenAPI file. */
export interface Call {
  /** Any active member, when left out. */
  access?: Access;
  body?: z.ZodType;
  method: 'DELETE' | 'GET' | 'PATCH' | 'POST' | 'PUT';
  params?: z.ZodType;
  path: string;
  query?: z.ZodType;
  /** Left out when the answer is a file. */
  response?: z.ZodType;
  summary: string;
  /** The name of the file part. The call is then multipart, and `body` describes its other parts. */
  upload?: string;
}

export type RequestPart = 'body' | 'params' | 'query';

/** What a client sends. */
export type CallInput<Declared extends Call> = {
  [Part in keyof Declared & RequestPart]: z.input<Declared[Part]>;
};

/** What a client gets back. */
export type CallOutput<Declared extends Call> = Declared extends { response: z.ZodType }
  ? z.output<Declared['response']>
  : unknown;

export function defineCall<const Declared extends Call>(call: Declared): Declared {
  return call;
}

export function pathOf(call: Call, params: Record<string, string> = {}): string {
  return call.path.replaceAll(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
}

/** Every answer carries the server's time, which the app counts by. */
export const SERVER_TIME_HEADER = 'x-server-time';
