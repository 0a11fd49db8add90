import { resolveSoleWord } from '../context/resolveSenses';
import type { Lexicon } from '../lexicon/lexicon';
import { matchAnyBrand } from '../lexicon/matchBrand';
import type { IndexedLine, Span } from '../text/indexLine';
import type { Token } from '../text/tokenizeLine';
import { guessWord } from './guessWord';
import { matchEnglishPhrase } from './matchEnglishPhrase';
import { matchLongestPhrase } from './matchPhrase';
import { segmentRun } from './segmentRun';
import { createTerm, isUnknown, type Term } from './term';
import { verifyWholeWord } from './verifyWholeWord';

/** Matches the maker that Korean tills print before a bracket: "프링글스)". */
function matchMaker({ localBrands }: Lexicon, token: Token): Term | undefined {
  return token.folded.endsWith(')')
    ? matchAnyBrand(token, token.folded.slice(0, -1), localBrands)
    : undefined;
}

function matchToken(lexicon: Lexicon, line: IndexedLine, token: Token, spans: Span[]): Term[] {
  const { kind } = token;
  const term = matchLongestPhrase(lexicon, line, spans);
  if (!term && kind === 'unspaced') {
    return segmentRun(lexicon, line.text, token);
  }
  return [
    term ?? matchMaker(lexicon, token) ?? createTerm(token, { isLiteral: kind === 'literal' }),
  ];
}

/** Matches listed words and phrases only, so `line` need not be in the lexicon's language. */
export function analyzeLine(line: IndexedLine, lexicon: Lexicon): Term[] {
  const terms: Term[] = [];
  line.tokens.forEach((token, tokenIndex) => {
    if (token.start >= (terms.at(-1)?.end ?? 0)) {
      terms.push(...matchToken(lexicon, line, token, line.spansByToken[tokenIndex] ?? []));
    }
  });
  return resolveSoleWord(lexicon, line.text, terms);
}

function guessTerm(lexicon: Lexicon, line: IndexedLine, term: Term, listedTerms: Term[]): Term[] {
  if (term.isLiteral) {
    return [term];
  }
  const tokenIndex = line.tokens.findIndex(({ start }) => start === term.start);
  const token = line.tokens[tokenIndex];
  // A borrowed phrase may replace the next terms, but only whole ones.
  const spans = (line.spansByToken[tokenIndex] ?? []).filter(span =>
    listedTerms.some(({ end }) => end === span.end),
  );
  const englishPhrase = matchEnglishPhrase(term, spans);
  if (englishPhrase) {
    return [englishPhrase];
  }
  if (!isUnknown(term)) {
    return [verifyWholeWord(lexicon, line, term)];
  }
  return (token?.kind === 'word' && guessWord(lexicon, line, token, spans)) || [term];
}

/** Guesses the words that `listedTerms` leave unknown, for a line in the lexicon's language. */
export function guessUnknownWords(
  line: IndexedLine,
  lexicon: Lexicon,
  listedTerms: Term[],
): Term[] {
  const terms: Term[] = [];
  for (const term of listedTerms) {
    if (term.start >= (terms.at(-1)?.end ?? 0)) {
      terms.push(...guessTerm(lexicon, line, term, listedTerms));
    }
  }
  return terms;
}
