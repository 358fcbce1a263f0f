import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isOutage } from '../database/isOutage';
import { Refusal } from '../Refusal';

export function sendRefusal(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { body, status } = toRefusal(error, request);
  if (status === 413) {
    // Fastify would hang up, and a caller who is still sending would see a reset, not the reason.
    reply.removeHeader('connection');
  }
  reply.status(status).type('application/json').send(body);
}

export function toRefusal(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.statusCode === 413) {
    return new Refusal('too_large');
  }
  if (error.statusCode === 415 || error.statusCode === 406) {
    return new Refusal('unsupported_type');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new Refusal('invalid', 'The request could not be read.');
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return new Refusal(isOutage(error) ? 'try_again' : 'internal');
}
