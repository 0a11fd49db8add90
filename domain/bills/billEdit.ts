import { findClaimIdsToDeleteOnEdit } from '../claims/editClaims';
import {
  type Bill,
  type BillContent,
  type BillInput,
  getShareId,
  type Line,
  type Share,
} from '../documents/bill';
import type { Claim } from '../documents/claim';
import type { BillData } from '../documents/tripData';

export interface BillEditChanges {
  bills: Bill[];
  lines: Line[];
  shares: Share[];
  claims: Claim[];
}

const LINE_FIELDS = ['textOriginal', 'qty', 'amount', 'discount', 'position'] as const;

function toTombstones<Document>(documents: readonly Document[], time: number): Document[] {
  return documents.map(document => ({ ...document, deleted: true, updatedAt: time }));
}

/** Changing the date or the currency of a bill frees its pinned rate dates. */
export function getRateDatesAfterEdit(bill: Bill, input: Pick<BillInput, 'date' | 'currency'>) {
  return input.date === bill.date && input.currency === bill.currency ? bill.pinnedRateDates : null;
}

function getEditedBill(bill: Bill, input: BillInput, time: number): Bill {
  return {
    ...bill,
    ...input,
    pinnedRateDates: getRateDatesAfterEdit(bill, input),
    revision: bill.revision + 1,
    updatedAt: time,
  };
}

function isSameLine(stored: Line, edited: Line): boolean {
  return (
    LINE_FIELDS.every(field => stored[field] === edited[field]) &&
    Object.entries(edited.translations).every(
      ([language, text]) => stored.translations[language] === text,
    )
  );
}

function getLineChanges({ bill, lines }: BillData, content: BillContent, time: number): Line[] {
  const storedLinesById = new Map(lines.map(line => [line.id, line]));
  const changedLines = content.lines.flatMap(input => {
    const stored = storedLinesById.get(input.id);
    const keptTranslations = stored?.textOriginal === input.textOriginal ? stored.translations : {};
    const translations = { ...keptTranslations, ...input.translations };
    const edited = { ...input, translations, billId: bill.id, updatedAt: time, deleted: false };
    return stored && isSameLine(stored, edited) ? [] : [edited];
  });
  const keptIds = new Set(content.lines.map(line => line.id));
  const removedLines = lines.filter(line => !keptIds.has(line.id));
  return [...changedLines, ...toTombstones(removedLines, time)];
}

function getShareChanges({ bill, shares }: BillData, content: BillContent, time: number): Share[] {
  const storedAmounts = new Map(shares.map(share => [share.memberId, share.amount]));
  const changedShares = content.shares
    .filter(input => storedAmounts.get(input.memberId) !== input.amount)
    .map(input => ({
      ...input,
      id: getShareId(bill.id, input.memberId),
      billId: bill.id,
      updatedAt: time,
      deleted: false,
    }));
  const keptMemberIds = new Set(content.shares.map(share => share.memberId));
  const removedShares = shares.filter(share => !keptMemberIds.has(share.memberId));
  return [...changedShares, ...toTombstones(removedShares, time)];
}

/** Returns only the documents that saving `content` changes, tombstones included. */
export function getBillEditChanges(
  billData: BillData,
  content: BillContent,
  time: number,
): BillEditChanges {
  const deletedClaimIds = new Set(findClaimIdsToDeleteOnEdit(billData, content.lines));
  const deletedClaims = billData.claims.filter(claim => deletedClaimIds.has(claim.id));
  return {
    bills: [getEditedBill(billData.bill, content.bill, time)],
    lines: getLineChanges(billData, content, time),
    shares: getShareChanges(billData, content, time),
    claims: toTombstones(deletedClaims, time),
  };
}
