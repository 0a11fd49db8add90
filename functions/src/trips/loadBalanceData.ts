import { FieldPath, type WhereFilterOp } from 'firebase-admin/firestore';
import type { Bill } from '../../../domain/documents/bill';
import {
  type TripCollection,
  tripCollectionSchemas,
  type TripData,
  type TripDocument,
} from '../../../domain/documents/tripData';
import { groupBy } from '../../../domain/groupBy';
import { getTripCollection } from '../common/collections';
import { decodeAll, isLive } from '../common/documents';
import type { TripContext } from './tripContext';

/** Firestore's limit for an `in` filter. */
const MAX_VALUES_PER_FILTER = 30;

async function queryDocuments<Collection extends TripCollection>(
  { transaction, trip }: TripContext,
  collection: Collection,
  field: string | FieldPath,
  operator: WhereFilterOp,
  value: unknown,
): Promise<TripDocument<Collection>[]> {
  const query = getTripCollection(trip.id, collection).where(field, operator, value);
  return decodeAll(tripCollectionSchemas[collection], await transaction.get(query)).filter(isLive);
}

async function queryDocumentsByValues<Collection extends TripCollection>(
  context: TripContext,
  collection: Collection,
  field: string | FieldPath,
  values: readonly string[],
): Promise<TripDocument<Collection>[]> {
  const remainingValues = [...new Set(values)];
  const queries: Promise<TripDocument<Collection>[]>[] = [];
  while (remainingValues.length > 0) {
    const filterValues = remainingValues.splice(0, MAX_VALUES_PER_FILTER);
    queries.push(queryDocuments(context, collection, field, 'in', filterValues));
  }
  return (await Promise.all(queries)).flatMap(documents => documents);
}

/** True if the member's credit or cost depends on every claim and share of `bill`. */
function needsWholeBill(bill: Bill, memberId: string): boolean {
  return bill.payerMemberId === memberId || bill.unclaimedSharedBy.includes(memberId);
}

/**
 * Loads only the documents that the balance of `memberId` depends on. The result gives wrong
 * balances for the other members.
 */
export async function loadBalanceData(context: TripContext, memberId: string): Promise<TripData> {
  const [bills, settlements, ownClaims, ownShares] = await Promise.all([
    queryDocuments(context, 'bills', 'deleted', '==', false),
    queryDocuments(context, 'settlements', 'status', '==', 'paid'),
    queryDocuments(context, 'claims', 'memberId', '==', memberId),
    queryDocuments(context, 'shares', 'memberId', '==', memberId),
  ]);

  const wholeBillIds = bills.filter(bill => needsWholeBill(bill, memberId)).map(bill => bill.id);
  const claimsOnOtherBills = ownClaims.filter(claim => !wholeBillIds.includes(claim.billId));
  const claimedBillIds = new Set(claimsOnOtherBills.map(claim => claim.billId));
  const claimedLineIds = claimsOnOtherBills.map(claim => claim.lineId);
  // Adjustments are spread over the value of all lines of their bill.
  const adjustedBillIds = bills
    .filter(bill => claimedBillIds.has(bill.id) && bill.adjustments.length > 0)
    .map(bill => bill.id);
  const unadjustedLineIds = claimsOnOtherBills
    .filter(claim => !adjustedBillIds.includes(claim.billId))
    .map(claim => claim.lineId);
  const sharedBillIds = ownShares.map(share => share.billId);

  const [billLines, singleLines, billClaims, lineClaims, shares] = await Promise.all([
    queryDocumentsByValues(context, 'lines', 'billId', [...wholeBillIds, ...adjustedBillIds]),
    queryDocumentsByValues(context, 'lines', FieldPath.documentId(), unadjustedLineIds),
    queryDocumentsByValues(context, 'claims', 'billId', wholeBillIds),
    queryDocumentsByValues(context, 'claims', 'lineId', claimedLineIds),
    queryDocumentsByValues(context, 'shares', 'billId', [...wholeBillIds, ...sharedBillIds]),
  ]);

  const lines = [...billLines, ...singleLines].sort((a, b) => a.position - b.position);
  const linesByBillId = groupBy(lines, line => line.billId);
  const claimsByBillId = groupBy([...billClaims, ...lineClaims], claim => claim.billId);
  const sharesByBillId = groupBy(shares, share => share.billId);
  return {
    trip: context.trip,
    members: context.members.filter(isLive).sort((a, b) => a.colorIndex - b.colorIndex),
    bills: bills.map(bill => ({
      bill,
      lines: linesByBillId.get(bill.id) ?? [],
      shares: sharesByBillId.get(bill.id) ?? [],
      claims: claimsByBillId.get(bill.id) ?? [],
    })),
    settlements,
  };
}
