import * as v from 'valibot';
import { checkLineTotal, getLineValue, type TotalCheck } from '../../domain/bills/checkTotal';
import { type BillContent, billInputSchema } from '../../domain/documents/bill';
import { languageSchema } from '../../domain/documents/fields';
import { MAX_AMOUNT } from '../../domain/limits';
import { sumBy } from '../../domain/money/arithmetic';
import { adjustmentValuesSchema, readAdjustmentAmount } from './adjustmentForm';
import {
  type AmountFormatter,
  readAmount,
  readOptionalAmount,
  rewriteAmountText,
} from './amountText';
import { type BillContentOptions, billDetailsSchema, toBillInputFields } from './billDetailsForm';
import {
  isBlankLine,
  type LineField,
  lineValuesSchema,
  listLineErrors,
  readLineAmounts,
  toLineTranslations,
} from './lineForm';

/** An itemised bill, scanned or typed. While `totalText` is blank, the total follows the lines. */
export const receiptBillValuesSchema = v.object({
  kind: v.literal('receipt'),
  ...billDetailsSchema.entries,
  ...v.pick(billInputSchema, ['language', 'imageKeys', 'scanId']).entries,
  /** The language of the lines' translations. */
  translationLanguage: languageSchema,
  lines: v.array(lineValuesSchema),
  adjustments: v.array(adjustmentValuesSchema),
});

export type ReceiptBillValues = v.InferOutput<typeof receiptBillValuesSchema>;

export interface ReceiptTotals extends TotalCheck {
  /** The sum of the lines, without the adjustments. */
  subtotal: number;
  total: number;
}

export type ReceiptBillError =
  | { reason: 'noLines' | 'negativeTotal' | 'totalTooLarge' }
  | { reason: 'invalidLine'; lineId: string; field: LineField }
  | { reason: 'invalidAdjustment'; adjustmentId: string };

export function removeBlankLines(values: ReceiptBillValues): ReceiptBillValues {
  return { ...values, lines: values.lines.filter(line => !isBlankLine(line)) };
}

function readAdjustments({ adjustments, currency }: ReceiptBillValues, subtotal: number) {
  return adjustments.map(adjustment => ({
    kind: adjustment.kind,
    amount: readAdjustmentAmount(adjustment, subtotal, currency) ?? 0,
  }));
}

/** An invalid figure counts as 0, and a fix for that difference would charge it twice. */
function isSumKnown({ lines, adjustments, currency }: ReceiptBillValues): boolean {
  const isReadable = (text: string) => readOptionalAmount(text, currency) !== null;
  return (
    !lines.every(isBlankLine) &&
    lines.every(line => isReadable(line.priceText) && isReadable(line.discountText)) &&
    adjustments.every(({ basis, valueText }) => basis === 'percent' || isReadable(valueText))
  );
}

export function computeReceiptTotals(values: ReceiptBillValues): ReceiptTotals {
  const lines = values.lines.map(line => readLineAmounts(line, values.currency));
  const subtotal = sumBy(lines, getLineValue);
  const adjustments = readAdjustments(values, subtotal);
  const { sum } = checkLineTotal({ total: 0, adjustments }, lines);
  const total = readAmount(values.totalText, values.currency) ?? sum;
  const check = checkLineTotal({ total, adjustments }, lines);
  return { ...check, hasMismatch: check.hasMismatch && isSumKnown(values), subtotal, total };
}

/** Returns the first reason why the lines and adjustments cannot be saved. */
export function findReceiptBillError(values: ReceiptBillValues): ReceiptBillError | null {
  const { lines, adjustments, currency } = removeBlankLines(values);
  if (lines.length === 0) {
    return { reason: 'noLines' };
  }
  for (const line of lines) {
    const [error] = listLineErrors(line, currency);
    if (error) {
      return { reason: 'invalidLine', lineId: line.id, field: error.field };
    }
  }
  const { subtotal, total } = computeReceiptTotals(values);
  const invalidAdjustment = adjustments.find(
    adjustment => readAdjustmentAmount(adjustment, subtotal, currency) === null,
  );
  if (invalidAdjustment) {
    return { reason: 'invalidAdjustment', adjustmentId: invalidAdjustment.id };
  }
  if (Math.max(subtotal, total) > MAX_AMOUNT) {
    return { reason: 'totalTooLarge' };
  }
  return total < 0 ? { reason: 'negativeTotal' } : null;
}

export function changeReceiptBillCurrency(
  values: ReceiptBillValues,
  currency: string,
  formatter: AmountFormatter,
): ReceiptBillValues {
  const rewriteText = (text: string) =>
    rewriteAmountText(text, values.currency, currency, formatter);
  return {
    ...values,
    currency,
    totalText: rewriteText(values.totalText),
    lines: values.lines.map(line => ({
      ...line,
      priceText: rewriteText(line.priceText),
      discountText: rewriteText(line.discountText),
    })),
    adjustments: values.adjustments.map(adjustment =>
      adjustment.basis === 'amount'
        ? { ...adjustment, valueText: rewriteText(adjustment.valueText) }
        : adjustment,
    ),
  };
}

/** `values` must be valid: see `findReceiptBillError`. */
export function toReceiptBillContent(
  values: ReceiptBillValues,
  options: BillContentOptions,
): BillContent {
  const { subtotal, total } = computeReceiptTotals(values);
  return {
    bill: {
      ...toBillInputFields(values, options),
      kind: 'receipt',
      splitMode: 'items',
      total,
      adjustments: readAdjustments(values, subtotal),
      language: values.language,
      imageKeys: values.imageKeys,
      scanId: values.scanId,
    },
    lines: removeBlankLines(values).lines.map((line, position) => ({
      id: line.id,
      textOriginal: line.text.trim(),
      translations: toLineTranslations(line, values.translationLanguage),
      ...readLineAmounts(line, values.currency),
      position,
    })),
    shares: [],
  };
}
