import { computeMedian } from '../statistics';
import type { AnalyzedRow, RowName } from './analyzeRows';
import { countLetters } from './foldText';
import { getRowText } from './row';
import { isDateOrTime, isNameWord } from './tokenizeRow';

type NamedRow = AnalyzedRow & { name: RowName };

/** In line heights. */
const MAX_ROW_DISTANCE = 1.9;
const INDENT_TOLERANCE = 0.35;
const MAX_NAME_ROW_COUNT = 3;
const MIN_NOTE_COUNT = 3;
const UNFINISHED_NAME_PATTERN =
  /(?:[-,&+/]|\s(?:m\.|w\/|with|mit|and|und|de|con|com|al|et|au))$|\([^)]*$/i;

export function hasName(row: AnalyzedRow | undefined): row is NamedRow {
  return Boolean(row?.name);
}

function isKeywordRow({ label }: AnalyzedRow): boolean {
  return label !== null && label.coverage >= 0.5;
}

export function isFreeText(row: AnalyzedRow | undefined): row is NamedRow {
  const hasDateOrTime = row?.tokens.some(isDateOrTime);
  return (
    hasName(row) &&
    !row.amount &&
    !isKeywordRow(row) &&
    !hasDateOrTime &&
    !/[x*]{4}/i.test(getRowText(row))
  );
}

function areAdjacent(upper: AnalyzedRow, lower: AnalyzedRow): boolean {
  return (
    lower.y - upper.y < MAX_ROW_DISTANCE * Math.max(upper.height, 1) * (lower.index - upper.index)
  );
}

function startsWithQuantity({ quantity, name }: AnalyzedRow): boolean {
  return name !== null && quantity?.tokenIndexes[0] === 0;
}

function startsWithBarcode({ tokens }: AnalyzedRow): boolean {
  return tokens.slice(0, tokens.findIndex(isNameWord)).some(({ text }) => /^\d{7,}$/.test(text));
}

/** True if `lower` continues the name of `upper`, whose column ends at `columnRight`. */
function isWrapped(upper: NamedRow, lower: NamedRow, columnRight: number): boolean {
  if (
    !areAdjacent(upper, lower) ||
    startsWithQuantity(lower) ||
    /^[-+*>#•]/.test(lower.tokens[0]!.text) ||
    lower.tokens.at(-1)!.text === ':'
  ) {
    return false;
  }
  if (lower.precedesQuantityRow || UNFINISHED_NAME_PATTERN.test(upper.name.text)) {
    return true;
  }
  const { text, left, right } = lower.name;
  const firstWordLength = /^\p{Lo}/u.test(text) ? 1 : text.split(' ')[0]!.length;
  const firstWordWidth = ((right - left) * (firstWordLength + 1)) / text.length;
  const isIndented = left > upper.name.left + INDENT_TOLERANCE;
  // Headings such as "DRINKS" stand to the left of the items.
  const isOutdented = left < upper.cells[0]!.left - 2 * INDENT_TOLERANCE;
  const fillsColumn = upper.name.right + firstWordWidth > columnRight;
  return !isIndented && !isOutdented && fillsColumn;
}

/** Estimates where the till wraps names: after the longest name, and near the first figures. */
export function findNameColumnRight(rows: AnalyzedRow[]): number {
  const itemRows = rows.filter(hasName).filter(row => row.amount?.isAligned && !row.label);
  const figureLefts = itemRows.map(
    ({ cells, name, amount }) => cells.find(cell => cell.left > name.right)?.left ?? amount!.left,
  );
  return Math.max(...itemRows.map(row => row.name.right), 0.85 * computeMedian(figureLefts));
}

/** True if `row` follows another row that is as long: prose, not the start of a name. */
function isParagraphEnd(previous: AnalyzedRow | undefined, row: NamedRow): boolean {
  return (
    isFreeText(previous) && areAdjacent(previous, row) && previous.name.right > 0.9 * row.name.right
  );
}

/** True if `upper`, which follows `previous`, holds the start of the name that `lower` ends. */
function startsName(
  upper: NamedRow,
  lower: NamedRow,
  previous: AnalyzedRow | undefined,
  columnRight: number,
): boolean {
  if (startsWithQuantity(lower)) {
    return false;
  }
  const isLowerIndented = lower.cells[0]!.left > upper.cells[0]!.left + INDENT_TOLERANCE;
  const startsItem = startsWithQuantity(upper) || startsWithBarcode(upper);
  if (startsItem && areAdjacent(upper, lower) && isLowerIndented) {
    return true;
  }
  const isFlush = Math.abs(upper.name.left - lower.name.left) < 2 * INDENT_TOLERANCE;
  const isHeaderText =
    upper.label !== null ||
    upper.cells.length > 1 ||
    /[:#]|\d{3}/.test(upper.name.text) ||
    isParagraphEnd(previous, upper);
  // A Latin row above an ideographic name is the translation of the item before.
  const isOtherScript = /\p{Lo}/u.test(lower.name.text) && !/\p{Lo}/u.test(upper.name.text);
  return isFlush && !isHeaderText && !isOtherScript && isWrapped(upper, lower, columnRight);
}

/** True if the name of `row` is only a label, a tax class or a misread unit among figures. */
export function hasStrayName(row: AnalyzedRow, previous: AnalyzedRow | undefined): boolean {
  if (!row.name || !isFreeText(previous)) {
    return false;
  }
  const isFieldLabel = row.label?.role === 'columnHeader' && row.tokens[1]?.text === ':';
  if (isFieldLabel || (row.label?.role === 'tax' && startsWithBarcode(previous))) {
    return true;
  }
  if (row.quantity?.source !== 'product') {
    return false;
  }
  const nameIndex = row.tokens.findIndex(isNameWord);
  const followsFactors = row.quantity.tokenIndexes.every(tokenIndex => tokenIndex < nameIndex);
  const isShort = countLetters(row.name.text) <= (followsFactors ? 4 : 3);
  const isBelowName =
    previous.cells.length < 3 &&
    areAdjacent(previous, row) &&
    row.name.left > previous.cells[0]!.left + INDENT_TOLERANCE;
  const mayBeOwnItem = !followsFactors && startsWithQuantity(row) && !startsWithBarcode(previous);
  return isShort && isBelowName && !mayBeOwnItem;
}

/** Returns the rows above the amount row at `index` that hold its name or the start of it. */
export function collectRowsAbove(
  rows: AnalyzedRow[],
  index: number,
  firstFreeIndex: number,
  columnRight: number,
): AnalyzedRow[] {
  const amountRow = rows[index]!;
  const freeRows = rows.slice(firstFreeIndex, index).filter(row => row.name || row.quantity);
  const nearest = freeRows.at(-1);
  if (!nearest || !areAdjacent(nearest, amountRow)) {
    return [];
  }
  const needsName = !amountRow.name;
  if (needsName && isKeywordRow(nearest)) {
    return nearest.label?.role === 'columnHeader' ? [] : [nearest];
  }
  if (isKeywordRow(amountRow) && !needsName) {
    return [];
  }
  const collected = needsName ? freeRows.splice(Math.max(freeRows.findLastIndex(hasName), 0)) : [];
  while (collected.length < MAX_NAME_ROW_COUNT) {
    const upper = freeRows.pop();
    const lower = collected[0] ?? amountRow;
    if (
      !isFreeText(upper) ||
      !hasName(lower) ||
      !startsName(upper, lower, freeRows.at(-1), columnRight)
    ) {
      break;
    }
    collected.unshift(upper);
  }
  return collected;
}

/** True if the text of `row` stands below several different items, such as a course or a waiter. */
function isRepeatedNote(rows: AnalyzedRow[], row: NamedRow): boolean {
  const namesAbove = rows.flatMap((other, index) =>
    other.name?.text === row.name.text ? (rows[index - 1]?.name?.text ?? []) : [],
  );
  return new Set(namesAbove).size >= MIN_NOTE_COUNT && !/\d/.test(row.name.text);
}

/** Returns the rows below the amount row at `index` that hold the rest of its name. */
export function collectRowsBelow(
  rows: AnalyzedRow[],
  index: number,
  columnRight: number,
): AnalyzedRow[] {
  const collected: AnalyzedRow[] = [];
  for (let lowerIndex = index + 1; collected.length < MAX_NAME_ROW_COUNT - 1; lowerIndex++) {
    const [upper, lower, next] = [rows[lowerIndex - 1], rows[lowerIndex], rows[lowerIndex + 1]];
    if (
      !hasName(upper) ||
      isKeywordRow(upper) ||
      !isFreeText(lower) ||
      isRepeatedNote(rows, lower) ||
      !isWrapped(upper, lower, columnRight)
    ) {
      break;
    }
    const namesNextRow = next?.amount && !next.name && areAdjacent(lower, next);
    const startsNextName =
      hasName(next) &&
      next.amount &&
      !isKeywordRow(next) &&
      lower.name.right > upper.name.right + 1 &&
      isWrapped(lower, next, columnRight);
    if (namesNextRow || startsNextName) {
      break;
    }
    collected.push(lower);
  }
  return collected;
}
