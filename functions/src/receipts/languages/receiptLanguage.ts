import type { StripView } from './stripViews';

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

/** A script other than Latin. */
export interface Script {
  /** Matches a letter or a symbol that tills print. */
  characterPattern: RegExp;
  /** Matches the letters that identify the script, and so none that looks like a Latin one. */
  distinctivePattern: RegExp;
  /** How doubtful text is read again. */
  views: StripView[];
}

/**
 * What tills print in one language. Each list is comma-separated and model-written. Case, accents,
 * spaces and punctuation do not matter when a phrase is matched.
 */
export interface ReceiptLanguage {
  /** A BCP-47 primary subtag. */
  code: string;
  script?: Script;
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

export function isInScript(character: string, script: Script | undefined): boolean {
  return script?.characterPattern.test(character) ?? false;
}

export function splitPhrases(list: string): string[] {
  return list
    .split(',')
    .map(phrase => phrase.trim())
    .filter(phrase => phrase !== '');
}
