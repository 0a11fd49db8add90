import brands from './brands.json';
import { getWordClass } from './concepts';
import {
  findCompletedForm,
  findExactForm,
  findInflectedForm,
  findMisreadForm,
  findShortenedPhrase,
} from './findForm';
import type { Form, Lexicon } from './lexicon';
import { createKey, foldLetters } from './normalizeText';
import { segmentRun } from './segmentRun';
import { splitCompound, splitPartlyKnownCompound } from './splitCompound';
import type { Term } from './term';
import type { Token } from './tokenizeLine';

const MAX_PHRASE_WORD_COUNT = 6;
const MAX_WORD_LENGTH = 40;
const MIN_LOANWORD_LENGTH = 5;
const BRAND_KEYS = new Set(brands.map(brand => foldLetters(createKey(brand))));

export interface TokenizedLine {
  text: string;
  tokens: Token[];
}

/** Consecutive tokens that may form one phrase. */
interface Span {
  start: number;
  end: number;
  text: string;
  folded: string;
  tokens: Token[];
}

/** Lists the spans that begin at `tokenIndex`, longest first. Only "&" may interrupt the words. */
function listSpans(line: TokenizedLine, tokenIndex: number): Span[] {
  const spans: Span[] = [];
  for (const token of line.tokens.slice(tokenIndex, tokenIndex + MAX_PHRASE_WORD_COUNT)) {
    const [previous] = spans;
    if (token.kind !== 'literal') {
      const start = previous?.start ?? token.start;
      spans.unshift({
        start,
        end: token.end,
        text: line.text.slice(start, token.end),
        folded: (previous?.folded ?? '') + token.folded,
        tokens: [...(previous?.tokens ?? []), token],
      });
    } else if (!previous || line.text[token.start] !== '&') {
      break;
    }
  }
  return spans;
}

function toTerms({ start, end }: Span | Token, form: Form | undefined): Term[] | undefined {
  return form && [{ start, end, form }];
}

function matchLongestPhrase(lexicon: Lexicon, spans: Span[]): Term[] | undefined {
  for (const span of spans) {
    const isPhrase = span.tokens.length > 1 && span.tokens.every(token => token.kind === 'word');
    const form = findExactForm(lexicon, span.text);
    if (!form && BRAND_KEYS.has(span.folded)) {
      return [{ start: span.start, end: span.end, isLiteral: true }];
    }
    const match = form ?? (isPhrase ? findShortenedPhrase(lexicon, span.tokens) : undefined);
    if (match) {
      return toTerms(span, match);
    }
  }
  return undefined;
}

function matchLoanword(lexicons: Lexicon[], spans: Span[]): Term[] | undefined {
  for (const span of spans.filter(({ folded }) => folded.length >= MIN_LOANWORD_LENGTH)) {
    for (const lexicon of lexicons) {
      const form = findExactForm(lexicon, span.text);
      if (form && getWordClass(form.conceptId) !== 'connector') {
        return toTerms(span, form);
      }
    }
  }
  return undefined;
}

function collectTerms(
  line: TokenizedLine,
  lexicon: Lexicon,
  matchUnlistedWord: (token: Token, spans: Span[]) => Term[] | undefined,
): Term[] {
  function matchToken(token: Token, tokenIndex: number): Term[] | undefined {
    const spans = listSpans(line, tokenIndex);
    const phrase = matchLongestPhrase(lexicon, spans);
    if (phrase || token.kind === 'literal') {
      return phrase;
    }
    if (token.kind === 'unspaced') {
      return segmentRun(lexicon, line.text, token);
    }
    return token.folded.length <= MAX_WORD_LENGTH ? matchUnlistedWord(token, spans) : undefined;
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
  return terms;
}

/** Matches listed words and phrases only: for a line that may not be in the lexicon's language. */
export function analyzeLineStrictly(line: TokenizedLine, lexicon: Lexicon): Term[] {
  return collectTerms(line, lexicon, () => undefined);
}

/** Matches a line in the lexicon's language, trying the most reliable kind of match first. */
export function analyzeLine(
  line: TokenizedLine,
  lexicon: Lexicon,
  getLoanLexicons: () => Lexicon[],
): Term[] {
  return collectTerms(
    line,
    lexicon,
    (token, spans) =>
      toTerms(token, findInflectedForm(lexicon, token.folded)) ??
      matchLoanword(getLoanLexicons(), spans) ??
      toTerms(token, findCompletedForm(lexicon, token.folded, token.isDotted)) ??
      splitCompound(lexicon, token) ??
      toTerms(token, findMisreadForm(lexicon, token.folded)) ??
      splitPartlyKnownCompound(lexicon, line.text, token),
  );
}
