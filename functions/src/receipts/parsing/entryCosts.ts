import type { Entry } from './assembleEntries';
import type { LabelRole } from './classifyLabel';
import { countLetters } from './foldText';
import { sumWeights } from './sumWeights';
import { hasTaxFlagAfter, isDateOrTime } from './tokenizeRow';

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
  columnHeader: 1.5,
};

/** Returns the entry's role, unless its keywords are a small part of a longer name. */
export function getRole({ label }: Entry): LabelRole | null {
  return label && label.coverage >= 0.3 ? label.role : null;
}

/** True for a total or a subtotal. */
export function isSum(entry: Entry): boolean {
  return /total/.test(getRole(entry) ?? '');
}

function computeItemCost(entry: Entry): number {
  const { name, hasKnownName, label, quantity, amount, amountRow } = entry;
  const quantityWeight = quantity ? 0.4 : 1;
  const labelCost = label ? ITEM_COSTS[label.role] * label.coverage ** 1.5 * quantityWeight : 0;
  const isVerified = quantity?.source === 'product';
  // Beside a product, "8:40" is an amount with a misread separator.
  const hasDateOrTime = amountRow.tokens.some(
    (token, index) =>
      isDateOrTime(token) && !(index === amount.tokenIndex && hasKnownName && !label),
  );
  const hasTaxFlag = hasTaxFlagAfter(amountRow.tokens, amount.tokenIndex);
  return sumWeights([
    [true, labelCost],
    [countLetters(name) === 0, isVerified ? 1 : 3],
    [!amount.isAligned, label ? 3 : 2],
    [amount.isDamaged, isVerified ? 0.5 : hasKnownName ? 1.1 : 1.7],
    [amount.isParenthesized, 3],
    [hasDateOrTime, 2],
    [amountRow.cells.some(({ text }) => /\p{L}:$/u.test(text)), 1],
    [/^\d+$/.test(amount.text) && !amount.isSeparate && !isVerified && !hasTaxFlag, 2],
    [/^\d$/.test(amount.text) && !isVerified, amount.hasSign ? 0.3 : 1.5],
    [/^\d{5,}$/.test(amount.text) && !quantity, 1.5],
  ]);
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
