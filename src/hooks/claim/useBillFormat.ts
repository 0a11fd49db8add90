import { convertAmount } from '../../../domain/rates/conversion';
import { useFormat } from '../useFormat';
import { useBillScope } from './useBillScope';

const MAX_LISTED_NAME_COUNT = 3;

/** Returns formatting functions that are bound to the bill's currency and the trip's members. */
export function useBillFormat() {
  const { bill, conversion, getMember } = useBillScope();
  const format = useFormat();

  /** "≈ 30.41 EUR"; undefined for a bill in the home currency or without a rate. */
  function formatHomeEstimate(amount: number): string | undefined {
    if (!conversion || conversion.source === 'sameCurrency') {
      return undefined;
    }
    return `≈ ${format.formatMoney(convertAmount(amount, conversion), conversion.homeCurrency)}`;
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
    formatMemberNames,
  };
}
