import { hasCategory, isFood, isIngredient } from '../concepts/categories';
import { WITH_CONNECTOR } from '../concepts/concepts';
import { findConnectorId, findFormByKey, isConnector } from '../lexicon/findForm';
import { findShortenedPhrase } from '../lexicon/findShortenedForm';
import type { Form } from '../lexicon/form';
import { getSpecialityLexicon, MIN_STEM_LENGTH, type Lexicon } from '../lexicon/lexicon';
import { matchBrand } from '../lexicon/matchBrand';
import type { IndexedLine, Span } from '../text/indexLine';
import { createTerm, MAX_CODE_LENGTH, type Term } from './term';

const TRAILING_MEASURE = /(?<=\p{L}) ?(?:0[.,]\d+ ?l?|\d+ ?[mcd]?l)$/iu;

/** A dish, a connector and an ingredient. */
const MIN_DISH_PHRASE_TOKEN_COUNT = 3;

/** Keys ignore spaces, but short words and connectors stay apart: "con gelato" is not "congelato". */
function mergesShortWord(lexicon: Lexicon, { start, end, tokens, key }: Span, form: Form): boolean {
  const words = tokens.filter(token => token.kind === 'word');
  const [first, second] = words;
  const isContraction =
    words.length === 2 &&
    first?.isDotted &&
    first.end === second?.start &&
    key.length >= MIN_STEM_LENGTH;
  const isOneWord = end - start === key.length;
  return (
    !isContraction &&
    !isOneWord &&
    words.length > form.words.length &&
    words.some(word => word.folded.length <= MAX_CODE_LENGTH || isConnector(lexicon, word.folded))
  );
}

/** Keys ignore slashes, but a whole number is no fraction: "12 ración" is not "1/2 ración". */
function splitsNumber({ tokens: [first] }: Span, form: Form): boolean {
  const isUndivided = !!first && first.end - first.start === first.folded.length;
  return isUndivided && /^\d\d$/.test(first.folded) && form.words[0]?.length === 1;
}

/** Letters around a slash are the initials of two words: "S/C" is not "sc.". */
function mergesInitials({ key, tokens }: Span, form: Form): boolean {
  return (
    tokens.length === 1 &&
    !!tokens[0]?.isSlashed &&
    key.length > MAX_CODE_LENGTH &&
    form.words.length === 1
  );
}

export function findSpanForm(lexicon: Lexicon, span: Span): Form | undefined {
  const form = findFormByKey(lexicon, span.key, span.foldedKey);
  return form &&
    !mergesShortWord(lexicon, span, form) &&
    !splitsNumber(span, form) &&
    !mergesInitials(span, form)
    ? form
    : undefined;
}

/** On a line with tone marks, a syllable without them has lost none: "da" is not "đá". */
function lacksToneMarks(lexicon: Lexicon, line: IndexedLine, span: Span): boolean {
  return (
    lexicon.grammar.hasToneMarks &&
    span.tokens.length === 1 &&
    !lexicon.formsByKey.has(span.key) &&
    /\p{M}/u.test(line.text.normalize('NFD'))
  );
}

/** A measure or a connector that identifies a form stays in the line: "Weizen 0,5l", "hrachová s". */
function findTermEnd(lexicon: Lexicon, { text }: IndexedLine, span: Span, form: Form): number {
  const { start, end, tokens } = span;
  const endsInConnector =
    isFood(form.conceptId) &&
    /^ [\p{L}\d]/u.test(text.slice(end)) &&
    findConnectorId(lexicon, tokens.at(-1)?.folded ?? '') === WITH_CONNECTOR;
  const wordEnd = endsInConnector ? tokens.at(-2)?.end : undefined;
  return wordEnd ?? start + text.slice(start, end).replace(TRAILING_MEASURE, '').length;
}

function matchSpan(lexicon: Lexicon, line: IndexedLine, span: Span): Term | undefined {
  const { start, tokens, foldedKey } = span;
  const localBrand = matchBrand(span, foldedKey, lexicon.localBrands);
  const hasToneMarks = lexicon.grammar.hasToneMarks && span.key !== foldedKey;
  // Brands are indexed without their marks: "nạm bò" is not "Nam Bộ".
  if (localBrand && !(hasToneMarks && lexicon.formsByKey.has(span.key))) {
    return localBrand;
  }
  const form = findSpanForm(lexicon, span);
  if (form && !lacksToneMarks(lexicon, line, span)) {
    // Tills put the product first, so a later abbreviation may stand for anything.
    const isGuess = form.isAbbreviation && tokens.length === 1 && start > 0;
    return createTerm({ start, end: findTermEnd(lexicon, line, span, form) }, { form, isGuess });
  }
  const brand = matchBrand(span, foldedKey);
  if (brand || tokens.length === 1 || tokens.some(token => token.kind !== 'word')) {
    return brand;
  }
  const phrase =
    findShortenedPhrase(lexicon, span, line.isAbbreviated) ??
    (hasToneMarks ? undefined : findSpanForm(getSpecialityLexicon(), span));
  const isGuess = start > 0 && tokens[0]?.folded.length === 1;
  return phrase && createTerm(span, { form: phrase, isGuess });
}

/** Whether a dish's name ends within that of a longer ingredient: "tarte aux fruits (de mer)". */
function cutsIngredient(
  lexicon: Lexicon,
  line: IndexedLine,
  { tokens }: Span,
  { form }: Term,
): boolean {
  if (
    tokens.length < MIN_DISH_PHRASE_TOKEN_COUNT ||
    !hasCategory(form?.conceptId, 'dish', 'drink')
  ) {
    return false;
  }
  const headId = lexicon.formsByFoldedKey.get(tokens[0]?.folded ?? '')?.conceptId;
  const lastId = lexicon.formsByFoldedKey.get(tokens.at(-1)?.folded ?? '')?.conceptId;
  const lastIndex = line.tokens.findIndex(token => token === tokens.at(-1));
  return (
    hasCategory(headId, 'dish', 'drink') &&
    (line.spansByToken[lastIndex] ?? []).some(span => {
      const conceptId = findSpanForm(lexicon, span)?.conceptId;
      return span.tokens.length > 1 && isIngredient(conceptId) && conceptId !== lastId;
    })
  );
}

/** A word that names a soup before "with" is an adjective after a dish: "pomazánka celerová s". */
function qualifiesNoun(lexicon: Lexicon, line: IndexedLine, span: Span, term: Term): boolean {
  const previous = term.end < span.end && line.tokens.findLast(({ end }) => end <= span.start);
  const previousId = previous
    ? lexicon.formsByFoldedKey.get(previous.folded)?.conceptId
    : undefined;
  return hasCategory(previousId, 'dish', 'sauce') && hasCategory(term.form?.conceptId, 'dish');
}

/** Matches the first of `spans`, which are ordered longest first, that is a form or a brand. */
export function matchLongestPhrase(
  lexicon: Lexicon,
  line: IndexedLine,
  spans: Span[],
): Term | undefined {
  for (const span of spans) {
    const term = matchSpan(lexicon, line, span);
    if (
      term &&
      !cutsIngredient(lexicon, line, span, term) &&
      !qualifiesNoun(lexicon, line, span, term)
    ) {
      return term;
    }
  }
  return undefined;
}
