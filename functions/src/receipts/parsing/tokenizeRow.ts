import { isCurrencyMark } from './detectCurrency';
import { foldPhrase } from './foldText';
import type { NumberFormat } from './parseNumber';
import { CELL_SEPARATOR } from './row';
import type { Vocabulary } from './vocabulary';

export type TokenKind =
  | 'number'
  | 'percent'
  // A date, a time, a phone number or an article number.
  | 'identifier'
  | 'times'
  | 'currency'
  | 'countUnit'
  | 'measureUnit'
  | 'word'
  | 'symbol';

export interface Token {
  kind: TokenKind;
  text: string;
  /** Offsets in the row's text. */
  start: number;
  end: number;
  /** What separates it from the token before. The first token of a row starts a cell. */
  gap: 'none' | 'space' | 'cell';
}

const IDENTIFIER = String.raw`\d{1,4}(?<separator>[/-])\d{1,4}\k<separator>\d{2,}|\d\d?\.\d\d?\.(?:20)?\d\d(?!\d)|20\d\d\.\d\d?\.\d\d?|\d\d?:\d\d(?::\d\d)?|\d{2,}-\d{3,}(?![.,]?\d)|\d{8,}`;
const PERCENT = String.raw`\d{1,3}(?:[.,]\d{1,4})? ?%|(?<!\d ?)%\d\d?(?![.,]?\d)`;
const SPACED_NUMBER = String.raw`[1-9]\d{0,2}(?: \d{3})+(?:[.,]\d\d?)?(?!\d)`;
const NUMBER = String.raw`\d+(?:[.,']\d+)*(?:[.,:]-+)?|(?<![\p{L}\d.])\.\d\d(?!\d)`;

function createTokenPattern(numberPattern: string): RegExp {
  return new RegExp(
    String.raw`(?<identifier>${IDENTIFIER})|(?<percent>${PERCENT})|(?<number>${numberPattern})|(?<=^\d\d?)x(?=\p{Lu})|(?<word>[\p{sc=Latin}\p{sc=Greek}]+|(?:(?!\p{sc=Latin})[\p{L}\p{M}])+)|\S`,
    'gu',
  );
}

const TOKEN_PATTERN = createTokenPattern(NUMBER);
const SPACE_GROUPING_TOKEN_PATTERN = createTokenPattern(`${SPACED_NUMBER}|${NUMBER}`);
const TIMES_PATTERN = /^[x×χ*@àá]$/i;
const MEASURE_UNIT_PATTERN = /^(?:kgs?|kilos?|g|gr|lbs?|oz|l|lt|ltr|ml|cl|dl|gal|cm|mm|km)$/i;

export function isMeasureUnit(text: string): boolean {
  return MEASURE_UNIT_PATTERN.test(text);
}

function getTokenKind({ 0: text, groups }: RegExpExecArray, vocabulary: Vocabulary): TokenKind {
  const numericKind = (['identifier', 'percent', 'number'] as const).find(kind => groups?.[kind]);
  if (numericKind) {
    return numericKind;
  }
  if (TIMES_PATTERN.test(text)) {
    return 'times';
  }
  if (isMeasureUnit(text)) {
    return 'measureUnit';
  }
  if (isCurrencyMark(text)) {
    return 'currency';
  }
  if (!groups?.word) {
    return 'symbol';
  }
  return vocabulary.countUnits.has(foldPhrase(text)) ? 'countUnit' : 'word';
}

function getGap(text: string, offset: number): Token['gap'] {
  if (offset === 0 || text.endsWith(CELL_SEPARATOR, offset)) {
    return 'cell';
  }
  return text[offset - 1] === ' ' ? 'space' : 'none';
}

/** True for a short word between a number and a multiplication sign, as in "2コX単98". */
function isMisreadUnit(tokens: Token[], index: number): boolean {
  const { kind, text } = tokens[index]!;
  const neighborKinds = [tokens[index - 1]?.kind, tokens[index + 1]?.kind];
  const isShort = text.length <= (/\p{Lo}/u.test(text) ? 1 : 2);
  const precedesNumber = tokens.slice(index).some(token => token.kind === 'number');
  return (
    kind === 'word' &&
    isShort &&
    precedesNumber &&
    neighborKinds.includes('number') &&
    neighborKinds.includes('times')
  );
}

export function tokenizeRow(text: string, format: NumberFormat, vocabulary: Vocabulary): Token[] {
  const pattern = format.hasSpaceGrouping ? SPACE_GROUPING_TOKEN_PATTERN : TOKEN_PATTERN;
  const tokens = [...text.matchAll(pattern)].map(match => ({
    kind: getTokenKind(match, vocabulary),
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
    gap: getGap(text, match.index),
  }));
  return tokens.map((token, index) =>
    isMisreadUnit(tokens, index) ? { ...token, kind: 'countUnit' } : token,
  );
}

export function isDateOrTime({ kind, text }: Token): boolean {
  return kind === 'identifier' && /^\d+(?::|[-./]\d\d?[-./])/.test(text);
}

/** True for a word that can be part of a name, unlike a tax letter or a misread sign. */
export function isNameWord({ kind, text }: Token): boolean {
  return kind === 'word' && text.length > 1;
}

/** True for the ideographs with which Japanese tills mark the tax class of an amount. */
export function isIdeographicTaxFlag({ text }: Token): boolean {
  return /^[除軽轻外内非込特]+$/.test(text);
}

export function hasTaxFlagAfter(tokens: Token[], index: number): boolean {
  return tokens.slice(index + 1).some(isIdeographicTaxFlag);
}

/** Returns the value of the first percentage among `tokens`. */
export function findPercent(tokens: Token[]): number | null {
  const token = tokens.find(({ kind }) => kind === 'percent');
  return token ? parseFloat(token.text.replace('%', '').replace(',', '.')) : null;
}
