import type { ReactNode } from 'react';
import { BillScopeContext, useBillScopeValue } from '../../hooks/claim/useBillScope';
import type { BillKey } from '../../types/claim';

interface BillScopeProviderProps extends BillKey {
  /** Rendered instead of `children` when the bill is not on this phone. */
  fallback?: ReactNode;
  children: ReactNode;
}

export function BillScopeProvider({ tripId, billId, fallback, children }: BillScopeProviderProps) {
  const scope = useBillScopeValue({ tripId, billId });
  if (!scope) {
    return fallback;
  }
  // The key resets the children's state when a route is reused for another bill.
  return (
    <BillScopeContext key={billId} value={scope}>
      {children}
    </BillScopeContext>
  );
}
