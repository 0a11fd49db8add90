import type { Bill } from '../../../domain/documents/bill';
import type { BillData, TripData } from '../../../domain/documents/tripData';
import { groupBy } from '../../../domain/groupBy';
import type { TripChanges } from '../../types/tripChanges';

/** `bill` is null while only other documents of the bill have arrived. */
export type BillDocuments = Omit<BillData, 'bill'> & { bill: Bill | null };

/** The documents below one trip, without tombstones. */
export interface TripDocuments extends Pick<TripData, 'members' | 'settlements'> {
  billsById: Readonly<Record<string, BillDocuments>>;
}

export const EMPTY_TRIP_DOCUMENTS: TripDocuments = { members: [], settlements: [], billsById: {} };

const EMPTY_BILL_DOCUMENTS: BillDocuments = { bill: null, lines: [], shares: [], claims: [] };

export function isBillData(documents: BillDocuments | undefined): documents is BillData {
  return Boolean(documents?.bill);
}

export function isEmptyChanges(changes: TripChanges): boolean {
  return Object.values(changes).every(documents => documents.length === 0);
}

function mergeDocuments<Document extends { id: string; deleted: boolean }>(
  current: readonly Document[],
  changed: readonly Document[] = [],
  getSortKey?: (document: Document) => number,
): readonly Document[] {
  if (changed.length === 0) {
    return current;
  }
  const documentsById = new Map([...current, ...changed].map(document => [document.id, document]));
  const merged = [...documentsById.values()].filter(document => !document.deleted);
  return getSortKey ? merged.sort((left, right) => getSortKey(left) - getSortKey(right)) : merged;
}

function groupByBillId<Document extends { billId: string }>(
  documents: readonly Document[] = [],
): Map<string, Document[]> {
  return groupBy(documents, document => document.billId);
}

function mergeBills(
  current: TripDocuments['billsById'],
  changes: TripChanges,
): TripDocuments['billsById'] {
  const bills = new Map(changes.bills?.map(bill => [bill.id, bill]));
  const lines = groupByBillId(changes.lines);
  const shares = groupByBillId(changes.shares);
  const claims = groupByBillId(changes.claims);
  const billIds = new Set([...bills.keys(), ...lines.keys(), ...shares.keys(), ...claims.keys()]);
  if (billIds.size === 0) {
    return current;
  }

  const merged = new Map(Object.entries(current));
  for (const billId of billIds) {
    const previous = merged.get(billId) ?? EMPTY_BILL_DOCUMENTS;
    const bill = bills.get(billId) ?? previous.bill;
    if (bill?.deleted) {
      merged.delete(billId);
      continue;
    }
    merged.set(billId, {
      bill,
      lines: mergeDocuments(previous.lines, lines.get(billId), line => line.position),
      shares: mergeDocuments(previous.shares, shares.get(billId)),
      claims: mergeDocuments(previous.claims, claims.get(billId)),
    });
  }
  return Object.fromEntries(merged);
}

/** Returns `documents` with `changes` applied. Whatever is unchanged keeps its identity. */
export function mergeChanges(documents: TripDocuments, changes: TripChanges): TripDocuments {
  if (isEmptyChanges(changes)) {
    return documents;
  }
  return {
    members: mergeDocuments(documents.members, changes.members, member => member.colorIndex),
    settlements: mergeDocuments(documents.settlements, changes.settlements),
    billsById: mergeBills(documents.billsById, changes),
  };
}
