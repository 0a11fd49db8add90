import { isFood } from './categories';
import { BEER_STYLES, getWordClass } from './concepts';
import {
  findCompletedForm,
  findExactForm,
  findFormByKey,
  findInflectedForm,
  findMisreadForm,
  findShortenedPhrase,
  type Shortening,
} from './findForm';
import type { IndexedLine, Span } from './indexLine';
import { getLexicon, getSpecialityLexicon, type Form, type Lexicon } from './lexicon';
import { isBrand, matchBrand } from './matchBrand';
import { SOLE_WORD_MARKER } from './parseEntry';
import { segmentRun } from './segmentRun';
import { splitCompound, splitPartlyKnownCompound } from './splitCompound';
import { MAX_CODE_LENGTH, type Term } from './term';
import type { Token } from './tokenizeLine';
import { listsWord } from './vocabulary';

const MAX_WORD_LENGTH = 40;
const MIN_LOANWORD_LENGTH = 5;
/** Languages whose single words appear within lines of any other. */
const LOANWORD_LANGUAGES = ['en', 'it'] as const;
/** No till cuts its names to fewer characters. */
const MIN_TILL_WIDTH = 12;
const BEER_MEASURE = /\b0[.,](?:25|3|33|4|5)0? ?l/i;

function toTerms({ start, end }: Span | Token, form: Form | undefined): Term[] | undefined {
  return form && [{ start, end, form }];
}

function toGuess({ start, end }: Token, form: Form | undefined): Term[] | undefined {
  return form && [{ start, end, form, isGuess: true }];
}

/** Whether `span` is two words with one symbol and no space between them: "N/GAZ". */
function isSlashedAbbreviation({ tokens: [first, symbol, last, ...rest] }: Span): boolean {
  return rest.length === 0 && symbol?.folded === '' && last?.start === (first?.end ?? 0) + 1;
}

/** Keys ignore spaces, but short words do not merge into another word: "con i" is not "coni". */
function findSpanForm(lexicon: Lexicon, span: Span): Form | undefined {
  const form = findFormByKey(lexicon, span.key, span.foldedKey);
  const words = form ? span.tokens.filter(token => token.kind === 'word') : [];
  const mergesShortWord =
    !isSlashedAbbreviation(span) &&
    words.length > (form?.words.length ?? 0) &&
    words.some(word => word.folded.length <= MAX_CODE_LENGTH);
  return mergesShortWord ? undefined : form;
}

function matchLongestPhrase(lexicon: Lexicon, spans: Span[]): Term[] | undefined {
  for (const span of spans) {
    const isPhrase = span.tokens.length > 1 && span.tokens.every(token => token.kind === 'word');
    const form = findSpanForm(lexicon, span);
    const brand = form ? undefined : matchBrand(span);
    if (brand) {
      return [brand];
    }
    const match =
      form ??
      (isPhrase
        ? (findShortenedPhrase(lexicon, span.tokens) ?? findSpanForm(getSpecialityLexicon(), span))
        : undefined);
    if (match) {
      return toTerms(span, match);
    }
  }
  return undefined;
}

function matchSoleWord(lexicon: Lexicon, line: IndexedLine, token: Token): Term[] | undefined {
  const isSoleWord = line.tokens.every(
    other =>
      other === token ||
      other.kind === 'literal' ||
      other.folded.length <= MAX_CODE_LENGTH ||
      isBrand(other.folded),
  );
  const form = isSoleWord && lexicon.formsByFoldedKey.get(SOLE_WORD_MARKER + token.folded);
  return form ? toTerms(token, form) : undefined;
}

/** A colour beside a beer measure is a beer, if no other word names a food: "Hausbräu Hell 0,5l". */
function resolveBeerStyles(lexicon: Lexicon, line: IndexedLine, terms: Term[]): Term[] {
  const namesOtherFood = ({ form, productId }: Term) =>
    productId !== 'beer' && isFood(form?.conceptId ?? productId ?? '');
  if (!BEER_MEASURE.test(line.text) || terms.some(namesOtherFood)) {
    return terms;
  }
  return terms.map(term => {
    const form = findExactForm(lexicon, SOLE_WORD_MARKER + line.text.slice(term.start, term.end));
    return form && BEER_STYLES.has(form.conceptId) ? { ...term, form } : term;
  });
}

function matchLoanword(token: Token, spans: Span[]): Term[] | undefined {
  const languages = LOANWORD_LANGUAGES.filter(language => listsWord(language, token.folded));
  for (const span of spans.filter(({ foldedKey }) => foldedKey.length >= MIN_LOANWORD_LENGTH)) {
    for (const lexicon of [...languages.map(getLexicon), getSpecialityLexicon()]) {
      const form = findSpanForm(lexicon, span);
      if (form && getWordClass(form.conceptId) !== 'connector') {
        return toTerms(span, form);
      }
    }
  }
  return undefined;
}

/** A word that ends in a vowel before another word is more probably complete but unknown. */
function mayBeCutOff(line: IndexedLine, token: Token): boolean {
  return (
    !/[aeio]$/.test(token.folded) || line.tokens.findLast(({ kind }) => kind === 'word') === token
  );
}

function getShortening({ text }: IndexedLine, token: Token): Shortening {
  if (token.isDotted) {
    return 'dotted';
  }
  const endsTillLine =
    token.end === text.length && text.length >= MIN_TILL_WIDTH && text === text.toUpperCase();
  return endsTillLine ? 'lineEnd' : 'unmarked';
}

function collectTerms(
  line: IndexedLine,
  lexicon: Lexicon,
  matchUnlistedWord: (token: Token, spans: Span[]) => Term[] | undefined,
): Term[] {
  function matchToken(token: Token, tokenIndex: number): Term[] | undefined {
    const spans = line.spansByToken[tokenIndex] ?? [];
    const phrase = matchSoleWord(lexicon, line, token) ?? matchLongestPhrase(lexicon, spans);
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
  return resolveBeerStyles(lexicon, line, terms);
}

/** Matches listed words and phrases only: for a line that may not be in the lexicon's language. */
export function analyzeLineStrictly(line: IndexedLine, lexicon: Lexicon): Term[] {
  return collectTerms(line, lexicon, () => undefined);
}

/** Matches a line in the lexicon's language, trying the most reliable kind of match first. */
export function analyzeLine(line: IndexedLine, lexicon: Lexicon): Term[] {
  return collectTerms(line, lexicon, (token, spans) => {
    const completion = toGuess(
      token,
      findCompletedForm(lexicon, token.folded, getShortening(line, token)),
    );
    return (
      (token.isDotted ? completion : undefined) ??
      toGuess(token, findInflectedForm(lexicon, token.folded)) ??
      matchLoanword(token, spans) ??
      (mayBeCutOff(line, token) ? completion : undefined) ??
      splitCompound(lexicon, token) ??
      toGuess(token, findMisreadForm(lexicon, token.folded)) ??
      splitPartlyKnownCompound(lexicon, line.text, token)
    );
  });
}
