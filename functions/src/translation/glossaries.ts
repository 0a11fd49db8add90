import { TRANSLATION_LANGUAGES } from '../../../domain/languages';
import cs from './glossary/cs.json';
import da from './glossary/da.json';
import de from './glossary/de.json';
import el from './glossary/el.json';
import en from './glossary/en.json';
import es from './glossary/es.json';
import et from './glossary/et.json';
import fi from './glossary/fi.json';
import fr from './glossary/fr.json';
import hr from './glossary/hr.json';
import hu from './glossary/hu.json';
import id from './glossary/id.json';
import it from './glossary/it.json';
import ja from './glossary/ja.json';
import ko from './glossary/ko.json';
import lt from './glossary/lt.json';
import nl from './glossary/nl.json';
import pl from './glossary/pl.json';
import pt from './glossary/pt.json';
import ro from './glossary/ro.json';
import sv from './glossary/sv.json';
import th from './glossary/th.json';
import tr from './glossary/tr.json';
import vi from './glossary/vi.json';
import zh from './glossary/zh.json';

/** Everything that differs by language. docs/translation.md describes each setting. */
export interface Grammar {
  script: string;
  wordSeparator: string;
  hasToneMarks: boolean;
  hasCounterNouns?: boolean;
  dropsVowels?: boolean;
  spellings: Record<string, string>;
  corrections?: Record<string, string>;
  latinLookalikes?: Record<string, string>;
  endings: string[];
  nounEndingGroups?: string[][];
  diminutiveEndings?: Record<string, string[]>;
  connectorEndings?: Record<string, string[]>;
  hasAttributiveEndings?: boolean;
  compoundLinks: string[];
  isHeadFirst: boolean;
  joinsSeparateNouns: boolean;
  usesWithForToppings: boolean;
  isAdjectiveFirst: boolean;
  adjectiveTemplate: string;
  compoundTemplate: string;
  portionTemplate: string;
  flavourTemplates?: string[];
  elisions?: Record<string, string>;
  genders: string[];
  genderEndings: Record<string, string>;
}

export interface Glossary {
  grammar: Grammar;
  /** Ordinary words that resemble a listed form and must not be guessed, separated by `|`. */
  untranslated?: string;
  /** Names that are brands in this language only, in the format of brands.json. */
  brands?: Record<string, string>;
  /** Concept id to its surface forms, separated by `|`, with the display form first. */
  entries: Record<string, string>;
}

/** Adds the languages whose smaller glossaries serve to read receipts, but not to write lines. */
export const SOURCE_LANGUAGES = [...TRANSLATION_LANGUAGES, 'et', 'lt', 'ro'] as const;

export type SourceLanguage = (typeof SOURCE_LANGUAGES)[number];

// prettier-ignore
export const GLOSSARIES: Record<SourceLanguage, Glossary> = {
  en, de, fr, es, it, pt, nl, pl, cs, hr, el, tr, sv, da, fi, hu, id, vi, ja, zh, ko, th,
  et, lt, ro,
};
