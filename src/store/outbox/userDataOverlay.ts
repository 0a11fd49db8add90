import type { Scan } from '../../../domain/documents/scan';
import type { Trip } from '../../../domain/documents/trip';
import type { User } from '../../../domain/documents/user';
import type { Command } from '../../../domain/protocol/commands';

/** True for the commands that change `userData`, which stores them once they are sent. */
export function isUserDataCommand({ type }: Command): boolean {
  return type === 'updateProfile' || type === 'updateTrip' || type === 'resolveScanDraft';
}

export function applyToUser(user: User | null, command: Command): User | null {
  return user && command.type === 'updateProfile' ? { ...user, ...command.changes } : user;
}

export function applyToTrips(trips: Trip[], command: Command): Trip[] {
  if (command.type !== 'updateTrip') {
    return trips;
  }
  return trips.map(trip => (trip.id === command.tripId ? { ...trip, ...command.changes } : trip));
}

export function applyToScanDrafts(scanDrafts: Scan[], command: Command): Scan[] {
  if (command.type !== 'resolveScanDraft') {
    return scanDrafts;
  }
  return scanDrafts.filter(scan => scan.id !== command.scanId);
}
