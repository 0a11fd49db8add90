import { AppError } from '../../../domain/protocol/errors';
import type { Services } from '../../services/services';
import type { Billing } from '../../types/billing';

export function openBilling({ createBilling }: Services, storeAccountToken?: string): Billing {
  if (!createBilling || !storeAccountToken) {
    throw new AppError('purchasesUnavailable', 'createBilling or storeAccountToken is missing');
  }
  return createBilling(storeAccountToken);
}
