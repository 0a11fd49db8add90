import { useMemo } from 'react';
import { compareBills } from '../../../domain/balances/balances';
import type { LineBreakdown } from '../../../domain/bills/lineBreakdown';
import { listNotPickedBills, type NotPickedBill } from '../../../domain/bills/notPicked';
import type { Bill } from '../../../domain/documents/bill';
import { sumBy } from '../../../domain/money/arithmetic';
import { selectTripData } from '../../store/selectors/tripSelectors';
import { useFocusedSelector } from '../useFocusedSelector';

export type NotPickedRow =
  | { type: 'bill'; key: string; bill: Bill; amount: number }
  | { type: 'line'; key: string; bill: Bill; lineBreakdown: LineBreakdown };

function listBillRows({ bill, amount, lines }: NotPickedBill): NotPickedRow[] {
  const lineRows = lines.map((lineBreakdown): NotPickedRow => ({
    type: 'line',
    key: lineBreakdown.line.id,
    bill,
    lineBreakdown,
  }));
  return [{ type: 'bill', key: bill.id, bill, amount }, ...lineRows];
}

/** Lists each open bill, newest first, followed by its unclaimed lines. Undefined without a trip. */
export function useNotPickedRows(tripId: string) {
  const bills = useFocusedSelector(state => selectTripData(state, tripId)?.bills);
  return useMemo(() => {
    if (!bills) {
      return undefined;
    }
    const notPickedBills = listNotPickedBills([...bills].sort(compareBills).reverse());
    return {
      rows: notPickedBills.flatMap(listBillRows),
      unitCount: sumBy(notPickedBills, ({ unitCount }) => unitCount),
    };
  }, [bills]);
}
