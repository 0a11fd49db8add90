import { GLOSSARIES, type Grammar, type SourceLanguage } from '../glossaries';
import { findExactForm } from '../lexicon/findForm';
import { getLexicon } from '../lexicon/lexicon';
import { listsWord } from '../vocabulary';
import { hasWordClass, isNoun, type Term } from './term';

/** Of the languages that put the main noun first, those whose own words do not look English. */
const BORROWING_LANGUAGES = new Set<SourceLanguage>(['el', 'id', 'pl', 'th', 'vi']);

function isEnglishWord(line: string, { start, end, form }: Term): boolean {
  const text = line.slice(start, end).toLowerCase();
  return (
    text.split(' ').every(word => listsWord('en', word)) &&
    findExactForm(getLexicon('en'), text)?.conceptId === form?.conceptId
  );
}

function isEnglishName(line: string, terms: Term[]): boolean {
  const words = terms.filter(
    term => term.form && term.end > term.start && !hasWordClass(term, 'portion'),
  );
  return words.filter(isNoun).length > 1 && words.every(term => isEnglishWord(line, term));
}

/** Selects English word order if all known words of `line` are English: "Zorvita Peach Jelly". */
export function selectGrammar(line: string, terms: Term[], language: SourceLanguage): Grammar {
  const isEnglish = BORROWING_LANGUAGES.has(language) && isEnglishName(line, terms);
  return GLOSSARIES[isEnglish ? 'en' : language].grammar;
}
