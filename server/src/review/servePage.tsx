import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import type { ComponentType, ReactElement } from 'react';
import type { Context } from '../context';
import type { Visit } from './visit';

import { renderToStaticMarkup } from 'react-dom/server';

import { toRefusal } from '../http/sendRefusal';
import { Refusal } from '../Refusal';
import { FailurePage } from './pages/FailurePage';
import { COOKIES, CurrentVisit, visitOf } from './visit';

interface ConsolePage<Shown> {
  path: string;
  read(visit: Visit): Promise<Shown> | Shown;
  /** Takes the page's forms. If it refuses, the page is shown again with what was typed. */
  submit?(visit: Visit): Promise<{ flash?: string; to: string }>;
  View: ComponentType<Shown>;
}

export function servePage<Shown extends object>(
  scope: FastifyInstance,
  context: Context,
  { path, read, submit, View }: ConsolePage<Shown>,
): void {
  const show = async (visit: Visit): Promise<FastifyReply> =>
    send(visit, <View {...await read(visit)} />);

  scope.get(path, (_request, reply) => show(visitOf(context, reply)));
  if (submit) {
    scope.post(path, async (_request, reply) => {
      const visit = visitOf(context, reply);
      try {
        const { flash, to } = await submit(visit);
        return (flash ? reply.setCookie(COOKIES.flash, flash) : reply).redirect(to, 303);
      } catch (error) {
        if (!(error instanceof Refusal)) {
          throw error;
        }
        reply.status(error.status);
        return show({ ...visit, refusal: error.body });
      }
    });
  }
}

export function serveFailures(scope: FastifyInstance, context: Context): void {
  scope.setErrorHandler((error: FastifyError, request, reply) => {
    const { message, status } =
      error.statusCode === 403 ? new Refusal('forbidden') : toRefusal(error, request);
    send(visitOf(context, reply.status(status)), <FailurePage message={message} status={status} />);
  });
  scope.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
}

function send(visit: Visit, page: ReactElement): FastifyReply {
  const { reply, request } = visit;
  const html = renderToStaticMarkup(<CurrentVisit value={visit}>{page}</CurrentVisit>);
  if (request.cookies[COOKIES.flash]) {
    reply.clearCookie(COOKIES.flash);
  }
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>${html}`);
}
