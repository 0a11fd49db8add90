import { getSpecialityName, getWordClass } from './concepts';
import { getInitials, PREFIX_LENGTH, type Form, type Lexicon } from './lexicon';
import { createKey, foldLetters } from './normalizeText';
import type { Token } from './tokenizeLine';

const MIN_STEM_LENGTH = 4;
const MIN_PHRASE_WORD_LENGTH = 3;
const MIN_PHRASE_LENGTH = 6;
const MIN_LOOKALIKE_LENGTH = 6;
const MIN_ANY_LETTER_LENGTH = 9;

/** The evidence that a word is incomplete: a dot, the end of a till's line, or none. */
export type Shortening = 'dotted' | 'lineEnd' | 'unmarked';

/** How many letters, and what share of the complete word, must be printed. */
const COMPLETION_LIMITS: Record<Shortening, { minLength: number; minShare: number }> = {
  dotted: { minLength: 4, minShare: 0 },
  lineEnd: { minLength: 4, minShare: 0.5 },
  unmarked: { minLength: 5, minShare: 0.6 },
};

/** What text recognition returned, and the letters that it may have been. */
// prettier-ignore
const LOOKALIKES: Record<string, string[]> = {
  0: ['o', 'd'], 1: ['i', 'l'], 2: ['z'], 3: ['e'], 4: ['a'], 5: ['s'], 6: ['g'], 7: ['t'], 8: ['b'],
  a: ['o'], b: ['h', 'ss'], c: ['e', 'o', 'g'], d: ['o'], e: ['c', 'f'], f: ['t', 'e'], g: ['q', 'c'],
  h: ['n', 'b', 'm'], i: ['l', 't'], j: ['i'], l: ['i', 't'], m: ['n', 'rn'], n: ['m', 'h', 'u'],
  o: ['a', 'c', 'd', 'q'], q: ['g', 'o'], t: ['f', 'l', 'i'], u: ['v', 'n'], v: ['u', 'y'], y: ['v'],
};

function selectUnambiguous(forms: Form[]): Form | undefined {
  const [first] = forms;
  return forms.every(form => form.conceptId === first?.conceptId) ? first : undefined;
}

function listContentForms(lexicon: Lexicon, foldedKeys: string[]): Form[] {
  return foldedKeys
    .map(key => lexicon.formsByFoldedKey.get(key))
    .filter((form): form is Form => !!form && getWordClass(form.conceptId) !== 'connector');
}

export function findFormByKey(lexicon: Lexicon, key: string, foldedKey: string): Form | undefined {
  const form = lexicon.formsByKey.get(key);
  // With other tone marks it is another word: "dứa" is a pineapple and "dừa" a coconut.
  const hasPrintedTones = lexicon.grammar.hasToneMarks && key !== foldedKey;
  return form || hasPrintedTones ? form : (lexicon.formsByFoldedKey.get(foldedKey) ?? undefined);
}

export function findExactForm(lexicon: Lexicon, text: string): Form | undefined {
  const key = createKey(text);
  return findFormByKey(lexicon, key, foldLetters(key));
}

function listStems(word: string, endings: string[]): string[] {
  return endings
    .filter(ending => word.endsWith(ending) && word.length - ending.length >= MIN_STEM_LENGTH)
    .map(ending => word.slice(0, -ending.length));
}

/** Finds the form that `word` is with an ending removed or, failing that, exchanged. */
export function findInflectedForm(lexicon: Lexicon, word: string): Form | undefined {
  const { endings } = lexicon.grammar;
  const stems = listStems(word, endings).sort((first, second) => second.length - first.length);
  const inflections = stems.flatMap(stem => endings.map(ending => stem + ending));
  return (
    listContentForms(lexicon, stems)[0] ?? selectUnambiguous(listContentForms(lexicon, inflections))
  );
}

function listFormsByInitials(lexicon: Lexicon, words: string[]): Form[] {
  return lexicon.formsByInitials.get(getInitials(words)) ?? [];
}

/** Accepts completions of one concept, or the shortest if all others extend it ("Schokol"). */
function selectCompletion(forms: Form[]): Form | undefined {
  if (forms.length <= 1) {
    return forms[0];
  }
  const commonForms = forms.filter(form => getSpecialityName(form.conceptId) === null);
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
  const candidates = lexicon.wordsByPrefix.get(word.slice(0, PREFIX_LENGTH)) ?? [];
  const form = selectCompletion(candidates.filter(({ words }) => words[0]?.startsWith(word)));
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

function matchesWord(token: Token, word: string, endings: string[]): boolean {
  const mayBeShortened = token.isDotted || token.folded.length >= MIN_PHRASE_WORD_LENGTH;
  if (mayBeShortened ? word.startsWith(token.folded) : word === token.folded) {
    return true;
  }
  return (
    word.startsWith(token.folded.slice(0, MIN_STEM_LENGTH)) &&
    listStems(token.folded, endings).some(
      stem => word === stem || (word.startsWith(stem) && endings.includes(word.slice(stem.length))),
    )
  );
}

function isConnector(lexicon: Lexicon, word: string): boolean {
  const form = lexicon.formsByFoldedKey.get(word);
  return !!form && getWordClass(form.conceptId) === 'connector';
}

/** A complete word is not the start of another: "pesca" does not stand for "pescatora". */
function isDifferentWord(lexicon: Lexicon, token: Token, word: string): boolean {
  const printedForm = lexicon.formsByFoldedKey.get(token.folded);
  return (
    !!printedForm &&
    !token.isDotted &&
    token.folded !== word &&
    printedForm.conceptId !== lexicon.formsByFoldedKey.get(word)?.conceptId
  );
}

/** Finds the phrase whose words `tokens` abbreviate or inflect: "Prosc. cotto", "vini rossi". */
export function findShortenedPhrase(lexicon: Lexicon, tokens: Token[]): Form | undefined {
  const printedWords = tokens.map(token => token.folded);
  if (
    printedWords.join('').length < MIN_PHRASE_LENGTH ||
    isConnector(lexicon, `${printedWords.at(-1)}.`)
  ) {
    return undefined;
  }
  return selectCompletion(
    listFormsByInitials(lexicon, printedWords).filter(
      ({ words }) =>
        words.length === tokens.length &&
        tokens.every((token, index) => {
          const word = words[index] ?? '';
          return (
            matchesWord(token, word, lexicon.grammar.endings) &&
            !isDifferentWord(lexicon, token, word)
          );
        }),
    ),
  );
}

/** Whether one replaced, added or lost letter turns `first` into `second`. */
function differsByOneLetter(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) {
    return false;
  }
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index++;
  }
  const tailLength = Math.max(first.length, second.length) - index - 1;
  return first.endsWith(second.slice(second.length - tailLength));
}

/** Corrects one letter: a lookalike in a short word, any wrong or lost letter in a long one. */
export function findMisreadForm(lexicon: Lexicon, word: string): Form | undefined {
  if (word.length < MIN_LOOKALIKE_LENGTH && !/\d\D{2}|\D{2}\d/.test(word)) {
    return undefined;
  }
  const corrections = [word.replace('rn', 'm')];
  for (const [index, letter] of [...word].entries()) {
    for (const replacement of LOOKALIKES[letter] ?? []) {
      corrections.push(word.slice(0, index) + replacement + word.slice(index + 1));
    }
  }
  const candidates =
    word.length >= MIN_ANY_LETTER_LENGTH ? listFormsByInitials(lexicon, [word]) : [];
  return selectUnambiguous([
    ...listContentForms(lexicon, corrections),
    ...candidates.filter(({ words }) => differsByOneLetter(word, words[0] ?? '')),
  ]);
}
