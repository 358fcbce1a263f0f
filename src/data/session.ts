import type { Keychain } from '@/device/Device';
import type { Store } from '@/store';
import type { Account } from '@/store/account';

import { signedIn, signedOut, suspensionLearned } from '@/store/account';

import { ApiError } from './ApiError';

/** Who is signed in. The token lives in the keychain and in here, and never in the store. */
export interface Session {
  begin(token: string, account: Account): Promise<void>;
  end(): Promise<void>;
  memberId(): string | undefined;
  /** Acts on a refusal that was about `token`, unless someone has signed in anew since. */
  refused(token: null | string, code: string): void;
  token(): Promise<null | string>;
}

export function createSession(keychain: Keychain, store: Store, forgetCache: () => void): Session {
  let known: null | string | undefined;

  const session: Session = {
    async begin(token, account) {
      await keychain.write(token);
      known = token;
      forgetCache();
      store.dispatch(signedIn(account));
    },
    async end() {
      known = null;
      store.dispatch(signedOut());
      forgetCache();
      // If this fails, the next launch finds a token with no account, and drops it then.
      await keychain.clear().catch(() => undefined);
    },
    memberId: () => store.getState().account.current?.member?.id,
    refused(token, code) {
      if (token === known && code === 'signed_out') {
        void session.end();
      } else if (token === known && code === 'suspended') {
        store.dispatch(suspensionLearned());
      }
    },
    async token() {
      if (known === undefined) {
        // A failed read is not remembered, so the next call tries again and nobody is signed out.
        const stored = await keychain.read().catch(() => {
          throw new ApiError({ code: 'keychain', message: 'Unlock your phone and try again.' });
        });
        known = known === undefined ? stored : known;
      }
      return known;
    },
  };
  return session;
}
