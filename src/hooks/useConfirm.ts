import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  destructive?: boolean;
}

/** Resolves after the sheet has closed: to true if the user confirmed, else to false. */
export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);
export const CancelConfirmationContext = createContext<(() => void) | null>(null);

export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}

/** Returns a function that removes the open confirmation, if any, and resolves it to false. */
export function useCancelConfirmation(): () => void {
  return useRequiredContext(CancelConfirmationContext, 'ConfirmProvider');
}
