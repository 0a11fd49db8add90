import { getNextScanSource } from '../../../domain/scans/allowance';
import { useUser } from '../useSession';
import { useMembers, useOwnMemberId, useTrip } from '../useTripData';

interface PassAllowance {
  source: 'pass';
  /** `unknown` until the trip's members are on the phone. */
  buyer: 'you' | 'member' | 'unknown';
  buyerName: string;
  memberCount: number;
}

export type ScanAllowance =
  PassAllowance | { source: 'free' | 'pack'; scanCount: number } | { source: 'none' };

/** Returns what the user's next scan on `tripId` uses, or undefined without that trip. */
export function useScanAllowance(tripId: string): ScanAllowance | undefined {
  const trip = useTrip(tripId);
  const user = useUser();
  const members = useMembers(tripId);
  const ownMemberId = useOwnMemberId(tripId);
  if (!trip || !user) {
    return undefined;
  }

  const source = getNextScanSource(trip, user);
  if (source === null) {
    return { source: 'none' };
  }
  if (source !== 'pass') {
    return { source, scanCount: source === 'free' ? user.freeScansLeft : user.packScansLeft };
  }
  const buyerMember = members.find(member => member.id === trip.passBuyerId);
  const otherBuyer = buyerMember ? 'member' : 'unknown';
  return {
    source,
    buyer: trip.passBuyerId === ownMemberId ? 'you' : otherBuyer,
    buyerName: buyerMember?.name ?? '',
    memberCount: trip.activeMemberIds.length,
  };
}

export function canScan(allowance: ScanAllowance | undefined): boolean {
  return allowance !== undefined && allowance.source !== 'none';
}
