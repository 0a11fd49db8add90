import { useState } from 'react';
import { useBillScope } from './useBillScope';

/** Holds whom the taps are for. It is the user on a closed bill, or if that member has left. */
export function useActingMember() {
  const { bill, activeMemberIds, ownMemberId } = useBillScope();
  const [selectedMemberId, setActingMemberId] = useState(ownMemberId);
  const canAct = bill.status === 'open' && activeMemberIds.includes(selectedMemberId);
  return { actingMemberId: canAct ? selectedMemberId : ownMemberId, setActingMemberId };
}
