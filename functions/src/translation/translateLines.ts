import { resolveTranslationLanguage } from '../../../domain/languages';
import { analyzeLine, analyzeLineStrictly } from './analyzeLine';
import { applyContext } from './applyContext';
import { isFood } from './categories';
import { containsScript, detectLanguage, verifyLanguage } from './detectLanguage';
import { GLOSSARIES, SOURCE_LANGUAGES, type SourceLanguage } from './glossaries';
import { indexLine, type IndexedLine } from './indexLine';
import { getLexicon, getSpecialityLexicon } from './lexicon';
import { splitWords } from './normalizeText';
import { parsePhrases } from './parsePhrases';
import { renderLine } from './renderLine';
import { restoreGreekLetters } from './restoreGreekLetters';
import { countKnownCharacters, countUnknownCharacters, MAX_CODE_LENGTH, type Term } from './term';
import { listsWord } from './vocabulary';

/** Languages whose words appear on menus and packaging in every country. */
const MENU_LANGUAGES: SourceLanguage[] = ['en', 'it', 'fr', 'es'];
/** Languages whose words are listed in the glossary of a close relative. */
// prettier-ignore
const RELATED_LANGUAGES = new Map<string, SourceLanguage>([
  ['no', 'da'], ['nb', 'da'], ['sk', 'cs'], ['bs', 'hr'], ['sr', 'hr'], ['sl', 'hr'], ['ca', 'es'],
  ['ms', 'id'],
]);
/** Shorter words are too often spelled alike in unrelated languages. */
const MIN_FOREIGN_LINE_LENGTH = 6;

export interface TranslationOptions {
  /** A language tag, or null if unknown. The language is detected if the lines are not in it. */
  sourceLanguage: string | null;
  /** A language tag. An unsupported language resolves to English. */
  targetLanguage: string;
}

interface Analysis {
  language: SourceLanguage | null;
  terms: Term[];
}

function isComplete(terms: Term[]): boolean {
  const unknownCount = countUnknownCharacters(terms);
  return unknownCount <= MAX_CODE_LENGTH && unknownCount <= countKnownCharacters(terms);
}

/** A line of mostly local words keeps their meanings: "Salat Crispy Mix" is not Catalan. */
function contradictsLocalWords(foreignTerms: Term[], localTerms: Term[]): boolean {
  const isContradicted = ({ start, end, form }: Term) =>
    isFood(form?.conceptId) &&
    foreignTerms.some(
      term => term.start === start && term.end === end && !isFood(term.form?.conceptId),
    );
  return (
    countKnownCharacters(localTerms) >= countUnknownCharacters(localTerms) &&
    localTerms.some(isContradicted)
  );
}

/** Finds the first of `languages` that knows the whole line: an Italian dish on a German bill. */
function analyzeForeignLine(
  line: IndexedLine,
  localTerms: Term[],
  languages: SourceLanguage[],
): Analysis | undefined {
  const words = line.tokens.filter(
    ({ kind, start, folded }) =>
      kind === 'word' &&
      folded.length > MAX_CODE_LENGTH &&
      !localTerms.some(term => term.isLiteral && term.start <= start && start < term.end),
  );
  const candidates = languages.filter(
    language =>
      containsScript(line.text, language) && words.every(word => listsWord(language, word.folded)),
  );
  for (const language of candidates) {
    const terms = analyzeLineStrictly(line, getLexicon(language));
    if (
      isComplete(terms) &&
      countKnownCharacters(terms) >= MIN_FOREIGN_LINE_LENGTH &&
      !contradictsLocalWords(terms, localTerms)
    ) {
      return { language, terms };
    }
  }
  return undefined;
}

function selectAnalysis(
  line: IndexedLine,
  receiptLanguage: SourceLanguage | null,
  target: SourceLanguage,
): Analysis {
  const isOtherScript = receiptLanguage !== null && !containsScript(line.text, receiptLanguage);
  const language =
    isOtherScript && !containsScript(line.text, 'en')
      ? detectLanguage([line], target)
      : receiptLanguage;
  const lexicon = language ? getLexicon(language) : getSpecialityLexicon();
  const terms = analyzeLineStrictly(line, lexicon);
  if (isComplete(terms)) {
    return { language, terms };
  }
  const foreignAnalysis = analyzeForeignLine(line, terms, [
    ...new Set([target, ...MENU_LANGUAGES]),
  ]);
  if (foreignAnalysis || language === null || language === target) {
    return foreignAnalysis ?? { language, terms };
  }
  return { language, terms: analyzeLine(line, lexicon) };
}

function hasSameWords(first: string, second: string): boolean {
  return splitWords(first).sort().join(' ') === splitWords(second).sort().join(' ');
}

function findSupportedLanguage(languageTag: string | null): SourceLanguage | undefined {
  const [subtag = ''] = languageTag?.toLowerCase().split(/[-_]/) ?? [];
  return SOURCE_LANGUAGES.find(language => language === subtag) ?? RELATED_LANGUAGES.get(subtag);
}

/**
 * Translates the item names of one receipt. The result has one text for each of `texts`; a text
 * with no known word, or already in the target language, is returned unchanged.
 */
export function translateLines(texts: string[], options: TranslationOptions): string[] {
  const target = resolveTranslationLanguage(options.targetLanguage);
  const printedLines = texts.map(text => indexLine(text));
  const stated = findSupportedLanguage(options.sourceLanguage);
  const source = stated
    ? verifyLanguage(printedLines, stated)
    : detectLanguage(printedLines, target);
  const lines =
    source === 'el' ? texts.map(text => indexLine(text, restoreGreekLetters(text))) : printedLines;

  return lines.map(line => {
    const { language, terms } = selectAnalysis(line, source, target);
    const glossary = GLOSSARIES[language ?? 'en'];
    const phrases = parsePhrases(
      line.text,
      applyContext(line.text, terms, glossary),
      glossary.grammar,
    );
    if (language === target || phrases.every(phrase => phrase.kind === 'printed')) {
      return line.printedText;
    }
    const translation = renderLine(phrases, target);
    return hasSameWords(translation, line.text) ? line.printedText : translation;
  });
}
