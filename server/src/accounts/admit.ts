import type { Access } from '@cordon/contract/call';
import type { Session } from './sessions';

import { memberRole } from '@cordon/contract/accounts/member';

import { Refusal } from '../Refusal';

export function admit(session: Session | undefined, access: Access = memberRole.options): Session {
  if (!session) {
    throw new Refusal('signed_out');
  }
  const { member } = session;
  if (access === 'anyone' || access === 'session') {
    return session;
  }
  if (member?.status === 'suspended') {
    throw new Refusal('suspended');
  }
  if (access === 'account') {
    return session;
  }
  if (!member) {
    throw new Refusal('not_onboarded');
  }
  if (access === 'member') {
    return session;
  }
  if (member.status !== 'active') {
    throw new Refusal('pending_review');
  }
  if (!access.includes(member.role)) {
    throw new Refusal('forbidden');
  }
  return session;
}
