import { buildClaim, buildMembers, DEFAULT_TIME } from '../../../test/support/builders';
import { buildClaimCommand } from '../../../test/support/commands';
import { createSignedInStore } from '../../../test/support/createSignedInStore';
import { subscribeToTripChanges } from '../../services/firebase/listeners';
import { submitCommand } from '../outbox/outboxThunks';
import { SYNC_OVERLAP_MS } from '../trips/syncCursor';
import { startTripSync } from './startTripSync';

jest.mock('../../services/firebase/listeners', () => ({
  subscribeToTripChanges: jest.fn(() => () => {}),
}));

const LINE = { tripId: 'trip-1', billId: 'bill-1', lineId: 'line-1' };
const LATER_TIME = DEFAULT_TIME + 10 * SYNC_OVERLAP_MS;
const laterChanges = { claims: [buildClaim({ memberId: 'mia', updatedAt: LATER_TIME })] };

/** Runs a listener for one delivery, and returns the `updatedAt` after which it read. */
function syncOnce(context, changes) {
  const stopSync = startTripSync(context, 'trip-1');
  const [, , updatedAfter, observer] = subscribeToTripChanges.mock.lastCall;
  observer.onValue(changes);
  stopSync();
  return updatedAfter;
}

test('a listener continues from the newest document of the previous one', () => {
  const context = createSignedInStore({});

  syncOnce(context, laterChanges);

  expect(syncOnce(context, {})).toBe(LATER_TIME - SYNC_OVERLAP_MS);
});

test('a listener does not skip a write that was unanswered when the previous one stopped', () => {
  const context = createSignedInStore({});
  syncOnce(context, { members: buildMembers() });
  context.store.dispatch(submitCommand(buildClaimCommand(LINE, 'alex')));

  syncOnce(context, laterChanges);

  expect(syncOnce(context, {})).toBe(DEFAULT_TIME - SYNC_OVERLAP_MS);
});
