import type { SourceLanguage } from '../glossaries';
import { findExactForm } from '../lexicon/findForm';
import { getLexicon } from '../lexicon/lexicon';

const LATIN_LOOKALIKES = 'ABEZHIKMNOPTYXov';
const GREEK_LETTERS = 'ΑΒΕΖΗΙΚΜΝΟΡΤΥΧον';
/** A capital B after these stems is a misread "ß", not the start of another word. */
const MISREAD_SHARP_S =
  /(?<=[WwHh]ei|[Gg]rie|[Ss]pie|[Ss][uü]|[Gg]r[oö]|[Kk]l[oö])B|(?<=[Ss]o)B(?=en?\b)/g;
/** Some tills mark a cut-off name with several dots: "TORTELLI..". */
const TRAILING_ELLIPSIS = /(?<=\p{L})(?:\.{2,3}|…)$/u;
const DETACHED_DOT = /(?<=\p{L}) \.(?= ?\p{L})/gu;

/**
 * Replaces the Latin letters that tills and text recognition substitute for Greek ones. A word
 * with no Greek letter changes only if the result is listed: "NEPO" does and "TEA" does not.
 */
function restoreGreekLetters(text: string): string {
  return text.replace(/\p{L}{2,}/gu, word => {
    const greekWord = Array.from(
      word,
      letter => GREEK_LETTERS[LATIN_LOOKALIKES.indexOf(letter)] ?? letter,
    ).join('');
    const isGreek = /\p{sc=Greek}/u.test(word) || findExactForm(getLexicon('el'), greekWord);
    return isGreek ? greekWord : word;
  });
}

/** Corrects the reading errors in `text` that would change how it is split into words. */
export function correctLine(text: string, language: SourceLanguage | null): string {
  const dottedText = text.replace(DETACHED_DOT, '.').replace(TRAILING_ELLIPSIS, '.');
  if (language === 'de') {
    return dottedText.replace(MISREAD_SHARP_S, 'ß');
  }
  return language === 'el' ? restoreGreekLetters(dottedText) : dottedText;
}
