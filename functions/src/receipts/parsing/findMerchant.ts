import { distance } from 'fastest-levenshtein';
import { computeMean, findMaxBy } from '../statistics';
import { countLetters } from './foldText';
import { repairName } from './names/repairName';
import { getRowText, type LabelledRow } from './row';

export interface Merchant {
  name: string;
  rowIndex: number;
}

const MAX_ROW_COUNT = 6;
const MIN_CONFIDENCE = 0.7;
const GREETING_PATTERN =
  /^(?:welcome(?: to)?|(?:herzlich )?willkommen(?: im| bei)?|bienvenue(?: chez)?|bienvenidos?(?: a)?|benvenuti|thank you.*)\b/i;

const LEGAL_FORM_PATTERN =
  /,? (?:gmbh|ltd|llc|inc|sarl|s\.?r\.?l|s\.?p\.a|b\.v|d\.o\.o|s\.r\.o)\b.*$/i;

function getMerchantName(row: LabelledRow): string {
  const text = getRowText(row)
    .replace(/\s+/g, ' ')
    .replace(/^[^\p{L}\d]+|[^\p{L}\p{M}\d.)"']+$/gu, '');
  return repairName(text.replace(GREETING_PATTERN, '').trim());
}

function isCandidate(row: LabelledRow): boolean {
  const name = getMerchantName(row);
  return (
    countLetters(name) >= Math.max(/\p{Lo}/u.test(name) ? 2 : 3, name.length / 2) &&
    (row.label?.coverage ?? 0) < 0.5 &&
    !/www\.|https?:|@/i.test(name) &&
    computeMean(row.cells.map(cell => cell.confidence)) >= MIN_CONFIDENCE
  );
}

function listLongWords(row: LabelledRow): string[] {
  return (
    getRowText(row)
      .toLowerCase()
      .match(/\p{L}{5,}/gu) ?? []
  );
}

/** A logo is often misread or read in part. The company's name beneath it is in plain print. */
function isCompanyNameOfLogo(row: LabelledRow, earlierRows: LabelledRow[]): boolean {
  const logoWords = earlierRows.flatMap(listLongWords);
  return (
    LEGAL_FORM_PATTERN.test(getRowText(row)) &&
    listLongWords(row).some(word => logoWords.some(logoWord => distance(word, logoWord) <= 1))
  );
}

/** Picks the merchant among `headerRows`: near the top, in large print, and no address. */
export function findMerchant(headerRows: LabelledRow[]): Merchant | null {
  const candidates = headerRows.filter(isCandidate).slice(0, MAX_ROW_COUNT);
  const row = findMaxBy(candidates, candidate => {
    const confidence = computeMean(candidate.cells.map(cell => cell.confidence));
    const addressPenalty = /\d|:/.test(getRowText(candidate)) ? 0.5 : 0;
    const index = candidates.indexOf(candidate);
    const companyBonus = isCompanyNameOfLogo(candidate, candidates.slice(0, index)) ? 1.2 : 0;
    return (
      companyBonus + Math.min(candidate.height, 1.5) + 3 * confidence - 0.3 * index - addressPenalty
    );
  });
  return row
    ? { name: getMerchantName(row).replace(LEGAL_FORM_PATTERN, ''), rowIndex: row.index }
    : null;
}
