import { shallowEqual } from 'react-redux';
import { getMemberBalance } from '../../../domain/balances/balances';
import type { RootState } from '../../store/createStore';
import { selectTripLedger } from '../../store/selectors/ledgerSelectors';
import { selectTrips } from '../../store/selectors/tripSelectors';
import { useAppSelector } from '../useAppStore';

function selectOwnBalance(state: RootState, tripId: string): number {
  const ledger = selectTripLedger(state, tripId);
  return ledger ? getMemberBalance(ledger.balances, ledger.ownMemberId) : 0;
}

/** The names of the trips on which the user owes or is owed. */
export function useUnsettledTripNames(): string[] {
  return useAppSelector(
    state =>
      selectTrips(state)
        .filter(trip => selectOwnBalance(state, trip.id) !== 0)
        .map(trip => trip.name),
    shallowEqual,
  );
}
