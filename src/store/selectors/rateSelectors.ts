import { createSelector } from '@reduxjs/toolkit';
import { createRateTable } from '../../../domain/rates/rateTable';
import type { RootState } from '../createStore';

export const selectRateTable = createSelector(
  (state: RootState) => state.rates.ratesById,
  ratesById => createRateTable(Object.values(ratesById)),
);
