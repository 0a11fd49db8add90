import { useTranslation } from 'react-i18next';
import { MAX_AMOUNT, MAX_LINE_TEXT_LENGTH, MAX_QUANTITY } from '../../../domain/limits';
import type { LineError, LineValues } from '../../forms/lineForm';
import { useAmountValidator } from '../useAmountValidator';
import { useFormat } from '../useFormat';

export function useLineErrorMessage(line: LineValues, currency: string) {
  const { t } = useTranslation(['editor', 'common']);
  const { formatMoney } = useFormat();
  const getAmountError = useAmountValidator();

  return function getLineErrorMessage({ field, reason }: LineError): string | undefined {
    if (field === 'quantity') {
      return t('limits.quantity', { maxQuantity: MAX_QUANTITY });
    }
    switch (reason) {
      case 'empty':
        return t(field === 'text' ? 'line.errors.textMissing' : 'line.errors.priceMissing');
      case 'tooLong':
        return t('limits.lineText', { maxLength: MAX_LINE_TEXT_LENGTH });
      case 'tooLarge':
        return t('common:amountErrors.tooLarge', { maxAmount: formatMoney(MAX_AMOUNT, currency) });
      case 'exceedsAmount':
        return t('line.errors.discountTooLarge');
      default:
        return getAmountError(field === 'discount' ? line.discountText : line.priceText, {
          currency,
        });
    }
  };
}
