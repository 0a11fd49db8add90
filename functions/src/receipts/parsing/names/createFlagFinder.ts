import { computeShare } from '../../statistics';
import { listItemRows } from '../listItemRows';
import type { RowAmount, TokenizedRow } from '../locateAmounts';
import { findPercent, isNameWord, type Token } from '../tokenizeRow';

const MIN_COLUMN_SHARE = 0.7;
const MIN_TAX_RATE = 6;
/** A higher percentage describes the product: "Cocoa 70%". */
const MAX_COLUMN_RATE = 50;

function findRateIndex(tokens: Token[]): number {
  return tokens.findLastIndex(token => (findPercent([token]) ?? Infinity) <= MAX_COLUMN_RATE);
}

/** True for a few capitals in a cell of their own beside a name: a unit or a department. */
function isFlag({ text, gap }: Token, index: number, tokens: Token[]): boolean {
  const next = tokens[index + 1];
  return (
    /^\p{Lu}{2,3}$/u.test(text) &&
    gap === 'cell' &&
    (next === undefined || next.gap === 'cell') &&
    tokens.some(other => other !== tokens[index] && isNameWord(other))
  );
}

function findFlagIndex(tokens: Token[]): number {
  return tokens.findIndex(isFlag);
}

/** Returns the rates of the tax summary. A lower one could also be the strength of a beer. */
function listTaxRates(rows: TokenizedRow[]): Set<number | null> {
  const totalIndex = rows.findIndex(
    ({ label, tokens }) => label?.role === 'total' && tokens.some(({ kind }) => kind === 'number'),
  );
  const rates = rows
    .filter(
      ({ label }, index) =>
        /tax/i.test(label?.role ?? '') || (totalIndex >= 0 && index > totalIndex && !label),
    )
    .flatMap(({ tokens }) => findPercent(tokens) ?? []);
  return new Set(rates.filter(rate => rate >= MIN_TAX_RATE));
}

/**
 * Returns a function that finds, among the tokens before an amount, those of the columns that most
 * items of `rows` have besides a name and figures.
 */
export function createFlagFinder(rows: (TokenizedRow & { amount: RowAmount | null })[]) {
  const itemTokens = listItemRows(rows).map(row => row.tokens.slice(0, row.amount?.tokenIndex));
  const finders = [findRateIndex, findFlagIndex].filter(
    findIndex =>
      itemTokens.length > 1 &&
      computeShare(itemTokens, tokens => findIndex(tokens) >= 0) >= MIN_COLUMN_SHARE,
  );
  const taxRates = listTaxRates(rows);
  const findTaxRateIndex = (tokens: Token[]) =>
    tokens.findLastIndex(token => taxRates.has(findPercent([token])));
  return (tokens: Token[]) =>
    [...finders, findTaxRateIndex].map(findIndex => findIndex(tokens)).filter(index => index >= 0);
}
