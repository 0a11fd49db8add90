import * as v from 'valibot';
import { purchaseSchema } from '../../../domain/documents/purchase';
import { rateSchema } from '../../../domain/documents/rate';
import { scanSchema } from '../../../domain/documents/scan';
import { tripSchema } from '../../../domain/documents/trip';
import { tripCollectionSchemas } from '../../../domain/documents/tripData';
import { userSchema } from '../../../domain/documents/user';
import { commandSchema } from '../../../domain/protocol/commands';
import { ERROR_CODES } from '../../../domain/protocol/errors';

export const accountSchema = v.object({ userId: v.string(), email: v.string() });

export const outboxEntrySchema = v.object({
  id: v.string(),
  sequence: v.number(),
  createdAt: v.number(),
  command: commandSchema,
  status: v.picklist(['pending', 'sent', 'rejected']),
  error: v.nullable(
    v.object({
      // A code that a later release has retired must not cost the command.
      code: v.fallback(v.picklist(ERROR_CODES), 'unknown'),
      params: v.optional(v.record(v.string(), v.union([v.string(), v.number()]))),
    }),
  ),
});

export const userDataSchema = v.object({
  user: v.nullable(userSchema),
  isProfileMissing: v.boolean(),
  trips: v.array(tripSchema),
  hasLoadedTrips: v.boolean(),
  scanDrafts: v.array(scanSchema),
  purchases: v.array(purchaseSchema),
  removedTrips: v.array(v.pick(tripSchema, ['id', 'name'])),
});

export const ratesSchema = v.object({
  ratesById: v.record(v.string(), rateSchema),
  refreshedAt: v.nullable(v.number()),
});

export const tripManifestSchema = v.object({
  /** Detects a missing chunk, whose documents `cursor` would never ask for again. */
  chunkCount: v.number(),
  cursor: v.object({
    newestUpdatedAt: v.number(),
    receivedAt: v.number(),
    isOverlapComplete: v.boolean(),
  }),
});

export const tripChunkSchema = v.object({
  members: v.array(tripCollectionSchemas.members),
  bills: v.array(tripCollectionSchemas.bills),
  lines: v.array(tripCollectionSchemas.lines),
  shares: v.array(tripCollectionSchemas.shares),
  claims: v.array(tripCollectionSchemas.claims),
  settlements: v.array(tripCollectionSchemas.settlements),
});

/** Returns null when `text` is absent, is not JSON, or does not match `schema`. */
export function parseStoredJson<Schema extends v.GenericSchema>(
  schema: Schema,
  text: string | null | undefined,
): v.InferOutput<Schema> | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : null;
}
