import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { Parts } from '../parts';
import type { Metrics } from '../upkeep/metrics';

import { randomUUID } from 'node:crypto';
import { SERVER_TIME_HEADER } from '@cordon/contract/call';
import { sendPing } from '@cordon/contract/field/calls';
import { MAX_JSON_BYTES } from '@cordon/contract/fields';
import { MINUTE, SECOND } from '@cordon/contract/time';
import multipart from '@fastify/multipart';
import Fastify, { LogController } from 'fastify';
import { z } from 'zod';

import { Refusal } from '../Refusal';
import { sendRefusal } from './sendRefusal';
import { validate } from './validate';

export async function createHttp(
  { clock, log, trustedProxies = 0 }: Parts,
  metrics: Metrics,
): Promise<FastifyInstance> {
  const http = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: sendRefusal,
    genReqId: () => randomUUID(),
    logController: new LogController({ disableRequestLogging: true }),
    loggerInstance: log as FastifyBaseLogger,
    // Time for the largest photo on a weak signal, after which a stalled upload is dropped.
    requestTimeout: 3 * MINUTE,
    // While shutting down, calls on open connections are still answered properly.
    return503OnClosing: false,
    trustProxy: (_address, hop) => hop < trustedProxies,
  });

  http.setValidatorCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (data) => ({ value: validate(compiled, data) });
  });
  // Parsing drops whatever the contract does not declare, so a stray column cannot leak.
  http.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (data) => JSON.stringify(compiled.parse(data));
  });
  http.setErrorHandler(sendRefusal);
  http.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  http.addHook('onRequest', (request, reply, done) => {
    reply.headers({
      'cache-control': 'no-store',
      [SERVER_TIME_HEADER]: clock.now(),
      'x-request-id': request.id,
    });
    done();
  });
  http.addHook('onResponse', (request, { elapsedTime, statusCode: status }, done) => {
    // The route's pattern and never the address, whose query can hold a position.
    if (request.url !== sendPing.path || status !== 200) {
      const route = `${request.method} ${request.routeOptions.url ?? 'unknown'}`;
      metrics.requests.observe({ route, status }, elapsedTime / SECOND);
      request.log.info({ milliseconds: Math.round(elapsedTime), route, status }, 'answered');
    }
    done();
  });
  // Many clients name JSON on every call, also on one that has no body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => void parseJson(request, body || '{}', done),
  );
  await http.register(multipart);
  return http;
}
