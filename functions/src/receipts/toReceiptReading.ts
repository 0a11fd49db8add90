import { ADJUSTMENT_KINDS, type Adjustment } from '../../../domain/documents/bill';
import type { ReceiptReading } from '../../../domain/documents/scan';
import {
  MAX_ADJUSTMENTS_PER_BILL,
  MAX_LINE_TEXT_LENGTH,
  MAX_MERCHANT_LENGTH,
} from '../../../domain/limits';
import { divideHalfUp, sumAmounts } from '../../../domain/money/arithmetic';
import { getDecimalCount } from '../../../domain/money/currencies';
import { translateLines } from '../translation/translateLines';
import { AMOUNT_SCALE } from './parsing/parseNumber';
import type { ParsedReceipt } from './parsing/parseReceipt';

/** Sums the adjustments of each kind if a bill could not hold them all. */
function limitAdjustments(adjustments: Adjustment[]): Adjustment[] {
  if (adjustments.length <= MAX_ADJUSTMENTS_PER_BILL) {
    return adjustments;
  }
  return ADJUSTMENT_KINDS.map(kind => ({
    kind,
    amount: sumAmounts(adjustments.filter(adjustment => adjustment.kind === kind)),
  })).filter(({ amount }) => amount !== 0);
}

/** Converts `receipt` to minor units and translates its lines. */
export function toReceiptReading(
  receipt: ParsedReceipt,
  sourceLanguage: string,
  targetLanguage: string,
): ReceiptReading {
  const { merchant, date, currency, total, lines, adjustments } = receipt;
  const toMinorUnits = (amount: number) =>
    divideHalfUp(amount, AMOUNT_SCALE / 10 ** getDecimalCount(currency));
  const names = lines.map(line => line.name.slice(0, MAX_LINE_TEXT_LENGTH));
  const translations = translateLines(names, { sourceLanguage, targetLanguage });
  return {
    merchant: merchant?.name.slice(0, MAX_MERCHANT_LENGTH) ?? null,
    date,
    currency,
    total: total === null ? null : toMinorUnits(total),
    language: sourceLanguage,
    targetLanguage,
    lines: lines.map(({ quantity, amount, discount, needsReview }, index) => ({
      textOriginal: names[index]!,
      textTranslated: translations[index]!.slice(0, MAX_LINE_TEXT_LENGTH),
      qty: quantity,
      unitPrice: divideHalfUp(toMinorUnits(amount), quantity),
      amount: toMinorUnits(amount),
      discount: toMinorUnits(discount),
      needsReview,
    })),
    adjustments: limitAdjustments(adjustments).map(({ kind, amount }) => ({
      kind,
      amount: toMinorUnits(amount),
    })),
  };
}
