import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import type { Feature } from '../feature';

import { credentialCase } from './cases/credentialCase';
import { memberCase } from './cases/memberCase';
import { objectionCase } from './cases/objectionCase';
import { reportCase } from './cases/reportCase';
import { ROOT } from './links';
import { CredentialPage } from './pages/CredentialPage';
import { MemberPage } from './pages/MemberPage';
import { MembersPage } from './pages/MembersPage';
import { ObjectionPage } from './pages/ObjectionPage';
import { QueuePage } from './pages/QueuePage';
import { ReportPage } from './pages/ReportPage';
import { listPeople } from './people';
import { protect } from './protect';
import { linkToNext, readQueue } from './queue';
import { serveAssets } from './serveAssets';
import { serveCase } from './serveCase';
import { serveFailures, servePage } from './servePage';
import { requireReviewer, serveSignIn } from './signIn';
import { visitOf } from './visit';

export const review: Feature = {
  async pages(scope, context) {
    scope.get('/', (_request, reply) => reply.redirect(ROOT));
    await scope.register((inner) => serveConsole(inner, context), { prefix: ROOT });
  },
};

async function serveConsole(scope: FastifyInstance, context: Context): Promise<void> {
  scope.decorateRequest('reviewer', null);
  await protect(scope);
  await serveAssets(scope);
  serveFailures(scope, context);
  serveSignIn(scope, context);

  await scope.register(async (desk) => {
    requireReviewer(desk, context);
    servePage(desk, context, { path: '/', read: readQueue, View: QueuePage });
    servePage(desk, context, { path: '/members', read: listPeople, View: MembersPage });
    serveCase(desk, context, credentialCase, CredentialPage);
    serveCase(desk, context, memberCase, MemberPage);
    serveCase(desk, context, reportCase, ReportPage);
    serveCase(desk, context, objectionCase, ObjectionPage);
    desk.get('/next', async (_request, reply) =>
      reply.redirect(await linkToNext(visitOf(context, reply))),
    );
  });
}
