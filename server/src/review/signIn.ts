import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

import { requestCode, verifyCode } from '@cordon/contract/accounts/calls';

import { issueCode, spendCode } from '../accounts/signInCodes';
import { runChange, SERVER } from '../database/change';
import { validate } from '../http/validate';
import { link } from './links';
import { CodePage, SignInPage } from './pages/SignInPages';
import { closeReviewerSession, findReviewer, openReviewerSession } from './reviewers';
import { servePage } from './servePage';
import { COOKIES } from './visit';

export function serveSignIn(scope: FastifyInstance, context: Context): void {
  servePage(scope, context, {
    path: '/sign-in',
    View: SignInPage,
    read: () => ({}),
    async submit({ reply, request }) {
      const { email } = validate(requestCode.body, request.body);
      await runChange(context, SERVER, (change) =>
        issueCode(change, { audience: 'reviewer', email }, request.ip),
      );
      reply.setCookie(COOKIES.email, email);
      return { flash: 'If that is a reviewer’s address, a code is on its way.', to: link('/code') };
    },
  });

  servePage(scope, context, {
    path: '/code',
    View: CodePage,
    read: ({ request }) => ({ email: request.cookies[COOKIES.email] }),
    async submit({ db, now, reply, request }) {
      const { code, email } = validate(verifyCode.body, request.body);
      await spendCode(db, { audience: 'reviewer', email }, code, now);
      reply.setCookie(COOKIES.session, await openReviewerSession(db, email, now));
      reply.clearCookie(COOKIES.email);
      return { to: link('') };
    },
  });

  scope.post('/sign-out', async (request, reply) => {
    await closeReviewerSession(context.db, request.cookies[COOKIES.session] ?? '');
    return reply.clearCookie(COOKIES.session).redirect(link('/sign-in'), 303);
  });
}

export function requireReviewer(scope: FastifyInstance, { clock, db }: Context): void {
  scope.addHook('onRequest', async (request, reply) => {
    const reviewer = await findReviewer(db, request.cookies[COOKIES.session] ?? '', clock.now());
    if (!reviewer) {
      return reply.redirect(link('/sign-in'), 303);
    }
    request.setDecorator('reviewer', reviewer);
  });
}
