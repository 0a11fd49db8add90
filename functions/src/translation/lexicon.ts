import { getSpecialityName, getWordClass } from './concepts';
import { GLOSSARIES, type Glossary, type Grammar, type SourceLanguage } from './glossaries';
import { indexBrands, type BrandIndex } from './matchBrand';
import { createKey, foldLetters, splitWords } from './normalizeText';
import { parseSurfaceForms } from './parseEntry';

export interface Form {
  conceptId: string;
  /** The form's words in lower case, without accents. */
  words: string[];
  isPostposition: boolean;
  /** Set on a single word with a dot, which may also begin unrelated words. */
  isAbbreviation?: boolean;
  /** Set on the words that describe a foreign speciality, which no till shortens. */
  isExplanation?: boolean;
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
  /** Candidates for abbreviations, by the first letter of each word. */
  formsByInitials: Map<string, Form[]>;
  /** Candidates for a word that is cut off, by the first `PREFIX_LENGTH` letters. */
  wordsByPrefix: Map<string, Form[]>;
  /** The words of phrases, which are neither cut off nor misread where they stand alone. */
  phraseWords: Set<string>;
  untranslatedWords: Set<string>;
  localBrands: BrandIndex;
}

export const PREFIX_LENGTH = 3;

const lexicons = new Map<SourceLanguage, Lexicon>();
let specialityLexicon: Lexicon | undefined;

/** Returns `text` without accents and, if it differs, in its substitute spelling ("ä" as "ae"). */
function listSpellings(text: string, substitutions: [string, string][]): string[] {
  const folded = foldLetters(text);
  if (folded === text) {
    return [text];
  }
  const respelled = substitutions.reduce((result, [from, to]) => result.replaceAll(from, to), text);
  return respelled === text ? [folded] : [folded, foldLetters(respelled)];
}

export function getInitials(words: string[]): string {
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

function addForm(lexicon: Lexicon, foldedKey: string, form: Form): void {
  const existing = lexicon.formsByFoldedKey.get(foldedKey);
  const isAmbiguous = existing !== undefined && existing?.conceptId !== form.conceptId;
  // A whole word takes precedence over an abbreviation: "Brot" over "Bröt.".
  const wholeWords = [existing, form].filter(candidate => !candidate?.isAbbreviation);
  const preferredForm = wholeWords.length === 1 ? (wholeWords[0] ?? null) : null;
  lexicon.formsByFoldedKey.set(foldedKey, isAmbiguous ? preferredForm : form);

  // Words of one syllable, told apart by tones, cannot be guessed from a part.
  if (lexicon.grammar.hasToneMarks) {
    return;
  }
  appendForm(lexicon.formsByInitials, getInitials(form.words), form);
  if (form.words.length === 1) {
    appendForm(lexicon.wordsByPrefix, foldedKey.slice(0, PREFIX_LENGTH), form);
  }
}

/** Where concepts share a form, the lowest rank has it: "tostada" is toast before it is toasted. */
function getRank(conceptId: string): number {
  if (getWordClass(conceptId) === 'adjective') {
    return 2;
  }
  return getSpecialityName(conceptId) === null ? 0 : 1;
}

/** A speciality's id holds its name, so a display form in other Latin words explains it. */
function explainsSpeciality(conceptId: string, lowercaseText: string): boolean {
  const name = getSpecialityName(conceptId);
  return (
    name !== null &&
    /^[a-z]/.test(lowercaseText) &&
    !foldLetters(lowercaseText).startsWith(name.slice(0, PREFIX_LENGTH))
  );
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
    formsByInitials: new Map(),
    wordsByPrefix: new Map(),
    phraseWords: new Set(),
    untranslatedWords: new Set(foldLetters(untranslated.toLowerCase()).split('|')),
    localBrands: indexBrands(brands),
  };
  const substitutions = Object.entries(grammar.spellings);
  const rankedEntries = Object.entries(entries)
    .map(([conceptId, entry]) => ({ conceptId, entry, rank: getRank(conceptId) }))
    .sort((first, second) => first.rank - second.rank);
  for (const { conceptId, entry } of rankedEntries) {
    for (const [index, { text, isPostposition }] of parseSurfaceForms(entry).entries()) {
      const words = splitWords(text);
      const key = createKey(text, words);
      const existing = lexicon.formsByKey.get(key);
      if (existing) {
        existing.adjectiveId ??= getWordClass(conceptId) === 'adjective' ? conceptId : undefined;
        continue;
      }
      const isAbbreviation = words.length === 1 && text.endsWith('.');
      const lowercaseText = text.toLowerCase();
      const isExplanation = index === 0 && explainsSpeciality(conceptId, lowercaseText);
      for (const spelling of listSpellings(lowercaseText, substitutions)) {
        const foldedWords = spelling === lowercaseText ? words : splitWords(spelling);
        const form = {
          conceptId,
          words: foldedWords,
          isPostposition,
          isAbbreviation,
          isExplanation,
        };
        lexicon.formsByKey.set(key, form);
        if (words.length > 1 && !text.includes('.')) {
          foldedWords.forEach(word => lexicon.phraseWords.add(word));
        }
        addForm(lexicon, spelling === lowercaseText ? key : createKey(spelling, foldedWords), form);
      }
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
