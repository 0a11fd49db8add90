/** Marks that are never the start of a name: an article number after a flag, a tax class. */
const CODE_PATTERNS = [
  /^\S{0,3} ?(?:(?<![\d.,])0\d+|\d{5,})[ -]+(?=\D)/u,
  /^[A-E][0O]{2} /,
  /^(?:\d\d)?[外内軽]\d{1,2} ?/,
];

/** These are codes only where most names share them: "2% Milk" and "L Latte" are names. */
const SHARED_CODE_PATTERNS = [
  /^\d\d? ?% /,
  /^\d\d?:\d\d /,
  / \(?\d\d?(?:[.,]\d+)? ?%\)?$/,
  /^\([A-Z\d]\) ?/,
  /^[x*#外内]{1,2} ?(?=\p{Lo})/iu,
  /(?: -?|-)[A-GNT]$/,
  / (?:UN|UND|KG|PC)$/i,
];
const MIN_SHARE = 0.7;

/** Removes tax classes and department codes from the item names of one receipt. */
export function removeNameCodes(names: string[]): string[] {
  const isShared = (pattern: RegExp) => {
    const matchCount = names.filter(name => pattern.test(name)).length;
    return matchCount >= 2 && matchCount >= MIN_SHARE * names.length;
  };
  const patterns = [...CODE_PATTERNS, ...SHARED_CODE_PATTERNS.filter(isShared)];
  return names.map(name => patterns.reduce((text, pattern) => text.replace(pattern, ''), name));
}
