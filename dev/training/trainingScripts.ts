import { Converter } from 'opencc-js';
import type { ReceiptLanguage } from '../../functions/src/receipts/languages/receiptLanguage';
import { splitPhrases } from '../../functions/src/receipts/languages/receiptLanguage';
import { RECEIPT_LANGUAGES } from '../../functions/src/receipts/languages/receiptLanguages';
import { listGlossaryForms } from '../../functions/src/receipts/spelling/loadCharacterModel';
import { FONT_FAMILIES } from './fontFamilies';

export interface Vocabulary {
  names: string[];
  keywords: string[];
}

/** What the samples of one script are made of. */
export interface TrainingScript {
  /** One for each language. */
  vocabularies: Vocabulary[];
  /** Letters with their marks, also those that no vocabulary has. */
  letters: string[];
  /** Printed beside amounts and names. */
  symbols: string;
  fontFamilies: string[];
  /** The share of words that are random letters, which a large alphabet needs more of. */
  randomWordShare: number;
  /** True if its letters fill a square, which is twice as wide as a digit. */
  isFullWidth: boolean;
  /** The typical scale of a strip's width. The reader widens narrow scripts. */
  stretch: number;
  sampleCount: number;
}

/** Splits `text` into the model's classes: a character with its marks. */
export function splitClusters(text: string): string[] {
  return text.match(/\P{M}\p{M}*/gu) ?? [];
}

function toVocabulary(language: ReceiptLanguage): Vocabulary {
  const lists = [...Object.values(language.keywords), language.countUnits, language.commonWords];
  const keywords = lists.flatMap(splitPhrases);
  return { names: [...listGlossaryForms(language), ...keywords], keywords };
}

export function listVocabularies(codes: string): Vocabulary[] {
  return codes.split(' ').map(code => toVocabulary(RECEIPT_LANGUAGES.find(l => l.code === code)!));
}

/** Returns the rows of a national character set, which lists the common letters first. */
function decodeRows(encoding: string, firstLeadByte: number, lastLeadByte: number): string {
  const bytes: number[] = [];
  for (let leadByte = firstLeadByte; leadByte <= lastLeadByte; leadByte++) {
    for (let trailByte = 0xa1; trailByte <= 0xfe; trailByte++) {
      bytes.push(leadByte, trailByte);
    }
  }
  return new TextDecoder(encoding).decode(Uint8Array.from(bytes));
}

function listThaiSyllables(): string {
  return [...'กขคงจชซดตถทนบปผพฟมยรลวสหอฮ']
    .flatMap(consonant => ['', ...'ัิีึืุู'].map(vowel => consonant + vowel))
    .flatMap(syllable => ['', ...'่้'].map(tone => syllable + tone))
    .join('');
}

function listTraditionalForms(kanji: string): string {
  const forms = [...kanji].map(Converter({ from: 'jp', to: 'tw' }));
  return forms.filter(form => !kanji.includes(form)).join('');
}

function collectLetters(codes: string, letterPattern: RegExp, furtherLetters: string) {
  const vocabularies = listVocabularies(codes);
  const text = [furtherLetters, ...vocabularies.flatMap(({ names }) => names)].join(' ');
  const clusters = new Set(splitClusters(`${text} ${text.toUpperCase()}`.normalize('NFC')));
  return { vocabularies, letters: [...clusters].filter(cluster => letterPattern.test(cluster)) };
}

const COMMON_KANJI = decodeRows('euc-jp', 0xb0, 0xcf);
/** A language that is listed twice has many accents. */
const LATIN_CODES =
  'de de fr es it pt nl pl pl cs cs hr hu hu ro sv da fi et lt tr tr vi vi vi vi en';

export const TRAINING_SCRIPTS: Record<string, TrainingScript> = {
  latin: {
    ...collectLetters(LATIN_CODES, /^[a-zA-ZÀ-ÖØ-öø-žƠơƯưȘ-țẠ-ỹ]$/u, ''),
    symbols: '€€£$×°',
    fontFamilies: FONT_FAMILIES.latin,
    randomWordShare: 0.15,
    isFullWidth: false,
    stretch: 1.05,
    sampleCount: 40_000,
  },
  greek: {
    ...collectLetters('el', /^[Ά-ώ]$/u, ''),
    symbols: '€',
    fontFamilies: FONT_FAMILIES.latin,
    randomWordShare: 0.15,
    isFullWidth: false,
    stretch: 1.05,
    sampleCount: 15_000,
  },
  thai: {
    ...collectLetters('th', /^[ก-ๆ]\p{M}{0,2}$/u, listThaiSyllables()),
    symbols: '฿',
    fontFamilies: FONT_FAMILIES.thai,
    randomWordShare: 0.15,
    isFullWidth: false,
    stretch: 1.2,
    sampleCount: 57_500,
  },
  korean: {
    ...collectLetters('ko', /^[가-힣]$/u, decodeRows('euc-kr', 0xb0, 0xc8)),
    symbols: '₩※▶',
    fontFamilies: FONT_FAMILIES.korean,
    randomWordShare: 0.3,
    isFullWidth: true,
    stretch: 1,
    sampleCount: 42_500,
  },
  japanese: {
    ...collectLetters(
      'ja',
      /^[ぁ-んァ-ヶー々一-鿿]$/u,
      decodeRows('euc-jp', 0xa4, 0xa5) + COMMON_KANJI,
    ),
    symbols: '¥¥¥¥¥××※・、。「」【】◆★●▲',
    fontFamilies: FONT_FAMILIES.japanese,
    randomWordShare: 0.3,
    isFullWidth: true,
    stretch: 1.08,
    sampleCount: 65_000,
  },
  chinese: {
    ...collectLetters('zh', /^[一-鿿]$/u, listTraditionalForms(COMMON_KANJI)),
    symbols: '$$¥×、。【】★',
    fontFamilies: FONT_FAMILIES.chinese,
    randomWordShare: 0.45,
    isFullWidth: true,
    stretch: 1,
    sampleCount: 42_500,
  },
};

const ASCII_CHARACTERS = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));

export function listClasses({ letters, symbols }: TrainingScript): string[] {
  return [...new Set([...ASCII_CHARACTERS, ...symbols, ...letters])];
}
