import * as v from 'valibot';
import {
  countSchema,
  currencySchema,
  idSchema,
  memberNameSchema,
  syncedEntries,
  timestampSchema,
  tripNameSchema,
} from './fields';

export const tripStatusSchema = v.picklist(['open', 'archived']);

/** trips/{tripId} */
export const tripSchema = v.object({
  id: idSchema,
  name: tripNameSchema,
  homeCurrency: currencySchema,
  joinCode: v.string(),
  /** User id. */
  creatorId: v.string(),
  passActive: v.boolean(),
  /** Member id, so that the buyer's name outlives their membership. */
  passBuyerId: v.nullable(idSchema),
  status: tripStatusSchema,
  // The next three fields index the members, so that the rules need one look-up a request.
  memberUserIds: v.array(v.string()),
  memberIdsByUserId: v.record(v.string(), idSchema),
  /** Members who have not left, placeholders included. */
  activeMemberIds: v.array(idSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** trips/{tripId}/members/{memberId} */
export const memberSchema = v.object({
  ...syncedEntries,
  name: memberNameSchema,
  /** Null for a placeholder and for a member who left. */
  userId: v.nullable(v.string()),
  /** The name before a user picked this placeholder; null if no user did. */
  placeholderName: v.nullable(memberNameSchema),
  colorIndex: countSchema,
  joinedAt: timestampSchema,
  leftAt: v.nullable(timestampSchema),
});

export type TripStatus = v.InferOutput<typeof tripStatusSchema>;
export type Trip = v.InferOutput<typeof tripSchema>;
export type Member = v.InferOutput<typeof memberSchema>;
