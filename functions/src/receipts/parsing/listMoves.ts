import type { AdjustmentKind } from '../../../../domain/documents/bill';
import { listAmountReadings, listImpliedValues, listTaxColumnValues } from './amountReadings';
import type { Entry } from './assembleEntries';
import { getItemCost, getRole, getSkipCost, MISMATCH_COST } from './entryCosts';
import { findPercent } from './tokenizeRow';

/** The part of the receipt that the search is in. `subtotal` follows a sum that was recognized. */
export type Section = 'header' | 'items' | 'subtotal' | 'summary';

export type EntryUse = AdjustmentKind | 'item' | 'reduction' | 'subtotal' | 'ignored';

/** One way to use an entry. */
export interface Move {
  use: EntryUse;
  /** What it adds to the running sum, in thousandths. */
  value: number;
  cost: number;
  nextSection: Section;
}

const DEDUCTED_PAYMENT_COST = 4;
const STRAY_MINUS_COST = 2.5;
const UNLABELLED_ADJUSTMENT_COST = 1.6;
/** No tax, tip or service charge exceeds this share of the sum before it. */
const MAX_SURCHARGE_SHARE = 0.6;
const MAX_CARD_FEE_SHARE = 0.05;
const MAX_UNLABELLED_SURCHARGE_SHARE = 0.3;

/** True if `entry` has a quantity, an article number, or a tax rate that is not its share of `sum`. */
function hasItemFields(
  { quantity, amount, amountRow, label, hasKnownName }: Entry,
  sum: number,
): boolean {
  const percent = findPercent(amountRow.tokens);
  const hasOwnTaxRate =
    label === null && percent !== null && Math.abs((100 * amount.value) / sum - percent) > 2;
  return (
    quantity !== null ||
    hasOwnTaxRate ||
    amountRow.tokens.some(
      ({ kind }, index) => kind === 'identifier' && (index === 0 || hasKnownName),
    )
  );
}

function listItemMoves(entry: Entry, value: number, section: Section, sum: number): Move[] {
  const role = getRole(entry);
  const isBelowItems = section === 'subtotal' || section === 'summary';
  const reopeningCost = isBelowItems ? (hasItemFields(entry, sum) ? 1 : 2.6) : 0;
  const moves: Move[] = [];
  if (value > 0 || entry.label?.role === 'deposit') {
    moves.push({
      use: 'item',
      value,
      cost: getItemCost(entry) + reopeningCost,
      nextSection: 'items',
    });
  }
  // A speck beside an amount reads as a minus.
  if (value < 0 && entry.label === null && !isBelowItems) {
    const cost = getItemCost(entry) + STRAY_MINUS_COST;
    moves.push({ use: 'item', value: -value, cost, nextSection: 'items' });
  }
  const isReduction =
    value < 0 || role === 'discount' || role === 'void' || entry.amount.isParenthesized;
  if (section === 'items' && (isReduction || entry.label?.role === 'discount')) {
    const roleCost = role === 'payment' || role === 'change' ? 4 : 0;
    const cost = roleCost + (value < 0 ? 0 : 0.5);
    moves.push({ use: 'reduction', value: -Math.abs(value), cost, nextSection: 'items' });
  }
  return moves;
}

function listAdjustmentMoves(entry: Entry, value: number, section: Section, sum: number): Move[] {
  const nextSection = section === 'subtotal' ? 'subtotal' : 'summary';
  const createMove = (use: EntryUse, signedValue: number, cost: number): Move[] =>
    signedValue <= sum * MAX_SURCHARGE_SHARE
      ? [{ use, value: signedValue, cost, nextSection }]
      : [];
  // Among the items, a keyword inside a longer name is weak evidence.
  const role = section === 'items' ? getRole(entry) : (entry.label?.role ?? null);
  const itemEvidenceCost =
    section === 'items' ? getSkipCost(entry) * (entry.quantity ? 1 : 0.3) : 0;
  switch (role) {
    case 'tax': {
      const cost = (section === 'subtotal' ? 0.01 : 0.4) + itemEvidenceCost;
      const moves = createMove('tax', Math.abs(value), cost);
      // A hotel folio prints a tax below each charge.
      const itemTaxMoves = moves.map(move => ({ ...move, cost: cost + 0.2, nextSection: section }));
      return section === 'items' ? [...moves, ...itemTaxMoves] : moves;
    }
    case 'includedTax':
      return createMove('tax', value, 2);
    case 'tip':
    case 'service':
      return createMove(role, Math.abs(value), itemEvidenceCost);
    case 'discount':
      return createMove('discount', -Math.abs(value), section === 'items' ? 0.6 : 0);
    case 'rounding':
      return [...createMove('rounding', value, 0), ...createMove('rounding', -value, 0.6)];
    case 'subtotal':
      // "Taxable @ 8%" may label the tax as well as its base.
      return entry.amountRow.tokens.some(token => token.kind === 'percent')
        ? createMove('tax', Math.abs(value), 2)
        : [];
    case 'total':
    case 'change':
      return [];
  }
  if (section === 'items') {
    return [];
  }
  if (getRole(entry) === 'payment') {
    // Some bills print their total only after deducting a prepayment.
    const isDeducted = value < 0 || entry.amount.isParenthesized;
    if (isDeducted) {
      return createMove('discount', -Math.abs(value), DEDUCTED_PAYMENT_COST);
    }
    const mayBeCardFee = entry.label!.coverage < 1 && value < MAX_CARD_FEE_SHARE * sum;
    return mayBeCardFee ? createMove('service', value, UNLABELLED_ADJUSTMENT_COST) : [];
  }
  const roundingValues = Math.abs(value) < sum * 0.004 ? [value, -value] : [];
  return [
    ...roundingValues.flatMap(signed => createMove('rounding', signed, UNLABELLED_ADJUSTMENT_COST)),
    ...createMove('discount', -Math.abs(value), value < 0 ? 0.5 : UNLABELLED_ADJUSTMENT_COST + 1.3),
    ...(value > 0 &&
    value < MAX_UNLABELLED_SURCHARGE_SHARE * sum &&
    !hasItemFields(entry, sum) &&
    role !== 'deposit'
      ? createMove('tax', value, UNLABELLED_ADJUSTMENT_COST)
      : []),
  ];
}

function listSkipMoves(entry: Entry, section: Section, sum: number): Move[] {
  const role = getRole(entry);
  const skipCost = getSkipCost(entry);
  const createMove = (cost: number, nextSection: Section): Move => ({
    use: 'ignored',
    value: 0,
    cost,
    nextSection,
  });
  const isSum = role === 'total' || role === 'subtotal';
  if (section === 'header') {
    const isHeaderNumber =
      entry.amount.isDamaged &&
      /^\d+$/.test(entry.amount.text) &&
      !entry.quantity &&
      !entry.hasKnownName;
    // Items rarely follow a total; a net amount and its tax often do, and they add up too.
    const sumCost = role === 'total' ? 4 : 1.5;
    return [createMove(isHeaderNumber ? 0.5 : isSum ? sumCost : skipCost, 'header')];
  }
  if (entry.amount.value === sum) {
    const cost = isSum ? -0.3 : Math.min(skipCost, entry.quantity ? skipCost : 2);
    return [
      {
        use: 'subtotal',
        value: 0,
        cost: { items: cost, subtotal: 0.1, summary: cost + 1.2 }[section],
        nextSection: 'subtotal',
      },
    ];
  }
  if (isSum) {
    // Resuming from a printed subtotal keeps the adjustments right when an item is misread.
    const resumption: Move = {
      use: 'subtotal',
      value: entry.amount.value - sum,
      cost: MISMATCH_COST,
      nextSection: 'subtotal',
    };
    const skip = createMove(
      role === 'total' ? 1.2 : 0.8,
      section === 'items' ? 'summary' : section,
    );
    return role === 'subtotal' && section === 'items' ? [skip, resumption] : [skip];
  }
  const isAdjustment =
    role === 'tip' || role === 'service' || role === 'discount' || role === 'rounding';
  if (isAdjustment || entry.amount.value < 0) {
    return [createMove(role === 'payment' ? 0 : 0.8, section)];
  }
  if (role === 'payment' || role === 'change' || role === 'tax' || role === 'includedTax') {
    return [
      createMove(
        skipCost + (role === 'payment' ? 0.5 : 0),
        section === 'items' ? 'summary' : section,
      ),
    ];
  }
  return [createMove(section === 'items' ? skipCost : skipCost / 3, section)];
}

/** Returns every use of `entry` in `section`, when the entries before it add up to `sum`. */
export function listMoves(entry: Entry, section: Section, sum: number): Move[] {
  const addCost = (moves: Move[], cost: number) =>
    moves.map(move => ({ ...move, cost: move.cost + cost }));
  return [
    ...listAmountReadings(entry).flatMap(({ value, cost }) =>
      addCost(
        [
          ...listItemMoves(entry, value, section, sum),
          ...(section === 'header' ? [] : listAdjustmentMoves(entry, value, section, sum)),
        ],
        cost,
      ),
    ),
    ...listImpliedValues(entry).flatMap(({ value, cost }) =>
      addCost(listItemMoves(entry, value, section, sum), cost),
    ),
    ...(section === 'header' ? [] : listTaxColumnValues(entry, sum)).flatMap(value =>
      addCost(listAdjustmentMoves(entry, value, section, sum), 0.5),
    ),
    ...listSkipMoves(entry, section, sum),
  ];
}
