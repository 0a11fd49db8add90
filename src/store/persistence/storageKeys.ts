/** A change to any stored shape needs a new version and a migration from this one. */
const FORMAT_VERSION = 1;

const ROOT_PREFIX = `tabaway/v${FORMAT_VERSION}/`;

/** Returns the key of a value that belongs to the phone and not to an account. */
export function getDeviceKey(name: string): string {
  return `${ROOT_PREFIX}device/${name}`;
}

export function getAccountPrefix(userId: string): string {
  return `${ROOT_PREFIX}accounts/${userId}/`;
}

// The keys below are relative to an account's prefix. The server can rebuild all under `cache/`.
export const OUTBOX_PREFIX = 'outbox/';
export const LOCAL_RECORDS_PREFIX = 'local/';
export const CACHE_PREFIX = 'cache/';
export const USER_DATA_KEY = `${CACHE_PREFIX}userData`;
export const RATES_KEY = `${CACHE_PREFIX}rates`;

export function getTripManifestKey(tripId: string): string {
  return `${CACHE_PREFIX}trips/${tripId}/manifest`;
}

export function getTripChunksPrefix(tripId: string): string {
  return `${CACHE_PREFIX}trips/${tripId}/chunks/`;
}
