import type { TFunction } from 'i18next';
import type { InterfaceLanguage } from '../../domain/languages';
import { parseAmount } from '../../domain/money/parseAmount';
import { createAmountFormatter } from './formatAmount';

const EXAMPLE_AMOUNT = 1250;

export interface AmountRules {
  currency: string;
  allowEmpty?: boolean;
  allowZero?: boolean;
}

/** Returns the message that says why `text` breaks `rules`, or undefined if it is valid. */
export function getAmountError(
  language: InterfaceLanguage,
  t: TFunction,
  text: string,
  rules: AmountRules,
): string | undefined {
  const { currency, allowEmpty, allowZero } = rules;
  const { formatAmount, formatAmountInput, formatMoney } = createAmountFormatter(language);
  const result = parseAmount(text, currency);
  if (result.ok) {
    return result.amount === 0 && !allowZero ? t('amountErrors.zero') : undefined;
  }

  switch (result.reason) {
    case 'empty':
      return allowEmpty ? undefined : t('amountErrors.empty');
    case 'invalid':
      return t('amountErrors.invalid', { example: formatAmountInput(EXAMPLE_AMOUNT, currency) });
    case 'ambiguous':
      return t('amountErrors.ambiguous', {
        decimalReading: formatAmount(result.readings[0], currency),
        integerReading: formatAmount(result.readings[1], currency),
      });
    case 'tooManyDecimals':
      return result.decimalCount === 0
        ? t('amountErrors.noDecimals', { currency })
        : t('amountErrors.tooManyDecimals', { currency, decimalCount: result.decimalCount });
    case 'tooLarge':
      return t('amountErrors.tooLarge', { maxAmount: formatMoney(result.maxAmount, currency) });
  }
}
