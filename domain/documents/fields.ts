import * as v from 'valibot';
import { isCalendarDay } from '../calendarDay';
import { MAX_AMOUNT, MAX_MEMBER_NAME_LENGTH, MAX_TRIP_NAME_LENGTH } from '../limits';
import { isCurrencyCode } from '../money/currencies';

export const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/));

/** Epoch milliseconds, with a fraction. Firestore stores it as a Timestamp. */
export const timestampSchema = v.number();

export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** An integer in the ISO 4217 minor unit of its currency. */
export const signedAmountSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(-MAX_AMOUNT),
  v.maxValue(MAX_AMOUNT),
);
export const amountSchema = v.pipe(signedAmountSchema, v.minValue(0));
export const positiveAmountSchema = v.pipe(signedAmountSchema, v.minValue(1));

export const currencySchema = v.pipe(v.string(), v.check(isCurrencyCode, 'not an ISO 4217 code'));
export const calendarDaySchema = v.pipe(v.string(), v.check(isCalendarDay, 'not a YYYY-MM-DD day'));

/** A BCP-47 primary language subtag. */
export const languageSchema = v.pipe(v.string(), v.regex(/^[a-z]{2,3}$/));

function createNameSchema(maxLength: number) {
  return v.pipe(v.string(), v.trim(), v.minLength(1), v.maxLength(maxLength));
}

export const memberNameSchema = createNameSchema(MAX_MEMBER_NAME_LENGTH);
export const tripNameSchema = createNameSchema(MAX_TRIP_NAME_LENGTH);

/**
 * Fields of every document under a trip. Listeners query by `updatedAt`, so a deletion is a
 * tombstone (`deleted: true`) and never a Firestore delete. `id` is the document id, not a field.
 */
export const syncedEntries = {
  id: idSchema,
  updatedAt: timestampSchema,
  deleted: v.boolean(),
};
