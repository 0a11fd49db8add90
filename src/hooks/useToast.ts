import { createContext, useMemo } from 'react';
import { useErrorMessage } from './useErrorMessage';
import { useRequiredContext } from './useRequiredContext';

export interface ToastOptions {
  message: string;
  /** Defaults to success. */
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; onPress(): void };
}

export const ShowToastContext = createContext<((toast: ToastOptions) => void) | null>(null);

export function useToast() {
  const showToast = useRequiredContext(ShowToastContext, 'ToastProvider');
  const getErrorMessage = useErrorMessage();
  return useMemo(
    () => ({
      showToast,
      showError: (error: unknown) => showToast({ message: getErrorMessage(error), tone: 'error' }),
    }),
    [showToast, getErrorMessage],
  );
}
