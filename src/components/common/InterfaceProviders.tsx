import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeContext, useSystemTheme } from '../../hooks/useTheme';
import { createI18n } from '../../locales/createI18n';
import type { CrashReporter } from '../../types/device';
import { ConfirmProvider } from './ConfirmProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { ToastProvider } from './ToastProvider';

interface InterfaceProvidersProps {
  /** A BCP-47 tag. */
  initialLanguage: string;
  crashReporter: CrashReporter;
  children: ReactNode;
}

/** Provides every context that the common components and the interface hooks use. */
export function InterfaceProviders({
  initialLanguage,
  crashReporter,
  children,
}: InterfaceProvidersProps) {
  const [i18n] = useState(() => createI18n(initialLanguage));
  const theme = useSystemTheme();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ThemeContext value={theme}>
            <ErrorBoundary crashReporter={crashReporter}>
              <ToastProvider>
                <ConfirmProvider>{children}</ConfirmProvider>
              </ToastProvider>
            </ErrorBoundary>
          </ThemeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
