import { getSpecialityName, isSpeciality, getWordClass } from '../concepts/concepts';
import { GLOSSARIES, type Glossary, type Grammar, type SourceLanguage } from '../glossaries';
import { parseSurfaceForms, SOLE_WORD_MARKER, type SurfaceForm } from '../parseEntry';
import {
  createKey,
  foldLetters,
  listSpellings,
  splitLowercaseWords,
  splitWords,
  type Substitutes,
} from '../text/normalizeText';
import { createForm, type Form } from './form';
import { indexBrands, type BrandIndex } from './matchBrand';

/** The lookup indexes of one glossary. */
export interface Lexicon {
  grammar: Grammar;
  /** Keys keep their accents. */
  formsByKey: Map<string, Form>;
  /** Keys without accents. Null marks a key that only accents tell apart: "bò" and "bơ". */
  formsByFoldedKey: Map<string, Form | null>;
  /** The forms that a shortened or misread word may stand for. */
  guessCandidates: Form[];
  untranslatedWords: Set<string>;
  localBrands: BrandIndex;
}

export const MIN_STEM_LENGTH = 4;
const NAME_PREFIX_LENGTH = 3;

const lexicons = new Map<SourceLanguage, Lexicon>();
let specialityLexicon: Lexicon | undefined;

function addFoldedKey({ formsByFoldedKey }: Lexicon, foldedKey: string, form: Form): void {
  const existing = formsByFoldedKey.get(foldedKey);
  if (existing === undefined || existing?.conceptId === form.conceptId) {
    formsByFoldedKey.set(foldedKey, existing ?? form);
    return;
  }
  // A whole word takes precedence over an abbreviation: "Brot" over "Bröt.".
  const hasOneWholeWord = existing !== null && existing.isAbbreviation !== form.isAbbreviation;
  const wholeWord = form.isAbbreviation ? existing : form;
  formsByFoldedKey.set(foldedKey, hasOneWholeWord ? wholeWord : null);
}

/** Where concepts share a form, the lowest rank has it: "tostada" is toast before it is toasted. */
function getRank(conceptId: string): number {
  if (getWordClass(conceptId) === 'adjective') {
    return 2;
  }
  return !isSpeciality(conceptId) ? 0 : 1;
}

const RANKED_CONCEPT_IDS = Object.keys(GLOSSARIES.en.entries)
  .map(conceptId => ({ conceptId, rank: getRank(conceptId) }))
  .sort((first, second) => first.rank - second.rank)
  .map(({ conceptId }) => conceptId);

/** A speciality's id holds its name, so a display form in other Latin words explains it. */
function explainsSpeciality(conceptId: string, lowercaseText: string): boolean {
  const name = getSpecialityName(conceptId);
  return (
    name !== null &&
    /^[a-z]/.test(lowercaseText) &&
    !foldLetters(lowercaseText).startsWith(name.slice(0, NAME_PREFIX_LENGTH))
  );
}

function addForm(
  lexicon: Lexicon,
  conceptId: string,
  { text, isPostposition }: SurfaceForm,
  isDisplayForm: boolean,
  substitutes: Substitutes,
): void {
  const words = splitLowercaseWords(text);
  const key = createKey(text, words);
  const existing = lexicon.formsByKey.get(key);
  if (existing) {
    existing.adjectiveId ??= getWordClass(conceptId) === 'adjective' ? conceptId : undefined;
    return;
  }
  const isAbbreviation = text.includes('.');
  // No till shortens the words that describe a foreign speciality.
  const isExplanation = isDisplayForm && words.length > 1 && explainsSpeciality(conceptId, text);
  for (const spelling of listSpellings(text, substitutes)) {
    const form = createForm({
      conceptId,
      key,
      words: spelling === text ? words : splitWords(spelling),
      isPostposition,
      isAbbreviation,
    });
    lexicon.formsByKey.set(key, form);
    addFoldedKey(lexicon, spelling === text ? key : createKey(spelling, form.words), form);
    if (!isExplanation && !text.startsWith(SOLE_WORD_MARKER)) {
      lexicon.guessCandidates.push(form);
    }
  }
}

export function buildLexicon({
  grammar,
  entries,
  untranslated = '',
  brands = {},
}: Glossary): Lexicon {
  const substitutes = Object.entries(grammar.spellings);
  const lexicon: Lexicon = {
    grammar,
    formsByKey: new Map(),
    formsByFoldedKey: new Map(),
    guessCandidates: [],
    untranslatedWords: new Set(
      listSpellings(untranslated.toLowerCase(), substitutes).flatMap(words => words.split('|')),
    ),
    localBrands: indexBrands(brands, substitutes),
  };
  for (const conceptId of RANKED_CONCEPT_IDS) {
    const entry = entries[conceptId];
    if (entry) {
      parseSurfaceForms(entry.toLowerCase()).forEach((surfaceForm, index) =>
        addForm(lexicon, conceptId, surfaceForm, index === 0, substitutes),
      );
    }
  }
  // Words of one syllable, told apart by tones, cannot be guessed from a part.
  if (grammar.hasToneMarks) {
    lexicon.guessCandidates = [];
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
