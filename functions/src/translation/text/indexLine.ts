import { getKeySuffix, normalizeWidth } from './normalizeText';
import { tokenizeLine, type Token } from './tokenizeLine';

const MAX_PHRASE_TOKEN_COUNT = 6;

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
  /** For each token, the spans that begin with it, longest first. */
  spansByToken: Span[][];
}

/** No span begins or ends on a separator such as "&", which has no letters. */
function listSpans(upcomingTokens: Token[]): Span[] {
  const [first] = upcomingTokens;
  if (!first?.folded) {
    return [];
  }
  const spans: Span[] = [];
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

export function indexLine(printedText: string, correctedText = printedText): IndexedLine {
  const text = normalizeWidth(correctedText);
  const tokens = tokenizeLine(text);
  const spansByToken = tokens.map((_, index) =>
    listSpans(tokens.slice(index, index + MAX_PHRASE_TOKEN_COUNT)),
  );
  const isAbbreviated =
    !/\p{Ll}{3}/u.test(text) || /\p{L}{2}\.|\p{Ll}{3}\p{Lu}|\d\p{L}/u.test(text);
  return { printedText, text, tokens, isAbbreviated, spansByToken };
}
