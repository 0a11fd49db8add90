import { computeQuantile } from '../statistics';
import {
  findAmount,
  findDamagedAmount,
  findImpliedAmount,
  findSignStart,
  type AmountMatch,
} from './findAmount';
import { AMOUNT_SCALE, type NumberFormat } from './parseNumber';
import { getOffsetX, type LabelledRow } from './row';
import { isNameWord, type Token } from './tokenizeRow';

export interface TokenizedRow extends LabelledRow {
  tokens: Token[];
}

export interface RowAmount extends AmountMatch {
  text: string;
  left: number;
  /** True if it ends where most amounts end. */
  isAligned: boolean;
  /** True if a column gap or a currency sign sets it apart from the text before it. */
  isSeparate: boolean;
  /** True if a currency sign, or a letter that may be a misread one, precedes it. */
  hasSign: boolean;
  /** True if it is an amount only by its position, not by its spelling. */
  isDamaged: boolean;
}

/** Shares of the distance from the left edge of the text to the right edge of the amounts. */
const COLUMN_TOLERANCE = 0.2;
const STRICT_COLUMN_TOLERANCE = 0.08;

function positionAmount(row: TokenizedRow, match: AmountMatch | null) {
  if (!match) {
    return null;
  }
  const { tokens } = row;
  const signedTokens = tokens.slice(findSignStart(tokens, match.tokenIndex), match.tokenIndex + 1);
  const { text, end } = tokens[match.tokenIndex]!;
  return {
    ...match,
    text,
    isSeparate: signedTokens.some(({ gap, kind }) => gap === 'cell' || kind === 'currency'),
    hasSign: signedTokens.some(({ kind }) => kind === 'currency' || kind === 'word'),
    left: getOffsetX(row, signedTokens[0]!.start),
    right: getOffsetX(row, end),
  };
}

function isFigureRow(row: TokenizedRow | undefined): boolean {
  return (
    row !== undefined &&
    !row.tokens.some(isNameWord) &&
    row.tokens.filter(({ kind }) => kind === 'number').length >= 2
  );
}

/** Returns the amount of each row, judged by its spelling and by the column of the other amounts. */
export function locateAmounts(rows: TokenizedRow[], format: NumberFormat): (RowAmount | null)[] {
  const lastAmounts = rows.map(row => positionAmount(row, findAmount(row.tokens, format)));
  const amounts = lastAmounts.filter(amount => amount !== null);
  const separateAmounts = amounts.filter(amount => amount.isSeparate);
  const rights = (separateAmounts.length > 1 ? separateAmounts : amounts).map(({ right }) => right);
  const columnRight = computeQuantile(rights, 0.65);
  const hasLargeAmounts =
    computeQuantile(
      amounts.map(amount => amount.value),
      0.7,
    ) >=
    500 * AMOUNT_SCALE;
  const isInColumn = (right: number) => Math.abs(right / columnRight - 1) < STRICT_COLUMN_TOLERANCE;

  return rows.map((row, index) => {
    // Text to the right of the amount column lies beside the receipt.
    const ownTokens = row.tokens.filter(
      ({ start }) => getOffsetX(row, start) < columnRight * (1 + STRICT_COLUMN_TOLERANCE),
    );
    const columnAmount = positionAmount(row, findAmount(ownTokens, format));
    const amount =
      lastAmounts[index] ??
      (columnAmount?.isSeparate && isInColumn(columnAmount.right) ? columnAmount : null);
    const impliedAmount = positionAmount(row, findImpliedAmount(row.tokens, format));
    if (impliedAmount && (amount?.tokenIndex ?? 0) < impliedAmount.tokenIndex) {
      return { ...impliedAmount, isAligned: true, isSeparate: true, isDamaged: true };
    }
    const damagedAmount = positionAmount(row, findDamagedAmount(row.tokens, format));
    const isPricedBelow =
      isFigureRow(rows[index + 1]) && isInColumn(lastAmounts[index + 1]?.right ?? 0);
    if (
      !isPricedBelow &&
      damagedAmount &&
      (isInColumn(damagedAmount.right) ||
        isInColumn(getOffsetX(row, row.tokens[damagedAmount.tokenIndex + 1]?.end ?? 0))) &&
      !(amount && isInColumn(amount.right))
    ) {
      return { ...damagedAmount, isAligned: true, isDamaged: true };
    }
    const isAligned = amount !== null && amount.right > columnRight * (1 - COLUMN_TOLERANCE);
    // A number that ends a name far from the amount column is a size: "Water 0,75".
    const isAmount = amount !== null && (isAligned || amount.isSeparate || row.label);
    const isAmongAmounts =
      amount?.isSeparate &&
      [index - 1, index, index + 1].every(other => isInColumn(lastAmounts[other]?.right ?? 0));
    const isDigit = amount?.text.length === 1 && amount.value > 0;
    const isCount =
      hasLargeAmounts && !row.label && isDigit && !isAmongAmounts && !(amount.hasSign && isAligned);
    const endsName =
      isPricedBelow && !row.label && !(isAligned && (amount.isSeparate || /\D/.test(amount.text)));
    return isAmount && !isCount && !endsName ? { ...amount, isAligned, isDamaged: false } : null;
  });
}
