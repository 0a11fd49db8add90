import { GLOSSARIES, type SourceLanguage } from '../glossaries';
import { findExactForm } from '../lexicon/findForm';
import { getLexicon } from '../lexicon/lexicon';
import { applyReplacements } from './applyReplacements';

/** Some tills mark a cut-off name with several dots: "TORTELLI..". */
const TRAILING_ELLIPSIS = /(?<=\p{L})(?:\.{2,3}|…)$/u;
const MISREAD_L = /(?<=\p{Ll})[\]¡](?=\p{Ll})/gu;
const DETACHED_DOT = /(?<=\p{L}) \.(?= ?\p{L})/gu;

/**
 * Replaces the Latin letters that tills and text recognition substitute for those of `language`. A
 * word of Latin letters alone changes only if the result is listed: Greek "NEPO" does, "TEA" not.
 */
function restoreScript(
  text: string,
  language: SourceLanguage,
  lookalikes: Record<string, string>,
): string {
  return text.replace(/\p{L}{2,}/gu, word => {
    const restoredWord = Array.from(word, letter => lookalikes[letter] ?? letter).join('');
    const isLocalWord =
      /\P{sc=Latin}/u.test(word) || findExactForm(getLexicon(language), restoredWord);
    return isLocalWord ? restoredWord : word;
  });
}

/** Corrects the reading errors in `text` that would change how it is split into words. */
export function correctLine(text: string, language: SourceLanguage | null): string {
  const punctuatedText = text
    .replace(MISREAD_L, 'l')
    .replace(DETACHED_DOT, '.')
    .replace(TRAILING_ELLIPSIS, '.');
  if (!language) {
    return punctuatedText;
  }
  const { corrections, latinLookalikes } = GLOSSARIES[language].grammar;
  const correctedText = applyReplacements(punctuatedText, corrections);
  return latinLookalikes ? restoreScript(correctedText, language, latinLookalikes) : correctedText;
}
