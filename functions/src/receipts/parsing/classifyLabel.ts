import { distance } from 'fastest-levenshtein';
import type { KeywordRole } from '../languages/receiptLanguage';
import { computeSum } from '../statistics';
import { foldWords, listWordRuns, type WordRun } from './foldText';
import type { Vocabulary } from './vocabulary';

export type LabelRole =
  Exclude<KeywordRole, 'included' | 'product' | 'depositOrPrepayment'> | 'includedTax';

export interface Label {
  role: LabelRole;
  /** The share of the text that is keywords: 1 for "Total", 0.3 for "Total Greek Yogurt". */
  coverage: number;
  /** True for a deposit whose keyword also means an advance on the bill. */
  mayBePrepayment?: boolean;
  /** True for a total whose keyword says that it is rounded. */
  isRounded?: boolean;
}

interface KeywordMatch extends WordRun {
  role: KeywordRole;
  isExact: boolean;
}

const MIN_FUZZY_LENGTH = 5;
const TWO_EDIT_LENGTH = 8;
const FUZZY_WEIGHT = 0.7;
const FUZZY_ROLES = new Set<KeywordRole>([
  'total',
  'subtotal',
  'tax',
  'service',
  'discount',
  'rounding',
  'payment',
  'change',
]);

/** When a text has keywords of several roles, the first of these wins: "Total tax" is a tax. */
const ROLE_PRECEDENCE = [
  'counter',
  'change',
  'void',
  'rounding',
  'discount',
  'subtotal',
  'tip',
  'service',
  'tax',
  'payment',
  'total',
  'deposit',
  'metadata',
  'columnHeader',
] as const;

function findFuzzyRole(
  { text, startIndex, endIndex }: WordRun,
  { rolesByKeyword }: Vocabulary,
): KeywordRole | undefined {
  const isOneWord = endIndex - startIndex === 1;
  if (text.length < MIN_FUZZY_LENGTH - 1) {
    return undefined;
  }
  for (const [keyword, role] of rolesByKeyword) {
    // Compounds such as "Pfandgutschein".
    if (role === 'deposit' && keyword.length >= MIN_FUZZY_LENGTH && text.startsWith(keyword)) {
      return role;
    }
    // Compounds such as "Treuerabatt".
    if (
      role === 'discount' &&
      keyword.length > MIN_FUZZY_LENGTH &&
      isOneWord &&
      text.endsWith(keyword)
    ) {
      return role;
    }
    const maxDistance = keyword.length < TWO_EDIT_LENGTH ? 1 : 2;
    if (
      keyword.length >= MIN_FUZZY_LENGTH &&
      Math.abs(keyword.length - text.length) <= 1 &&
      FUZZY_ROLES.has(role) &&
      distance(keyword, text) <= maxDistance
    ) {
      return role;
    }
  }
  return undefined;
}

function getMatchWeight({ text, isExact }: KeywordMatch): number {
  return text.length * (isExact ? 1 : FUZZY_WEIGHT);
}

/** Returns the matches that do not overlap a better one. */
function matchKeywords(words: string[], vocabulary: Vocabulary): KeywordMatch[] {
  const candidates = listWordRuns(words).flatMap(run => {
    const exactRole = vocabulary.rolesByKeyword.get(run.text);
    // "IVA total" is two keywords, not a misread "subtotal".
    const areKeywords = words
      .slice(run.startIndex, run.endIndex)
      .every(word => vocabulary.rolesByKeyword.has(word));
    const role = exactRole ?? (areKeywords ? undefined : findFuzzyRole(run, vocabulary));
    return role ? [{ ...run, role, isExact: role === exactRole }] : [];
  });
  const matches: KeywordMatch[] = [];
  for (const candidate of candidates.sort((a, b) => getMatchWeight(b) - getMatchWeight(a))) {
    const { startIndex, endIndex } = candidate;
    if (matches.every(match => match.endIndex <= startIndex || match.startIndex >= endIndex)) {
      matches.push(candidate);
    }
  }
  return matches.sort((a, b) => a.startIndex - b.startIndex);
}

function chooseRole(roles: KeywordRole[]): LabelRole | undefined {
  const headerCount = roles.filter(role => role === 'columnHeader').length;
  if (headerCount >= 2) {
    return 'columnHeader';
  }
  if (roles.includes('included') && roles[0] === 'total') {
    return 'total';
  }
  if (roles.includes('included') && roles.includes('tax')) {
    return 'includedTax';
  }
  return ROLE_PRECEDENCE.find(role => roles.includes(role));
}

/** Returns what the keywords in `text` say that its row is, or null if it has none. */
export function classifyLabel(text: string, vocabulary: Vocabulary): Label | null {
  const words = foldWords(text);
  const matches = matchKeywords(words, vocabulary);
  // "Dont éco-part. 0,01" is a part of the amount above it, whatever follows the keyword.
  const [first] = matches;
  if (first?.role === 'included' && first.startIndex === 0 && /^[a-z]{4}/.test(first.text)) {
    return { role: 'includedTax', coverage: 1 };
  }
  const roles = matches.map(match => match.role);
  const role = chooseRole(
    roles.map(other => (other === 'depositOrPrepayment' ? 'deposit' : other)),
  );
  const coverage = computeSum(matches.map(getMatchWeight)) / words.join('').length;
  return role
    ? { role, coverage, mayBePrepayment: role === 'deposit' && !roles.includes(role) }
    : null;
}
