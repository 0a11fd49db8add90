import * as v from 'valibot';
import { calendarDaySchema, currencySchema } from './fields';

export const BASE_CURRENCY = 'EUR';

/** rates/{quote}_{date} */
export const rateSchema = v.object({
  date: calendarDaySchema,
  base: v.literal(BASE_CURRENCY),
  quote: currencySchema,
  /** Units of `quote` for one euro, as the bank printed it. A string keeps it exact. */
  value: v.pipe(v.string(), v.regex(/^\d+(\.\d+)?$/), v.regex(/[1-9]/)),
  source: v.picklist(['ecb', 'bancaDItalia']),
});

export type Rate = v.InferOutput<typeof rateSchema>;

export function getRateId({ quote, date }: Pick<Rate, 'quote' | 'date'>): string {
  return `${quote}_${date}`;
}
