import type { FastifyInstance } from 'fastify';

import { SERVER_TIME_HEADER } from '@cordon/contract/call';
import cors from '@fastify/cors';

/** A phone needs no such leave, but the browser build calls the API from another port. */
export async function allowBrowser(http: FastifyInstance): Promise<void> {
  await http.register(cors, {
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: 7200,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    origin: /^http:\/\/(127\.0\.0\.1|localhost):\d+$/,
  });
}
