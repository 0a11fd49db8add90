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
import { hasTaxFlagAfter, isNameWord, type Token } from './tokenizeRow';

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
    isSeparate:
      signedTokens.some(({ gap, kind }) => gap === 'cell' || kind === 'currency') ||
      tokens[match.tokenIndex - 1]?.text === '=',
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

type PositionedAmount = ReturnType<typeof positionAmount>;

/** Returns where most amounts end. */
function findColumnRight(lastAmounts: PositionedAmount[]): number {
  const amounts = lastAmounts.filter(amount => amount !== null);
  const separateAmounts = amounts.filter(amount => amount.isSeparate);
  const rights = (separateAmounts.length > 1 ? separateAmounts : amounts).map(({ right }) => right);
  return computeQuantile(rights, 0.65);
}

/** Returns where the items' amounts end, which tax rates may push to the left of the sums. */
function findItemColumnRight(rows: TokenizedRow[], lastAmounts: PositionedAmount[]): number {
  const sumIndex = rows.findIndex(
    ({ label }, index) => lastAmounts[index] && /total/.test(label?.role ?? ''),
  );
  const rights = lastAmounts.flatMap((amount, index) =>
    index < sumIndex && !rows[index]!.label && amount?.isSeparate && /\D/.test(amount.text)
      ? amount.right
      : [],
  );
  return rights.length > 1 ? computeQuantile(rights, 0.8) : Infinity;
}

/** True for a row that ends in "x 2". */
function endsInCount(
  { tokens }: TokenizedRow,
  { text, tokenIndex }: NonNullable<PositionedAmount>,
): boolean {
  return /^\d\d?$/.test(text) && tokens[tokenIndex - 1]?.kind === 'times';
}

/** Returns the amount of each row, judged by its spelling and by the column of the other amounts. */
export function locateAmounts(rows: TokenizedRow[], format: NumberFormat): (RowAmount | null)[] {
  const lastAmounts = rows.map(row => positionAmount(row, findAmount(row.tokens, format)));
  const columnRight = findColumnRight(lastAmounts);
  const minAlignedRight =
    Math.min(columnRight, findItemColumnRight(rows, lastAmounts)) * (1 - COLUMN_TOLERANCE);
  const values = lastAmounts.flatMap(amount => amount?.value ?? []);
  const hasLargeAmounts = computeQuantile(values, 0.7) >= 500 * AMOUNT_SCALE;
  const isInColumn = (right = 0) => Math.abs(right / columnRight - 1) < STRICT_COLUMN_TOLERANCE;

  /** Text to the right of the amount column lies beside the receipt. */
  function findAmountInColumn(row: TokenizedRow): PositionedAmount {
    const ownTokens = row.tokens.filter(
      ({ start }) => getOffsetX(row, start) < columnRight * (1 + STRICT_COLUMN_TOLERANCE),
    );
    const amount = positionAmount(row, findAmount(ownTokens, format));
    return amount?.isSeparate && isInColumn(amount.right) ? amount : null;
  }

  function findDamagedAmountInColumn(row: TokenizedRow): PositionedAmount {
    const amount = positionAmount(row, findDamagedAmount(row.tokens, format));
    const fraction = amount && row.tokens[amount.tokenIndex + 1];
    return isInColumn(amount?.right) || isInColumn(getOffsetX(row, fraction?.end ?? 0))
      ? amount
      : null;
  }

  /** Among large amounts, one digit is a count unless its sign or its neighbors show a price. */
  function isLoneCount(amount: NonNullable<PositionedAmount>, index: number): boolean {
    const isAmongAmounts =
      amount.isSeparate &&
      [index - 1, index, index + 1].every(other => isInColumn(lastAmounts[other]?.right));
    const hasTaxFlag = hasTaxFlagAfter(rows[index]!.tokens, amount.tokenIndex);
    const isPrice =
      isAmongAmounts || ((amount.hasSign || hasTaxFlag) && amount.right > minAlignedRight);
    return hasLargeAmounts && amount.text.length === 1 && amount.value > 0 && !isPrice;
  }

  return rows.map((row, index) => {
    const amount = lastAmounts[index] ?? findAmountInColumn(row);
    const impliedAmount = positionAmount(row, findImpliedAmount(row.tokens, format));
    if (impliedAmount && (amount?.tokenIndex ?? 0) < impliedAmount.tokenIndex) {
      return { ...impliedAmount, isAligned: true, isSeparate: true, isDamaged: true };
    }
    const nextRight = lastAmounts[index + 1]?.right ?? 0;
    const precedesBareAmount =
      nextRight > minAlignedRight && !rows[index + 1]!.tokens.some(isNameWord);
    if (precedesBareAmount && !row.label && (!amount || endsInCount(row, amount))) {
      return null;
    }
    const isPricedBelow = isFigureRow(rows[index + 1]) && isInColumn(nextRight);
    const damagedAmount = findDamagedAmountInColumn(row);
    if (damagedAmount && !isPricedBelow && !isInColumn(amount?.right)) {
      return { ...damagedAmount, isAligned: true, isDamaged: true };
    }
    if (!amount) {
      return null;
    }
    const isAligned = amount.right > minAlignedRight;
    // A number that ends a name far from the amount column is a size: "Water 0,75".
    const endsName = isPricedBelow
      ? !isAligned || (!amount.isSeparate && /^\d+$/.test(amount.text))
      : !isAligned && !amount.isSeparate;
    const isAmount = row.label !== null || !(endsName || isLoneCount(amount, index));
    return isAmount ? { ...amount, isAligned, isDamaged: false } : null;
  });
}
