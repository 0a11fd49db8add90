import type { BillBreakdown } from '../../../domain/bills/billBreakdown';
import type { LineBreakdown } from '../../../domain/bills/lineBreakdown';
import { listLostClaims } from '../../../domain/claims/lostUnits';
import type { Line } from '../../../domain/documents/bill';
import type { BillData } from '../../../domain/documents/tripData';
import { selectBillBreakdown, selectLineBreakdown } from '../../store/claims/claimSelectors';
import { selectBillData } from '../../store/selectors/tripSelectors';
import { useAppSelector } from '../useAppStore';
import { useFocusedSelector } from '../useFocusedSelector';
import { useBillScope } from './useBillScope';

/** Changes with every claim on the bill, except while another screen covers the caller's. */
export function useScopedBillData(): BillData | undefined {
  const { tripId, billId } = useBillScope().billKey;
  return useFocusedSelector(state => selectBillData(state, tripId, billId));
}

/** Changes with every claim on the bill. */
export function useBillBreakdown(): BillBreakdown | undefined {
  const { billKey } = useBillScope();
  return useAppSelector(state => selectBillBreakdown(state, billKey));
}

/** Changes only with this line and its claims. */
export function useLineBreakdown(lineId: string): LineBreakdown | undefined {
  const { billKey } = useBillScope();
  return useAppSelector(state => selectLineBreakdown(state, { ...billKey, lineId }));
}

/** No claim changes it. */
export function useBillLines(): readonly Line[] | undefined {
  const { tripId, billId } = useBillScope().billKey;
  return useAppSelector(state => selectBillData(state, tripId, billId)?.lines);
}

/** Returns the total minus the lines or shares, or 0 when they agree within the tolerance. */
export function useMismatchAmount(): number {
  const { billKey } = useBillScope();
  return useAppSelector(state => {
    const totalCheck = selectBillBreakdown(state, billKey)?.totalCheck;
    return totalCheck?.hasMismatch ? totalCheck.difference : 0;
  });
}

/** Returns the first line on which a claim by or for the user arrived after the last unit went. */
export function useLineWithLostClaim(): LineBreakdown | undefined {
  const { bill, billKey, ownMemberId } = useBillScope();
  const lineBreakdown = useAppSelector(state =>
    selectBillBreakdown(state, billKey)?.lines.find(
      ({ lineClaims }) => listLostClaims(lineClaims, ownMemberId).length > 0,
    ),
  );
  return bill.status === 'open' ? lineBreakdown : undefined;
}
