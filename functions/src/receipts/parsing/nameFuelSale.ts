import type { ParsedReceipt } from './parseReceipt';
import { getRowText, type LabelledRow } from './row';

const FUEL_PATTERN =
  /\b(?:(?:regular |premium |super )?unleaded|diesel|gazole|gas[oó](?:il|lio|leo|lina)|benzin[ae]?|bleifrei|sans plomb|sin plomo|senza piombo|(?:super|euro|sp) ?(?:e5|e10|plus|9[58]))\b(?:[ -](?:e5|e10|b7|9[58])\b)?/i;
/** A pump's number or a measured volume. Without a figure, these words occur in advertisements. */
const PUMP_PATTERN =
  /\b(?:p[uo]mp[ae]?|s[aä]ule|surtidor|bomba)\W*(?:n[orº]?\W*)?\d|\b(?:lit(?:er|re|ri|ro)s?|gallons)[ :]+\d+[.,]\d|\d[.,]\d{2,3} *(?:l|lit(?:er|re|ri|ro)s?|gallons)\b/i;

/**
 * A pump prints its product, volume and amount as fields on separate rows. This names the only
 * amount of such a slip, whose own row says no more than "Amount" or "Fuel sale".
 */
export function nameFuelSale(receipt: ParsedReceipt, rows: LabelledRow[]): ParsedReceipt {
  const { lines, adjustments, total } = receipt;
  const fuelRow = rows.find(row => FUEL_PATTERN.test(getRowText(row)));
  const hasNamedLine = lines.some(
    ({ name, rowIndexes }) =>
      FUEL_PATTERN.test(name) || (name !== '' && !rows[rowIndexes[0]!]?.label),
  );
  const isOneAmount = adjustments.length === 0 && lines.every(({ amount }) => amount === total);
  if (
    !fuelRow ||
    total === null ||
    hasNamedLine ||
    !isOneAmount ||
    !rows.some(row => PUMP_PATTERN.test(getRowText(row)))
  ) {
    return receipt;
  }
  const [name] = FUEL_PATTERN.exec(getRowText(fuelRow))!;
  return {
    ...receipt,
    lines: [
      {
        name,
        quantity: 1,
        amount: total,
        discount: 0,
        needsReview: lines.length === 0,
        rowIndexes: [fuelRow.index],
      },
    ],
    isBalanced: true,
  };
}
