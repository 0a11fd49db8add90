import { useTranslation } from 'react-i18next';
import { MAX_MERCHANT_LENGTH } from '../../../domain/limits';

/** Returns the react-hook-form rules for a merchant, or an amount bill's description. */
export function useMerchantRules() {
  const { t } = useTranslation('editor');
  const message = t('limits.merchant', { maxLength: MAX_MERCHANT_LENGTH });
  return { maxLength: { value: MAX_MERCHANT_LENGTH, message } };
}
