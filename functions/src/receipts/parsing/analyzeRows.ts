import { chooseQuantities } from './chooseQuantities';
import { findAmount, findDamagedAmount, findSignStart } from './findAmount';
import { findQuantities, type QuantityMatch } from './findQuantity';
import { keepNamedPrices } from './keepNamedPrices';
import { listFactors, type Factor } from './listFactors';
import { locateAmounts, type RowAmount, type TokenizedRow } from './locateAmounts';
import { createFlagFinder } from './names/createFlagFinder';
import { findRowName, type RowName } from './names/findRowName';
import { parseAmount, type NumberFormat } from './parseNumber';
import { getRowText, type LabelledRow } from './row';
import { findPercent, tokenizeRow } from './tokenizeRow';
import type { Vocabulary } from './vocabulary';

export interface AnalyzedRow extends TokenizedRow {
  name: RowName | null;
  amount: RowAmount | null;
  /** Other readings of `amount`. */
  alternativeAmounts: number[];
  quantity: QuantityMatch | null;
  /** All its numbers, the amount included. */
  factors: Factor[];
  /** For text between an item's amount and its quantity row: the `index` of the amount's row. */
  itemRowIndex?: number;
}

const MIN_SIGNED_AMOUNT_COUNT = 2;
/** "฿" and "$" are read as 8, 6 or 5, and "£" as 2. */
const MISREAD_SIGN_PATTERN = /^[2568]\d/;

function countSigns(amounts: RowAmount[]): number {
  return amounts.filter(amount => amount.hasSign).length;
}

/** Many tills print the currency sign beside their sums and payments, but not beside items. */
function areMostlyUnsigned(amounts: RowAmount[]): boolean {
  const unsignedAmounts = amounts.filter(
    ({ hasSign, text }) => !hasSign && !MISREAD_SIGN_PATTERN.test(text),
  );
  return unsignedAmounts.length > countSigns(amounts);
}

/** Returns `amount` without its first digit if that may be a misread currency sign. */
function listUnsignedAmounts(amount: RowAmount, format: NumberFormat): number[] {
  const value = MISREAD_SIGN_PATTERN.test(amount.text)
    ? parseAmount(amount.text.slice(1), format)
    : null;
  return value ? [Math.sign(amount.value) * value] : [];
}

/** Returns "$1795" as 17.95 on a receipt whose amounts have decimals. */
function listAmountsWithSeparator(
  { text, value, isDamaged }: RowAmount,
  format: NumberFormat,
): number[] {
  return format.decimalCount === 2 && !isDamaged && /^\d{3,5}$/.test(text) ? [value / 100] : [];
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
    const quantities = findQuantities(
      factors,
      amount?.value ?? null,
      findPercent(leadingTokens),
      format,
    );
    return { row, amount, leadingTokens, factors, quantities };
  });
  const listAlignedAmounts = (rowEvidence: typeof evidence) =>
    rowEvidence.flatMap(({ amount }) => (amount?.isAligned ? amount : []));
  const printsSigns = countSigns(listAlignedAmounts(evidence)) >= MIN_SIGNED_AMOUNT_COUNT;
  const itemAmounts = listAlignedAmounts(evidence.filter(({ row }) => row.label === null));
  const printsItemSigns = printsSigns && !areMostlyUnsigned(itemAmounts);
  const findFlagIndexes = createFlagFinder(evidence.map(({ row, amount }) => ({ ...row, amount })));
  return chooseQuantities(keepNamedPrices(evidence), vocabulary).map(
    ({ quantity, excludedIndexes }, index) => {
      const { row, amount, leadingTokens } = evidence[index]!;
      const flagIndexes = amount ? findFlagIndexes(leadingTokens) : [];
      const expectsSign = row.label ? printsSigns : printsItemSigns;
      return {
        ...row,
        name: findRowName(row, leadingTokens, [...excludedIndexes, ...flagIndexes], vocabulary),
        amount,
        alternativeAmounts: [
          ...(row.alternativeTexts ?? []).flatMap(text => {
            const tokens = tokenizeRow(text, format, vocabulary);
            const match = amount?.isDamaged ? findDamagedAmount(tokens, format) : null;
            return (match ?? findAmount(tokens, format))?.value ?? [];
          }),
          ...(amount ? listAmountsWithSeparator(amount, format) : []),
          ...(expectsSign && amount && !amount.hasSign ? listUnsignedAmounts(amount, format) : []),
        ],
        quantity,
        factors: listFactors(row.tokens, format),
      };
    },
  );
}
