import { chooseQuantities } from './chooseQuantities';
import { extractName } from './extractName';
import { findAmount, findDamagedAmount, findSignStart } from './findAmount';
import { findQuantities, listFactors, type Factor, type QuantityMatch } from './findQuantity';
import { locateAmounts, type RowAmount, type TokenizedRow } from './locateAmounts';
import { parseAmount, type NumberFormat } from './parseNumber';
import { getOffsetX, getRowText, type LabelledRow } from './row';
import { tokenizeRow } from './tokenizeRow';
import type { Vocabulary } from './vocabulary';

export interface RowName {
  text: string;
  left: number;
  right: number;
}

export interface AnalyzedRow extends TokenizedRow {
  name: RowName | null;
  amount: RowAmount | null;
  /** Other readings of `amount`. */
  alternativeAmounts: number[];
  quantity: QuantityMatch | null;
  /** All its numbers, the amount included. */
  factors: Factor[];
  /** True for text between an item and its quantity row, which is the rest of the item's name. */
  precedesQuantityRow?: boolean;
}

const MIN_SIGNED_AMOUNT_COUNT = 2;

/**
 * Returns `amount` without its first digit if that may be the currency sign that other amounts of
 * the receipt have: "฿" and "$" are read as 8, 6 or 5, and "£" as 2.
 */
function listUnsignedAmounts(amount: RowAmount, format: NumberFormat): number[] {
  const value = /^[2568]\d/.test(amount.text) ? parseAmount(amount.text.slice(1), format) : null;
  return value ? [Math.sign(amount.value) * value] : [];
}

/** Finds the name, the quantity and the amount of each row, with amounts spelled as `format`. */
export function analyzeRows(
  labelledRows: LabelledRow[],
  format: NumberFormat,
  vocabulary: Vocabulary,
): AnalyzedRow[] {
  const rows = labelledRows.map(row => ({
    ...row,
    tokens: tokenizeRow(getRowText(row), format, vocabulary),
  }));
  const evidence = locateAmounts(rows, format).map((amount, index) => {
    const row = rows[index]!;
    const leadingTokens = amount
      ? row.tokens.slice(0, findSignStart(row.tokens, amount.tokenIndex))
      : row.tokens;
    const factors = listFactors(leadingTokens, format);
    const quantities = findQuantities(factors, amount?.value ?? null, format);
    return { row, amount, leadingTokens, factors, quantities };
  });
  const amounts = evidence.flatMap(({ amount }) => (amount?.isAligned ? amount : []));
  const printsSigns = amounts.filter(amount => amount.hasSign).length >= MIN_SIGNED_AMOUNT_COUNT;
  return chooseQuantities(evidence).map(({ quantity, excludedIndexes }, index) => {
    const { row, amount, leadingTokens } = evidence[index]!;
    const name = extractName(getRowText(row), leadingTokens, excludedIndexes);
    return {
      ...row,
      name: name && {
        text: name.text,
        left: getOffsetX(row, name.start),
        right: getOffsetX(row, name.end),
      },
      amount,
      alternativeAmounts: [
        ...(row.alternativeTexts ?? []).flatMap(text => {
          const tokens = tokenizeRow(text, format, vocabulary);
          const match = amount?.isDamaged ? findDamagedAmount(tokens, format) : null;
          return (match ?? findAmount(tokens, format))?.value ?? [];
        }),
        ...(printsSigns && amount && !amount.hasSign ? listUnsignedAmounts(amount, format) : []),
      ],
      quantity,
      factors: listFactors(row.tokens, format),
    };
  });
}
