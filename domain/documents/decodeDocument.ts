import * as v from 'valibot';

interface TimestampLike {
  seconds: number;
  nanoseconds: number;
}

/** The part of a document snapshot that the client and admin SDKs have in common. */
export interface SnapshotLike {
  id: string;
  data(): Record<string, unknown> | undefined;
}

function isTimestamp(value: unknown): value is TimestampLike {
  return typeof value === 'object' && value !== null && 'nanoseconds' in value;
}

/** Returns the snapshot's fields with its id, and with each Timestamp as epoch milliseconds. */
export function toPlainDocument(snapshot: SnapshotLike): Record<string, unknown> {
  const document: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(snapshot.data() ?? {})) {
    // Timestamp.toMillis() rounds in the admin SDK only, which would order claims differently.
    document[field] = isTimestamp(value) ? value.seconds * 1e3 + value.nanoseconds / 1e6 : value;
  }
  document.id = snapshot.id;
  return document;
}

/** Throws a ValiError when the snapshot does not match `schema`. */
export function decodeDocument<Schema extends v.GenericSchema>(
  schema: Schema,
  snapshot: SnapshotLike,
): v.InferOutput<Schema> {
  return v.parse(schema, toPlainDocument(snapshot));
}
