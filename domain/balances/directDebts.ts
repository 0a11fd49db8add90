import type { Settlement, Transfer } from '../documents/settlement';
import { negateAmount } from '../money/arithmetic';
import type { TripBalances } from './balances';
import type { ConvertedBill, ConvertedPart } from './convertBill';

/** One party's part of a bill that the other party paid. */
export interface BillCause {
  type: 'bill';
  convertedBill: ConvertedBill;
  part: ConvertedPart;
}

/** A payment between the two parties, in either direction. */
export interface PaymentCause {
  type: 'payment';
  payment: Settlement;
}

/** A circle of debt, cancelled by the same amount on each of its pairs. */
export interface CircleCause {
  type: 'circle';
  /** Each member owed the next, and the last owed the first. */
  memberIds: readonly string[];
  /** The payments that closed the circle. Empty for a circle of bills alone. */
  payments: readonly Settlement[];
}

export type DebtCause = BillCause | PaymentCause | CircleCause;

export interface DebtEntry {
  cause: DebtCause;
  /** In the home currency. Positive adds to the debt, negative reduces it. */
  amount: number;
}

export interface DirectDebt extends Transfer {
  /** Bills, then payments, then circles. They sum to `amount`. */
  entries: readonly DebtEntry[];
}

/** The running account of two members, as a debt of `fromMemberId`. `amount` has either sign. */
interface PairAccount extends Transfer {
  entries: DebtEntry[];
  payments: Settlement[];
}

/** Holds each pair's account under both orders of its member ids. */
type DebtGraph = Map<string, Map<string, PairAccount>>;

interface DebtEdge {
  debtorId: string;
  account: PairAccount;
}

function createDebtGraph(memberIds: readonly string[]): DebtGraph {
  const graph: DebtGraph = new Map(memberIds.map(memberId => [memberId, new Map()]));
  memberIds.forEach((fromMemberId, index) => {
    for (const toMemberId of memberIds.slice(index + 1)) {
      const account = { fromMemberId, toMemberId, amount: 0, entries: [], payments: [] };
      graph.get(fromMemberId)?.set(toMemberId, account);
      graph.get(toMemberId)?.set(fromMemberId, account);
    }
  });
  return graph;
}

/** Converts between an amount that `debtorId` owes and the sign in which `account` stores it. */
function orientAmount(account: PairAccount, debtorId: string, amount: number): number {
  return account.fromMemberId === debtorId ? amount : negateAmount(amount);
}

function getDebt(account: PairAccount, debtorId: string): number {
  return orientAmount(account, debtorId, account.amount);
}

function addDebt(account: PairAccount, debtorId: string, debt: number, cause: DebtCause): void {
  const amount = orientAmount(account, debtorId, debt);
  account.amount += amount;
  account.entries.push({ cause, amount });
}

/**
 * Searches breadth-first for the shortest circle through `startId`. The result does not depend on
 * debts outside that circle, so paying one row leaves the other rows as they were.
 */
function findCircle(graph: DebtGraph, startId: string): DebtEdge[] | null {
  // The map is also the queue: iterating a Map visits the entries that are added meanwhile.
  const pathsByMemberId = new Map<string, DebtEdge[]>([[startId, []]]);
  for (const [debtorId, path] of pathsByMemberId) {
    for (const [creditorId, account] of graph.get(debtorId) ?? []) {
      if (getDebt(account, debtorId) <= 0) {
        continue;
      }
      if (creditorId === startId) {
        return [...path, { debtorId, account }];
      }
      if (!pathsByMemberId.has(creditorId)) {
        pathsByMemberId.set(creditorId, [...path, { debtorId, account }]);
      }
    }
  }
  return null;
}

function cancelCircle(circle: readonly DebtEdge[]): void {
  const amount = Math.min(...circle.map(({ account, debtorId }) => getDebt(account, debtorId)));
  const cause: CircleCause = {
    type: 'circle',
    memberIds: circle.map(edge => edge.debtorId),
    payments: circle.flatMap(({ account, debtorId }) =>
      account.payments.filter(payment => payment.toMemberId === debtorId),
    ),
  };
  for (const { account, debtorId } of circle) {
    addDebt(account, debtorId, -amount, cause);
  }
}

function listDebts(graph: DebtGraph): DirectDebt[] {
  return [...graph].flatMap(([debtorId, accounts]) =>
    [...accounts]
      .filter(([, account]) => getDebt(account, debtorId) > 0)
      .map(([creditorId, account]) => ({
        fromMemberId: debtorId,
        toMemberId: creditorId,
        amount: getDebt(account, debtorId),
        entries: account.entries.map(({ cause, amount }) => ({
          cause,
          amount: orientAmount(account, debtorId, amount),
        })),
      })),
  );
}

/** Nets each pair's bills and payments, then cancels circles of debt. Rows follow member order. */
export function computeDirectDebts(tripBalances: TripBalances): DirectDebt[] {
  const memberIds = [...tripBalances.balancesByMemberId.keys()];
  const graph = createDebtGraph(memberIds);
  for (const convertedBill of tripBalances.bills) {
    const payerAccounts = graph.get(convertedBill.billData.bill.payerMemberId);
    for (const part of convertedBill.parts) {
      // The payer's own part has no account.
      const account = payerAccounts?.get(part.memberId);
      if (account && part.amount !== 0) {
        addDebt(account, part.memberId, part.amount, { type: 'bill', convertedBill, part });
      }
    }
  }
  for (const payment of tripBalances.payments) {
    const account = graph.get(payment.fromMemberId)?.get(payment.toMemberId);
    if (account) {
      addDebt(account, payment.fromMemberId, -payment.amount, { type: 'payment', payment });
      account.payments.push(payment);
    }
  }
  for (const memberId of memberIds) {
    for (let circle = findCircle(graph, memberId); circle; circle = findCircle(graph, memberId)) {
      cancelCircle(circle);
    }
  }
  return listDebts(graph);
}
