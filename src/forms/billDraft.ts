import * as v from 'valibot';
import { countSchema, idSchema, timestampSchema } from '../../domain/documents/fields';
import type { Scan } from '../../domain/documents/scan';
import type { BillData } from '../../domain/documents/tripData';
import { amountBillValuesSchema } from './amountBillForm';
import { readAmount } from './amountText';
import { computeReceiptTotals, receiptBillValuesSchema } from './receiptBillForm';

const DRAFT_KEY_PREFIX = 'billDraft-';

/** The unsaved state of a bill form, as it is stored on the phone. */
export const billDraftSchema = v.object({
  tripId: idSchema,
  billId: idSchema,
  /** The revision that the form was opened on; null for a bill that was never saved. */
  baseRevision: v.nullable(countSchema),
  updatedAt: timestampSchema,
  values: v.variant('kind', [receiptBillValuesSchema, amountBillValuesSchema]),
});

export type BillDraft = v.InferOutput<typeof billDraftSchema>;
export type BillValues = BillDraft['values'];

/** What a form is opened on. It has neither field for a new typed bill. */
export interface BillSource {
  billData?: BillData;
  scan?: Scan;
}

/** The key of a draft's local record. A scanned bill's id is its scan's id. */
export function getBillDraftKey(billId: string): string {
  return DRAFT_KEY_PREFIX + billId;
}

export function isBillDraftKey(key: string): boolean {
  return key.startsWith(DRAFT_KEY_PREFIX);
}

export function isScanDraft({ baseRevision, values }: Pick<BillDraft, 'baseRevision' | 'values'>) {
  return baseRevision === null && values.kind === 'receipt' && values.scanId !== null;
}

export function getFormTotal(values: BillValues): number {
  return values.kind === 'receipt'
    ? computeReceiptTotals(values).total
    : (readAmount(values.totalText, values.currency) ?? 0);
}
