import { distance } from 'fastest-levenshtein';

/** Scripts in which spaces do not mark word boundaries. Tills also space out Korean syllables. */
const UNSPACED_SCRIPTS = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー\p{sc=Thai}\p{sc=Hangul}`;
const WORD_PATTERN = new RegExp(`[${UNSPACED_SCRIPTS}]|(?:(?![${UNSPACED_SCRIPTS}])\\p{L})+`, 'gu');

/** Characters that recognition confuses, and letters that have no Unicode decomposition. */
// prettier-ignore
const FOLDED_CHARACTERS: Record<string, string> = {
  0: 'o', 1: 'l', 9: 'g', i: 'l', ı: 'l', ł: 'l', ø: 'o', đ: 'd', ß: 'b', æ: 'a',
  α: 'a', β: 'b', ε: 'e', ζ: 'z', η: 'h', ι: 'l', κ: 'k', μ: 'm', ν: 'n', ο: 'o', ρ: 'p', τ: 't',
  υ: 'y', χ: 'x', σ: 'e', ς: 'e', ξ: 'e', λ: 'a', δ: 'a', π: 'n', γ: 't', ω: 'o', θ: 'o',
  // Hangul: ㅎ and ㅁ as ㅇ, initial and final, ㅖ as ㅔ, ㅊ as ㅈ and ㅑ as ㅏ.
  '\u1112': '\u110b', '\u1106': '\u110b', '\u11b7': '\u11bc', '\u1168': '\u1166',
  '\u110e': '\u110c', '\u1163': '\u1161',
  ต: 'ด', ค: 'ด', ศ: 'ด', ล: 'อ', ฮ: 'อ', ส: 'อ', ธ: 'ย', ม: 'บ', ป: 'บ', ษ: 'บ', ช: 'ข', ซ: 'ข',
  ไ: 'ใ', ฑ: 'ท',
};

/** Splits `text` into words without case, accents or the differences between look-alikes. */
export function foldWords(text: string): string[] {
  const folded = text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    // Many tills print a V with a round bottom.
    .replace(/(?<=[a-z])v|v(?=[a-z])/g, 'u')
    .replace(
      /\p{L}|(?<=[a-z])[019](?=[a-z])|(?<=[a-z]{3})[019](?![\d.,])/gu,
      character => FOLDED_CHARACTERS[character] ?? character,
    )
    .normalize('NFC');
  return folded.match(WORD_PATTERN) ?? [];
}

export function foldPhrase(text: string): string {
  return foldWords(text).join('');
}

export function countLetters(text: string): number {
  return text.match(/\p{L}/gu)?.length ?? 0;
}

/** Returns 1 for equal letters and digits, and 0 for texts with none in common. */
export function computeSimilarity(first: string, second: string): number {
  const [a = '', b = ''] = [first, second].map(text =>
    text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, ''),
  );
  return 1 - distance(a, b) / Math.max(a.length, b.length, 1);
}

export interface WordRun {
  text: string;
  startIndex: number;
  endIndex: number;
}

const MAX_PHRASE_LENGTH = 24;

/** Returns every run of consecutive `words`, joined, that is short enough to be a keyword. */
export function listWordRuns(words: string[]): WordRun[] {
  const runs: WordRun[] = [];
  for (let startIndex = 0; startIndex < words.length; startIndex++) {
    let text = '';
    for (let index = startIndex; index < words.length; index++) {
      text += words[index];
      if (text.length > MAX_PHRASE_LENGTH) {
        break;
      }
      runs.push({ text, startIndex, endIndex: index + 1 });
    }
  }
  return runs;
}

/** Returns `text` in decomposed form, without its accents. */
export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}
