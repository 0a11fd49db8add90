import type { TripCollection, TripDocument } from '../../domain/documents/tripData';

/** Created, updated and tombstoned documents of one trip. */
export type TripChanges = {
  readonly [Collection in TripCollection]?: readonly TripDocument<Collection>[];
};
