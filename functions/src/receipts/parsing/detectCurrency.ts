import {
  getDecimalCount,
  isCurrencyCode,
  isSelectableCurrency,
} from '../../../../domain/money/currencies';
import { computeMedian, computeSum, findMaxBy } from '../statistics';
import { CURRENCY_PROFILES, type CurrencyProfile } from './currencyProfiles';
import { foldPhrase, removeAccents } from './foldText';
import { AMOUNT_SCALE } from './parseNumber';

export interface CurrencyEvidence {
  rowTexts: string[];
  /** The row of the total that was chosen; empty if there is none. */
  totalRowText: string;
  /** In thousandths. */
  amounts: number[];
  isTaxAdded: boolean;
  languageCode: string;
  tripCurrencies: string[];
}

const MARK_PATTERN = /(?<![A-Z])[A-Z]{1,2}\$|S\/(?=[ .\d])|\p{Sc}|[円元원]|[\p{L}\p{M}]+/gu;

/** Their tills print a decimal point, so a decimal comma outweighs the trip's currencies. */
const DECIMAL_POINT_CURRENCIES = ['CHF', 'CNY', 'GBP', 'USD'];
const DECIMAL_COMMA_PENALTY = 1;

function foldMark(mark: string): string {
  return /^[\p{L}\p{M}]+$/u.test(mark) ? foldPhrase(mark) : mark;
}

const CURRENCY_MARKS = new Set(
  CURRENCY_PROFILES.flatMap(({ code, signs }) => [code, ...signs]).map(foldMark),
);

export function isCurrencyMark(text: string): boolean {
  const isOrdinaryWord = /^(?:[Rr]on|[Pp]en|[Mm]ad|[Tt]ry|[Bb]am|[Cc]op)$/.test(text);
  return !isOrdinaryWord && CURRENCY_MARKS.has(foldMark(text));
}

/** Returns the words and signs of `text` that stand beside a number or end the row. */
function listMarks(text: string): string[] {
  return [...text.matchAll(MARK_PATTERN)]
    .filter(({ 0: mark, index }) => {
      const before = text.slice(0, index);
      const after = text.slice(index + mark.length);
      // Two letters, such as "RM" or "Fr", also occur in ordinary text.
      const amountPattern = /^[a-z]{1,2}$/i.test(mark)
        ? /^[\s.:)]*-?\d+[.,][\d-]{1,3}/
        : /^[\s.:)]*(?:-?\d|$)/;
      return amountPattern.test(after) || /(?:\d[.,]\d+|\d{3})\s*$/.test(before);
    })
    .map(match => match[0]);
}

/** Gives a profile to each ISO code that the trip uses or that stands beside the total. */
function listProfiles({ totalRowText, tripCurrencies }: CurrencyEvidence): CurrencyProfile[] {
  const otherCodes = [
    ...listMarks(totalRowText).filter(
      mark => isSelectableCurrency(mark) && !totalRowText.startsWith(mark),
    ),
    ...tripCurrencies,
  ].filter(code => !CURRENCY_PROFILES.some(profile => profile.code === code));
  return [
    ...CURRENCY_PROFILES,
    ...otherCodes.map(code => ({
      code,
      signs: [],
      languages: [],
      typicalPrice: 0,
      locationPatterns: [],
    })),
  ].filter(profile => isCurrencyCode(profile.code));
}

/** A calling code names one country, and a tax or a 12-hour clock many. */
function getLocationWeight(location: string): number {
  if (/^(?:VAT|[GS]ST|[AP]M)$/.test(location)) {
    return /M$/.test(location) ? 0.6 : 1.3;
  }
  return location.startsWith('+') ? 3 : 2;
}

function scoreAmounts({ code, typicalPrice }: CurrencyProfile, amounts: number[]): number {
  const minorUnit = AMOUNT_SCALE / 10 ** getDecimalCount(code);
  const decimalsPenalty = amounts.some(amount => amount % minorUnit !== 0) ? 6 : 0;
  const medianPrice = computeMedian(amounts.map(Math.abs)) / AMOUNT_SCALE;
  const magnitudeError =
    medianPrice > 0 && typicalPrice > 0 ? Math.abs(Math.log10(medianPrice / typicalPrice)) : 0;
  return -decimalsPenalty - 3 * Math.max(magnitudeError - 1.2, 0);
}

/** Weighs printed codes and signs, locations, the language and the size of the amounts. */
export function detectCurrency(evidence: CurrencyEvidence): string {
  const { rowTexts, totalRowText, amounts, languageCode, tripCurrencies } = evidence;
  const marks = new Set(rowTexts.flatMap(listMarks).map(foldMark));
  const totalMarks = new Set(listMarks(totalRowText).map(foldMark));
  const plainText = removeAccents(rowTexts.join('\n')).replace(/(?<=[A-Z]{2})0(?=[A-Z])/gi, 'O');

  const hasDecimalComma = /\d,\d\d\b/.test(totalRowText);

  function scoreProfile(profile: CurrencyProfile): number {
    const { code, signs, languages, locationPatterns } = profile;
    const codeScore = marks.has(foldMark(code)) ? 3.5 : 0;
    const signScore = signs.some(sign => marks.has(foldMark(sign))) ? 2.5 : 0;
    const totalScore = [code, ...signs].some(mark => totalMarks.has(foldMark(mark))) ? 3 : 0;
    const locations = locationPatterns.flatMap(pattern => plainText.match(pattern) ?? []);
    const locationScore = Math.min(
      computeSum(
        [...new Set(locations.map(location => location.toUpperCase()))].map(getLocationWeight),
      ),
      6,
    );
    const salesTaxScore =
      evidence.isTaxAdded &&
      signs.includes('$') &&
      (languageCode === 'en' || /\btax\b/i.test(plainText))
        ? 1
        : 0;
    const tripIndex = tripCurrencies.indexOf(code);
    // Tills anywhere may print English, so English does not count against a trip's currency.
    const isLanguageExpected =
      languages.includes(languageCode) || (languageCode === 'en' && tripIndex >= 0);
    const languageWeight = languageCode === 'en' ? 1.5 : 3.5;
    const separatorPenalty =
      hasDecimalComma && DECIMAL_POINT_CURRENCIES.includes(code) ? DECIMAL_COMMA_PENALTY : 0;
    return (
      Math.max(codeScore, signScore) +
      totalScore +
      locationScore +
      salesTaxScore +
      (isLanguageExpected ? languageWeight : 0) +
      (tripIndex >= 0 ? 0.9 / (tripIndex + 1) : 0) +
      scoreAmounts(profile, amounts) -
      separatorPenalty
    );
  }

  return findMaxBy(listProfiles(evidence), scoreProfile)!.code;
}
