import type { MemberRow } from '../../server/src/accounts/tables';
import type { Behavior } from '../processor/fakeProcessor';
import type { Sandbox } from './Sandbox';

import { lockMember } from '../../server/src/accounts/members';
import { approveMember, reinstateMember, suspendMember } from '../../server/src/accounts/standing';
import { lockCredential } from '../../server/src/credentials/changeCredential';
import { credentialsOf } from '../../server/src/credentials/credentialsOf';
import { rejectCredential, verifyCredential } from '../../server/src/credentials/reviewCredential';
import { runChange } from '../../server/src/database/change';
import { checkPaymentAccount } from '../../server/src/payments/paymentAccount';
import { accountOf, ownerFor } from '../../server/src/payments/processor';
import { found } from '../../server/src/Refusal';

// What a reviewer or the processor's pages would do, through the server's own operations.

const REASON = 'The issuing authority could not confirm the license.';

export async function reviewMember(
  sandbox: Sandbox,
  email: string,
  decision: 'approve' | 'reinstate' | 'suspend',
): Promise<void> {
  const { id } = await memberWith(sandbox, email);
  await runChange(sandbox.server.context, sandbox.reviewer, async (change) => {
    const member = await lockMember(change, id);
    if (decision !== 'approve') {
      await (decision === 'suspend'
        ? suspendMember(change, member, REASON)
        : reinstateMember(change, member));
      return;
    }
    const held = await credentialsOf(change.db, id);
    for (const credential of held.filter(({ status }) => status === 'submitted')) {
      await verifyCredential(change, await lockCredential(change, credential.id));
    }
    if (member.status !== 'active') {
      await approveMember(change, member);
    }
  });
}

export async function reviewCredential(
  { reviewer, server }: Sandbox,
  id: string,
  decision: 'reject' | 'verify',
  expiresAt?: string,
): Promise<void> {
  await runChange(server.context, reviewer, async (change) => {
    const locked = await lockCredential(change, id);
    await (decision === 'verify'
      ? verifyCredential(change, locked, expiresAt)
      : rejectCredential(change, locked, REASON));
  });
}

/** Gives an operator's organization a card, or a contractor a payout account. */
export async function connectPayments(
  sandbox: Sandbox,
  email: string,
  behavior?: Behavior,
): Promise<void> {
  const { context } = sandbox.server;
  const member = await memberWith(sandbox, email);
  sandbox.processor.connect(await accountOf(context, ownerFor(member)), behavior);
  await sandbox.save();
  await checkPaymentAccount(context, member);
}

async function memberWith({ server }: Sandbox, email: string): Promise<MemberRow> {
  return found(
    await server.context.db
      .selectFrom('members')
      .innerJoin('accounts', 'accounts.id', 'members.authId')
      .selectAll('members')
      .where('email', '=', email)
      .executeTakeFirst(),
  );
}
