import type { RefusalBody } from '@cordon/contract/refusals';
import type { Instant } from '@cordon/contract/time';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Database } from '../database/tables';
import type { Filters } from './links';
import type { Reviewer } from './tables';

import { createContext, use } from 'react';

import { found } from '../Refusal';
import { filtersSchema } from './links';

/** One request to the console, as its queries and its components see it. */
export interface Visit {
  csrfToken: string;
  db: Database;
  filters: Filters;
  now: Instant;
  /** Why the form that was just sent is being shown again. */
  refusal?: RefusalBody;
  reply: FastifyReply;
  request: FastifyRequest;
  reviewer: null | Reviewer;
}

export const COOKIES = { email: 'review_email', flash: 'review_flash', session: 'review_session' };

export function visitOf({ clock, db }: Context, reply: FastifyReply): Visit {
  const { request } = reply;
  return {
    csrfToken: reply.generateCsrf(),
    db,
    filters: filtersSchema.parse(request.query),
    now: clock.now(),
    reply,
    request,
    reviewer: request.getDecorator<Visit['reviewer']>('reviewer'),
  };
}

export const CurrentVisit = createContext<null | Visit>(null);

export function useVisit(): Visit {
  return found(use(CurrentVisit));
}
