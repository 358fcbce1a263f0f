import type { Position } from '@cordon/contract/field/position';
import type { Instant } from '@cordon/contract/time';
import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

export type OwnFix = Omit<Position, 'memberId'>;

/** Before the job is active the position is `reading`: shown on the phone, and sent to nobody. */
export type LocationUse = 'off' | 'reading' | 'sharing';

interface Whereabouts {
  fix?: OwnFix;
  sentAt?: Instant;
  use: LocationUse;
}

const initialState: Whereabouts = { use: 'off' };

export const whereaboutsSlice = createSlice({
  name: 'whereabouts',
  initialState,
  reducers: {
    fixTaken(state, { payload }: PayloadAction<OwnFix>) {
      state.fix = state.use === 'off' ? undefined : payload;
    },
    locationUseChanged: (state, { payload }: PayloadAction<LocationUse>) =>
      payload === 'off' ? initialState : { ...state, use: payload },
    pingSent(state, { payload }: PayloadAction<Instant>) {
      state.sentAt = payload;
    },
  },
});

export const { fixTaken, locationUseChanged, pingSent } = whereaboutsSlice.actions;
