export interface MediaFile {
  bytes: Uint8Array;
  mime: string;
}

/** Stores receipt pages. An implementation opens a key only to the members of its trip. */
export interface MediaStore {
  put(key: string, bytes: Uint8Array, mime: string): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  get(key: string): Promise<MediaFile | null>;
  /** Deleting a missing `key` succeeds. */
  delete(key: string): Promise<void>;
}

export interface PageKeyParts {
  tripId: string;
  scanId: string;
  pageId: string;
}

const PAGE_KEY_PATTERN = /^trips\/([\w-]+)\/scans\/([\w-]+)\/([\w-]+)$/;

export function formatPageKey({ tripId, scanId, pageId }: PageKeyParts): string {
  return `trips/${tripId}/scans/${scanId}/${pageId}`;
}

export function parsePageKey(key: string): PageKeyParts | null {
  const [, tripId, scanId, pageId] = PAGE_KEY_PATTERN.exec(key) ?? [];
  return tripId && scanId && pageId ? { tripId, scanId, pageId } : null;
}
