import { distance } from 'fastest-levenshtein';
import { foldLetters, removeDoubleLetters } from '../text/normalizeText';
import { listGuessableForms, selectUnambiguous } from './findForm';
import type { Form } from './form';
import type { Lexicon } from './lexicon';
import { getInitials, hasListedPrefix, listSimilarWords, PREFIX_LENGTH } from './wordIndex';

const MIN_CAPITALS_LENGTH = 6;
const MIN_LOWERCASE_LENGTH = 7;
const MIN_RESPELLING_LENGTH = 7;
const MIN_ANY_LETTER_LENGTH = 10;
/** From this length, a letter before the ending may be wrong or lost, but not added. */
const MIN_INNER_LETTER_LENGTH = 8;
const ENDING_LENGTH = 2;

/** What text recognition returned, and the letters that it may have been. */
// prettier-ignore
const DIGIT_LOOKALIKES = {
  0: ['o', 'd'], 1: ['i', 'l', 't'], 2: ['z'], 3: ['e'], 4: ['a'], 5: ['s'], 6: ['g'], 7: ['t'],
  8: ['b'], 9: ['g'],
};
// prettier-ignore
const CAPITAL_LOOKALIKES = new Map(Object.entries({
  ...DIGIT_LOOKALIKES,
  b: ['ss'], c: ['g'], d: ['o'], e: ['f'], f: ['e'], g: ['c'], h: ['m', 'n', 'w'], i: ['l', 't'],
  l: ['i'], m: ['h', 'n', 'w'], n: ['m', 'h', 'w'], o: ['d', 'q'], q: ['o'], t: ['i'], u: ['v', 'w'],
  v: ['u', 'w', 'y'], w: ['v', 'm'], y: ['v'],
}));
// prettier-ignore
const LOWERCASE_LOOKALIKES = new Map(Object.entries({
  ...DIGIT_LOOKALIKES,
  b: ['h', 'ss'], c: ['e'], e: ['c'], f: ['t'], g: ['q'], h: ['n', 'b'], i: ['l'], j: ['i'], l: ['i'],
  m: ['n', 'rn'], n: ['m', 'h'], q: ['g'], t: ['f'], u: ['v', 'w'], v: ['u', 'y', 'w'], y: ['v'],
}));

/** Pairs of letters that text recognition returns for one, with "ü" as in a key without accents. */
const SPLIT_LETTERS = Object.entries({ rn: 'm', ii: 'u', ti: 'u' });

function listMergedSpellings(word: string): string[] {
  const spellings: string[] = [];
  for (const [pair, letter] of SPLIT_LETTERS) {
    if (word.includes(pair)) {
      spellings.push(word.replace(pair, letter));
    }
  }
  return spellings;
}

function listLookalikeSpellings(lexicon: Lexicon, word: string, isCapitals: boolean): string[] {
  const minLength = isCapitals ? MIN_CAPITALS_LENGTH : MIN_LOWERCASE_LENGTH;
  if (word.length < minLength && !/\d\D{2}|\D{2}\d/.test(word)) {
    return [];
  }
  const lookalikes = isCapitals ? CAPITAL_LOOKALIKES : LOWERCASE_LOOKALIKES;
  // In a long word, `listMisspelledForms` finds every wrong letter after the indexed prefix.
  const isPrefixOnly = word.length >= MIN_ANY_LETTER_LENGTH || !hasListedPrefix(lexicon, word);
  const letterCount = isPrefixOnly ? PREFIX_LENGTH + 1 : word.length;
  const spellings = listMergedSpellings(word);
  for (let index = 0; index < letterCount; index++) {
    for (const letter of lookalikes.get(word.charAt(index)) ?? []) {
      spellings.push(word.slice(0, index) + letter + word.slice(index + 1));
    }
  }
  return spellings;
}

/** A photograph's edge or a fold in the paper often takes a name's first letter. */
function listSpellingsWithInitial(lexicon: Lexicon, word: string): string[] {
  return word.length >= MIN_RESPELLING_LENGTH
    ? Array.from(getInitials(lexicon, word), letter => letter + word)
    : [];
}

/** One edit leaves one half of `word` intact, which is far cheaper to test than the distance. */
function differsByOneLetter(word: string, listedWord: string): boolean {
  const middle = Math.ceil(word.length / 2);
  return (
    (listedWord.startsWith(word.slice(0, middle)) || listedWord.endsWith(word.slice(middle))) &&
    distance(word, listedWord) <= 1
  );
}

/** Lists the words that `word` misspells by a double letter or, if it is long, by any letter. */
function listMisspelledForms(lexicon: Lexicon, word: string): Form[] {
  if (word.length < MIN_RESPELLING_LENGTH) {
    return [];
  }
  const singleLetters = removeDoubleLetters(word);
  return listSimilarWords(lexicon, word).filter(({ words }) => {
    const listedWord = words[0] ?? '';
    const mayDiffer =
      word.length >= MIN_ANY_LETTER_LENGTH ||
      (word.length >= MIN_INNER_LETTER_LENGTH &&
        word.length <= listedWord.length &&
        listedWord.endsWith(word.slice(-ENDING_LENGTH)));
    return (
      (mayDiffer && differsByOneLetter(word, listedWord)) ||
      (listedWord.at(-1) === word.at(-1) && removeDoubleLetters(listedWord) === singleLetters)
    );
  });
}

/** Corrects one letter of `printedWord` that was misread or mistyped. */
export function findMisreadForm(
  lexicon: Lexicon,
  printedWord: string,
  startsLine = false,
): Form | undefined {
  const word = foldLetters(printedWord.toLowerCase().replace('.', ''));
  const spellings = listLookalikeSpellings(lexicon, word, !/\p{Ll}{2}/u.test(printedWord)).concat(
    startsLine ? listSpellingsWithInitial(lexicon, word) : [],
  );
  const forms = listGuessableForms(lexicon, spellings).filter(form => form.words.length === 1);
  return selectUnambiguous(forms.concat(listMisspelledForms(lexicon, word)));
}
