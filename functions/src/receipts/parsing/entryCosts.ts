import type { Entry } from './assembleEntries';
import type { LabelRole } from './classifyLabel';
import { countLetters } from './foldText';
import { isDateOrTime } from './tokenizeRow';

// A cost says how unusual one use of an entry is. 0 is what tills normally print, and a reading
// that adds up is preferred until its costs exceed MISMATCH_COST.
export const MISMATCH_COST = 7;
const MAX_SKIP_COST = 4.5;
const MODIFIER_SKIP_COST = 0.7;

/** The cost of an item whose name is nothing but a keyword of the role. */
const ITEM_COSTS: Record<LabelRole, number> = {
  total: 12,
  subtotal: 12,
  tax: 8,
  includedTax: 10,
  tip: 6,
  service: 4,
  discount: 4,
  rounding: 8,
  deposit: 0,
  void: 4,
  payment: 8,
  change: 10,
  counter: 6,
  metadata: 4,
  columnHeader: 3,
};

const TOTAL_COSTS: Partial<Record<LabelRole, number>> = {
  total: 0,
  subtotal: 2,
  payment: 2,
  includedTax: 3,
  rounding: 3,
};
const UNLABELLED_TOTAL_COST = 3.5;
const MISLABELLED_TOTAL_COST = 5.5;

/** Returns the entry's role, unless its keywords are a small part of a longer name. */
export function getRole({ label }: Entry): LabelRole | null {
  return label && label.coverage >= 0.3 ? label.role : null;
}

function computeItemCost({ name, label, quantity, amount, amountRow }: Entry): number {
  const quantityWeight = quantity ? 0.4 : 1;
  const labelCost = label ? ITEM_COSTS[label.role] * label.coverage ** 1.5 * quantityWeight : 0;
  const isVerified = quantity?.source === 'product';
  const hasDateOrTime = amountRow.tokens.some(isDateOrTime);
  const penalties: [boolean, number][] = [
    [countLetters(name) === 0, isVerified ? 1 : 3],
    [!amount.isAligned, label ? 3 : 2],
    [amount.isDamaged, isVerified ? 0.5 : 1.7],
    [amount.isParenthesized, 3],
    [hasDateOrTime, 2],
    [/^\d+$/.test(amount.text) && !amount.isSeparate && !isVerified, 2],
    [/^\d$/.test(amount.text) && !isVerified, 1.5],
    [/^\d{5,}$/.test(amount.text) && !quantity, 1.5],
  ];
  return penalties.reduce((cost, [applies, penalty]) => cost + (applies ? penalty : 0), labelCost);
}

const itemCostCache = new WeakMap<Entry, number>();

/** Cached, because the search asks once for each of its states. */
export function getItemCost(entry: Entry): number {
  const cost = itemCostCache.get(entry) ?? computeItemCost(entry);
  itemCostCache.set(entry, cost);
  return cost;
}

/** The more an entry looks like an item, the more it costs to leave it out. */
export function getSkipCost(entry: Entry): number {
  // The price of "+ Burrata" may be part of the amount above it.
  const isModifier = /^[+>]$/.test(entry.amountRow.tokens[0]!.text);
  return Math.max((isModifier ? MODIFIER_SKIP_COST : MAX_SKIP_COST) - 1.5 * getItemCost(entry), 0);
}

/** The cost of ending the bill at `entry` although `nextTotal` follows after `entriesBetween`. */
function getInterimCost(entry: Entry, entriesBetween: Entry[], nextTotal: Entry): number {
  const getCurrencyMark = ({ amountRow }: Entry) =>
    amountRow.tokens.find(token => token.kind === 'currency')?.text;
  const nextMark = getCurrencyMark(nextTotal);
  const isSecondCurrency =
    nextMark !== undefined && /eur|€|usd/i.test(nextMark) && nextMark !== getCurrencyMark(entry);
  if (nextTotal.amount.value === entry.amount.value) {
    return 0;
  }
  if (entry.label?.role !== 'total') {
    return MISMATCH_COST;
  }
  const hasSurcharge = entriesBetween.some(between =>
    /^(?:tax|service|tip)$/.test(getRole(between) ?? ''),
  );
  const isNear = nextTotal.amount.value < 1.4 * entry.amount.value;
  return isSecondCurrency ? 0 : hasSurcharge && isNear ? MISMATCH_COST + 1 : 2;
}

/** True if the adjustments at the start of `laterEntries` turn `value` into the amount after them. */
function isAdjustedLater(value: number, laterEntries: Entry[]): boolean {
  let sum = value;
  for (const later of laterEntries) {
    const role = getRole(later);
    const magnitude = Math.abs(later.amount.value);
    if (role === 'discount' || (later.amount.value < 0 && role !== 'payment')) {
      sum -= magnitude;
    } else if (/^(?:tax|service|tip|rounding)$/.test(role ?? '')) {
      sum += magnitude;
    } else {
      const readings = [later.amount.value, ...later.amountRow.alternativeAmounts];
      return sum !== value && readings.includes(sum) && (role === 'total' || role === null);
    }
  }
  return false;
}

/** The cost of taking `entries[index]` as the total, and of ignoring the entries after it. */
export function getTotalCost(entries: Entry[], index: number): number {
  const entry = entries[index]!;
  const { value } = entry.amount;
  const role = entry.label?.role === 'total' ? 'total' : getRole(entry);
  const labelCost = role ? (TOTAL_COSTS[role] ?? MISLABELLED_TOTAL_COST) : UNLABELLED_TOTAL_COST;
  const laterEntries = entries.slice(index + 1);
  const isRepeated = laterEntries.some(later => Math.abs(later.amount.value) === value);

  // A larger total before any payment means that this entry is an item or an interim sum.
  const paymentIndex = laterEntries.findIndex(later => /payment|change/.test(getRole(later) ?? ''));
  const billEntries = paymentIndex < 0 ? laterEntries : laterEntries.slice(0, paymentIndex);
  const nextTotal = billEntries.find(
    later => getRole(later) === 'total' && later.amount.value >= value,
  );
  const interimCost = nextTotal
    ? getInterimCost(entry, billEntries.slice(0, billEntries.indexOf(nextTotal)), nextTotal)
    : 0;

  const adjustedCost = isAdjustedLater(value, billEntries) ? MISMATCH_COST : 0;

  const followingItemCount = billEntries
    .slice(0, nextTotal && role === null ? billEntries.indexOf(nextTotal) : 3)
    .filter(later => getItemCost(later) === 0).length;
  const itemCost =
    role === null ? followingItemCount + (entry.quantity ? 3 : 0) : 0.2 * followingItemCount;
  const hasOpenAdjustment =
    role !== 'total' &&
    !nextTotal &&
    billEntries.slice(0, 2).some(later => /^(?:tax|service|discount)$/.test(getRole(later) ?? ''));
  const isContradicted =
    role === null &&
    !isRepeated &&
    laterEntries.some(
      later =>
        getRole(later) === 'total' || (getRole(later) === 'payment' && later.amount.value > value),
    );
  const damageCost = entry.amount.isDamaged ? 1 : 0;
  return (
    labelCost +
    (isContradicted ? 2 : 0) +
    (hasOpenAdjustment && !isRepeated ? 2.5 : 0) +
    damageCost +
    Math.max(interimCost, adjustedCost) +
    itemCost -
    (isRepeated ? 0.3 : 0)
  );
}
