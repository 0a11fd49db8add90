import { useMemo } from 'react';
import type { RootState } from '../store/createStore';
import { useAppSelector, useAppStore } from './useAppStore';
import { useIsCovered } from './useIsCovered';

/**
 * A `useAppSelector` that pauses while another screen covers the caller's. Covered screens stay
 * mounted, and would otherwise recompute the trip's balances on every claim.
 */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const store = useAppStore();
  const isCovered = useIsCovered();
  const pausedState = useMemo(() => (isCovered ? store.getState() : null), [isCovered, store]);
  return useAppSelector(state => selector(pausedState ?? state));
}
