import { CURRENCY_PROFILES } from './currencyProfiles';
import { AMOUNT_SCALE } from './parseNumber';
import type { ParsedReceipt } from './parseReceipt';

const THOUSAND = 1000;
const MIN_TYPICAL_PRICE = 20 * THOUSAND;
/** No bill is smaller than this share of the price of a dish. */
const MIN_TOTAL_SHARE = 0.02;

/**
 * Reads the amounts as thousands if the total is too small to be paid in a currency such as the dong.
 * Some tills print "110.0" for 110,000, and the edge of the paper may cut off a digit.
 */
export function scaleThousands(receipt: ParsedReceipt): ParsedReceipt {
  const { currency, total, lines, adjustments, isBalanced } = receipt;
  const typicalPrice = CURRENCY_PROFILES.find(({ code }) => code === currency)?.typicalPrice ?? 0;
  if (
    !isBalanced ||
    total === null ||
    typicalPrice < MIN_TYPICAL_PRICE ||
    total >= MIN_TOTAL_SHARE * typicalPrice * AMOUNT_SCALE
  ) {
    return receipt;
  }
  return {
    ...receipt,
    total: total * THOUSAND,
    lines: lines.map(line => ({
      ...line,
      amount: line.amount * THOUSAND,
      discount: line.discount * THOUSAND,
      needsReview: true,
    })),
    adjustments: adjustments.map(({ kind, amount }) => ({ kind, amount: amount * THOUSAND })),
  };
}
