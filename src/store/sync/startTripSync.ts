import { isDirectCommand } from '../../../domain/protocol/commands';
import { subscribeToTripChanges } from '../../services/firebase/listeners';
import type { Unsubscribe } from '../../types/device';
import type { OutboxEntry } from '../../types/outbox';
import type { TripChanges } from '../../types/tripChanges';
import type { RootState } from '../createStore';
import { predictChanges } from '../outbox/predictChanges';
import { isTripEntry } from '../selectors/outboxSelectors';
import { selectOwnMemberId } from '../selectors/tripSelectors';
import { commandsRemoved } from '../slices/outboxSlice';
import { tripAccessDenied } from '../slices/sessionSlice';
import { tripChangesReceived } from '../slices/syncedTripsSlice';
import { getSyncStart } from '../trips/syncCursor';
import { isEmptyChanges } from '../trips/tripDocuments';
import { listenWithBackoff } from './listenWithBackoff';
import { observeState, type SyncContext } from './syncContext';

const CONFIRMATION_TIMEOUT_MS = 3000;

function listSentEntries(state: RootState, tripId: string): OutboxEntry[] {
  return state.outbox.filter(entry => entry.status === 'sent' && isTripEntry(entry, tripId));
}

/**
 * The SDK hides the server's copy of a document while its own write to it is unanswered, as after a
 * lost reply. A cursor that advanced meanwhile would skip that document once the listener restarts.
 */
function hasUnansweredWrite(state: RootState, tripId: string): boolean {
  return state.outbox.some(
    entry =>
      entry.status === 'pending' && isTripEntry(entry, tripId) && isDirectCommand(entry.command),
  );
}

/** Returns the id of the trip's oldest sent entry if the server's documents reflect it. */
function findConfirmedEntryId(state: RootState, tripId: string): string | undefined {
  const [entry] = listSentEntries(state, tripId);
  const documents = state.syncedTrips[tripId]?.documents;
  const memberId = selectOwnMemberId(state, tripId);
  if (!entry || !documents || !memberId) {
    return undefined;
  }
  const changes = predictChanges(documents, entry.command, memberId, entry.createdAt);
  return isEmptyChanges(changes) ? entry.id : undefined;
}

/**
 * Keeps one trip's documents live, and removes its sent commands from the outbox as their
 * documents arrive.
 *
 * Another member can reverse a command before its documents arrive, and then they never do. So
 * the listener restarts after CONFIRMATION_TIMEOUT_MS: its first delivery is newer than every
 * command that was acknowledged before it started.
 */
export function startTripSync({ store, services }: SyncContext, tripId: string): Unsubscribe {
  let entryIdsSentBeforeStart: string[] = [];
  let hasDelivered = false;
  let confirmationTimer: ReturnType<typeof setInterval> | undefined;

  function storeChanges(changes: TripChanges): void {
    hasDelivered = true;
    const isPartial = hasUnansweredWrite(store.getState(), tripId);
    store.dispatch(tripChangesReceived({ tripId, changes, receivedAt: Date.now(), isPartial }));
    if (entryIdsSentBeforeStart.length > 0) {
      store.dispatch(commandsRemoved(entryIdsSentBeforeStart.splice(0)));
    }
  }

  function startListener(): Unsubscribe {
    return listenWithBackoff<TripChanges>(
      services.crashReporter,
      observer => {
        const state = store.getState();
        hasDelivered = false;
        entryIdsSentBeforeStart = listSentEntries(state, tripId).map(entry => entry.id);
        const updatedAfter = getSyncStart(state.syncedTrips[tripId]?.cursor);
        return subscribeToTripChanges(services.firebase.firestore, tripId, updatedAfter, observer);
      },
      storeChanges,
      error => error.code === 'permissionDenied' && store.dispatch(tripAccessDenied()),
    );
  }

  let stopListener = startListener();

  function restartListener(): void {
    // On a slow connection, restarting a listener that is still loading would starve it.
    if (hasDelivered) {
      stopListener();
      stopListener = startListener();
    }
  }

  const stopConfirming = observeState(
    store,
    state => findConfirmedEntryId(state, tripId),
    entryId => entryId && store.dispatch(commandsRemoved([entryId])),
  );
  const stopTiming = observeState(
    store,
    state => listSentEntries(state, tripId)[0]?.id,
    oldestEntryId => {
      clearInterval(confirmationTimer);
      if (oldestEntryId) {
        confirmationTimer = setInterval(restartListener, CONFIRMATION_TIMEOUT_MS);
      }
    },
  );

  return () => {
    stopConfirming();
    stopTiming();
    clearInterval(confirmationTimer);
    stopListener();
  };
}
