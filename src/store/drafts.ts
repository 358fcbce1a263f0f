import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

import { signedOut } from './account';

/** What was entered and not yet sent, by the form's name. */
const initialState: Record<string, string | undefined> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<{ content?: string; name: string }>) {
      state[payload.name] = payload.content;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { draftChanged } = draftsSlice.actions;
