import { getBillTotals } from '../bills/billTotals';
import type { BillData } from '../documents/tripData';
import { type Conversion, convertAmount, findConversion } from '../rates/conversion';
import type { RateTable } from '../rates/rateTable';

export interface ConvertedPart {
  memberId: string;
  /** In the home currency. */
  amount: number;
  /** In the bill's currency. */
  originalAmount: number;
}

/** A bill in the trip's home currency. */
export interface ConvertedBill {
  billData: BillData;
  conversion: Conversion;
  /** Each member's part, the payer's included, converted once. The payer is credited their sum. */
  parts: readonly ConvertedPart[];
}

/** Returns null when a rate is missing. A cost of an id outside `memberIds` is nobody's debt. */
export function convertBill(
  billData: BillData,
  homeCurrency: string,
  rateTable: RateTable,
  memberIds: ReadonlySet<string>,
): ConvertedBill | null {
  const conversion = findConversion(billData.bill, homeCurrency, rateTable);
  if (!conversion) {
    return null;
  }
  const parts = getBillTotals(billData)
    .shares.filter(share => memberIds.has(share.memberId))
    .map(({ memberId, amount }) => ({
      memberId,
      amount: convertAmount(amount, conversion),
      originalAmount: amount,
    }));
  return { billData, conversion, parts };
}
