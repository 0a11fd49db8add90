import * as v from 'valibot';
import { quantitySchema } from './bill';
import { idSchema, syncedEntries, timestampSchema } from './fields';

export const claimInputSchema = v.object({
  id: idSchema,
  /** The member who owes. */
  memberId: idSchema,
  /** Null for a plain claim. Members with the same value share the group's units equally. */
  splitGroupId: v.nullable(idSchema),
  /** 1 for a plain claim. In a split group: the units that the whole group asks for. */
  units: quantitySchema,
});

/** trips/{tripId}/claims/{claimId} */
export const claimSchema = v.object({
  ...syncedEntries,
  ...claimInputSchema.entries,
  billId: idSchema,
  lineId: idSchema,
  /** The member who tapped, and so owns the document. */
  byMemberId: idSchema,
  at: timestampSchema,
  /** Set once. A removed claim still takes part in the replay; a `deleted` one does not. */
  removedAt: v.nullable(timestampSchema),
});

export type ClaimInput = v.InferOutput<typeof claimInputSchema>;
export type Claim = v.InferOutput<typeof claimSchema>;
