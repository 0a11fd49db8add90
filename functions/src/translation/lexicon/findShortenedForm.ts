import { isSpeciality, getWordClass } from '../concepts/concepts';
import type { Span } from '../text/indexLine';
import type { Token } from '../text/tokenizeLine';
import { isConnector, listStems } from './findForm';
import type { Form } from './form';
import { MIN_STEM_LENGTH, type Lexicon } from './lexicon';
import { listSimilarPhrases } from './phraseIndex';
import { findDominantForm, getShare, rankCompletions } from './rankCompletions';
import { listCompletions } from './wordIndex';

/** Up to `maxLength` letters, a completion needs `minShare` of the weight of all completions. */
const AMBIGUOUS_PREFIX = { maxLength: 6, minShare: 0.4 };
/** Compounds outnumber the word that they begin with, but mostly contain its meaning. */
const AMBIGUOUS_COMPOUND_PREFIX = { maxLength: 5, minShare: 0.15 };
const MIN_PHRASE_WORD_LENGTH = 3;
const MIN_PHRASE_LENGTH = 6;
/** A unit shortens no word: "ROSSO GR." is not "rosso grande". */
const UNIT = /^(?:gr|kg|ml|cl|lt|pz)$/;
/** A line that is not abbreviated may still lack an ending: "tomate séchée". */
const MAX_ENDING_LENGTH = 2;

/** The evidence that a word is incomplete: a dot, the end or middle of a till's line, or none. */
export type Shortening = 'dotted' | 'lineEnd' | 'midLine' | 'none';

/** How many letters, and what share of the complete word, must be printed. */
const COMPLETION_LIMITS: Record<Shortening, { minLength: number; minShare: number }> = {
  dotted: { minLength: 4, minShare: 0 },
  lineEnd: { minLength: 4, minShare: 0.5 },
  midLine: { minLength: 6, minShare: 0.6 },
  none: { minLength: 10, minShare: 0.7 },
};

/** Accepts completions of one concept, or the shortest if all others extend it ("Schokol"). */
function selectCompletion(forms: Form[]): Form | undefined {
  if (forms.length <= 1) {
    return forms[0];
  }
  const commonForms = forms.filter(form => !isSpeciality(form.conceptId));
  const candidates = commonForms.length > 0 ? commonForms : forms;
  const [shortest] = candidates.toSorted(
    (first, second) => first.words.join('').length - second.words.join('').length,
  );
  const stem = shortest?.words.join('').slice(0, -1) ?? '';
  const isExtension = (text: string) => text.startsWith(stem) && text.length > stem.length + 1;
  return candidates.every(
    form => form.conceptId === shortest?.conceptId || isExtension(form.words.join('')),
  )
    ? shortest
    : undefined;
}

function findProbableCompletion(
  lexicon: Lexicon,
  word: string,
  isDotted: boolean,
): Form | undefined {
  const forms = listCompletions(lexicon, word);
  if (forms.length === 0) {
    return undefined;
  }
  const form = selectCompletion(forms);
  const { maxLength, minShare } = lexicon.grammar.compoundLinks.includes('')
    ? AMBIGUOUS_COMPOUND_PREFIX
    : AMBIGUOUS_PREFIX;
  // A dot rarely replaces one letter: "CANNELL." is not "cannelle".
  const isAmbiguous =
    word.length <= maxLength || (isDotted && form?.words[0]?.length === word.length + 1);
  // A wrong adjective does not name another product.
  if (form && (!isAmbiguous || getWordClass(form.conceptId) !== 'noun')) {
    return form;
  }
  const ranking = rankCompletions(lexicon, word, isDotted);
  if (form && getShare(ranking, form) >= minShare) {
    return form;
  }
  const conceptId = findDominantForm(ranking)?.conceptId;
  return selectCompletion(forms.filter(candidate => candidate.conceptId === conceptId));
}

/** Completes one word that ends in a dot or that the till cut off. */
export function findCompletedForm(
  lexicon: Lexicon,
  word: string,
  shortening: Shortening,
): Form | undefined {
  const { minLength, minShare } = COMPLETION_LIMITS[shortening];
  if (word.length < minLength) {
    return undefined;
  }
  const form = findProbableCompletion(lexicon, word, shortening === 'dotted');
  if (!form || shortening === 'dotted') {
    return form;
  }
  const completeWord = form.words.join('');
  const missingText = completeWord.slice(word.length);
  // A whole missing word means another thing: "Leberknödel" is not "Leberknödelsuppe".
  const lacksWord =
    missingText.length >= MIN_STEM_LENGTH && lexicon.formsByFoldedKey.has(missingText);
  return !lacksWord && word.length / completeWord.length >= minShare ? form : undefined;
}

function isPrefix(token: Token, word: string, isAbbreviated: boolean): boolean {
  const mayBeShortened =
    token.isDotted ||
    (token.folded.length >= MIN_PHRASE_WORD_LENGTH &&
      (isAbbreviated || word.length - token.folded.length <= MAX_ENDING_LENGTH));
  return mayBeShortened ? word.startsWith(token.folded) : word === token.folded;
}

function isInflection(token: Token, word: string, endings: string[]): boolean {
  return (
    word[MIN_STEM_LENGTH - 1] === token.folded[MIN_STEM_LENGTH - 1] &&
    listStems(token.folded, endings).some(
      stem => word === stem || (word.startsWith(stem) && endings.includes(word.slice(stem.length))),
    )
  );
}

function matchesWord(
  lexicon: Lexicon,
  token: Token,
  word: string,
  isAbbreviated: boolean,
): boolean {
  const isSimilar =
    isPrefix(token, word, isAbbreviated) || isInflection(token, word, lexicon.grammar.endings);
  const printedForm = !token.isDotted && lexicon.formsByFoldedKey.get(token.folded);
  if (!printedForm) {
    return isSimilar;
  }
  // A listed word keeps its concept: "noci" stands for "noce", but "pesca" not for "pescatora".
  return (
    (isSimilar || token.folded.slice(0, -1) === word.slice(0, -1)) &&
    printedForm.conceptId === lexicon.formsByFoldedKey.get(word)?.conceptId
  );
}

function mayBeShortenedPhrase(lexicon: Lexicon, { tokens, foldedKey }: Span): boolean {
  const lastWord = tokens.at(-1)?.folded ?? '';
  // A connector with a listed word needs no guess: "z kapustą" is not "z kapusty".
  const isComplete =
    isConnector(lexicon, tokens[0]?.folded ?? '') &&
    tokens.slice(1).every(token => !token.isDotted && lexicon.formsByKey.has(token.letters));
  // A last word of one letter could begin anything: "TOMATE M." is not "tomate mozzarella".
  const hasOpenEnd =
    lastWord.length === 1 || UNIT.test(lastWord) || isConnector(lexicon, `${lastWord}.`);
  return foldedKey.length >= MIN_PHRASE_LENGTH && !isComplete && !hasOpenEnd;
}

/** Finds the phrase whose words `span` abbreviates or inflects: "Prosc. cotto", "vini rossi". */
export function findShortenedPhrase(
  lexicon: Lexicon,
  span: Span,
  isAbbreviated: boolean,
): Form | undefined {
  const { tokens, initials } = span;
  const candidates = listSimilarPhrases(lexicon, span);
  if (candidates.length === 0 || !mayBeShortenedPhrase(lexicon, span)) {
    return undefined;
  }
  // A connector is not the initial of another word: "c/carne" is not "caldo carne".
  const startsWithConnector =
    tokens[0]?.folded.length === 1 && isConnector(lexicon, `${initials[0]}.`);
  return selectCompletion(
    candidates.filter(
      ({ words }) =>
        (!startsWithConnector || isConnector(lexicon, words[0] ?? '')) &&
        tokens.every((token, index) =>
          matchesWord(lexicon, token, words[index] ?? '', isAbbreviated),
        ),
    ),
  );
}
