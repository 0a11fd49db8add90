import * as v from 'valibot';
import { type LineInput, quantitySchema } from '../../domain/documents/bill';
import { idSchema } from '../../domain/documents/fields';
import { MAX_AMOUNT, MAX_LINE_TEXT_LENGTH } from '../../domain/limits';
import { negateAmount } from '../../domain/money/arithmetic';
import { isBlankText, readAmount, readOptionalAmount } from './amountText';

export const lineValuesSchema = v.object({
  id: idSchema,
  text: v.string(),
  /** The translation that the line was opened with, and the text that it translates. */
  initialTranslation: v.nullable(v.object({ sourceText: v.string(), text: v.string() })),
  /** Null until the user edits the translation. */
  correctedTranslation: v.nullable(v.string()),
  quantityText: v.string(),
  /** Unsigned: `isNegative` holds the sign. */
  priceText: v.string(),
  /** Whether `priceText` is the price of one unit or the amount for all units. */
  priceBasis: v.picklist(['unitPrice', 'amount']),
  isNegative: v.boolean(),
  discountText: v.string(),
  needsReview: v.boolean(),
});

export type LineValues = v.InferOutput<typeof lineValuesSchema>;
export type PriceBasis = LineValues['priceBasis'];
export type LineField = 'translation' | 'text' | 'quantity' | PriceBasis | 'discount';

export interface LineError {
  field: LineField;
  reason: 'empty' | 'tooLong' | 'outOfRange' | 'invalidAmount' | 'tooLarge' | 'exceedsAmount';
}

const LEADING_MINUS = /^\s*[-\u2010-\u2015\u2212]\s*/;
const QUANTITY_PREFIX = /^\s*([1-9]\d{0,2})\s*[x×]\s+([^\d\s].*)$/i;

export function createLineValues(id: string): LineValues {
  return {
    id,
    text: '',
    initialTranslation: null,
    correctedTranslation: null,
    quantityText: '1',
    priceText: '',
    priceBasis: 'unitPrice',
    isNegative: false,
    discountText: '',
    needsReview: false,
  };
}

export function isBlankLine(line: LineValues): boolean {
  return [line.text, line.priceText, line.discountText].every(isBlankText);
}

/** Returns '' when there is none, which includes an uncorrected translation of an edited text. */
export function getLineTranslation(line: LineValues): string {
  const { text, initialTranslation, correctedTranslation } = line;
  const isCurrent = initialTranslation?.sourceText.trim() === text.trim();
  return correctedTranslation ?? (isCurrent ? initialTranslation.text : '');
}

/** A minus at the start of `text` makes the line negative. */
export function setLinePrice(line: LineValues, priceBasis: PriceBasis, text: string): LineValues {
  return {
    ...line,
    priceBasis,
    priceText: text.replace(LEADING_MINUS, ''),
    isNegative: line.isNegative || LEADING_MINUS.test(text),
  };
}

/** Moves the "3x" of "3x Beer" into the quantity of a line that has no price yet. */
export function applyQuantityPrefix(line: LineValues): LineValues {
  const [, quantityText, text] = QUANTITY_PREFIX.exec(line.text) ?? [];
  return quantityText && text && isBlankText(line.priceText)
    ? { ...line, quantityText, text }
    : line;
}

function readQuantity({ quantityText }: LineValues): number | null {
  const digits = quantityText.normalize('NFKC').trim();
  return /^\d+$/.test(digits) && v.is(quantitySchema, Number(digits)) ? Number(digits) : null;
}

/** An invalid quantity counts as 1, and an invalid price or discount as 0. */
export function readLineAmounts(line: LineValues, currency: string) {
  const qty = readQuantity(line) ?? 1;
  const price = readAmount(line.priceText, currency) ?? 0;
  const magnitude = line.priceBasis === 'unitPrice' ? price * qty : price;
  return {
    qty,
    amount: line.isNegative ? negateAmount(magnitude) : magnitude,
    discount: readAmount(line.discountText, currency) ?? 0,
  };
}

/** Returns the errors in the order of the fields on screen. */
export function listLineErrors(line: LineValues, currency: string): LineError[] {
  const { amount, discount } = readLineAmounts(line, currency);
  const errors: LineError[] = [];

  if (getLineTranslation(line).trim().length > MAX_LINE_TEXT_LENGTH) {
    errors.push({ field: 'translation', reason: 'tooLong' });
  }

  if (isBlankText(line.text)) {
    errors.push({ field: 'text', reason: 'empty' });
  } else if (line.text.trim().length > MAX_LINE_TEXT_LENGTH) {
    errors.push({ field: 'text', reason: 'tooLong' });
  }

  if (isBlankText(line.quantityText)) {
    errors.push({ field: 'quantity', reason: 'empty' });
  } else if (readQuantity(line) === null) {
    errors.push({ field: 'quantity', reason: 'outOfRange' });
  }

  if (isBlankText(line.priceText)) {
    errors.push({ field: line.priceBasis, reason: 'empty' });
  } else if (readAmount(line.priceText, currency) === null) {
    errors.push({ field: line.priceBasis, reason: 'invalidAmount' });
  } else if (Math.abs(amount) > MAX_AMOUNT) {
    errors.push({ field: line.priceBasis, reason: 'tooLarge' });
  }

  if (readOptionalAmount(line.discountText, currency) === null) {
    errors.push({ field: 'discount', reason: 'invalidAmount' });
  } else if (discount > Math.max(amount, 0)) {
    errors.push({ field: 'discount', reason: 'exceedsAmount' });
  }
  return errors;
}

export function toLineTranslations(line: LineValues, language: string): LineInput['translations'] {
  const translation = getLineTranslation(line).trim();
  if (translation) {
    return { [language]: translation };
  }
  // The server fills in a missing entry, so a translation that the user cleared is the text itself.
  return line.correctedTranslation === null ? {} : { [language]: line.text.trim() };
}
