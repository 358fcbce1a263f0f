import type { Member } from '@cordon/contract/accounts/member';

import { createContext, use } from 'react';

export const MemberContext = createContext<Member | null>(null);

/** The signed-in member, for every screen past onboarding. */
export function useMember(): Member {
  const member = use(MemberContext);
  if (!member) {
    throw new Error('This screen needs a member.');
  }
  return member;
}
