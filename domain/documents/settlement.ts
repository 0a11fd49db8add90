import * as v from 'valibot';
import { idSchema, positiveAmountSchema, syncedEntries, timestampSchema } from './fields';

/** `amount` is in the trip's home currency. */
export const transferSchema = v.object({
  fromMemberId: idSchema,
  toMemberId: idSchema,
  amount: positiveAmountSchema,
});

/** trips/{tripId}/settlements/{settlementId} */
export const settlementSchema = v.object({
  ...syncedEntries,
  ...transferSchema.entries,
  status: v.picklist(['paid', 'undone']),
  /** The member who marked it paid. */
  byMemberId: idSchema,
  at: timestampSchema,
});

export type Transfer = v.InferOutput<typeof transferSchema>;
export type Settlement = v.InferOutput<typeof settlementSchema>;
