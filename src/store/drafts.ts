import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

import { signedOut } from './account';

/** What was typed into a form and not yet sent, as JSON, by the form's name. */
const initialState: Record<string, string | undefined> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<{ json?: string; name: string }>) {
      state[payload.name] = payload.json;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { draftChanged } = draftsSlice.actions;
