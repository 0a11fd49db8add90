import { useMemo } from 'react';
import { getMemberBalance } from '../../../domain/balances/balances';
import { getTripDates, type TripDates } from '../../../domain/balances/tripSummary';
import type { Member } from '../../../domain/documents/trip';
import { isActiveMember } from '../../../domain/permissions';
import { isOwnBalanceSettled } from '../balance/ledgerQueries';
import { useTripLedger } from '../balance/useTripLedger';

export interface TripOverview {
  members: Member[];
  dates: TripDates | null;
  billCount: number;
  /** The user's balance in the home currency. Positive when the user is owed. */
  balance: number;
  isSettled: boolean;
  /** True when `balance` leaves out a bill that has no exchange rate. */
  isRateMissing: boolean;
  notPickedUnitCount: number;
}

/** Returns undefined until the trip's first sync. */
export function useTripOverview(tripId: string): TripOverview | undefined {
  const ledger = useTripLedger(tripId);
  return useMemo(() => {
    if (!ledger) {
      return undefined;
    }
    const { members, bills, balances, ownMemberId } = ledger;
    return {
      members: members.filter(isActiveMember),
      dates: getTripDates(bills),
      billCount: bills.length,
      balance: getMemberBalance(balances, ownMemberId),
      isSettled: isOwnBalanceSettled(ledger),
      isRateMissing: balances.billsMissingRate.length > 0,
      notPickedUnitCount: balances.notPickedUnitCount,
    };
  }, [ledger]);
}
