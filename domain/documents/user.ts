import * as v from 'valibot';
import { countSchema, languageSchema, memberNameSchema, timestampSchema } from './fields';

export const profileSchema = v.object({
  displayName: memberNameSchema,
  language: languageSchema,
});

/** users/{uid} */
export const userSchema = v.object({
  id: v.string(),
  ...profileSchema.entries,
  freeScansLeft: countSchema,
  packScansLeft: countSchema,
  /** Trip Passes that were paid for but found their trip already covered. */
  passCreditsLeft: countSchema,
  /** A UUID that the stores attach to this user's transactions. */
  storeAccountToken: v.string(),
  createdAt: timestampSchema,
});

export type Profile = v.InferOutput<typeof profileSchema>;
export type User = v.InferOutput<typeof userSchema>;
