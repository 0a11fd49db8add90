import { getSpecialityName, getWordClass } from './concepts';
import { GLOSSARIES, type Glossary, type Grammar, type SourceLanguage } from './glossaries';
import { indexBrands, type BrandIndex } from './matchBrand';
import { createKey, foldLetters, splitWords } from './normalizeText';
import { parseSurfaceForms } from './parseEntry';

export interface Form {
  conceptId: string;
  /** The index key with its accents. An implied concept has none. */
  key?: string;
  /** The form's words in lower case, without accents. */
  words: string[];
  isPostposition: boolean;
  /** Set on a form with a dot, which may also stand for unrelated words. */
  isAbbreviation?: boolean;
  /** The adjective that this noun's form also inflects. */
  adjectiveId?: string;
}

/** The lookup indexes of one glossary. */
export interface Lexicon {
  grammar: Grammar;
  /** Keys keep their accents. */
  formsByKey: Map<string, Form>;
  /** Keys without accents. Null marks a key that only accents tell apart: "bò" and "bơ". */
  formsByFoldedKey: Map<string, Form | null>;
  /** Candidates for a shortened phrase, by the first letter of each word. */
  phrasesByInitials: Map<string, Form[]>;
  /** The first letters of the keys without accents, which no ending changes. */
  keyPrefixes: Set<string>;
  singleWords: Form[];
  untranslatedWords: Set<string>;
  localBrands: BrandIndex;
}

export const MIN_STEM_LENGTH = 4;
const NAME_PREFIX_LENGTH = 3;

const lexicons = new Map<SourceLanguage, Lexicon>();
let specialityLexicon: Lexicon | undefined;

/** Returns `text` without accents and, if it differs, in its substitute spelling ("ä" as "ae"). */
function listSpellings(text: string, { spellings }: Grammar): string[] {
  const folded = foldLetters(text);
  if (folded === text) {
    return [text];
  }
  const respelled = Object.entries(spellings).reduce(
    (result, [from, to]) => result.replaceAll(from, to),
    text,
  );
  return respelled === text ? [folded] : [folded, foldLetters(respelled)];
}

function getInitials(words: string[]): string {
  return words.reduce((initials, word) => initials + word.charAt(0), '');
}

function appendForm(index: Map<string, Form[]>, key: string, form: Form): void {
  const forms = index.get(key);
  if (forms) {
    forms.push(form);
  } else {
    index.set(key, [form]);
  }
}

function addFoldedKey(
  { formsByFoldedKey, keyPrefixes }: Lexicon,
  foldedKey: string,
  form: Form,
): void {
  keyPrefixes.add(foldedKey.slice(0, MIN_STEM_LENGTH));
  const existing = formsByFoldedKey.get(foldedKey);
  if (existing === undefined || existing?.conceptId === form.conceptId) {
    formsByFoldedKey.set(foldedKey, existing ?? form);
    return;
  }
  // A whole word takes precedence over an abbreviation: "Brot" over "Bröt.".
  const [wholeWord, ...others] = [existing, form].filter(candidate => !candidate?.isAbbreviation);
  formsByFoldedKey.set(foldedKey, others.length === 0 ? (wholeWord ?? null) : null);
}

function addGuessCandidate(lexicon: Lexicon, form: Form): void {
  // Words of one syllable, told apart by tones, cannot be guessed from a part.
  if (lexicon.grammar.hasToneMarks) {
    return;
  }
  if (form.words.length === 1) {
    lexicon.singleWords.push(form);
  } else {
    appendForm(lexicon.phrasesByInitials, getInitials(form.words), form);
  }
}

/** Where concepts share a form, the lowest rank has it: "tostada" is toast before it is toasted. */
function getRank(conceptId: string): number {
  if (getWordClass(conceptId) === 'adjective') {
    return 2;
  }
  return getSpecialityName(conceptId) === null ? 0 : 1;
}

const RANKED_CONCEPT_IDS = Object.keys(GLOSSARIES.en.entries).sort(
  (first, second) => getRank(first) - getRank(second),
);

/** A speciality's id holds its name, so a display form in other Latin words explains it. */
function explainsSpeciality(conceptId: string, lowercaseText: string): boolean {
  const name = getSpecialityName(conceptId);
  return (
    name !== null &&
    /^[a-z]/.test(lowercaseText) &&
    !foldLetters(lowercaseText).startsWith(name.slice(0, NAME_PREFIX_LENGTH))
  );
}

function addEntry(lexicon: Lexicon, conceptId: string, entry: string): void {
  parseSurfaceForms(entry).forEach(({ text, isPostposition }, index) => {
    const lowercaseText = text.toLowerCase();
    const words = splitWords(lowercaseText);
    const key = createKey(lowercaseText, words);
    const existing = lexicon.formsByKey.get(key);
    if (existing) {
      existing.adjectiveId ??= getWordClass(conceptId) === 'adjective' ? conceptId : undefined;
      return;
    }
    const isAbbreviation = text.includes('.');
    // No till shortens the words that describe a foreign speciality.
    const isExplanation =
      index === 0 && words.length > 1 && explainsSpeciality(conceptId, lowercaseText);
    listSpellings(lowercaseText, lexicon.grammar).forEach(spelling => {
      const foldedWords = spelling === lowercaseText ? words : splitWords(spelling);
      const form = {
        conceptId,
        key,
        words: foldedWords,
        isPostposition,
        isAbbreviation,
        adjectiveId: undefined,
      };
      lexicon.formsByKey.set(key, form);
      addFoldedKey(
        lexicon,
        spelling === lowercaseText ? key : createKey(spelling, foldedWords),
        form,
      );
      if (!isExplanation) {
        addGuessCandidate(lexicon, form);
      }
    });
  });
}

export function buildLexicon({
  grammar,
  entries,
  untranslated = '',
  brands = {},
}: Glossary): Lexicon {
  const lexicon: Lexicon = {
    grammar,
    formsByKey: new Map(),
    formsByFoldedKey: new Map(),
    phrasesByInitials: new Map(),
    keyPrefixes: new Set(),
    singleWords: [],
    untranslatedWords: new Set(foldLetters(untranslated.toLowerCase()).split('|')),
    localBrands: indexBrands(brands),
  };
  for (const conceptId of RANKED_CONCEPT_IDS) {
    const entry = entries[conceptId];
    if (entry) {
      addEntry(lexicon, conceptId, entry);
    }
  }
  return lexicon;
}

/** Builds the indexes of `language` on first use, so that a cold call pays only for what it reads. */
export function getLexicon(language: SourceLanguage): Lexicon {
  const lexicon = lexicons.get(language) ?? buildLexicon(GLOSSARIES[language]);
  lexicons.set(language, lexicon);
  return lexicon;
}

/** Indexes the specialities by their names in Latin letters, as menus abroad print them. */
export function getSpecialityLexicon(): Lexicon {
  specialityLexicon ??= buildLexicon({
    grammar: { ...GLOSSARIES.en.grammar, endings: [] },
    entries: Object.fromEntries(
      Object.keys(GLOSSARIES.en.entries).flatMap(conceptId => {
        const name = getSpecialityName(conceptId);
        return name ? [[conceptId, name]] : [];
      }),
    ),
  });
  return specialityLexicon;
}
