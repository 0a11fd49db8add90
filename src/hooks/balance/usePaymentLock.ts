import { useEffect, useState } from 'react';
import type { Settlement } from '../../../domain/documents/settlement';

export const PAYMENT_LOCK_DURATION_MS = 500;

/**
 * Returns true for a moment after a payment is recorded or undone on any phone. A different button
 * is then under the finger, which the second tap of a double tap must not press.
 */
export function usePaymentLock(payments: readonly Pick<Settlement, 'id'>[]): boolean {
  const paymentsKey = payments.map(payment => payment.id).join();
  const [unlockedKey, setUnlockedKey] = useState(paymentsKey);
  useEffect(() => {
    const timer = setTimeout(() => setUnlockedKey(paymentsKey), PAYMENT_LOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [paymentsKey]);
  return paymentsKey !== unlockedKey;
}
