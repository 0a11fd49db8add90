import { createContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bill } from '../../../domain/documents/bill';
import type { Claim } from '../../../domain/documents/claim';
import type { Member } from '../../../domain/documents/trip';
import { canManageBill, canRemoveClaim, isActiveMember } from '../../../domain/permissions';
import { type Conversion, findConversion } from '../../../domain/rates/conversion';
import { selectBillData } from '../../store/selectors/tripSelectors';
import type { BillKey } from '../../types/claim';
import { useBillTitle } from '../home/useBillTitle';
import { useAppSelector } from '../useAppStore';
import { useRateTable } from '../useRates';
import { useRequiredContext } from '../useRequiredContext';
import { useMembers, useOwnMemberId, useTrip } from '../useTripData';

export type MemberIdentity = Pick<Member, 'id' | 'name' | 'colorIndex'>;

/** What the parts of a bill's screens share. No claim changes it, so a tap redraws none of them. */
export interface BillScope {
  billKey: BillKey;
  bill: Bill;
  title: string;
  homeCurrency: string;
  /** Null when a rate is missing. */
  conversion: Conversion | null;
  ownMemberId: string;
  canManage: boolean;
  canRemove(claim: Claim): boolean;
  /** The user first, then the others in the order of joining. */
  activeMembers: readonly Member[];
  activeMemberIds: readonly string[];
  /** Also finds members who left, and returns a neutral name for an unknown id. */
  getMember(memberId: string): MemberIdentity;
}

export const BillScopeContext = createContext<BillScope | null>(null);

export function useBillScope(): BillScope {
  return useRequiredContext(BillScopeContext, 'BillScopeProvider');
}

/** Returns the value of BillScopeContext, or null when the bill is not on this phone. */
export function useBillScopeValue({ tripId, billId }: BillKey): BillScope | null {
  const { t } = useTranslation('claim');
  const trip = useTrip(tripId);
  const members = useMembers(tripId);
  const ownMemberId = useOwnMemberId(tripId);
  const rateTable = useRateTable();
  const getBillTitle = useBillTitle();
  const bill = useAppSelector(state => selectBillData(state, tripId, billId)?.bill);

  return useMemo(() => {
    if (!trip || !bill || !ownMemberId) {
      return null;
    }
    const membersById = new Map(members.map(member => [member.id, member]));
    const activeMembers = [
      ...members.filter(member => member.id === ownMemberId),
      ...members.filter(member => member.id !== ownMemberId && isActiveMember(member)),
    ];
    return {
      billKey: { tripId: trip.id, billId: bill.id },
      bill,
      title: getBillTitle(bill),
      homeCurrency: trip.homeCurrency,
      conversion: findConversion(bill, trip.homeCurrency, rateTable),
      ownMemberId,
      canManage: canManageBill({ trip, members }, ownMemberId, bill),
      canRemove: claim => canRemoveClaim({ trip, members }, ownMemberId, bill, claim),
      activeMembers,
      activeMemberIds: activeMembers.map(member => member.id),
      getMember: id => membersById.get(id) ?? { id, name: t('unknownMember'), colorIndex: 0 },
    };
  }, [trip, bill, members, ownMemberId, rateTable, getBillTitle, t]);
}
