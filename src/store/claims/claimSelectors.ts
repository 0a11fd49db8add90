import { type BillBreakdown, getBillBreakdown } from '../../../domain/bills/billBreakdown';
import type { LineBreakdown } from '../../../domain/bills/lineBreakdown';
import type { BillKey, LineKey } from '../../types/claim';
import type { RootState } from '../createStore';
import { selectBillData } from '../selectors/tripSelectors';

export function selectBillBreakdown(
  state: RootState,
  { tripId, billId }: BillKey,
): BillBreakdown | undefined {
  const billData = selectBillData(state, tripId, billId);
  return billData && getBillBreakdown(billData);
}

/** Keeps its identity until the line or one of its claims changes. */
export function selectLineBreakdown(state: RootState, lineKey: LineKey): LineBreakdown | undefined {
  return selectBillBreakdown(state, lineKey)?.lines.find(({ line }) => line.id === lineKey.lineId);
}
