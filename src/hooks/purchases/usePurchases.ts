import { useMemo } from 'react';
import type { Purchase } from '../../../domain/documents/purchase';
import { selectPurchaseIntents } from '../../store/purchases/purchaseIntents';
import type { Order, UnfinishedStatus } from '../../types/purchases';
import { useAppSelector } from '../useAppStore';

/** Returns the user's purchases, the newest first. */
export function usePastPurchases(): Purchase[] {
  const purchases = useAppSelector(state => state.userData.purchases);
  return useMemo(
    () => [...purchases].sort((left, right) => right.createdAt - left.createdAt),
    [purchases],
  );
}

export function useUnfinishedStatus({ product, tripId }: Order): UnfinishedStatus | undefined {
  return useAppSelector(state => {
    const statuses = selectPurchaseIntents(state)
      .filter(intent => intent.product === product && intent.tripId === tripId)
      .map(intent => intent.status);
    return (['paid', 'pending'] as const).find(status => statuses.includes(status));
  });
}
