import type { QuantityMatch } from './findQuantity';
import type { RowAmount } from './locateAmounts';
import { isNameWord, type Token } from './tokenizeRow';

interface RowFigures {
  amount: RowAmount | null;
  leadingTokens: Token[];
  quantities: QuantityMatch[];
}

/** Sums and payments count among the rows, so a column of unit prices fills only some of them. */
const MAX_NAMED_PRICE_SHARE = 0.15;

function hasUnitPrice({ quantities }: RowFigures): boolean {
  return quantities[0]?.source === 'product';
}

/** True if the row's only figure before its amount follows a word, and stands far from the amount. */
function endsNameWithPrice({ amount, leadingTokens, quantities }: RowFigures): boolean {
  const [word, price] = leadingTokens.slice(-2);
  return (
    quantities[0]?.count === 1 &&
    quantities[0].tokenIndexes.length === 1 &&
    price?.gap === 'space' &&
    isNameWord(word!) &&
    Boolean(amount?.isSeparate)
  );
}

/** On a receipt without a column of unit prices, the figure of "Deposit 0.25" is part of the name. */
export function keepNamedPrices<T extends RowFigures>(rows: T[]): T[] {
  const itemRows = rows.filter(row => row.amount?.isAligned && row.leadingTokens.some(isNameWord));
  const pricedRows = itemRows.filter(hasUnitPrice);
  const hasPriceColumn =
    !pricedRows.every(endsNameWithPrice) ||
    pricedRows.length > MAX_NAMED_PRICE_SHARE * itemRows.length;
  return rows.map(row =>
    !hasPriceColumn && pricedRows.includes(row) ? { ...row, quantities: [] } : row,
  );
}
