import { checkLineTotal, getUnitPrice } from '../../domain/bills/checkTotal';
import type { BillInput, LineInput } from '../../domain/documents/bill';
import type { ReceiptReading, Scan } from '../../domain/documents/scan';
import type { BillData } from '../../domain/documents/tripData';
import { toAdjustmentValues } from './adjustmentForm';
import { type BillFormContext, createBillDetails, toBillDetails } from './billDetailsForm';
import type { BillSource } from './billDraft';
import { createLineValues, type LineValues } from './lineForm';
import type { ReceiptBillValues } from './receiptBillForm';

type ReceiptFields = Pick<
  BillInput,
  'currency' | 'language' | 'imageKeys' | 'scanId' | 'adjustments'
>;
type SourceLine = Omit<LineInput, 'position'> & { needsReview?: boolean };

function getInitialTranslation(line: SourceLine, receipt: ReceiptFields, userLanguage: string) {
  const text = line.translations[userLanguage] ?? '';
  const isTranslated = text !== '' && text !== line.textOriginal;
  const isForeign = receipt.language !== null && receipt.language !== userLanguage;
  return isTranslated || isForeign ? { sourceText: line.textOriginal, text } : null;
}

function toLineValues(
  line: SourceLine,
  receipt: ReceiptFields,
  { formatter, userLanguage }: BillFormContext,
): LineValues {
  const formatMagnitude = (amount: number) =>
    formatter.formatAmountInput(Math.abs(amount), receipt.currency);
  // A scanned line keeps its printed amount when its quantity is corrected.
  const isPricedPerUnit = receipt.scanId === null && line.amount % line.qty === 0;
  return {
    id: line.id,
    text: line.textOriginal,
    initialTranslation: getInitialTranslation(line, receipt, userLanguage),
    correctedTranslation: null,
    quantityText: String(line.qty),
    priceText: formatMagnitude(isPricedPerUnit ? getUnitPrice(line) : line.amount),
    priceBasis: isPricedPerUnit ? 'unitPrice' : 'amount',
    isNegative: line.amount < 0,
    discountText: line.discount === 0 ? '' : formatMagnitude(line.discount),
    needsReview: line.needsReview ?? false,
  };
}

function toReceiptValues(
  receipt: ReceiptFields,
  lines: readonly SourceLine[],
  context: BillFormContext,
) {
  return {
    kind: 'receipt' as const,
    currency: receipt.currency,
    language: receipt.language,
    imageKeys: receipt.imageKeys,
    scanId: receipt.scanId,
    translationLanguage: context.userLanguage,
    lines: lines.map(line => toLineValues(line, receipt, context)),
    adjustments: receipt.adjustments.map(adjustment =>
      toAdjustmentValues(context.createId(), adjustment, receipt.currency, context.formatter),
    ),
  };
}

function createValuesFromBill({ bill, lines }: BillData, context: BillFormContext) {
  const values = { ...toBillDetails(bill, context), ...toReceiptValues(bill, lines, context) };
  const followsLines = bill.scanId === null && checkLineTotal(bill, lines).difference === 0;
  return followsLines ? { ...values, totalText: '' } : values;
}

function createValuesFromScan(scan: Scan, reading: ReceiptReading, context: BillFormContext) {
  const { merchant, date, total, currency, targetLanguage } = reading;
  const lines = reading.lines.map(line => ({
    ...line,
    id: context.createId(),
    translations: { [targetLanguage]: line.textTranslated },
  }));
  return {
    ...createBillDetails(context),
    ...toReceiptValues({ ...reading, imageKeys: scan.imageKeys, scanId: scan.id }, lines, context),
    merchant: merchant ?? '',
    date: date ?? context.today,
    totalText: total === null ? '' : context.formatter.formatAmountInput(total, currency),
  };
}

export function createReceiptBillValues(
  { billData, scan }: BillSource,
  context: BillFormContext,
): ReceiptBillValues {
  if (billData) {
    return createValuesFromBill(billData, context);
  }
  if (scan?.reading) {
    return createValuesFromScan(scan, scan.reading, context);
  }
  return {
    ...createBillDetails(context),
    kind: 'receipt',
    language: context.userLanguage,
    imageKeys: [],
    scanId: null,
    translationLanguage: context.userLanguage,
    lines: [createLineValues(context.createId())],
    adjustments: [],
  };
}
