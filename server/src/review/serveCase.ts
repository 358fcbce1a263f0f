import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ComponentType } from 'react';
import type { z } from 'zod';
import type { Context } from '../context';
import type { Change } from '../database/change';
import type { CaseKind } from './links';
import type { Visit } from './visit';

import { byId } from '@cordon/contract/fields';

import { runChange } from '../database/change';
import { validate } from '../http/validate';
import { replyWithPhoto } from '../photos/storedPhotos';
import { found } from '../Refusal';
import { link } from './links';
import { linkToNext, noteOpened } from './queue';
import { servePage } from './servePage';
import { visitOf } from './visit';

/** Something that a reviewer looks at, and decides. */
export interface Case<Shown, Decision> {
  /** `done` tells the reviewer what happened. They go on to the next, unless they are to `stay`. */
  decide(change: Change, id: string, decision: Decision): Promise<{ done: string; stay?: boolean }>;
  form: z.ZodType<Decision>;
  kind: CaseKind;
  photoOf?(shown: Shown): null | string;
  read(visit: Visit, id: string): Promise<Shown>;
}

export function serveCase<Shown extends object, Decision>(
  scope: FastifyInstance,
  context: Context,
  { decide, form, kind, photoOf, read }: Case<Shown, Decision>,
  View: ComponentType<Shown>,
): void {
  servePage(scope, context, {
    path: `/${kind}/:id`,
    View,
    async read(visit) {
      const id = idIn(visit.request);
      await noteOpened(visit, id);
      return read(visit, id);
    },
    async submit(visit) {
      const { filters, request, reviewer } = visit;
      const [id, decision] = [idIn(request), validate(form, request.body)];
      const { done, stay } = await runChange(context, found(reviewer), (change) =>
        decide(change, id, decision),
      );
      return {
        flash: done,
        to: stay ? link(`/${kind}/${id}`, filters) : await linkToNext(visit, id),
      };
    },
  });

  if (photoOf) {
    scope.get(`/${kind}/:id/photo`, async (request, reply) =>
      replyWithPhoto(
        context.db,
        reply,
        photoOf(await read(visitOf(context, reply), idIn(request))),
      ),
    );
  }
}

function idIn({ params }: FastifyRequest): string {
  return found(byId.safeParse(params).data).id;
}
