import type * as v from 'valibot';
import { type Bill, billSchema, type Line, lineSchema, type Share, shareSchema } from './bill';
import { type Claim, claimSchema } from './claim';
import { type Settlement, settlementSchema } from './settlement';
import { type Member, memberSchema, type Trip } from './trip';

export const tripCollectionSchemas = {
  members: memberSchema,
  bills: billSchema,
  lines: lineSchema,
  shares: shareSchema,
  claims: claimSchema,
  settlements: settlementSchema,
};

export type TripCollection = keyof typeof tripCollectionSchemas;
export type TripDocument<Collection extends TripCollection> = v.InferOutput<
  (typeof tripCollectionSchemas)[Collection]
>;

export const TRIP_COLLECTIONS = Object.keys(tripCollectionSchemas) as TripCollection[];

/**
 * A bill with its documents, without tombstones. Immutable: an unchanged bill keeps its object
 * identity, and so does each unchanged document, so results can be memoized by reference.
 */
export interface BillData {
  bill: Bill;
  /** Sorted by `position`. */
  lines: readonly Line[];
  shares: readonly Share[];
  /** In any order; removed claims included. */
  claims: readonly Claim[];
}

/** A whole trip, without tombstones. */
export interface TripData {
  trip: Trip;
  /** Sorted by `colorIndex`, the order of addition; members who left included. */
  members: readonly Member[];
  bills: readonly BillData[];
  /** In any order; undone settlements included. */
  settlements: readonly Settlement[];
}
