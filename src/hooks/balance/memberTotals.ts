import type { MemberSummary, TripSummary } from '../../../domain/balances/tripSummary';
import type { Member } from '../../../domain/documents/trip';
import { isActiveMember } from '../../../domain/permissions';
import type { TripLedger } from '../../types/tripLedger';

export interface MemberTotals extends MemberSummary {
  member: Member;
}

function hasActivity({ paid, used, sent, received }: MemberSummary): boolean {
  return [paid, used, sent, received].some(amount => amount !== 0);
}

/** Leaves out the members who left without any bill or payment. */
export function listMemberTotals(ledger: TripLedger, summary: TripSummary): MemberTotals[] {
  return summary.members.flatMap(totals => {
    const member = ledger.membersById.get(totals.memberId);
    return member && (isActiveMember(member) || hasActivity(totals)) ? [{ ...totals, member }] : [];
  });
}
