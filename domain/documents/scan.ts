import * as v from 'valibot';
import { adjustmentSchema, quantitySchema } from './bill';
import {
  amountSchema,
  calendarDaySchema,
  countSchema,
  currencySchema,
  idSchema,
  languageSchema,
  signedAmountSchema,
  timestampSchema,
} from './fields';

const receiptLineSchema = v.object({
  textOriginal: v.string(),
  textTranslated: v.string(),
  qty: quantitySchema,
  /** `amount` ÷ `qty`, rounded half-up. Costs are computed from `amount`. */
  unitPrice: signedAmountSchema,
  /** As printed, before `discount`. */
  amount: signedAmountSchema,
  discount: amountSchema,
  /** True when the reader doubts the line. The editor marks it "Check". */
  needsReview: v.boolean(),
});

/** The reader's result. Amounts are in minor units of `currency`. */
export const receiptReadingSchema = v.object({
  merchant: v.nullable(v.string()),
  date: v.nullable(calendarDaySchema),
  currency: currencySchema,
  total: v.nullable(amountSchema),
  /** The language of `textOriginal`. */
  language: v.nullable(languageSchema),
  /** The language of `textTranslated`. */
  targetLanguage: languageSchema,
  lines: v.array(receiptLineSchema),
  adjustments: v.array(adjustmentSchema),
});

const scanSourceSchema = v.picklist(['pass', 'free', 'pack']);

/** scans/{scanId} */
export const scanSchema = v.object({
  id: idSchema,
  userId: v.string(),
  tripId: idSchema,
  source: scanSourceSchema,
  status: v.picklist(['pending', 'done', 'failed']),
  ms: countSchema,
  /** True from a successful reading until the user saves or discards it. */
  isDraft: v.boolean(),
  reading: v.nullable(receiptReadingSchema),
  /** Empty when no MediaStore keeps the pages. */
  imageKeys: v.array(v.string()),
  createdAt: timestampSchema,
});

export type ReceiptReading = v.InferOutput<typeof receiptReadingSchema>;
export type ScanSource = v.InferOutput<typeof scanSourceSchema>;
export type Scan = v.InferOutput<typeof scanSchema>;
