import { findClaimIdsToDeleteOnEdit } from '../../../domain/claims/editClaims';
import {
  type Bill,
  type BillContent,
  type BillInput,
  getShareId,
  type Line,
  type Share,
} from '../../../domain/documents/bill';
import type { Claim } from '../../../domain/documents/claim';
import type { BillData } from '../../../domain/documents/tripData';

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

function getEditedBill(bill: Bill, input: BillInput, time: number): Bill {
  const keepsPin = input.date === bill.date && input.currency === bill.currency;
  return {
    ...bill,
    ...input,
    pinnedRateDates: keepsPin ? bill.pinnedRateDates : null,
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
