import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getRateId, type Rate } from '../../../domain/documents/rate';
import type { CallableResponse } from '../../../domain/protocol/callables';
import { ratesApi } from '../api/ratesApi';
import { sessionClosed, sessionOpened } from '../session/sessionActions';

export interface RatesState {
  ratesById: Record<string, Rate>;
  /** The server's last successful refresh that this phone has heard of, in epoch ms. */
  refreshedAt: number | null;
}

export const EMPTY_RATES: RatesState = { ratesById: {}, refreshedAt: null };

function storeRates(state: RatesState, action: PayloadAction<CallableResponse<'getRates'>>): void {
  state.refreshedAt = action.payload.refreshedAt;
  for (const rate of action.payload.rates) {
    // An unchanged `ratesById` keeps every memoized balance.
    if (state.ratesById[getRateId(rate)]?.value !== rate.value) {
      state.ratesById[getRateId(rate)] = rate;
    }
  }
}

export const ratesSlice = createSlice({
  name: 'rates',
  initialState: EMPTY_RATES,
  reducers: { ratesReceived: storeRates },
  extraReducers: builder =>
    builder
      .addCase(sessionOpened, (_state, action) => action.payload.stored.rates)
      .addCase(sessionClosed, () => EMPTY_RATES)
      .addMatcher(ratesApi.endpoints.getRates.matchFulfilled, storeRates),
});

export const { ratesReceived } = ratesSlice.actions;
