/** Marks that never start a name: an article number after a flag, a weight, a tax class. */
const CODE_PATTERNS = [
  /^\S{0,3} ?(?:(?<![\d.,])0\d+|\d{5,})[ -]+(?=\D)/u,
  /^\d+[.,]\d{2,3} ?(?:kg )?[x×] /i,
  /^(?:[A-E][0O]{2}|WT) /,
  /^(?:\d\d)?[外内軽]\d{1,2} ?/,
];

const NO_UNIT = String.raw`(?!(?:[mcd]?l|k?g|gr|oz|cm|pcs?|stk?|x)\b)`;
const MENU_NUMBER_PATTERN = new RegExp(
  String.raw`^(?:\d{1,4}[a-e]?[.)]?|[A-Z]\d\d?\.|\[\d+\]) (?:- )?${NO_UNIT}(?=.*\p{L})`,
  'iu',
);
const SHORT_ARTICLE_NUMBER_PATTERN = new RegExp(String.raw`^\d{3,4} ${NO_UNIT}`, 'i');

/** These are codes only where most names share them: "2% Milk" and "L Latte" are names. */
const SHARED_CODE_PATTERNS = [
  /^\d\d?(?:[.,]\d\d?)? ?% /,
  / ?\(\d\d?[.,]\d0\)$/,
  MENU_NUMBER_PATTERN,
  / \(?[0-2]?\d(?:[.,]\d+)? ?%\)?$/,
  /^\([A-Z\d]\) ?/,
  /^[x*#外内]{1,2} ?(?=\p{Lo})/iu,
  /(?: -?|-)[A-GNT]$/,
  / <[A-Z]\b/,
  / (?:UN|UND|KG|PC)$/i,
];
const MIN_SHARE = 0.7;

/**
 * Removes tax classes and codes from the item names of one receipt, of which `codedNameCount` have
 * already lost a leading article number.
 */
export function removeNameCodes(names: string[], codedNameCount: number): string[] {
  const isShared = (pattern: RegExp) => {
    const codes = names.flatMap(name => pattern.exec(name)?.[0] ?? []);
    // Different dishes have different menu numbers, unlike "4 Formaggi" and "4 Stagioni".
    const isPartOfNames =
      pattern === MENU_NUMBER_PATTERN && new Set(codes).size === 1 && new Set(names).size > 1;
    return codes.length >= 2 && codes.length >= MIN_SHARE * names.length && !isPartOfNames;
  };
  const patterns = [
    ...CODE_PATTERNS,
    ...SHARED_CODE_PATTERNS.filter(isShared),
    ...(codedNameCount >= names.length / 2 ? [SHORT_ARTICLE_NUMBER_PATTERN] : []),
  ];
  return names.map(name => patterns.reduce((text, pattern) => text.replace(pattern, ''), name));
}
