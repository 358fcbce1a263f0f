import type { Me } from '@cordon/contract/accounts/calls';
import type { Read } from '../useRead';
import type { Write } from '../useWrite';

import { keys } from '@/data/keys';
import * as service from '@/data/services/signIn';
import { accountRead } from '@/store/account';

import { useRead } from '../useRead';
import { useRuntime, useStored } from '../useRuntime';
import { useWrite } from '../useWrite';

/** Each answer also updates the stored account, which decides what screens there are. */
export function useMe(): Read<Me> {
  const { store } = useRuntime();
  const enabled = useStored(({ account }) => account.current !== null);
  return useRead(
    keys.account('me'),
    async (http) => {
      const me = await service.fetchMe(http);
      store.dispatch(accountRead({ email: me.email, member: me.member }));
      return me;
    },
    { enabled, offline: true },
  );
}

export function useRequestCode(): Write<unknown, string> {
  return useWrite(service.requestCode, { inlineErrors: true });
}

export function useSignIn(email: string): Write<void, string> {
  const { session } = useRuntime();
  return useWrite(
    async (http, code: string) => {
      const { member, token } = await service.verifyCode(http, { code, email });
      await session.begin(token, { email, member });
    },
    { inlineErrors: true },
  );
}

export function useSignOut(): Write<void> {
  const { session } = useRuntime();
  return useWrite((http) => {
    // The phone forgets the token without waiting. If the server never hears, it lapses unused.
    service.signOut(http).catch(() => undefined);
    return session.end();
  });
}
