import { findExactForm } from './findForm';
import { getLexicon } from './lexicon';

const LATIN_LOOKALIKES = 'ABEZHIKMNOPTYXov';
const GREEK_LETTERS = 'ΑΒΕΖΗΙΚΜΝΟΡΤΥΧον';

/**
 * Replaces the Latin letters that tills and text recognition substitute for Greek ones. A word
 * with no Greek letter changes only if the result is listed: "NEPO" does and "TEA" does not.
 */
export function restoreGreekLetters(text: string): string {
  return text.replace(/\p{L}{2,}/gu, word => {
    const greekWord = Array.from(
      word,
      letter => GREEK_LETTERS[LATIN_LOOKALIKES.indexOf(letter)] ?? letter,
    ).join('');
    const isGreek = /\p{sc=Greek}/u.test(word) || findExactForm(getLexicon('el'), greekWord);
    return isGreek ? greekWord : word;
  });
}
