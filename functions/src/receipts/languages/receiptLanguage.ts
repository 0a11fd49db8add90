export const KEYWORD_ROLES = [
  'total',
  'subtotal',
  'tax',
  // "incl.": the tax beside it is already in the prices.
  'included',
  'tip',
  'service',
  'discount',
  'rounding',
  'deposit',
  'void',
  'payment',
  'change',
  // A count or a balance that is no money owed: items sold, loyalty points.
  'counter',
  // Table, cashier, phone, order number.
  'metadata',
  'columnHeader',
] as const;

export type KeywordRole = (typeof KEYWORD_ROLES)[number];

/**
 * What tills print in one language. Each list is comma-separated and model-written. Case, accents,
 * spaces and punctuation do not matter when a phrase is matched.
 */
export interface ReceiptLanguage {
  /** A BCP-47 primary subtag. */
  code: string;
  /** The Tesseract model that has the language's letters; null if PaddleOCR has them all. */
  tesseractModel: string | null;
  /** Matches one letter of a script that PaddleOCR cannot read. */
  script?: RegExp;
  /** True if PaddleOCR reads the script's letters as Latin ones instead of skipping them. */
  resemblesLatin?: boolean;
  /** Maps a character that PaddleOCR reads to those that it stands for, likeliest first. */
  lookAlikes?: Record<string, string>;
  /** Groups of characters that Tesseract confuses: without marks, the most frequent first. */
  confusables?: string[];
  /** Replacements that undo the usual misreadings of the language's text. */
  corrections?: [RegExp, string][];
  keywords: Partial<Record<KeywordRole, string>>;
  /** Words for "piece" that follow a quantity. */
  countUnits: string;
  /** Further words that identify the language. */
  commonWords: string;
}

export function splitPhrases(list: string): string[] {
  return list
    .split(',')
    .map(phrase => phrase.trim())
    .filter(phrase => phrase !== '');
}
