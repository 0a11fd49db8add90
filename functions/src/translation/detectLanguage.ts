import { TRANSLATION_LANGUAGES, type TranslationLanguage } from '../../../domain/languages';
import { analyzeLineStrictly } from './analyzeLine';
import { GLOSSARIES } from './glossaries';
import type { IndexedLine } from './indexLine';
import { getLexicon } from './lexicon';
import { countKnownCharacters, countUnknownCharacters } from './term';

const MIN_KNOWN_SHARE = 0.35;
const MAX_SAMPLE_LINE_COUNT = 20;

const SCRIPT_PATTERNS = new Map(
  TRANSLATION_LANGUAGES.map(language => {
    const scripts = GLOSSARIES[language].grammar.script.split('|');
    return [language, new RegExp(scripts.map(script => `\\p{sc=${script}}`).join('|'), 'u')];
  }),
);

export function containsScript(text: string, language: TranslationLanguage): boolean {
  return SCRIPT_PATTERNS.get(language)?.test(text) ?? false;
}

/**
 * Returns the language whose glossary covers most of `lines`, or null if none covers enough.
 * `preferredLanguage` wins a tie.
 */
export function detectLanguage(
  lines: IndexedLine[],
  preferredLanguage: TranslationLanguage,
): TranslationLanguage | null {
  const sample = lines.slice(0, MAX_SAMPLE_LINE_COUNT);
  let bestLanguage: TranslationLanguage | null = null;
  let bestShare = MIN_KNOWN_SHARE;
  for (const language of new Set([preferredLanguage, ...TRANSLATION_LANGUAGES])) {
    if (bestShare < 1 && sample.some(line => containsScript(line.text, language))) {
      const terms = sample.flatMap(line => analyzeLineStrictly(line, getLexicon(language)));
      const knownCount = countKnownCharacters(terms);
      const share = knownCount / (knownCount + countUnknownCharacters(terms));
      if (share > bestShare) {
        bestLanguage = language;
        bestShare = share;
      }
    }
  }
  return bestLanguage;
}
