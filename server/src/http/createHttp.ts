import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { z } from 'zod';
import type { Parts } from '../parts';

import { randomUUID } from 'node:crypto';
import { SERVER_TIME_HEADER } from '@cordon/contract/call';
import { MAX_JSON_BYTES } from '@cordon/contract/fields';
import multipart from '@fastify/multipart';
import Fastify, { LogController } from 'fastify';

import { Refusal } from '../Refusal';
import { sendRefusal } from './sendRefusal';
import { validate } from './validate';

export async function createHttp({
  clock,
  log,
  trustedProxies = 0,
}: Parts): Promise<FastifyInstance> {
  const http = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: sendRefusal,
    genReqId: () => randomUUID(),
    logController: new LogController({ disableRequestLogging: true }),
    loggerInstance: log as FastifyBaseLogger,
    trustProxy: (_address, hop) => hop < trustedProxies,
  });

  http.setValidatorCompiler<z.ZodType>(({ schema }) => (data) => ({
    value: validate(schema, data),
  }));
  // Parsing drops whatever the contract does not declare, so a stray column cannot leak.
  http.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (data) =>
        JSON.stringify(schema.parse(data)),
  );
  http.setErrorHandler(sendRefusal);
  http.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  http.addHook('onRequest', (_request, reply, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now()).header('cache-control', 'no-store');
    done();
  });
  await http.register(multipart);
  return http;
}
