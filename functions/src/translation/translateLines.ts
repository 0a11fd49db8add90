import { resolveTranslationLanguage, type TranslationLanguage } from '../../../domain/languages';
import { applyContext } from './context/applyContext';
import { classifyVenue, type AnalyzedLine } from './context/classifyVenue';
import { implyPizza } from './context/implyPizza';
import { resolveCreams } from './context/resolveCreams';
import { resolveSenses } from './context/resolveSenses';
import { restoreQualifiers } from './context/restoreQualifiers';
import { GLOSSARIES, SOURCE_LANGUAGES, type SourceLanguage } from './glossaries';
import { getLexicon, getSpecialityLexicon } from './lexicon/lexicon';
import { detectLanguage, verifyLanguage } from './matching/detectLanguage';
import { selectAnalysis } from './matching/selectAnalysis';
import { selectGrammar } from './matching/selectGrammar';
import type { Venue } from './matching/term';
import { parsePhrases } from './parsing/parsePhrases';
import { renderLine } from './rendering/renderLine';
import { correctLine } from './text/correctLine';
import { findTillWidth, indexLine } from './text/indexLine';
import { splitWords } from './text/normalizeText';

/** Languages whose words are listed in the glossary of a close relative. */
// prettier-ignore
const RELATED_LANGUAGES = new Map<string, SourceLanguage>([
  ['no', 'da'], ['nb', 'da'], ['sk', 'cs'], ['bs', 'hr'], ['sr', 'hr'], ['sl', 'hr'], ['ca', 'es'],
  ['ms', 'id'],
]);

export interface TranslationOptions {
  /** A language tag, or null if unknown. The language is detected if the lines are not in it. */
  sourceLanguage: string | null;
  /** A language tag. An unsupported language resolves to English. */
  targetLanguage: string;
}

function hasSameWords(first: string, second: string): boolean {
  const firstWords = splitWords(first);
  const secondWords = splitWords(second);
  return (
    firstWords.length === secondWords.length &&
    firstWords.sort().join(' ') === secondWords.sort().join(' ')
  );
}

function findSupportedLanguage(languageTag: string | null): SourceLanguage | undefined {
  const [subtag = ''] = languageTag?.toLowerCase().split(/[-_]/) ?? [];
  return SOURCE_LANGUAGES.find(language => language === subtag) ?? RELATED_LANGUAGES.get(subtag);
}

function translateLine(
  { line, language, terms }: AnalyzedLine,
  venue: Venue,
  source: SourceLanguage | null,
  target: TranslationLanguage,
): string {
  const { text, printedText } = line;
  if (language === target) {
    return printedText;
  }
  const lexicon = language ? getLexicon(language) : getSpecialityLexicon();
  const namedTerms = implyPizza(text, terms, venue, language === 'it' && source !== 'it');
  const resolvedTerms = resolveCreams(lexicon, resolveSenses(lexicon, text, namedTerms, venue));
  const probableTerms = applyContext(text, resolvedTerms, GLOSSARIES[language ?? 'en'], venue);
  const grammar = selectGrammar(text, probableTerms, language ?? 'en');
  const phrases = parsePhrases(text, restoreQualifiers(lexicon, probableTerms), grammar);
  if (phrases.every(phrase => phrase.kind === 'printed')) {
    return printedText;
  }
  const translation = renderLine(phrases, target);
  return hasSameWords(translation, text) ? printedText : translation;
}

/**
 * Translates the item names of one receipt. The result has one text for each of `texts`; a text
 * with no known word, or already in the target language, is returned unchanged.
 */
export function translateLines(texts: string[], options: TranslationOptions): string[] {
  const target = resolveTranslationLanguage(options.targetLanguage);
  const tillWidth = findTillWidth(texts);
  const printedLines = texts.map(text => indexLine(text, tillWidth));
  const stated = findSupportedLanguage(options.sourceLanguage);
  const source = stated
    ? verifyLanguage(printedLines, stated)
    : detectLanguage(printedLines, target);
  const analyzedLines = printedLines.map(printedLine => {
    const { printedText } = printedLine;
    const correctedText = correctLine(printedText, source);
    const line =
      correctedText === printedText
        ? printedLine
        : indexLine(printedText, tillWidth, correctedText);
    const { language, terms } = selectAnalysis(line, source, target);
    return { line, language, terms };
  });
  const venue = classifyVenue(analyzedLines);
  return analyzedLines.map(analyzedLine => translateLine(analyzedLine, venue, source, target));
}
