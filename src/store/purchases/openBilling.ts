import { weakMapMemoize } from '@reduxjs/toolkit';
import { AppError } from '../../../domain/protocol/errors';
import type { Services } from '../../services/services';
import type { Billing, BillingFactory } from '../../types/billing';

/** One instance for each account, since an implementation holds a connection to its store. */
const createBillingOnce = weakMapMemoize(
  (createBilling: BillingFactory, storeAccountToken: string) => createBilling(storeAccountToken),
);

export function openBilling({ createBilling }: Services, storeAccountToken?: string): Billing {
  if (!createBilling || !storeAccountToken) {
    throw new AppError('purchasesUnavailable', 'createBilling or storeAccountToken is missing');
  }
  return createBillingOnce(createBilling, storeAccountToken);
}
