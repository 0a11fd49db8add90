import { TRANSLATION_LANGUAGES, type TranslationLanguage } from '../../../domain/languages';
import { analyzeLineStrictly, type TokenizedLine } from './analyzeLine';
import { GLOSSARIES } from './glossaries';
import { getLexicon } from './lexicon';
import { countKnownCharacters, countUnknownCharacters } from './term';

const MIN_KNOWN_SHARE = 0.35;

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
  lines: TokenizedLine[],
  preferredLanguage: TranslationLanguage,
): TranslationLanguage | null {
  let bestLanguage: TranslationLanguage | null = null;
  let bestShare = MIN_KNOWN_SHARE;
  for (const language of new Set([preferredLanguage, ...TRANSLATION_LANGUAGES])) {
    if (bestShare < 1 && lines.some(line => containsScript(line.text, language))) {
      const terms = lines.flatMap(line => analyzeLineStrictly(line, getLexicon(language)));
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
