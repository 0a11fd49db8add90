import type { Claim } from '../../../domain/documents/claim';
import { useFormat } from '../useFormat';
import { useMemberLabel } from '../useMemberLabel';
import type { OpenedBill } from './useOpenedBill';

/** Returns a function that names the members who owe for some claims, each member once. */
export function useClaimerNames({ tripData, ownMemberId }: OpenedBill) {
  const { formatNameList } = useFormat();
  const getMemberLabel = useMemberLabel(ownMemberId);
  return (claims: readonly Claim[]) =>
    formatNameList(
      tripData.members
        .filter(member => claims.some(claim => claim.memberId === member.id))
        .map(getMemberLabel),
    );
}
