import type { FastifyInstance } from 'fastify';

import cookie from '@fastify/cookie';
import csrf from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';

import { Refusal } from '../Refusal';
import { ROOT } from './links';

const COOKIE_OPTIONS = { httpOnly: true, path: ROOT, sameSite: 'lax', secure: 'auto' } as const;

// The pages show what strangers typed, and need no script, so none may run.
const CONTENT_POLICY = {
  baseUri: ["'none'"],
  defaultSrc: ["'none'"],
  fontSrc: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
  imgSrc: ["'self'"],
  styleSrc: ["'self'"],
};

export async function protect(scope: FastifyInstance): Promise<void> {
  scope.removeAllContentTypeParsers();
  await scope.register(formBody);
  await scope.register(helmet, {
    contentSecurityPolicy: { directives: CONTENT_POLICY, useDefaults: false },
    xFrameOptions: { action: 'deny' },
  });
  await scope.register(cookie, { parseOptions: COOKIE_OPTIONS });
  await scope.register(csrf, { cookieKey: 'review_csrf', cookieOpts: COOKIE_OPTIONS });

  scope.addHook('preValidation', (request, reply, done) => {
    if (request.method !== 'POST') {
      return done();
    }
    // A sibling subdomain or port can plant the token's cookie, but cannot forge this header.
    if ((request.headers['sec-fetch-site'] ?? 'same-origin') !== 'same-origin') {
      return done(new Refusal('forbidden'));
    }
    scope.csrfProtection(request, reply, done);
  });
}
