import type { AnalyzedRow } from '../analyzeRows';
import { countLetters } from '../foldText';
import { isKeywordRow } from '../listItemRows';
import { getRowText } from '../row';
import { sumWeights } from '../sumWeights';
import { isDateOrTime } from '../tokenizeRow';
import type { Vocabulary } from '../vocabulary';
import type { RowName } from './findRowName';
import { hasGlossaryWord, isHeading, startsWithPhrase } from './nameWords';

export type NamedRow = AnalyzedRow & { name: RowName };

/** In line heights. */
const MAX_ROW_DISTANCE = 1.9;
export const INDENT_TOLERANCE = 0.35;
const SPELLED_DATE_PATTERN =
  /\b\d\d?(?:st|nd|rd|th|\.)?[ -]\p{L}{3,9}[.,]?[ -]20\d\d\b|\p{L}{3} \d\d?, ?20\d\d\b/u;

export function hasName(row: AnalyzedRow | undefined): row is NamedRow {
  return Boolean(row?.name);
}

/** True for a row with a date, a time, a masked card number or a web address. */
function hasMetadata(row: AnalyzedRow): boolean {
  const text = getRowText(row);
  return (
    row.tokens.some(isDateOrTime) ||
    SPELLED_DATE_PATTERN.test(text) ||
    /[x*]{4}|www\.|https?:/i.test(text)
  );
}

/** True for text without an amount that may belong to an item. */
export function isFreeText(row: AnalyzedRow | undefined): row is NamedRow {
  if (!hasName(row) || row.amount || hasMetadata(row)) {
    return false;
  }
  // Without a value, a word such as "guests" may end a name.
  const lacksValue = row.label?.role === 'metadata' && !/[\d:]/.test(getRowText(row));
  return lacksValue || !isKeywordRow(row);
}

export function areAdjacent(upper: AnalyzedRow, lower: AnalyzedRow): boolean {
  return (
    lower.y - upper.y < MAX_ROW_DISTANCE * Math.max(upper.height, 1) * (lower.index - upper.index)
  );
}

export function startsWithQuantity({ quantity, name }: AnalyzedRow): boolean {
  return name !== null && quantity?.tokenIndexes[0] === 0;
}

/** True if a count or an article number precedes the name, as on the first row of an item. */
export function startsItem(row: NamedRow): boolean {
  const [first] = row.tokens;
  const followsNumber =
    /^\d+$/.test(first!.text) && (first!.text.length > 3 || !row.name.text.startsWith(first!.text));
  return startsWithQuantity(row) || row.name.followsCode || followsNumber;
}

export function startsWithBullet({ tokens }: AnalyzedRow): boolean {
  return /^[-+*>#[•·~=»▶►└ㄴ→]/.test(tokens[0]!.text);
}

/** True for a field such as "Size: M", or a heading that ends in a colon. */
export function hasCaption(row: AnalyzedRow): boolean {
  return /\p{L}[ .]*:/u.test(getRowText(row));
}

export function isHeadingRow(row: NamedRow, vocabulary: Vocabulary): boolean {
  const isDecorated = /^[-=*>#<]{2}.*[-=*>#<]{2}$|^>>|:$/.test(getRowText(row));
  return isDecorated || (!startsItem(row) && isHeading(row.name.text, vocabulary));
}

/** Rates how much `row` reads like the name of a product. Unknown plain words score 1. */
export function scoreName(row: NamedRow, vocabulary: Vocabulary): number {
  const { name, label, cells } = row;
  const isKnown = hasGlossaryWord(name.text, vocabulary);
  return sumWeights([
    [true, 1],
    [isKnown, 0.8],
    [label !== null && label.role !== 'deposit', -3 * (label?.coverage ?? 0)],
    [label?.role === 'columnHeader', -0.7],
    [cells.filter(cell => countLetters(cell.text) > 1).length > 2, -1],
    [hasMetadata(row), -2],
    [hasCaption(row), -1.3],
    // "EAN 40123455"
    [/^\p{L}{2,4}\W{1,3}\d{6}/u.test(getRowText(row)) && !isKnown, -1.3],
    [isHeadingRow(row, vocabulary), -1.7],
    [startsWithPhrase(name.text, vocabulary.itemWords.modifier), -1.5],
    [startsWithBullet(row), -0.8],
    [!isKnown && !/\p{L}{4}|\p{Lo}/u.test(name.text), -0.8],
  ]);
}
