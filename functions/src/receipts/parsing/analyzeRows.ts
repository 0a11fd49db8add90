import { computeQuantile } from '../statistics';
import type { Label } from './classifyLabel';
import { extractName } from './extractName';
import { findAmount, findSignStart, type AmountMatch } from './findAmount';
import { findQuantities, listFactors, type Factor, type QuantityMatch } from './findQuantity';
import type { NumberFormat } from './parseNumber';
import { getOffsetX, getRowText, type Row } from './row';
import { tokenizeRow, type Token } from './tokenizeRow';
import type { Vocabulary } from './vocabulary';

/** A row with what does not depend on the number format. */
export interface LabelledRow extends Row {
  index: number;
  label: Label | null;
}

export interface RowName {
  text: string;
  left: number;
  right: number;
}

export interface RowAmount extends AmountMatch {
  text: string;
  /** True if it ends where most amounts end. */
  isAligned: boolean;
  /** True if a column gap or a currency sign sets it apart from the text before it. */
  isSeparate: boolean;
  left: number;
}

export interface AnalyzedRow extends LabelledRow {
  tokens: Token[];
  name: RowName | null;
  amount: RowAmount | null;
  /** Other readings of `amount`. */
  alternativeAmounts: number[];
  quantity: QuantityMatch | null;
  /** All its numbers, the amount included. */
  factors: Factor[];
}

/** A share of the distance from the left edge of the text to the right edge of the amounts. */
const COLUMN_TOLERANCE = 0.2;
const MAX_USUAL_COUNT = 12;

function locateAmounts(rows: LabelledRow[], tokensByRow: Token[][], format: NumberFormat) {
  const located = rows.map((row, rowIndex) => {
    const tokens = tokensByRow[rowIndex]!;
    const match = findAmount(tokens, format);
    if (!match) {
      return null;
    }
    const signedTokens = tokens.slice(
      findSignStart(tokens, match.tokenIndex),
      match.tokenIndex + 1,
    );
    const { text, end } = tokens[match.tokenIndex]!;
    return {
      ...match,
      text,
      isSeparate: signedTokens.some(({ gap, kind }) => gap === 'cell' || kind === 'currency'),
      left: getOffsetX(row, signedTokens[0]!.start),
      right: getOffsetX(row, end),
    };
  });
  const amounts = located.filter(amount => amount !== null);
  const separateAmounts = amounts.filter(amount => amount.isSeparate);
  const columnAmounts = separateAmounts.length > 1 ? separateAmounts : amounts;
  const columnRight = computeQuantile(
    columnAmounts.map(amount => amount.right),
    0.65,
  );
  return located.map((amount, rowIndex): RowAmount | null => {
    const isAligned = amount !== null && amount.right > columnRight * (1 - COLUMN_TOLERANCE);
    // A number that ends a name far from the amount column is a size: "Water 0,75".
    const isAmount = amount !== null && (isAligned || amount.isSeparate || rows[rowIndex]!.label);
    return isAmount ? { ...amount, isAligned } : null;
  });
}

/** Returns the positions at which most item rows have a small integer: a quantity column. */
function findQuantityColumns(rows: { quantities: QuantityMatch[]; factors: Factor[] }[]) {
  return (['leading', 'trailing'] as const).filter(position => {
    const counts = rows.flatMap(({ quantities, factors }) => {
      const match = quantities.find(({ tokenIndexes }) =>
        factors.some(
          factor => factor.tokenIndex === tokenIndexes[0] && factor.position === position,
        ),
      );
      return match ? [match.count] : [];
    });
    const isLineNumbering =
      counts.length >= 3 &&
      counts.every((count, index) => count === index + 1) &&
      (counts.length > 3 || rows.some(row => row.quantities.length > 1));
    const usualCounts = counts.filter(count => count <= MAX_USUAL_COUNT);
    return (
      !isLineNumbering &&
      usualCounts.length >= 0.4 * rows.length &&
      usualCounts.length > counts.length / 2
    );
  });
}

function chooseQuantity(
  quantities: QuantityMatch[],
  tokens: Token[],
  amount: RowAmount | null,
  quantityColumns: QuantityMatch['source'][],
): QuantityMatch | null {
  const dividesAmount = (count: number) => amount !== null && (amount.value / 10) % count === 0;
  const isInColumn = ({ source, count }: QuantityMatch) =>
    quantityColumns.includes(source) && (count <= MAX_USUAL_COUNT || dividesAmount(count));
  const hasTimesMark = ({ tokenIndexes: [index = 0] }: QuantityMatch) =>
    tokens[index - 1]?.kind === 'times' || tokens[index + 1]?.kind === 'times';
  // Some tills print a count only when it is more than one.
  const isLoneCount = ({ source, count, tokenIndexes: [index = 0] }: QuantityMatch) =>
    count < 10 && dividesAmount(count) && (source === 'leading' || tokens[index]!.gap === 'cell');
  return (
    quantities.find(match => match.source === 'product' || hasTimesMark(match)) ??
    quantities.find(isInColumn) ??
    quantities.find(match => match.source === 'marked' || isLoneCount(match)) ??
    null
  );
}

/** Finds the name, the quantity and the amount of each row, with amounts spelled as `format`. */
export function analyzeRows(
  rows: LabelledRow[],
  format: NumberFormat,
  vocabulary: Vocabulary,
): AnalyzedRow[] {
  const tokensByRow = rows.map(row => tokenizeRow(getRowText(row), format, vocabulary));
  const amounts = locateAmounts(rows, tokensByRow, format);
  const drafts = rows.map((row, index) => {
    const tokens = tokensByRow[index]!;
    const amount = amounts[index] ?? null;
    const leadingTokens = amount
      ? tokens.slice(0, findSignStart(tokens, amount.tokenIndex))
      : tokens;
    const factors = listFactors(leadingTokens, format);
    const quantities = findQuantities(factors, amount?.value ?? null, format);
    return { row, tokens, amount, leadingTokens, factors, quantities };
  });
  const firstSumIndex = drafts.findIndex(
    ({ row, amount }) => amount && /total/.test(row.label?.role ?? ''),
  );
  const quantityColumns = findQuantityColumns(
    drafts
      .slice(0, firstSumIndex > 0 ? firstSumIndex : undefined)
      .filter(({ row, amount }) => amount?.isAligned && (row.label?.coverage ?? 0) < 0.5),
  );
  return drafts.map(({ row, tokens, amount, leadingTokens, quantities }) => {
    const quantity = chooseQuantity(quantities, leadingTokens, amount, quantityColumns);
    const name = extractName(getRowText(row), leadingTokens, quantity?.tokenIndexes ?? []);
    return {
      ...row,
      tokens,
      name: name && {
        text: name.text,
        left: getOffsetX(row, name.start),
        right: getOffsetX(row, name.end),
      },
      amount,
      alternativeAmounts: (row.alternativeTexts ?? []).flatMap(
        text => findAmount(tokenizeRow(text, format, vocabulary), format)?.value ?? [],
      ),
      quantity,
      factors: listFactors(tokens, format),
    };
  });
}
