import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useFocusedStore } from '../hooks/useFocusedStore';

function FocusedStoreProvider({ children }: { children: ReactNode }) {
  return <Provider store={useFocusedStore()}>{children}</Provider>;
}

/**
 * A screen layout. A covered screen stays mounted, but runs no selector and no render for a store
 * change until it has the focus again.
 */
export function renderWithFocusedStore({ children }: { children: ReactNode }) {
  return <FocusedStoreProvider>{children}</FocusedStoreProvider>;
}
