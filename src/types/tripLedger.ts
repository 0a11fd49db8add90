import type { TripBalances } from '../../domain/balances/balances';
import type { Member } from '../../domain/documents/trip';
import type { TripData } from '../../domain/documents/tripData';

/** A trip with its balances, as the signed-in member sees it. */
export interface TripLedger extends TripData {
  balances: TripBalances;
  membersById: ReadonlyMap<string, Member>;
  ownMemberId: string;
}
