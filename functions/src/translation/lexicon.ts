import { getSpecialityName, getWordClass } from './concepts';
import { GLOSSARIES, type Glossary, type Grammar, type SourceLanguage } from './glossaries';
import { createKey, foldLetters, splitWords } from './normalizeText';
import { parseSurfaceForms } from './parseEntry';

export interface Form {
  conceptId: string;
  /** The form's words in lower case, without accents. */
  words: string[];
  isPostposition: boolean;
  /** Set on a form of three letters or fewer and a dot, which begins many unrelated words. */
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
  /** Candidates for abbreviations, by the first letter of each word. */
  formsByInitials: Map<string, Form[]>;
  /** Candidates for a word that is cut off, by the first `PREFIX_LENGTH` letters. */
  wordsByPrefix: Map<string, Form[]>;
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
  lexicon.formsByFoldedKey.set(foldedKey, isAmbiguous ? null : form);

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

export function buildLexicon({ grammar, entries }: Glossary): Lexicon {
  const lexicon: Lexicon = {
    grammar,
    formsByKey: new Map(),
    formsByFoldedKey: new Map(),
    formsByInitials: new Map(),
    wordsByPrefix: new Map(),
  };
  const substitutions = Object.entries(grammar.spellings);
  const rankedEntries = Object.entries(entries)
    .map(([conceptId, entry]) => ({ conceptId, entry, rank: getRank(conceptId) }))
    .sort((first, second) => first.rank - second.rank);
  for (const { conceptId, entry } of rankedEntries) {
    for (const { text, isPostposition } of parseSurfaceForms(entry)) {
      const words = splitWords(text);
      const key = createKey(text, words);
      const existing = lexicon.formsByKey.get(key);
      if (existing) {
        existing.adjectiveId ??= getWordClass(conceptId) === 'adjective' ? conceptId : undefined;
        continue;
      }
      const isAbbreviation = /^.{1,3}\.$/.test(text);
      const lowercaseText = text.toLowerCase();
      for (const spelling of listSpellings(lowercaseText, substitutions)) {
        const foldedWords = spelling === lowercaseText ? words : splitWords(spelling);
        const form = { conceptId, words: foldedWords, isPostposition, isAbbreviation };
        lexicon.formsByKey.set(key, form);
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
