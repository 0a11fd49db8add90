import * as v from 'valibot';
import { type Adjustment, ADJUSTMENT_KINDS } from '../../domain/documents/bill';
import { idSchema } from '../../domain/documents/fields';
import { negateAmount, scaleAmount } from '../../domain/money/arithmetic';
import { type Decimal, parseDecimal } from '../../domain/money/decimalString';
import { type AmountFormatter, readAmount } from './amountText';

export const adjustmentValuesSchema = v.object({
  id: idSchema,
  kind: v.picklist(ADJUSTMENT_KINDS),
  /** Whether `valueText` is an amount or a percentage of the lines' sum. */
  basis: v.picklist(['amount', 'percent']),
  /** Unsigned: `isNegative` holds the sign. */
  valueText: v.string(),
  isNegative: v.boolean(),
});

export type AdjustmentValues = v.InferOutput<typeof adjustmentValuesSchema>;

const PERCENTAGE = /^(\d{0,3})(?:[.,](\d{0,4}))?\s*%?$/;

/** Returns null unless `text` is a percentage above 0 and up to 100. */
export function readPercentage(text: string): Decimal | null {
  const [, integerDigits, decimalDigits] = PERCENTAGE.exec(text.normalize('NFKC').trim()) ?? [];
  const percentage = parseDecimal(`${integerDigits || '0'}.${decimalDigits || '0'}`);
  return percentage.digits > 0n && percentage.digits <= 100n * percentage.scale ? percentage : null;
}

function readMagnitude(adjustment: AdjustmentValues, subtotal: number, currency: string) {
  if (adjustment.basis === 'amount') {
    return readAmount(adjustment.valueText, currency);
  }
  const percentage = readPercentage(adjustment.valueText);
  return (
    percentage && scaleAmount(Math.max(subtotal, 0), percentage.digits, 100n * percentage.scale)
  );
}

/** Returns the signed amount, or null if `valueText` is invalid. `subtotal` is the lines' sum. */
export function readAdjustmentAmount(
  adjustment: AdjustmentValues,
  subtotal: number,
  currency: string,
): number | null {
  const magnitude = readMagnitude(adjustment, subtotal, currency);
  return magnitude !== null && adjustment.isNegative ? negateAmount(magnitude) : magnitude;
}

export function toAdjustmentValues(
  id: string,
  { kind, amount }: Adjustment,
  currency: string,
  formatter: AmountFormatter,
): AdjustmentValues {
  const valueText = formatter.formatAmountInput(Math.abs(amount), currency);
  return { id, kind, basis: 'amount', valueText, isNegative: amount < 0 };
}
