import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../../types/session';
import { sessionClosed, sessionOpened } from '../session/sessionActions';

export interface SessionState {
  isRestoring: boolean;
  account: Account | null;
  isOnline: boolean;
  isForeground: boolean;
  /** The trip on screen. It stays live even when it is archived. */
  viewedTripId: string | null;
  /** How often the rules have refused a trip's listener. */
  accessDenialCount: number;
}

const initialState: SessionState = {
  isRestoring: true,
  account: null,
  isOnline: true,
  isForeground: true,
  viewedTripId: null,
  accessDenialCount: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
    tripAccessDenied(state) {
      state.accessDenialCount += 1;
    },
    tripViewed(state, action: PayloadAction<string>) {
      state.viewedTripId = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionOpened, (state, action) => {
        state.isRestoring = false;
        state.account = action.payload.account;
      })
      .addCase(sessionClosed, state => {
        state.isRestoring = false;
        state.account = null;
        state.viewedTripId = null;
      }),
});

export const { connectivityChanged, foregroundChanged, tripAccessDenied, tripViewed } =
  sessionSlice.actions;
