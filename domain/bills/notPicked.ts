import type { Bill } from '../documents/bill';
import type { BillData } from '../documents/tripData';
import { getBillBreakdown } from './billBreakdown';
import { getBillTotals } from './billTotals';
import type { LineBreakdown } from './lineBreakdown';

export interface NotPickedBill {
  bill: Bill;
  /** The lines with free units. */
  lines: LineBreakdown[];
  unitCount: number;
  /** In the bill's currency, adjustments included. */
  amount: number;
}

/** Only an open bill's unclaimed units are "not picked yet". */
export function countNotPickedUnits(billData: BillData): number {
  return billData.bill.status === 'open' ? getBillTotals(billData).unclaimedUnitCount : 0;
}

/** Lists the open bills that have unclaimed units, in the order of `bills`. */
export function listNotPickedBills(bills: readonly BillData[]): NotPickedBill[] {
  return bills
    .filter(billData => countNotPickedUnits(billData) > 0)
    .map(billData => {
      const { lines, unclaimedUnitCount, unclaimedAmount } = getBillBreakdown(billData);
      return {
        bill: billData.bill,
        lines: lines.filter(line => line.lineClaims.freeUnits > 0),
        unitCount: unclaimedUnitCount,
        amount: unclaimedAmount,
      };
    });
}
