import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { offline: false },
  reducers: {
    offlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.offline = payload;
    },
  },
});

export const { offlineChanged } = connectionSlice.actions;
