import { computeShare } from '../../statistics';
import { computeSimilarity } from '../foldText';
import { isKeywordRow } from '../listItemRows';
import { getRowText } from '../row';
import { sumWeights, type Signal } from '../sumWeights';
import type { Vocabulary } from '../vocabulary';
import {
  hasRoomForWord,
  isIndentedName,
  measureIndent,
  measureJoinedRight,
  type NameColumn,
} from './nameColumn';
import {
  hasCaption,
  INDENT_TOLERANCE,
  isHeadingRow,
  startsItem,
  startsWithBullet,
  type NamedRow,
} from './nameRows';
import {
  endsWithPhrase,
  hasGlossaryWord,
  splitsTerm,
  splitsWord,
  startsWithPhrase,
} from './nameWords';

/** Two consecutive rows that may hold one wrapped name. */
export interface RowPair {
  upper: NamedRow;
  lower: NamedRow;
  /** True if the name shares a row with its figures, which leave it less room. */
  isBesideFigures: boolean;
  column: NameColumn;
  vocabulary: Vocabulary;
}

// The weights are log odds: a score above 0 means that one name is more likely than two texts.

function getLetterStyle(text: string): 'ideographic' | 'mixedCase' | 'upperCase' {
  if (/\p{Lo}/u.test(text)) {
    return 'ideographic';
  }
  return /\p{Ll}{3}|\p{Lu}\p{Ll}|^\p{Ll}+$/u.test(text) ? 'mixedCase' : 'upperCase';
}

function listWordSignals({ upper, lower, vocabulary }: RowPair): Signal[] {
  const [upperText, lowerText] = [upper.name.text, lower.name.text];
  const { connector, modifier } = vocabulary.itemWords;
  // A capital letter alone is more often a tax class or a size.
  const endsWithConnector =
    !/ \p{Lu}$|\d\W*$/u.test(upperText) && endsWithPhrase(upperText, connector);
  const hasOpenBracket = /\([^)]*$/.test(upperText) && /^[^(]*\)/.test(lowerText);
  return [
    [endsWithConnector || upper.name.endsWithJoiner, 4],
    [hasOpenBracket, 7],
    [splitsWord(upperText, lowerText, vocabulary), 1.5],
    [splitsTerm(upperText, lowerText, vocabulary), 2],
    [/^\p{Lo}$/u.test(lowerText), 2],
    [startsWithPhrase(lowerText, connector), 1],
    [/^\p{Ll}/u.test(lowerText) && /^\P{L}*\p{Lu}/u.test(upperText), 0.6],
    [startsWithPhrase(lowerText, modifier), -3.5],
    [startsWithBullet(lower), -4],
    [startsItem(lower), -5],
    [getLetterStyle(upperText) !== getLetterStyle(lowerText), -2],
    [computeSimilarity(upperText, lowerText) > 0.7, -4],
  ];
}

function listPositionSignals({ upper, lower, isBesideFigures, column }: RowPair): Signal[] {
  const columnRight = isBesideFigures ? column.figureLeft : column.amountLeft;
  const filledShare = measureJoinedRight(upper, lower) / columnRight;
  const rowDistance = (lower.y - upper.y) / (lower.index - upper.index);
  return [
    [hasRoomForWord(upper, lower, column), -2.5],
    [isIndentedName(upper, column), -2],
    [filledShare > 0.7, 1],
    [filledShare > 0.85, 2],
    [filledShare > 1, 0.5],
    // A quantity row stood between them.
    [lower.index - upper.index > 1, -5],
    [rowDistance > 1.45 * column.rowPitch, -3.5],
    [lower.name.left < upper.cells[0]!.left - 2 * INDENT_TOLERANCE, -3],
  ];
}

/** Rates `lower`, a text without an amount, as the rest of the name on `upper`. */
export function scoreWrapBelow(pair: RowPair, isAboveFigures: boolean): number {
  const { upper, lower, column, vocabulary } = pair;
  const indent = measureIndent(upper, lower, column);
  // Other texts that the till prints in the same position show what it uses that position for.
  const peers = column.textsBelowNames.filter(
    peer => peer.lower !== lower && Math.abs(peer.indent - indent) < INDENT_TOLERANCE,
  );
  const noteShare = computeShare(peers, peer => peer.isNote);
  const repeatCount = peers.filter(
    peer => peer.lower.name.text === lower.name.text && peer.upper.name.text !== upper.name.text,
  ).length;
  return sumWeights([
    ...listWordSignals(pair),
    ...listPositionSignals(pair),
    [true, -1.7],
    [isAboveFigures, 1.5],
    [lower.itemRowIndex === upper.index, 4.5],
    [indent > INDENT_TOLERANCE, -2.5],
    [indent > 4 * INDENT_TOLERANCE, -1],
    [noteShare >= 0.5, -2.2],
    [peers.length > 0 && noteShare === 0, 1],
    [repeatCount >= 2 && !/\d/.test(lower.name.text), -5],
    [hasCaption(lower), -3],
    [/\d{5}/.test(getRowText(lower)), -6],
    [lower.label !== null, -1],
    [isKeywordRow(lower), -3],
    [isHeadingRow(lower, vocabulary), -4],
    [upper.amount !== null && lower.name.right > column.figureLeft + 1, -1],
  ]);
}

/** Rates `upper`, a text without an amount, as the start of the name on `lower`. */
export function scoreWrapAbove(pair: RowPair): number {
  const { upper, lower, column, vocabulary } = pair;
  const isMisaligned = Math.abs(measureIndent(upper, lower, column)) > 2 * INDENT_TOLERANCE;
  const mayBeHeader = column.nameRows.every(row => row.index > upper.index);
  return sumWeights([
    ...listWordSignals(pair),
    ...listPositionSignals(pair),
    [true, -2.2],
    [startsItem(upper), 3],
    [startsItem(upper) && lower.cells[0]!.left > upper.cells[0]!.left + INDENT_TOLERANCE, 2.5],
    [!startsItem(upper) && isMisaligned, -3],
    [!startsItem(upper) && upper.cells.length > 1, -3],
    [mayBeHeader && !startsItem(upper), -1],
    [mayBeHeader && !hasGlossaryWord(upper.name.text, vocabulary), -1],
    [hasCaption(upper) || /#|\d{3}\b(?! ?\p{L})/u.test(upper.name.text), -3],
    [upper.label !== null, -2.5],
    [isKeywordRow(upper), -3],
    [upper.itemRowIndex === lower.index, 4.5],
    [isHeadingRow(upper, vocabulary), -4],
    [
      startsWithBullet(upper) || startsWithPhrase(upper.name.text, vocabulary.itemWords.modifier),
      -3,
    ],
  ]);
}
