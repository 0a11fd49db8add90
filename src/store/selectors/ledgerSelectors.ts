import { createSelector } from '@reduxjs/toolkit';
import { computeBalances } from '../../../domain/balances/balances';
import type { TripLedger } from '../../types/tripLedger';
import { selectRateTable } from './rateSelectors';
import { selectOwnMemberId, selectTripData } from './tripSelectors';

export const selectTripLedger = createSelector(
  [selectTripData, selectOwnMemberId, selectRateTable],
  (tripData, ownMemberId, rateTable): TripLedger | undefined => {
    if (!tripData || !ownMemberId) {
      return undefined;
    }
    return {
      ...tripData,
      balances: computeBalances(tripData, rateTable),
      membersById: new Map(tripData.members.map(member => [member.id, member])),
      ownMemberId,
    };
  },
);
