import { isFood } from '../concepts/categories';
import { getWordClass } from '../concepts/concepts';
import { createKey, foldLetters } from '../text/normalizeText';
import type { Form } from './form';
import { MIN_STEM_LENGTH, type Lexicon } from './lexicon';
import { hasListedPrefix } from './wordIndex';

/** A word with no ending serves as a stem from this length. */
const MIN_BARE_STEM_LENGTH = 6;
/** The diminutive of a shorter word is too often another thing: "perilla" is no pear. */
const MIN_DIMINUTIVE_BASE_LENGTH = 5;
const ACCENTED_CONSONANT = /[čćřšžñłśżźğş]/;

/** Returns the id of the connector that `foldedWord` is, if it is one. */
export function findConnectorId(lexicon: Lexicon, foldedWord: string): string | undefined {
  const conceptId = lexicon.formsByFoldedKey.get(foldedWord)?.conceptId;
  return conceptId && getWordClass(conceptId) === 'connector' ? conceptId : undefined;
}

export function isConnector(lexicon: Lexicon, foldedWord: string): boolean {
  return findConnectorId(lexicon, foldedWord) !== undefined;
}

export function selectUnambiguous(forms: Form[]): Form | undefined {
  const [first] = forms;
  return forms.every(form => form.conceptId === first?.conceptId) ? first : undefined;
}

/** Lists the forms of `foldedKeys` that a guess may rest on: no connector or abbreviation. */
export function listGuessableForms(lexicon: Lexicon, foldedKeys: string[]): Form[] {
  const forms: Form[] = [];
  for (const key of foldedKeys) {
    const form = lexicon.formsByFoldedKey.get(key);
    if (form && !form.isAbbreviation && getWordClass(form.conceptId) !== 'connector') {
      forms.push(form);
    }
  }
  return forms;
}

/**
 * Whether the accents of `key` make it another word than the listed one. Tone marks do ("dứa" is
 * not "dừa"), and so does an accent on a consonant, which tills drop but never add ("pića").
 */
function isDistinctWord(lexicon: Lexicon, key: string, foldedKey: string): boolean {
  return (
    lexicon.grammar.hasToneMarks ||
    (ACCENTED_CONSONANT.test(key) && lexicon.formsByKey.has(foldedKey))
  );
}

/** Whether an accented `word` begins with other consonants than `form`: "rázná" is not "ražná". */
export function hasOtherConsonants(word: string, { key }: Form): boolean {
  const [printedStem = '', listedStem = ''] = [word, key].map(text =>
    Array.from(text.slice(0, MIN_STEM_LENGTH), letter =>
      ACCENTED_CONSONANT.test(letter) ? letter : '',
    ).join(''),
  );
  return foldLetters(word) !== word && printedStem !== listedStem;
}

export function findFormByKey(lexicon: Lexicon, key: string, foldedKey: string): Form | undefined {
  const foldedForm = lexicon.formsByFoldedKey.get(foldedKey);
  if (foldedForm === undefined) {
    return undefined;
  }
  const form = lexicon.formsByKey.get(key);
  const hasOtherAccents = !form && key !== foldedKey && isDistinctWord(lexicon, key, foldedKey);
  return form ?? (hasOtherAccents ? undefined : (foldedForm ?? undefined));
}

export function findExactForm(lexicon: Lexicon, text: string): Form | undefined {
  const key = createKey(text);
  return findFormByKey(lexicon, key, foldLetters(key));
}

export function listStems(word: string, endings: string[]): string[] {
  const stems: string[] = [];
  for (const ending of endings) {
    if (word.endsWith(ending) && word.length - ending.length >= MIN_STEM_LENGTH) {
      stems.push(word.slice(0, -ending.length));
    }
  }
  return stems;
}

/** A noun with an ending of another group is another noun: "pasto" is not "pasta". */
function canInflect({ grammar }: Lexicon, form: Form, word: string): boolean {
  if (!grammar.nounEndingGroups || getWordClass(form.conceptId) === 'adjective') {
    return true;
  }
  const listedWord = form.words.join('');
  return grammar.nounEndingGroups.some(endings =>
    endings
      .filter(ending => word.endsWith(ending))
      .map(ending => word.slice(0, word.length - ending.length))
      .some(stem => endings.some(ending => stem + ending === listedWord)),
  );
}

function listBaseForms(lexicon: Lexicon, word: string, foldedKeys: string[]): Form[] {
  return listGuessableForms(lexicon, foldedKeys).filter(form => canInflect(lexicon, form, word));
}

/** Finds the form that `word` is with an ending removed or, failing that, exchanged or added. */
export function findInflectedForm(lexicon: Lexicon, word: string): Form | undefined {
  if (!hasListedPrefix(lexicon, word)) {
    return undefined;
  }
  const { endings } = lexicon.grammar;
  const stems = listStems(word, endings).sort((first, second) => second.length - first.length);
  const [baseForm] = listBaseForms(lexicon, word, stems);
  if (baseForm) {
    return baseForm;
  }
  const allStems = word.length >= MIN_BARE_STEM_LENGTH ? [word, ...stems] : stems;
  const inflections = allStems.flatMap(stem => endings.map(ending => stem + ending));
  return selectUnambiguous(
    listBaseForms(lexicon, word, inflections).filter(
      form => form.words.length === 1 || form.isPostposition,
    ),
  );
}

/** Finds the food or meal of which `word` is a diminutive: "filetillos", "Frühstückchen". */
export function findDiminutiveBase(lexicon: Lexicon, word: string): Form | undefined {
  const singular = word.endsWith('s') ? word.slice(0, -1) : word;
  const baseWords = Object.entries(lexicon.grammar.diminutiveEndings ?? {})
    .filter(([ending]) => singular.endsWith(ending))
    .flatMap(([ending, baseEndings]) =>
      baseEndings.map(baseEnding => singular.slice(0, -ending.length) + baseEnding),
    )
    .filter(baseWord => baseWord.length >= MIN_DIMINUTIVE_BASE_LENGTH);
  const form = selectUnambiguous(listGuessableForms(lexicon, baseWords));
  return isFood(form?.conceptId) || form?.conceptId === 'breakfast' ? form : undefined;
}
