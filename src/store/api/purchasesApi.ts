import type { Services } from '../../services/services';
import { withTimeout } from '../../services/withTimeout';
import type { StoreProduct } from '../../types/billing';
import { openBilling } from '../purchases/openBilling';
import { baseApi, defineCallable, defineRequest } from './baseApi';

function loadProducts(services: Services, storeAccountToken: string): Promise<StoreProduct[]> {
  return withTimeout(openBilling(services, storeAccountToken).getProducts());
}

export const purchasesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getProducts: build.query(defineRequest(loadProducts)),
    verifyPurchase: build.mutation(defineCallable('verifyPurchase')),
    redeemPassCredit: build.mutation(defineCallable('redeemPassCredit')),
  }),
});

export const { useGetProductsQuery } = purchasesApi;
