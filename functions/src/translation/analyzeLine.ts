import { guessWord } from './guessWord';
import type { IndexedLine, Span } from './indexLine';
import type { Lexicon } from './lexicon';
import { matchLongestPhrase } from './matchPhrase';
import { matchSoleWord, resolveSenses } from './resolveSenses';
import { segmentRun } from './segmentRun';
import type { Term } from './term';
import type { Token } from './tokenizeLine';

function collectTerms(
  line: IndexedLine,
  lexicon: Lexicon,
  matchUnlistedWord: (token: Token, spans: Span[]) => Term[] | undefined,
): Term[] {
  function matchToken(token: Token, tokenIndex: number): Term[] | undefined {
    const spans = line.spansByToken[tokenIndex] ?? [];
    const term = matchSoleWord(lexicon, line, token) ?? matchLongestPhrase(lexicon, line, spans);
    if (term) {
      return [term];
    }
    if (token.kind === 'unspaced') {
      return segmentRun(lexicon, line.text, token);
    }
    return token.kind === 'word' ? matchUnlistedWord(token, spans) : undefined;
  }

  const terms: Term[] = [];
  for (const [tokenIndex, token] of line.tokens.entries()) {
    const { start, end, kind } = token;
    if (start >= (terms.at(-1)?.end ?? 0)) {
      terms.push(
        ...(matchToken(token, tokenIndex) ?? [{ start, end, isLiteral: kind === 'literal' }]),
      );
    }
  }
  return resolveSenses(lexicon, line.text, terms);
}

/** Matches listed words and phrases only: for a line that may not be in the lexicon's language. */
export function analyzeLineStrictly(line: IndexedLine, lexicon: Lexicon): Term[] {
  return collectTerms(line, lexicon, () => undefined);
}

/** Matches a line in the lexicon's language, and guesses the words that are not listed. */
export function analyzeLine(line: IndexedLine, lexicon: Lexicon): Term[] {
  return collectTerms(line, lexicon, (token, spans) => guessWord(lexicon, line, token, spans));
}
