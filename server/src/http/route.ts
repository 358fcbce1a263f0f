import type { Call, RequestPart } from '@cordon/contract/call';
import type { nothing } from '@cordon/contract/fields';
import type { Instant } from '@cordon/contract/time';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Session } from '../accounts/sessions';
import type { MemberRow } from '../accounts/tables';
import type { Context } from '../context';
import type { Change } from '../database/change';
import type { Database } from '../database/tables';

import { SECOND } from '@cordon/contract/time';

import { admit } from '../accounts/admit';
import { findSession } from '../accounts/sessions';
import { runChange, SERVER } from '../database/change';
import { Refusal } from '../Refusal';
import { backlog, giveWay } from './giveWay';

// Past either of these, more work would only make all of it late, so it is shed.
const MAX_WAITING_FOR_A_CONNECTION = 500;
const MAX_BACKLOG = SECOND;

type Caller<Declared extends Call> = Declared extends { access: 'anyone' }
  ? unknown
  : Declared extends { access: 'account' | 'session' }
    ? { session: Session }
    : { member: MemberRow; session: Session };

type Parsed<Declared extends Call> = {
  [Part in keyof Declared & RequestPart]: z.output<Declared[Part]>;
};

type Answer<Declared extends Call> = Declared extends { response: z.ZodType }
  ? z.output<Declared['response']>
  : FastifyReply;

interface Tools {
  context: Context;
  db: Database;
  now: Instant;
  reply: FastifyReply;
  request: FastifyRequest;
  /** Runs `work` as one change, with the caller as its actor. */
  transact<Result>(work: (change: Change) => Promise<Result>): Promise<Result>;
}

export interface Route {
  call: Call;
  mount(http: FastifyInstance, context: Context): void;
}

export function route<Declared extends Call>(
  call: Declared,
  handle: (input: Caller<Declared> & Parsed<Declared> & Tools) => Promise<Answer<Declared>>,
): Route {
  return selfAdmittingRoute(call, async (request, context, reply) => {
    if (context.pool.waitingCount > MAX_WAITING_FOR_A_CONNECTION || backlog() > MAX_BACKLOG) {
      // Callers who try again at once would otherwise fill each turn with refusals.
      await giveWay();
      throw new Refusal('try_again');
    }
    const session = await admitCaller(context, request, call);
    const { body, params, query } = request;
    const input = {
      body,
      member: session?.member,
      params,
      query,
      session,
      transact: (work: (change: Change) => Promise<unknown>) =>
        runChange(context, session?.member ?? SERVER, work),
      context,
      db: context.db,
      now: context.clock.now(),
      reply,
      request,
    };
    return handle(input as Caller<Declared> & Parsed<Declared> & Tools & typeof input);
  });
}

/** A route that is one change from start to finish. With nothing to say, it answers `{}`. */
export function action<Declared extends Call>(
  call: Declared,
  work: (
    change: Change,
    input: Caller<Declared> & Parsed<Declared> & Tools,
  ) => Promise<Answer<Declared> extends z.output<typeof nothing> ? unknown : Answer<Declared>>,
): Route {
  return route(
    call,
    async (input) =>
      ((await input.transact((change) => work(change, input))) ?? {}) as Answer<Declared>,
  );
}

/** Moves a route onto the alerts' own connections. */
export function onAlertLane({ call, mount }: Route): Route {
  return { call, mount: (http, context) => mount(http, { ...context, ...context.alertLane }) };
}

/** For the hot calls, whose one statement checks the token as it writes. */
export function selfAdmittingRoute<Declared extends Call>(
  call: Declared,
  handle: (
    request: FastifyRequest & Parsed<Declared>,
    context: Context,
    reply: FastifyReply,
  ) => Promise<Answer<Declared>>,
): Route {
  const { body, method, params, path, query, response, upload } = call;
  return {
    call,
    mount(http, context) {
      http.route({
        // Whoever may not make the call is told that, and not what else is wrong with it.
        attachValidation: true,
        handler: (request, reply) =>
          request.validationError
            ? admitCaller(context, request, call).then(() =>
                Promise.reject(request.validationError),
              )
            : handle(request as FastifyRequest & Parsed<Declared>, context, reply),
        method,
        schema: {
          // An upload is read by its handler, once the caller is known.
          ...(body && !upload && { body }),
          ...(params && { params }),
          ...(query && { querystring: query }),
          ...(response && { response: { 200: response } }),
        },
        url: path,
      });
    },
  };
}

async function admitCaller(
  { clock, pool }: Context,
  request: FastifyRequest,
  { access }: Call,
): Promise<Session | undefined> {
  return access === 'anyone'
    ? undefined
    : admit(await findSession(pool, bearerToken(request), clock.now()), access);
}

export function bearerToken(request: FastifyRequest): string {
  return /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}
