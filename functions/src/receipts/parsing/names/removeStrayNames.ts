import { computeShare } from '../../statistics';
import type { AnalyzedRow } from '../analyzeRows';
import { computeSimilarity, countLetters } from '../foldText';
import { isKeywordRow, listItemRows } from '../listItemRows';
import { sumWeights } from '../sumWeights';
import type { Vocabulary } from '../vocabulary';
import {
  areAdjacent,
  hasName,
  INDENT_TOLERANCE,
  isFreeText,
  scoreName,
  startsWithQuantity,
  type NamedRow,
} from './nameRows';
import { hasGlossaryWord } from './nameWords';

const MAX_UNIT_LENGTH = 4;
const MAX_CAPTION_LENGTH = 7;

/** An ideograph or a syllable says about as much as two letters. */
function measureLength(text: string): number {
  return countLetters(text) + (text.match(/[\p{sc=Han}\p{sc=Hangul}]/gu)?.length ?? 0);
}

/** True for "Quantity: 2", and for a tax class below the name's article number. */
function isFieldCaption({ label, tokens }: NamedRow, previous: NamedRow): boolean {
  return (
    (label?.role === 'columnHeader' && tokens[1]?.text === ':') ||
    (label?.role === 'tax' && previous.name.followsCode)
  );
}

function isInColumn({ name }: AnalyzedRow, left: number): boolean {
  return name !== null && Math.abs(name.left - left) < 2 * INDENT_TOLERANCE;
}

/**
 * Removes the name of each priced row whose words are only a unit, a class or a caption among the
 * figures, while the item's name stands on the row above or below.
 */
export function removeStrayNames(rows: AnalyzedRow[], vocabulary: Vocabulary): AnalyzedRow[] {
  const itemRows = listItemRows(rows);
  const isName = (row: AnalyzedRow | undefined): row is NamedRow =>
    isFreeText(row) && scoreName(row, vocabulary) > 0.5;

  function hasStrayName(row: NamedRow, previous?: AnalyzedRow, next?: AnalyzedRow): boolean {
    if (isFreeText(previous) && isFieldCaption(row, previous)) {
      return true;
    }
    const nameAbove = isName(previous) && areAdjacent(previous, row) ? previous : undefined;
    const nameBelow = isName(next) && areAdjacent(row, next) ? next : undefined;
    const otherName = nameAbove ?? nameBelow;
    if (!otherName || !row.amount || row.factors.length < 2 || isKeywordRow(row)) {
      return false;
    }
    const { text, left } = row.name;
    const otherItemRows = itemRows.filter(other => other !== row);
    const hasSameText = ({ name }: AnalyzedRow) => computeSimilarity(name?.text ?? '', text) > 0.6;
    const isRepeated =
      computeShare(otherItemRows, hasSameText) > 0.5 &&
      otherItemRows.some(other => hasSameText(other) && other.amount?.value !== row.amount?.value);
    const hasNoRealName = ({ name }: AnalyzedRow) =>
      !name || (measureLength(name.text) < 4 && !hasGlossaryWord(name.text, vocabulary));
    const isShort = measureLength(text) <= MAX_UNIT_LENGTH;
    return (
      sumWeights([
        [true, -3],
        [isShort, 2],
        [measureLength(text) > MAX_CAPTION_LENGTH, -1.5],
        [hasGlossaryWord(text, vocabulary), isShort ? -0.8 : -2],
        [row.quantity?.source === 'product' || row.quantity?.source === 'marked', 1],
        [isRepeated, 2],
        [computeShare(otherItemRows, hasNoRealName) > 0.5, 1.5],
        [otherItemRows.some(other => !hasNoRealName(other) && isInColumn(other, left)), -1.5],
        [nameAbove !== undefined && left > nameAbove.cells[0]!.left + INDENT_TOLERANCE, 0.7],
        [nameAbove === undefined, -1],
        [otherName.name.followsCode, 1],
        // The row may hold the end of a wrapped name.
        [nameAbove !== undefined && startsWithQuantity(nameAbove) && !row.quantity, -2],
      ]) > 0
    );
  }

  return rows.map((row, index) =>
    hasName(row) && hasStrayName(row, rows[index - 1], rows[index + 1])
      ? { ...row, name: null }
      : row,
  );
}
