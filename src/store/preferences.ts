import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

export type Appearance = 'dark' | 'light' | 'system';

interface Preferences {
  appearance: Appearance;
  /** The server's time less the phone's, in milliseconds. */
  clockOffset: number;
}

const initialState: Preferences = { appearance: 'dark', clockOffset: 0 };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceChosen(state, { payload }: PayloadAction<Appearance>) {
      state.appearance = payload;
    },
    clockCorrected(state, { payload }: PayloadAction<number>) {
      state.clockOffset = payload;
    },
  },
});

export const { appearanceChosen, clockCorrected } = preferencesSlice.actions;
