import type { TripData } from '../../domain/documents/tripData';
import type { TripLedger } from '../../src/types/tripLedger';
import { buildTripData } from './builders';
import { computeDefaultBalances } from './tripBalances';

/** Builds the default EUR trip as Alex sees it. */
export function buildLedger(documents: Partial<TripData> = {}): TripLedger {
  const tripData = buildTripData(documents);
  return {
    ...tripData,
    balances: computeDefaultBalances(tripData),
    membersById: new Map(tripData.members.map(member => [member.id, member])),
    ownMemberId: 'alex',
  };
}
