import type { Member } from '@cordon/contract/accounts/member';
import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

export interface Account {
  email: string;
  /** Null until onboarding is done. */
  member: Member | null;
}

const initialState: { current: Account | null } = { current: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountRead(state, { payload }: PayloadAction<Account>) {
      // An answer can arrive after its member has signed out.
      if (state.current?.email === payload.email) {
        state.current.member = payload.member;
      }
    },
    signedIn: (_state, { payload }: PayloadAction<Account>) => ({ current: payload }),
    signedOut: () => initialState,
    suspensionLearned({ current }) {
      if (current?.member) {
        current.member.status = 'suspended';
      }
    },
  },
});

export const { accountRead, signedIn, signedOut, suspensionLearned } = accountSlice.actions;
