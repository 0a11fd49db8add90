import { act, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { InterfaceProviders } from '../../src/components/common/InterfaceProviders';
import { ANIMATION_DURATION_MS } from '../../src/constants/motion';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders `element` in English, with the theme, toasts and confirmations, but with no store. */
export function renderInterface(element: ReactElement) {
  const crashReporter = { reportError: jest.fn() };

  function Providers({ children }: { children: ReactNode }) {
    return (
      <SafeAreaProvider initialMetrics={PHONE_METRICS}>
        <InterfaceProviders initialLanguage="en" crashReporter={crashReporter}>
          {children}
        </InterfaceProviders>
      </SafeAreaProvider>
    );
  }

  return { ...render(element, { wrapper: Providers }), crashReporter };
}

/** Requires fake timers. */
export function finishAnimations(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(ANIMATION_DURATION_MS));
}
