import { computeMean, findMaxBy } from '../statistics';

import { countLetters } from './foldText';
import { repairName } from './normalizeText';
import { getRowText, type LabelledRow } from './row';

export interface Merchant {
  name: string;
  rowIndex: number;
}

const MAX_ROW_COUNT = 6;
const MIN_CONFIDENCE = 0.7;
const GREETING_PATTERN =
  /^(?:welcome(?: to)?|(?:herzlich )?willkommen(?: im| bei)?|bienvenue(?: chez)?|bienvenidos?(?: a)?|benvenuti|thank you.*)\b/i;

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

/** Picks the merchant among `headerRows`: near the top, in large print, and no address. */
export function findMerchant(headerRows: LabelledRow[]): Merchant | null {
  const candidates = headerRows.filter(isCandidate).slice(0, MAX_ROW_COUNT);
  const row = findMaxBy(candidates, candidate => {
    const confidence = computeMean(candidate.cells.map(cell => cell.confidence));
    const addressPenalty = /\d|:/.test(getRowText(candidate)) ? 0.5 : 0;
    return (
      Math.min(candidate.height, 1.5) +
      3 * confidence -
      0.3 * candidates.indexOf(candidate) -
      addressPenalty
    );
  });
  return row ? { name: getMerchantName(row), rowIndex: row.index } : null;
}
