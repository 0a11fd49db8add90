const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;
const MAX_DOTTED_KEY_LENGTH = 2;
/** The Thai vowel sara am, typed before its tone mark or as two characters. */
const MISTYPED_SARA_AM = /\u0e33([\u0e48-\u0e4b])|\u0e4d([\u0e48-\u0e4b]?)\u0e32/g;

/** Letters that Unicode does not decompose, and the small kana that tills print full size. */
// prettier-ignore
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss', ł: 'l', ø: 'o', đ: 'd', ı: 'i', æ: 'ae', œ: 'oe', ς: 'σ',
  ァ: 'ア', ィ: 'イ', ゥ: 'ウ', ェ: 'エ', ォ: 'オ', ッ: 'ツ', ャ: 'ヤ', ュ: 'ユ', ョ: 'ヨ',
};

/** Converts half-width katakana and full-width Latin letters, and leaves "½" or "™" as printed. */
export function normalizeWidth(text: string): string {
  if (/^[ -\u024f]*$/.test(text)) {
    return text;
  }
  return text
    .replace(/[\uff00-\uffef]+/g, run => run.normalize('NFKC'))
    .replace(/(?<=[ァ-ヺ])-/g, 'ー')
    .replaceAll('เเ', 'แ')
    .replace(MISTYPED_SARA_AM, '$1$2\u0e33')
    .normalize('NFC');
}

const foldedLetters = new Map<string, string>();

function foldLetter(letter: string): string {
  let folded = foldedLetters.get(letter);
  if (folded === undefined) {
    folded = letter
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .normalize('NFKC')
      .replace(/[ぁ-ゖ]/g, kana =>
        String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
      );
    folded = BASE_LETTERS[folded] ?? folded;
    foldedLetters.set(letter, folded);
  }
  return folded;
}

/** Removes from `lowercaseText` the distinctions that tills drop: accents and kana variants. */
export function foldLetters(lowercaseText: string): string {
  return /[^ -~]/.test(lowercaseText)
    ? lowercaseText.replace(/[^ -~]/g, foldLetter)
    : lowercaseText;
}

/** The entries of `Grammar.spellings`. */
export type Substitutes = [letter: string, substitute: string][];

/** Returns `text` without accents and, if it differs, in its substitute spelling ("ä" as "ae"). */
export function listSpellings(text: string, substitutes: Substitutes): string[] {
  const folded = foldLetters(text);
  if (folded === text) {
    return [text];
  }
  const respelled = substitutes.reduce((result, [from, to]) => result.replaceAll(from, to), text);
  return respelled === text ? [folded] : [folded, foldLetters(respelled)];
}

export function isKatakana(text: string): boolean {
  return /^[\p{sc=Kana}ー]+$/u.test(text);
}

export function removeDoubleLetters(word: string): string {
  return /(.)\1/.test(word) ? word.replace(/(.)\1/g, '$1') : word;
}

export function splitLowercaseWords(lowercaseText: string): string[] {
  // Most texts are one plain word, which is far cheaper to test for than to match.
  return /^[a-zß-ž]+$/.test(lowercaseText)
    ? [lowercaseText]
    : (lowercaseText.match(/[^\s.'’`´&/-]+/g) ?? []);
}

export function splitWords(text: string): string[] {
  return splitLowercaseWords(text.toLowerCase());
}

/** Whether `text`, brackets aside, has `words` as whole words. */
export function containsWords(text: string, words: string): boolean {
  return ` ${text.replace(/[()]/g, '')} `.includes(` ${words} `);
}

/** One or two letters keep their dot in a key, since "m." is a word and "m" a size. */
export function getKeySuffix(letters: string, isDotted: boolean): string {
  return isDotted && letters.length <= MAX_DOTTED_KEY_LENGTH ? '.' : '';
}

/** Returns the index key of `text`, in which "Rot Wein", "Rot-Wein" and "ROTWEIN" are equal. */
export function createKey(text: string, words = splitWords(text)): string {
  const letters = words.join('');
  return letters + getKeySuffix(letters, text.endsWith('.') || text.endsWith('/'));
}
