import { findMaxBy } from '../statistics';
import { listAmountReadings } from './amountReadings';
import type { Entry } from './assembleEntries';
import { getItemCost, getRole, MISMATCH_COST } from './entryCosts';
import { listMoves, type EntryUse, type Section } from './listMoves';
import { AMOUNT_SCALE } from './parseNumber';
import { getTotalCost } from './totalCost';

export interface Assignment {
  entry: Entry;
  use: EntryUse;
  /** In thousandths. */
  value: number;
}

export interface Reconciliation {
  assignments: Assignment[];
  total: { entry: Entry; value: number } | null;
  cost: number;
}

interface SearchState {
  section: Section;
  sum: number;
  cost: number;
  assignment: Assignment | null;
  previous: SearchState | null;
}

interface Solution extends Omit<Reconciliation, 'assignments'> {
  state: SearchState;
}

const BEAM_WIDTH = 150;
const NO_TOTAL_COST = MISMATCH_COST + 3;
/** One hundredth: tills that round each tax separately are off by as much. */
const ROUNDING_TOLERANCE = 10;
const CASH_ROUNDING_COST = MISMATCH_COST - 1.5;
const MAX_ROUNDING_SHARE = 0.005;
const COIN_VALUES = [0.05, 0.1, 0.5, 1, 5, 10, 100, 500, 1000].map(value => value * AMOUNT_SCALE);

function advanceStates(states: SearchState[], entry: Entry): SearchState[] {
  const statesByKey = new Map<string, SearchState>();
  for (const previous of states) {
    for (const { use, value, cost, nextSection } of listMoves(
      entry,
      previous.section,
      previous.sum,
    )) {
      const sum = previous.sum + value;
      const key = `${nextSection} ${sum}`;
      if (previous.cost + cost < (statesByKey.get(key)?.cost ?? Infinity)) {
        const assignment = { entry, use, value };
        statesByKey.set(key, {
          section: nextSection,
          sum,
          cost: previous.cost + cost,
          assignment,
          previous,
        });
      }
    }
  }
  const beam = [...statesByKey.values()].sort((a, b) => a.cost - b.cost).slice(0, BEAM_WIDTH);
  return beam.filter(state => state.cost < beam[0]!.cost + NO_TOTAL_COST);
}

/** True if `total` may be a sum rounded to a coin. The editor still shows the difference. */
function isCashRounding(total: number, difference: number): boolean {
  const coin = COIN_VALUES.find(value => value > difference);
  return coin !== undefined && total % coin === 0 && difference < MAX_ROUNDING_SHARE * total;
}

function getDifferenceCost(entry: Entry, total: number, sum: number): number {
  const difference = Math.abs(total - sum);
  if (difference === 0) {
    return 0;
  }
  if (difference <= ROUNDING_TOLERANCE) {
    return 3;
  }
  // Without a keyword, only the arithmetic can show that a number is the total.
  const hasKeyword = entry.label?.role === 'total' || /subtotal|payment/.test(getRole(entry) ?? '');
  if (!hasKeyword) {
    return Infinity;
  }
  return isCashRounding(total, difference)
    ? CASH_ROUNDING_COST
    : MISMATCH_COST + 0.7 * Math.min(difference / total, 1);
}

function listAssignments(state: SearchState): Assignment[] {
  const assignments: Assignment[] = [];
  for (let step: SearchState | null = state; step?.assignment; step = step.previous) {
    assignments.push(step.assignment);
  }
  return assignments.reverse();
}

/** Electronic receipts may print their only total above the lines. */
function moveLeadingTotal([first, ...others]: Entry[]): Entry[] {
  if (!first) {
    return [];
  }
  const isOnlyTotal =
    getRole(first) === 'total' && others.every(entry => getRole(entry) !== 'total');
  const precedesItem =
    others[0] !== undefined &&
    getItemCost(others[0]) === 0 &&
    others[0].amount.value < first.amount.value;
  return isOnlyTotal && precedesItem ? [...others, first] : [first, ...others];
}

/**
 * Decides which entries are items, adjustments and the total: a beam search for the least unusual
 * assignment, in which a sum that differs from the total is one more cost.
 */
export function reconcileEntries(printedEntries: Entry[]): Reconciliation {
  const entries = moveLeadingTotal(printedEntries);
  let states: SearchState[] = [
    { section: 'header', sum: 0, cost: 0, assignment: null, previous: null },
  ];
  const solutions: Solution[] = [];
  entries.forEach((entry, index) => {
    const totalCost = getTotalCost(entries, index);
    for (const reading of listAmountReadings(entry)) {
      const value = Math.abs(reading.value);
      const getCost = (state: SearchState) =>
        state.cost + totalCost + reading.cost + getDifferenceCost(entry, value, state.sum);
      const state = findMaxBy(states, candidate => -getCost(candidate));
      if (state && (reading.value > 0 || /total|payment/.test(getRole(entry) ?? ''))) {
        solutions.push({ state, total: { entry, value }, cost: getCost(state) });
      }
    }
    states = advanceStates(states, entry);
  });
  const lastState = states[0]!;
  // A number format that finds nothing must not beat one that finds a mismatch.
  const emptyCost = lastState.section === 'header' ? NO_TOTAL_COST : 0;
  solutions.push({
    state: lastState,
    total: null,
    cost: lastState.cost + NO_TOTAL_COST + emptyCost,
  });
  const { state, total, cost } = findMaxBy(solutions, solution => -solution.cost)!;
  return { assignments: listAssignments(state), total, cost };
}
