import { createContext, type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ShowToastContext, type ToastOptions } from '../../hooks/useToast';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

interface ToastState {
  toast: ToastOptions | null;
  hideToast(): void;
  /** The viewport that was registered last: the open sheet's, or else the focused screen's. */
  activeViewportId: string | undefined;
  /** Returns a function that unregisters the viewport. */
  registerViewport(viewportId: string): () => void;
}

export const ToastStateContext = createContext<ToastState | null>(null);

/** Holds the current toast. A new toast replaces the previous one. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [viewportIds, setViewportIds] = useState<string[]>([]);

  const hideToast = useCallback(() => setToast(null), []);
  const registerViewport = useCallback((viewportId: string) => {
    setViewportIds(ids => [...ids, viewportId]);
    return () => setViewportIds(ids => ids.filter(id => id !== viewportId));
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.action !== undefined || toast.tone === 'error';
    const timer = setTimeout(hideToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  const activeViewportId = viewportIds.at(-1);
  const state = useMemo(
    () => ({ toast, hideToast, activeViewportId, registerViewport }),
    [toast, hideToast, activeViewportId, registerViewport],
  );

  return (
    <ShowToastContext value={setToast}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ShowToastContext>
  );
}
