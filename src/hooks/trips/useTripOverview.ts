import { useMemo } from 'react';
import { computeBalances, getMemberBalance } from '../../../domain/balances/balances';
import { getTripDates, type TripDates } from '../../../domain/balances/tripSummary';
import type { Member } from '../../../domain/documents/trip';
import { isActiveMember } from '../../../domain/permissions';
import { useRateTable } from '../useRates';
import { useOwnMemberId, useTripData } from '../useTripData';

export interface TripOverview {
  members: Member[];
  dates: TripDates | null;
  billCount: number;
  /** The user's balance in the home currency. Positive when the user is owed. */
  balance: number;
  /** True when `balance` leaves out a bill that has no exchange rate. */
  isRateMissing: boolean;
  notPickedUnitCount: number;
}

/** Returns undefined until the trip's first sync. */
export function useTripOverview(tripId: string): TripOverview | undefined {
  const tripData = useTripData(tripId);
  const ownMemberId = useOwnMemberId(tripId);
  const rateTable = useRateTable();
  return useMemo(() => {
    if (!tripData || !ownMemberId) {
      return undefined;
    }
    const balances = computeBalances(tripData, rateTable);
    return {
      members: tripData.members.filter(isActiveMember),
      dates: getTripDates(tripData.bills),
      billCount: tripData.bills.length,
      balance: getMemberBalance(balances, ownMemberId),
      isRateMissing: balances.billsMissingRate.length > 0,
      notPickedUnitCount: balances.notPickedUnitCount,
    };
  }, [tripData, ownMemberId, rateTable]);
}
