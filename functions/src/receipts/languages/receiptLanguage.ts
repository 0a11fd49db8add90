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
  // A word for both the deposit on a bottle and an advance on the bill.
  'depositOrPrepayment',
  'void',
  'payment',
  'change',
  // A count or a balance that is no money owed: items sold, loyalty points.
  'counter',
  // Table, cashier, phone, order number.
  'metadata',
  'columnHeader',
  // A product whose name contains a keyword: "rib tips".
  'product',
] as const;

export type KeywordRole = (typeof KEYWORD_ROLES)[number];

export type ItemWordRole =
  // Starts a note below an item: "no onions".
  | 'modifier'
  // A course or a department above its items.
  | 'heading'
  // Cannot end a name: "with".
  | 'connector'
  // Explains the figures of an item: "was", "per".
  | 'priceCaption'
  | 'quantityCaption';

/** How to read a script other than Latin. */
export interface Script {
  /** Matches one letter or mark that tills print. */
  letterPattern: RegExp;
  /** Matches what PaddleOCR reads on most receipts in the script, such as a tax number. */
  cluePattern: RegExp;
  /** The OpenCC locale of its ideographs. PaddleOCR prefers their simplified Chinese forms. */
  ideographLocale?: 'jp' | 'tw';
  /** Maps a character that PaddleOCR reads to the letters that it stands for, likeliest first. */
  lookAlikes?: Record<string, string>;
  /** Maps what is read for a mark that is printed beside its letter to the combining mark. */
  marksByLookAlike?: Record<string, string>;
  /** True if tills also print its letters at half their width. */
  hasHalfWidthForms?: boolean;
}

/**
 * What tills print in one language. Each list is comma-separated and model-written. Case, accents,
 * spaces and punctuation do not matter when a phrase is matched.
 */
export interface ReceiptLanguage {
  /** A BCP-47 primary subtag. */
  code: string;
  /** The Tesseract model that has the language's letters; null if PaddleOCR has them all. */
  tesseractModel: string | null;
  /** Set if PaddleOCR lacks many letters of the language. */
  script?: Script;
  /** The same language in another script, which applies where that script's `cluePattern` does. */
  variant?: ScriptLanguage;
  /** Replacements that undo the usual misreadings of the language's text. */
  corrections?: [RegExp, string][];
  keywords: Partial<Record<KeywordRole, string>>;
  /** The translator's glossary that has the language's words, if that is not `code`. */
  glossaryCode?: string;
  itemWords: Partial<Record<ItemWordRole, string>>;
  /** Words for "piece" that follow a quantity. */
  countUnits: string;
  /** Further words that identify the language. */
  commonWords: string;
}

export interface ScriptLanguage extends ReceiptLanguage {
  tesseractModel: string;
  script: Script;
}

export function hasScript(language: ReceiptLanguage): language is ScriptLanguage {
  return language.script !== undefined;
}

export function splitPhrases(list: string): string[] {
  return list
    .split(',')
    .map(phrase => phrase.trim())
    .filter(phrase => phrase !== '');
}
