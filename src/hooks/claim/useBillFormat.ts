import { useTranslation } from 'react-i18next';
import { getLineValue, getUnitPrice } from '../../../domain/bills/checkTotal';
import type { LineCost } from '../../../domain/bills/lineBreakdown';
import { convertAmount } from '../../../domain/rates/conversion';
import { useFormat } from '../useFormat';
import { useBillScope } from './useBillScope';

const MAX_LISTED_NAME_COUNT = 3;

/** Returns formatting functions that are bound to the bill's currency and the trip's members. */
export function useBillFormat() {
  const { t } = useTranslation('claim');
  const { bill, conversion, getMember } = useBillScope();
  const format = useFormat();

  /** "≈ 30.41 EUR"; undefined for a bill in the home currency or without a rate. */
  function formatHomeEstimate(amount: number): string | undefined {
    if (!conversion || conversion.source === 'sameCurrency') {
      return undefined;
    }
    return `≈ ${format.formatMoney(convertAmount(amount, conversion), conversion.homeCurrency)}`;
  }

  /** "⅓ of 58.00" for a shared single item, otherwise "1½ × 4.80". Both are after discounts. */
  function formatLinePart({ line, units }: Pick<LineCost, 'line' | 'units'>): string {
    const unitPrice = getUnitPrice({ amount: getLineValue(line), qty: line.qty });
    const amount = format.formatAmount(unitPrice, bill.currency);
    const unitsText = format.formatUnits(units);
    return line.qty === 1 && units.denominator > 1
      ? t('cost.partOfItem', { units: unitsText, amount })
      : t('line.unitPrice', { qty: unitsText, amount });
  }

  function formatMemberNames(memberIds: readonly string[]): string {
    const names = memberIds.map(memberId => getMember(memberId).name);
    return format.formatNameList(names, MAX_LISTED_NAME_COUNT);
  }

  return {
    formatAmount: (amount: number) => format.formatAmount(amount, bill.currency),
    formatMoney: (amount: number) => format.formatMoney(amount, bill.currency),
    formatUnits: format.formatUnits,
    formatHomeEstimate,
    formatLinePart,
    formatMemberNames,
  };
}
