import { foldLetters, splitWords } from './normalizeText';

export interface Token {
  /** `unspaced` is a run of a script that does not separate words; `literal` is never looked up. */
  kind: 'word' | 'unspaced' | 'literal';
  start: number;
  end: number;
  /** The letters in lower case. */
  letters: string;
  /** `letters` without accents. */
  folded: string;
  /** Whether a dot or a slash marks the word as an abbreviation. */
  isDotted: boolean;
  isSlashed: boolean;
}

const UNSPACED_LETTER = '[\\p{sc=Han}\\p{sc=Hira}\\p{sc=Kana}\\p{sc=Hang}\\u0e01-\\u0e4eー]';
const LETTER = `(?:(?!${UNSPACED_LETTER})[\\p{L}\\p{M}])`;
// Some tills omit the spaces between capitalised words: "JogPitTrusk". An "I" may be a misread "l".
const WORD_START =
  '(?<=\\p{L}\\p{Ll})(?!I)\\p{Lu}|(?<=\\p{Ll})\\p{Lu}{1,2}\\p{Ll}{2}|(?<=\\p{Ll}\\p{Lu})\\p{Lu}\\p{Ll}{2}';
const LETTERS = `${LETTER}(?:(?!${WORD_START})${LETTER})*`;
// A letter and a slash abbreviate a word: "c/ gas", "D/PICIA", "S/L".
const SLASHED_LETTER = `[cmsuwCMSUW]/(?= ${LETTER}{3})|${LETTER}/(?:(?=${LETTER}{2})|[A-Za-z](?!/)\\.?)`;
// A digit among letters is a misread letter ("B1er"), unless a unit follows it ("Cola6x").
const INNER_DIGIT = `\\d(?!(?:[xXgGlL]|[kK][gG]|szt|SZT|rol)(?!${LETTER}))${LETTER}+`;
const WORD = `${SLASHED_LETTER}|(?:0(?=${LETTER}{4}))?${LETTERS}(?:${INNER_DIGIT})?\\.?`;
// Korean tills print the maker before an unmatched bracket: "오리온)초코파이".
const MAKER_PREFIX = '^\\p{sc=Hang}+\\)';
const QUANTITY = `\\d+(?:[.,/]\\d+)*(?:${LETTER}{1,3}(?!${LETTER})| (?:[gG][rR]?|[lL][tT]?)(?!${LETTER}|'))?`;
// Italian tills print the unit first: "GR350", "LT.1", "GR. 500".
const UNIT_AND_NUMBER =
  '(?<!\\p{L})(?:[gG][rR]|KG|kg|ML|ml|LT|lt|CL|cl)(?:\\. (?=\\d{3})|\\.?)\\d+(?:[.,]\\d+)?(?![\\d\\p{L}])';
// Labels of origin, which resemble abbreviations: "DOC" is no "docena".
const ORIGIN_LABEL = '(?<!\\p{L})(?:DOCG?|DOP|IG[PT]|AO[CP]|Docg?|Ig[pt])(?![\\p{L}.])';
const TOKEN_PATTERN = new RegExp(
  `${MAKER_PREFIX}|${UNIT_AND_NUMBER}|${ORIGIN_LABEL}|(?<unspaced>${UNSPACED_LETTER}+)|(?<word>${WORD})|${QUANTITY}|(?<!\\p{L}\\.?)-|[^\\s'’\`´-]`,
  'gu',
);

function getTokenKind(match: RegExpExecArray): Token['kind'] {
  if (match.groups?.word) {
    return 'word';
  }
  return match.groups?.unspaced ? 'unspaced' : 'literal';
}

/** Splits `line` into tokens. Spaces, apostrophes and hyphens after a word belong to no token. */
export function tokenizeLine(line: string): Token[] {
  return Array.from(line.matchAll(TOKEN_PATTERN), match => {
    const [text] = match;
    const letters = splitWords(text).join('');
    const isSlashed = /^\p{L}?\//u.test(text);
    return {
      kind: getTokenKind(match),
      start: match.index,
      end: match.index + text.length,
      letters,
      folded: foldLetters(letters),
      isDotted: isSlashed || text.endsWith('.'),
      isSlashed,
    };
  });
}
