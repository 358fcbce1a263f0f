import type { Feature } from '../feature';

import * as calls from '@cordon/contract/accounts/calls';

import { action, route } from '../http/route';
import { createMember } from './createMember';
import { deleteAccount, obstaclesToDeletion } from './deleteAccount';
import { presentMember } from './members';
import { editProfile, readMe } from './ownAccount';
import { closeSession, findSession, openSession } from './sessions';
import { issueCode, mailCode, spendCode } from './signInCodes';

export const accounts: Feature = {
  routes: [
    action(calls.requestCode, (change, { body, request }) =>
      issueCode(change, { ...body, audience: 'member' }, request.ip),
    ),
    route(calls.verifyCode, async ({ body: { code, email }, context, db, now, transact }) => {
      await spendCode(db, { audience: 'member', email }, code, now);
      const token = await transact((change) => openSession(change, email));
      const session = await findSession(context.pool, token, now);
      return { member: session?.member ? presentMember(session.member) : null, token };
    }),
    action(calls.signOut, (change, { session }) => closeSession(change, session)),
    route(calls.onboard, async ({ body, session, transact }) =>
      presentMember(await transact((change) => createMember(change, session, body))),
    ),
    route(calls.getMe, ({ db, now, session }) => readMe(db, session, now)),
    route(calls.editProfile, async ({ body, member, transact }) =>
      presentMember(await transact((change) => editProfile(change, member.id, body))),
    ),
    route(calls.checkDeletion, async ({ db, session }) => ({
      obstacles: await obstaclesToDeletion(db, session.member),
    })),
    action(calls.deleteAccount, (change, { session }) => deleteAccount(change, session)),
  ],
  tasks: [mailCode],
};
