import { CURRENCY_PROFILES, type CurrencyProfile } from './currencyProfiles';
import { AMOUNT_SCALE } from './parseNumber';
import type { ParsedReceipt } from './parseReceipt';
import { getRowText, type Row } from './row';

const THOUSAND = 1000;
const MIN_TYPICAL_PRICE = 20 * THOUSAND;
/** Hardly any bill is smaller than this share of the price of a dish. */
const MIN_TOTAL_SHARE = 0.02;
/** A bag or a sweet costs a few of these. */
const SMALLEST_COIN_VALUE = 100 * AMOUNT_SCALE;

function mentionsDollars(rows: Row[], { signs }: CurrencyProfile): boolean {
  const text = rows.map(getRowText).join('\n');
  return /\bUS(?:D\b|\$| dollar)/i.test(text) || (!signs.includes('$') && /\$ ?\d/.test(text));
}

function scaleThousands(receipt: ParsedReceipt, total: number): ParsedReceipt {
  return {
    ...receipt,
    total: total * THOUSAND,
    lines: receipt.lines.map(line => ({
      ...line,
      amount: line.amount * THOUSAND,
      discount: line.discount * THOUSAND,
    })),
    adjustments: receipt.adjustments.map(({ kind, amount }) => ({
      kind,
      amount: amount * THOUSAND,
    })),
  };
}

/**
 * Corrects a total that is too small to be paid in a currency such as the dong, and marks the lines
 * for review. Tourists are often billed in dollars. Otherwise the amounts are thousands: some tills
 * print "110.0" for 110,000, and the edge of the paper may cut off a digit.
 */
export function correctMagnitude(receipt: ParsedReceipt, rows: Row[]): ParsedReceipt {
  const { currency, total, lines, isBalanced } = receipt;
  const profile = CURRENCY_PROFILES.find(({ code }) => code === currency);
  if (
    !isBalanced ||
    total === null ||
    !profile ||
    profile.typicalPrice < MIN_TYPICAL_PRICE ||
    total >= MIN_TOTAL_SHARE * profile.typicalPrice * AMOUNT_SCALE
  ) {
    return receipt;
  }
  const markedReceipt = { ...receipt, lines: lines.map(line => ({ ...line, needsReview: true })) };
  if (mentionsDollars(rows, profile)) {
    return { ...markedReceipt, currency: 'USD' };
  }
  const isPayableInCoins = lines.every(({ amount }) => amount % SMALLEST_COIN_VALUE === 0);
  return isPayableInCoins ? markedReceipt : scaleThousands(markedReceipt, total);
}
