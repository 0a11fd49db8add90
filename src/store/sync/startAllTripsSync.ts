import type { Unsubscribe } from '../../types/device';
import type { RootState } from '../createStore';
import { isTripEntry } from '../selectors/outboxSelectors';
import { commandsRemoved } from '../slices/outboxSlice';
import { startTripSync } from './startTripSync';
import { observeState, runWhile, type SyncContext } from './syncContext';

/** An archived trip syncs once and then releases its six listeners, unless it is on screen. */
function startSyncWhileNeeded(context: SyncContext, tripId: string): Unsubscribe {
  const initialSyncedTrip = context.store.getState().syncedTrips[tripId];

  function selectIsNeeded({ session, syncedTrips, userData }: RootState): boolean {
    const isOpen = userData.trips.some(trip => trip.id === tripId && trip.status === 'open');
    return isOpen || session.viewedTripId === tripId || syncedTrips[tripId] === initialSyncedTrip;
  }

  return runWhile(context.store, selectIsNeeded, () => startTripSync(context, tripId));
}

/** The documents of a trip that the user has left never arrive to confirm its sent commands. */
function removeSentCommandsOfOtherTrips({ store }: SyncContext, tripIds: string[]): void {
  const entryIds = store
    .getState()
    .outbox.filter(entry => entry.status === 'sent')
    .filter(entry => !tripIds.some(tripId => isTripEntry(entry, tripId)))
    .map(entry => entry.id);
  if (entryIds.length > 0) {
    store.dispatch(commandsRemoved(entryIds));
  }
}

/** Starts and stops each trip's sync as the user's list of trips changes. */
export function startAllTripsSync(context: SyncContext): Unsubscribe {
  const stopsByTripId = new Map<string, Unsubscribe>();

  function setTripIds(tripIds: string[]): void {
    for (const [tripId, stop] of stopsByTripId) {
      if (!tripIds.includes(tripId)) {
        stop();
        stopsByTripId.delete(tripId);
      }
    }
    for (const tripId of tripIds.filter(id => !stopsByTripId.has(id))) {
      stopsByTripId.set(tripId, startSyncWhileNeeded(context, tripId));
    }
  }

  const unsubscribe = observeState(
    context.store,
    state => state.userData.trips,
    trips => {
      const tripIds = trips.map(trip => trip.id);
      setTripIds(tripIds);
      removeSentCommandsOfOtherTrips(context, tripIds);
    },
  );
  return () => {
    unsubscribe();
    setTripIds([]);
  };
}
