import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Product } from '../../../domain/documents/purchase';
import { useGetProductsQuery } from '../../store/api/purchasesApi';
import { useServices } from '../useServices';
import { useIsOnline, useUser } from '../useSession';

/** `unsupported` is a build without billing, and `unavailable` a store that does not answer. */
export type StoreStatus = 'ready' | 'loading' | 'offline' | 'unavailable' | 'unsupported';

export interface StorePrices {
  status: StoreStatus;
  /** Undefined when `product` cannot be bought now. */
  getPrice(product: Product): string | undefined;
  reloadPrices(): void;
}

export function useStorePrices(): StorePrices {
  const hasBilling = useServices().createBilling !== null;
  const isOnline = useIsOnline();
  const user = useUser();
  const query = useGetProductsQuery(
    hasBilling && isOnline && user ? user.storeAccountToken : skipToken,
    { refetchOnMountOrArgChange: true },
  );

  function getStatus(): StoreStatus {
    if (!hasBilling) {
      return 'unsupported';
    }
    if (!isOnline) {
      return 'offline';
    }
    if (query.data?.length && !query.isError) {
      return 'ready';
    }
    return query.isFetching ? 'loading' : 'unavailable';
  }

  const status = getStatus();
  const products = status === 'ready' ? query.data : undefined;
  return {
    status,
    getPrice: product => products?.find(entry => entry.product === product)?.displayPrice,
    reloadPrices: query.refetch,
  };
}
