import { getTripCollection } from '../common/collections';
import { runTransaction, updateSynced } from '../common/documents';
import { findMembership, listTripIds } from '../trips/membership';
import { findUser } from './loadUser';

/** Copies the user's display name to their member in every trip. */
export async function syncDisplayName(userId: string): Promise<void> {
  for (const tripId of await listTripIds(userId)) {
    await runTransaction(async transaction => {
      // Trigger events arrive in any order, so the name comes from the document.
      const user = await findUser(transaction, userId);
      const membership = await findMembership(transaction, tripId, userId);
      if (user && membership) {
        const memberRef = getTripCollection(tripId, 'members').doc(membership.memberId);
        updateSynced(transaction, memberRef, { name: user.displayName });
      }
    });
  }
}
