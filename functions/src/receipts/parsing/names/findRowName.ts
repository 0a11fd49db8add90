import type { TokenizedRow } from '../locateAmounts';
import { getOffsetX, getRowText } from '../row';
import { isNameWord, type Token } from '../tokenizeRow';
import type { Vocabulary } from '../vocabulary';
import { extractName } from './extractName';
import { isPriceCaption } from './nameWords';

export interface RowName {
  text: string;
  left: number;
  right: number;
  /** True if an article number or a zero-padded line number precedes it. */
  followsCode: boolean;
  /** True if a comma, a hyphen or a similar mark follows it, which `text` leaves out. */
  endsWithJoiner: boolean;
}

/** True for a row such as "2 at 1 for 4.48" or "was 2.49 now 2.00". */
function isCaptionedFigures({ tokens, label }: TokenizedRow, vocabulary: Vocabulary): boolean {
  const words = tokens.filter(isNameWord).map(({ text }) => text);
  return (
    tokens.filter(({ kind }) => kind === 'number').length > 1 &&
    // "Net" captions a weight, and also a sum.
    (label?.role !== 'subtotal' || tokens.some(({ kind }) => kind === 'measureUnit')) &&
    isPriceCaption(words.join(' '), vocabulary)
  );
}

/** Finds the name among `leadingTokens`, the tokens of `row` before its amount. */
export function findRowName(
  row: TokenizedRow,
  leadingTokens: Token[],
  excludedIndexes: number[],
  vocabulary: Vocabulary,
): RowName | null {
  const match = extractName(getRowText(row), leadingTokens, excludedIndexes);
  if (!match || isCaptionedFigures(row, vocabulary)) {
    return null;
  }
  const nextToken = leadingTokens.find(({ start }) => start >= match.end);
  return {
    text: match.text,
    left: getOffsetX(row, match.start),
    right: getOffsetX(row, match.end),
    followsCode: leadingTokens.some(({ text, end }) => end <= match.start && /^\d{3,}$/.test(text)),
    endsWithJoiner:
      nextToken?.gap !== 'cell' &&
      /^[-,&+/]$/.test(nextToken?.text ?? '') &&
      leadingTokens[0]?.text !== nextToken?.text,
  };
}
