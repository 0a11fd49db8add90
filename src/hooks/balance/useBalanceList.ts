import { useMemo, useState } from 'react';
import type { TripLedger } from '../../types/tripLedger';
import { type BalanceListState, listBalanceItems } from './balanceListItems';
import { type DebtView, listDebts } from './debts';

export function useBalanceList(ledger: TripLedger) {
  const [state, setState] = useState<BalanceListState>({
    view: 'simplified',
    initialLedger: ledger,
    expandedKeys: [],
  });
  const items = useMemo(() => listBalanceItems(ledger, state), [ledger, state]);

  function selectView(view: DebtView) {
    setState({ view, initialLedger: ledger, expandedKeys: [] });
  }

  function toggleItem(itemKey: string) {
    setState(({ expandedKeys, ...rest }) => ({
      ...rest,
      expandedKeys: expandedKeys.includes(itemKey)
        ? expandedKeys.filter(key => key !== itemKey)
        : [...expandedKeys, itemKey],
    }));
  }

  return { view: state.view, debts: listDebts(ledger, state.view), items, selectView, toggleItem };
}
