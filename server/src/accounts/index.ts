import type { Feature } from '../feature';

import * as calls from '@cordon/contract/accounts/calls';

import { credentialsOf, presentCredential } from '../credentials/credentialsOf';
import { route } from '../http/route';
import { createMember } from './createMember';
import { presentMember } from './members';
import { closeSession, findSession, openSession } from './sessions';
import { issueCode, mailCode, spendCode } from './signInCodes';

export const accounts: Feature = {
  routes: [
    route(calls.requestCode, async ({ body: { email }, request, transact }) => {
      await transact((change) => issueCode(change, { audience: 'member', email }, request.ip));
      return {};
    }),
    route(calls.verifyCode, async ({ body: { code, email }, context, db, now, transact }) => {
      await spendCode(db, { audience: 'member', email }, code, now);
      const token = await transact((change) => openSession(change, email));
      const session = await findSession(context.pool, token, now);
      return { member: session?.member ? presentMember(session.member) : null, token };
    }),
    route(calls.signOut, async ({ session, transact }) => {
      await transact((change) => closeSession(change, session));
      return {};
    }),
    route(calls.onboard, async ({ body, session, transact }) =>
      presentMember(await transact((change) => createMember(change, session.accountId, body))),
    ),
    route(calls.getMe, async ({ db, session: { email, member } }) => ({
      credentials: member ? (await credentialsOf(db, member.id)).map(presentCredential) : [],
      email,
      member: member && presentMember(member),
    })),
  ],
  tasks: [mailCode],
};
