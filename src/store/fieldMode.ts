import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

import { signedOut } from './account';

const initialState: { jobId: null | string } = { jobId: null };

export const fieldModeSlice = createSlice({
  name: 'fieldMode',
  initialState,
  reducers: {
    fieldModeEntered: (_state, { payload }: PayloadAction<string>) => ({ jobId: payload }),
    fieldModeLeft: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { fieldModeEntered, fieldModeLeft } = fieldModeSlice.actions;
