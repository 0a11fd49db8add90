import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { AppStore } from '../store/createStore';
import { useAppStore } from './useAppStore';

/** Returns the store with subscriptions that pause while the screen is not focused. */
export function useFocusedStore(): AppStore {
  const store = useAppStore();
  const navigation = useNavigation();
  return useMemo(() => {
    function subscribe(listener: () => void) {
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) {
          listener();
        }
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    }
    return { ...store, subscribe };
  }, [store, navigation]);
}
