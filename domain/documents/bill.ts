import * as v from 'valibot';
import {
  MAX_ADJUSTMENTS_PER_BILL,
  MAX_LINES_PER_BILL,
  MAX_LINE_TEXT_LENGTH,
  MAX_MEMBERS_PER_TRIP,
  MAX_MERCHANT_LENGTH,
  MAX_PAGES_PER_SCAN,
  MAX_QUANTITY,
} from '../limits';
import {
  amountSchema,
  calendarDaySchema,
  countSchema,
  currencySchema,
  idSchema,
  languageSchema,
  positiveAmountSchema,
  signedAmountSchema,
  syncedEntries,
  timestampSchema,
} from './fields';

export const ADJUSTMENT_KINDS = ['tax', 'tip', 'service', 'discount', 'rounding'] as const;

export const quantitySchema = v.pipe(countSchema, v.minValue(1), v.maxValue(MAX_QUANTITY));
const lineTextSchema = v.pipe(v.string(), v.maxLength(MAX_LINE_TEXT_LENGTH));
export const memberIdsSchema = v.pipe(v.array(idSchema), v.maxLength(MAX_MEMBERS_PER_TRIP));

/** Maps a currency to the date of the rate to use for it. EUR, the base, has no entry. */
export const rateDatesSchema = v.record(currencySchema, calendarDaySchema);

/** Spread over the lines in proportion to their value. `amount` is negative for a discount. */
export const adjustmentSchema = v.object({
  kind: v.picklist(ADJUSTMENT_KINDS),
  amount: signedAmountSchema,
});

/** The fields of a bill that its editor sets. */
export const billInputSchema = v.object({
  kind: v.picklist(['receipt', 'amount']),
  /** 'items' for a receipt; 'equal' or 'custom' for an amount bill. */
  splitMode: v.picklist(['items', 'equal', 'custom']),
  /** The description, for an amount bill. */
  merchant: v.pipe(v.string(), v.maxLength(MAX_MERCHANT_LENGTH)),
  date: calendarDaySchema,
  currency: currencySchema,
  payerMemberId: idSchema,
  total: amountSchema,
  adjustments: v.pipe(v.array(adjustmentSchema), v.maxLength(MAX_ADJUSTMENTS_PER_BILL)),
  /** What the card charged for `total`, in the home currency. It replaces the bank's rate. */
  chargedAmount: v.nullable(positiveAmountSchema),
  /** The language of the lines' `textOriginal`; null if unknown. */
  language: v.nullable(languageSchema),
  imageKeys: v.pipe(v.array(v.pipe(v.string(), v.maxLength(300))), v.maxLength(MAX_PAGES_PER_SCAN)),
  scanId: v.nullable(idSchema),
});

/** trips/{tripId}/bills/{billId}. A draft stays on the phone and in its scan until it is saved. */
export const billSchema = v.object({
  ...syncedEntries,
  ...billInputSchema.entries,
  status: v.picklist(['open', 'closed']),
  /** Members who share the unclaimed units of a closed bill; empty leaves them with the payer. */
  unclaimedSharedBy: memberIdsSchema,
  pinnedRateDates: v.nullable(rateDatesSchema),
  /** Starts at 1 and increases with each edit of the content. */
  revision: countSchema,
  /** Member id. */
  createdBy: idSchema,
  createdAt: timestampSchema,
});

const lineInputSchema = v.object({
  id: idSchema,
  textOriginal: lineTextSchema,
  /**
   * The translated text by language. An input holds at most one entry: the editor's language.
   * The server adds the missing languages on request and never overwrites an entry.
   */
  translations: v.record(languageSchema, lineTextSchema),
  qty: quantitySchema,
  /** The printed amount for all `qty` units. Negative for a returned deposit. */
  amount: signedAmountSchema,
  /** A discount tied to this line, as a positive amount. The line's value is amount − discount. */
  discount: amountSchema,
  position: countSchema,
});

/** trips/{tripId}/lines/{lineId} */
export const lineSchema = v.object({
  ...syncedEntries,
  ...lineInputSchema.entries,
  billId: idSchema,
});

const shareInputSchema = v.object({ memberId: idSchema, amount: amountSchema });

/** trips/{tripId}/shares/{billId}_{memberId}: one participant of an amount bill. */
export const shareSchema = v.object({
  ...syncedEntries,
  ...shareInputSchema.entries,
  billId: idSchema,
});

/** Everything that an editor saves. */
export const billContentSchema = v.object({
  bill: billInputSchema,
  lines: v.pipe(v.array(lineInputSchema), v.maxLength(MAX_LINES_PER_BILL)),
  shares: v.pipe(v.array(shareInputSchema), v.maxLength(MAX_MEMBERS_PER_TRIP)),
});

export function getShareId(billId: string, memberId: string): string {
  return `${billId}_${memberId}`;
}

export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];
export type Adjustment = v.InferOutput<typeof adjustmentSchema>;
export type RateDates = v.InferOutput<typeof rateDatesSchema>;
export type BillInput = v.InferOutput<typeof billInputSchema>;
export type Bill = v.InferOutput<typeof billSchema>;
export type LineInput = v.InferOutput<typeof lineInputSchema>;
export type Line = v.InferOutput<typeof lineSchema>;
export type ShareInput = v.InferOutput<typeof shareInputSchema>;
export type Share = v.InferOutput<typeof shareSchema>;
export type BillContent = v.InferOutput<typeof billContentSchema>;
