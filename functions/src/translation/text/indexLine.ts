import { getKeySuffix, normalizeWidth } from './normalizeText';
import { tokenizeLine, type Token } from './tokenizeLine';

const MAX_PHRASE_TOKEN_COUNT = 6;
/** No till cuts its names to fewer characters. */
export const MIN_TILL_WIDTH = 12;
const COMMON_TILL_WIDTHS = [16, 18, 20, 21, 24];
const MIN_FULL_LINE_COUNT = 3;

/** Consecutive tokens that may form one phrase. */
export interface Span {
  start: number;
  end: number;
  key: string;
  foldedKey: string;
  /** The first letter of each token, without its accent. */
  initials: string;
  tokens: Token[];
}

/** A line prepared once for lookups in several lexicons. */
export interface IndexedLine {
  printedText: string;
  /** `printedText` with corrected letters and normalized widths. All offsets refer to this text. */
  text: string;
  tokens: Token[];
  /** Whether capitals, a dotted word, a missing space or a pack size mark the line as a till's. */
  isAbbreviated: boolean;
  /** Whether the name probably fills the till's width, so that its last word may be cut off. */
  isFull: boolean;
  /** For each token, the spans that begin with it, longest first. */
  spansByToken: Span[][];
}

/** Lists the spans that begin with the first token, longest first. None begins or ends on "&". */
export function listSpans(upcomingTokens: Token[]): Span[] {
  const [first] = upcomingTokens;
  const spans: Span[] = [];
  if (!first?.folded) {
    return spans;
  }
  let letters = '';
  let folded = '';
  let initials = '';
  upcomingTokens.forEach((token, index) => {
    letters += token.letters;
    folded += token.folded;
    initials += token.folded.charAt(0);
    if (token.folded) {
      const suffix = getKeySuffix(letters, token.isDotted);
      const tokens = upcomingTokens.slice(0, index + 1);
      spans.push({
        start: first.start,
        end: token.end,
        key: letters + suffix,
        foldedKey: folded + suffix,
        initials,
        tokens,
      });
    }
  });
  return spans.reverse();
}

/** Returns the length to which the till cut `texts`, if several of them are the longest. */
export function findTillWidth(texts: string[]): number | null {
  const lengths = [...new Set(texts)].map(text => text.length);
  const width = Math.max(MIN_TILL_WIDTH, ...lengths);
  return lengths.filter(length => length === width).length >= MIN_FULL_LINE_COUNT ? width : null;
}

export function indexLine(
  printedText: string,
  tillWidth: number | null,
  correctedText = printedText,
): IndexedLine {
  const text = normalizeWidth(correctedText);
  const tokens = tokenizeLine(text);
  const spansByToken = Array.from(tokens, (_, index) =>
    listSpans(tokens.slice(index, index + MAX_PHRASE_TOKEN_COUNT)),
  );
  const isAbbreviated =
    !/\p{Ll}{3}/u.test(text) || /\p{L}{2}\.|\p{Ll}{3}\p{Lu}|\d\p{L}/u.test(text);
  const isFull =
    tillWidth === null
      ? COMMON_TILL_WIDTHS.includes(text.length) && !/\p{Ll}/u.test(text)
      : printedText.length === tillWidth;
  return { printedText, text, tokens, isAbbreviated, isFull, spansByToken };
}
