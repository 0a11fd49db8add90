import type { ScanSource } from '../documents/scan';
import type { Trip } from '../documents/trip';
import type { User } from '../documents/user';

/** Returns what the next scan of `user` on `trip` uses, or null if it is not allowed. */
export function getNextScanSource(
  trip: Pick<Trip, 'passActive'>,
  user: Pick<User, 'freeScansLeft' | 'packScansLeft'>,
): ScanSource | null {
  if (trip.passActive) {
    return 'pass';
  }
  if (user.freeScansLeft > 0) {
    return 'free';
  }
  return user.packScansLeft > 0 ? 'pack' : null;
}
