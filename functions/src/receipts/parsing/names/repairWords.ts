import { foldPhrase } from '../foldText';
import { isMeasureUnit } from '../tokenizeRow';
import type { Vocabulary } from '../vocabulary';
import { isGlossaryWord } from './nameWords';

/** The letters that a character may stand for, likeliest first. */
// prettier-ignore
const LETTERS_BY_LOOK_ALIKE: Record<string, string> = {
  0: 'od', 1: 'li', 2: 'z', 4: 'a', 5: 's', 6: 'gb', 7: 't', 8: 'b', 9: 'g', l: 'li', I: 'il',
};
const MAX_LOOK_ALIKE_COUNT = 5;
/** A run of Latin letters and digits that is no part of a figure. */
const WORD_PATTERN = /(?<![\p{L}\d]|\d[.,])[\p{sc=Latin}\d]{3,20}(?![\p{L}\d]|[.,]\d)/gu;

function listSpellings(word: string): string[] {
  const isUpperCase = !/\p{Ll}/u.test(word.replaceAll('l', ''));
  return [...word].reduce(
    (spellings, character, index) => {
      const letters = [...(LETTERS_BY_LOOK_ALIKE[character] ?? character)].map(letter => {
        if (letter === character || letter === character.toLowerCase()) {
          return character;
        }
        return isUpperCase || index === 0 ? letter.toUpperCase() : letter;
      });
      return spellings.flatMap(spelling => letters.map(letter => spelling + letter));
    },
    [''],
  );
}

/** True for a count or a size that touches its word: "10st", "50ml", "1Tea", "Menu1". */
function isNumberWithWord(word: string, vocabulary: Vocabulary): boolean {
  const letters = word.replace(/^\d+|\d+$/, '');
  return (
    isMeasureUnit(letters) ||
    vocabulary.countUnits.has(foldPhrase(letters)) ||
    (letters.length > 2 && !/^0|\D0$/.test(word) && isGlossaryWord(letters, vocabulary))
  );
}

function repairWord(word: string, vocabulary: Vocabulary): string {
  const digitCount = word.match(/\d/g)?.length ?? 0;
  const lookAlikeCount = word.match(/[\dlI]/g)?.length ?? 0;
  // Many codes of three characters would spell some word.
  const mayBeCode = digitCount > word.length / 2 || (word.length === 3 && /[2-9]/.test(word));
  if (
    lookAlikeCount === 0 ||
    lookAlikeCount > MAX_LOOK_ALIKE_COUNT ||
    mayBeCode ||
    isNumberWithWord(word, vocabulary)
  ) {
    return word;
  }
  return listSpellings(word).find(spelling => isGlossaryWord(spelling, vocabulary)) ?? word;
}

/** Replaces look-alike characters where that gives a word of the glossary: "60AT", "Gri11ed". */
export function repairWords(text: string, vocabulary: Vocabulary): string {
  return text.replace(WORD_PATTERN, word => repairWord(word, vocabulary));
}
