import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import type { RootState } from '../store/createStore';
import { useAppSelector, useAppStore } from './useAppStore';

/** Unlike `useIsFocused`, it also works outside a screen, where nothing is ever covered. */
function useIsCovered(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() === false);
}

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
